import { AppState } from 'react-native';
import { ApiError } from '@/services/api/apiError';
import { watchConnection } from '@/services/connection';
import { whenIdle } from '@/services/idle';
import { watchOtherTabs } from '@/services/storage/otherTabs';
import { refreshCatalogue, useCatalogueStore } from './catalogue';
import { tickClock } from './clock';
import { useConnectionStore } from './connection';
import { catchUpRecords, closeRecords, syncRecords, useRecordsStore } from './records';
import { refreshAccount, useSessionStore } from './session';
import { refreshSupportUnread } from './supportUnread';

const TICK_MS = 5000;
const AFTER_SAVE_MS = 300;
const AFTER_OTHER_TAB_MS = 50;
const SYNC_EVERY_TICKS = 12;
const REFRESH_EVERY_TICKS = 120;

let syncsUnderWay = 0;
let failuresInARow = 0;

/** Never rejects: a failure is kept in the connection store, and the loop tries again. */
export async function syncNow(): Promise<void> {
  syncsUnderWay += 1;
  try {
    await syncRecords();
    failuresInARow = 0;
    useConnectionStore.setState(({ syncs }) => ({
      online: true,
      syncFailure: null,
      syncs: syncs + 1,
    }));
  } catch (syncFailure) {
    const online = !(syncFailure instanceof ApiError && syncFailure.status === null);
    failuresInARow = online ? failuresInARow + 1 : 0;
    useConnectionStore.setState({ online, syncFailure });
  } finally {
    syncsUnderWay -= 1;
  }
}

/** Brings the member's records, account and catalogue up to date. Never rejects. */
export async function refreshEverything(): Promise<void> {
  tickClock();
  const content = refreshAccount().then(() => {
    const { storeReached } = useSessionStore.getState();
    const hasCatalogue = useCatalogueStore.getState().parts.plans !== undefined;
    // In grace the device keeps the content that it has.
    return storeReached || !hasCatalogue ? refreshCatalogue() : undefined;
  });
  await Promise.all([syncNow(), content, refreshSupportUnread()]);
}

/** Doubles while the server answers with errors, so that an overloaded one can recover. */
function ticksBeforeRetry(): number {
  return Math.min(2 ** (failuresInARow - 1), SYNC_EVERY_TICKS);
}

/** Keeps the device in step with the server until the returned function is called. */
export function startSyncLoop(): () => void {
  let ticks = 0;
  let ticksBehind = 0;
  let afterOtherTab: ReturnType<typeof setTimeout> | undefined;
  let afterSave: ReturnType<typeof setTimeout> | undefined;

  const timer = setInterval(() => {
    tickClock();
    ticks += 1;
    if (syncsUnderWay > 0) return;
    const { online, syncFailure } = useConnectionStore.getState();
    const isBehind = !online || (syncFailure ?? useCatalogueStore.getState().failure) !== null;
    ticksBehind = isBehind ? ticksBehind + 1 : 0;
    if (isBehind && ticksBehind < ticksBeforeRetry()) return;
    ticksBehind = 0;
    if (isBehind || ticks % REFRESH_EVERY_TICKS === 0) void refreshEverything();
    else if (ticks % SYNC_EVERY_TICKS === 0) void syncNow().then(refreshSupportUnread);
  }, TICK_MS);

  const stopFollowingSaves = useRecordsStore.subscribe((state, before) => {
    if (state.saves === before.saves) return;
    clearTimeout(afterSave);
    afterSave = setTimeout(() => void syncNow(), AFTER_SAVE_MS);
  });
  const stopWatching = watchConnection((connected) => {
    if (!connected) useConnectionStore.setState({ online: false });
    else if (!useConnectionStore.getState().online) void refreshEverything();
  });
  const stopWatchingTabs = watchOtherTabs({
    onQueueChange() {
      clearTimeout(afterOtherTab);
      afterOtherTab = setTimeout(() => catchUpRecords().catch(() => undefined), AFTER_OTHER_TAB_MS);
    },
    onSignInChange: closeRecords,
  });
  const appState = AppState.addEventListener('change', (state) => {
    void (state === 'active' ? refreshEverything() : syncNow());
  });

  // A device with something to show draws it first.
  const { hasPulled } = useRecordsStore.getState();
  const callOffRefresh = hasPulled ? whenIdle(() => void refreshEverything()) : null;
  if (!hasPulled) void refreshEverything();
  return () => {
    callOffRefresh?.();
    clearInterval(timer);
    clearTimeout(afterSave);
    stopFollowingSaves();
    clearTimeout(afterOtherTab);
    stopWatching();
    stopWatchingTabs();
    appState.remove();
  };
}
