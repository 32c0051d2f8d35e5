import { create } from 'zustand';

/** The time, good to a few seconds: enough for "today" and for an entitlement's end. */
export const useClockStore = create(() => ({ now: Date.now() }));

export function tickClock(): void {
  useClockStore.setState({ now: Date.now() });
}
