import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { useFullAccess } from '@/hooks/useAccount';
import { SyncNotice } from '../shell/SyncNotice';

/** In place of a locked item: the Paywall, or a wait while a new subscriber's content arrives. */
export function LockedScreen(): ReactElement {
  const fullAccess = useFullAccess();
  if (!fullAccess) return <Redirect href="/paywall" />;
  return (
    <Screen backTo="/train">
      <SyncNotice />
      <Skeleton />
    </Screen>
  );
}
