import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';

/** For an unknown address, and for a link to an item that no longer exists. */
export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen backTo="/">
      <EmptyState
        titlesScreen
        glyph={Compass}
        title={t('common.notFoundTitle')}
        message={t('common.notFoundMessage')}
        action={{ label: t('common.goToToday'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
