import { Redirect, useUnstableGlobalHref } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { useFullAccess } from '@/hooks/useAccount';
import { paywallBefore } from '../paywall/links';
import { SyncNotice } from '../shell/SyncNotice';

/** In place of a locked item: the Paywall, or a wait while a new subscriber's content arrives. */
export function LockedScreen(): ReactElement {
  const fullAccess = useFullAccess();
  const here = useUnstableGlobalHref();
  if (!fullAccess) return <Redirect href={paywallBefore(here)} />;
  return (
    <Screen backTo="/train">
      <SyncNotice />
      <Skeleton />
    </Screen>
  );
}
