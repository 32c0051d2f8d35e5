import { router } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';

export function NoEntries(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      glyph={ChartLine}
      title={t('progress.emptyTitle')}
      message={t('progress.emptyMessage')}
      action={{ label: t('progress.addFirst'), onPress: () => router.push('/entries/new') }}
    />
  );
}

export function NoWorkouts(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      glyph={Dumbbell}
      title={t('progress.history.emptyTitle')}
      message={t('progress.history.emptyMessage')}
      action={{ label: t('progress.history.find'), onPress: () => router.navigate('/train') }}
    />
  );
}
