import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { ErrorState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { t } from '@/i18n';
import { reportFailure } from '@/services/crash/crashReports';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => reportFailure(error), [error]);
  return (
    <Screen>
      <ErrorState message={t('crash.message')} onRetry={() => void retry()} />
    </Screen>
  );
}
