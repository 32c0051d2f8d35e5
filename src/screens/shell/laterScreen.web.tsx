import type { ComponentType, ReactElement } from 'react';
import { create } from 'zustand';
import { ErrorState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { t } from '@/i18n';

type Screens = typeof import('../laterScreens');

// Not `React.lazy`, which holds a screen back for 300 ms once it has been seen to be missing.
const useFetched = create<{ screens?: Screens; hasFailed?: boolean }>(() => ({}));

/** Never rejects: a screen that failed to arrive says so when it is opened. */
export function fetchLaterScreens(): Promise<void> {
  return import('../laterScreens').then(
    (screens) => useFetched.setState({ screens }),
    () => useFetched.setState({ hasFailed: true }),
  );
}

function FetchedScreen({ name }: { name: keyof Screens }): ReactElement {
  const { screens, hasFailed } = useFetched();
  const Fetched = screens?.[name];
  if (Fetched) return <Fetched />;
  return (
    <Screen title="">
      {hasFailed ? (
        // A new release may have taken this one's file away, so only a reload is sure to help.
        <ErrorState message={t('errors.offline')} onRetry={() => location.reload()} />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}

export function laterScreen(name: keyof Screens): ComponentType {
  return function LaterScreen(): ReactElement {
    return <FetchedScreen name={name} />;
  };
}
