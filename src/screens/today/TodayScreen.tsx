import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { useToday } from '@/hooks/useProfile';
import { showDate } from '@/i18n/format';
import { SyncNotice } from '../shell/SyncNotice';
import { MealsToday } from './MealsToday';
import { StreakCounter } from './StreakCounter';
import { TrainingToday } from './TrainingToday';

export function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <Screen
      tab
      title={t('tabs.today')}
      overline={showDate(today, 'long')}
      actions={
        <>
          <StreakCounter />
          <IconButton
            glyph={Settings}
            label={t('common.settings')}
            onPress={() => router.push('/settings')}
          />
        </>
      }
    >
      <SyncNotice />
      <TrainingToday />
      <MealsToday />
    </Screen>
  );
}
