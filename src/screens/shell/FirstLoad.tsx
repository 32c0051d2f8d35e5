import type { ReactElement, ReactNode } from 'react';
import { ErrorState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { failureMessage } from '@/hooks/failureMessage';
import { useHasCatalogue } from '@/hooks/useContent';
import { useCatalogueStore } from '@/stores/catalogue';
import { useConnectionStore } from '@/stores/connection';
import { useRecordsStore } from '@/stores/records';
import { refreshEverything } from '@/stores/syncLoop';

function Waiting(): ReactElement {
  const syncFailure = useConnectionStore((state) => state.syncFailure);
  const failure = useCatalogueStore((state) => state.failure) ?? syncFailure;

  function retry(): void {
    useConnectionStore.setState({ syncFailure: null });
    useCatalogueStore.setState({ failure: null });
    void refreshEverything();
  }

  return (
    <Screen title="">
      {failure ? <ErrorState message={failureMessage(failure)} onRetry={retry} /> : <Skeleton />}
    </Screen>
  );
}

/** Holds screens back on a device that has no copy of the member's records or the catalogue. */
export function FirstLoad({ children }: { children: ReactNode }): ReactNode {
  const hasRecords = useRecordsStore((state) => state.hasPulled);
  const hasCatalogue = useHasCatalogue();
  return hasRecords && hasCatalogue ? children : <Waiting />;
}
