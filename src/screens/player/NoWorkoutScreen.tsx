import { router } from 'expo-router';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';

export function NoWorkoutScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen backTo="/">
      <EmptyState
        titlesScreen
        glyph={Dumbbell}
        title={t('player.emptyTitle')}
        message={t('player.emptyMessage')}
        action={{ label: t('common.goToToday'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
