import { create } from 'zustand';

interface ConnectionState {
  /** False from losing the network, or a sync with no answer, until the server answers again. */
  online: boolean;
  /** Why the last sync failed; null if it worked. */
  syncFailure: unknown;
  /** Counts finished syncs, for work that follows one, such as queued uploads. */
  syncs: number;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  online: true,
  syncFailure: null,
  syncs: 0,
}));
