import type { Account, SignInReply } from '#domain';
import { revokeToken } from '@/services/api/account';
import { setCredentials } from '@/services/api/client';
import { mediaShelfOf } from '@/services/media/mediaShelf';
import { forgetSavedDownloads } from '@/services/saveDownload';
import { accountFolders } from '@/services/storage/accountFolders';
import { forgetSignIn, readSignIn, storeSignIn } from '@/services/storage/savedSignIn';
import { closeActiveWorkout, openActiveWorkout } from './activeWorkout';
import { closeCatalogue, openCatalogue } from './catalogue';
import { useConnectionStore } from './connection';
import { closeDownloads, openDownloads } from './downloads';
import { closePhotoQueue, openPhotoQueue } from './photoQueue';
import { closeRecords, openRecords } from './records';
import { followReminderTime } from './reminder';
import { currentAccount, currentFolders, useSessionStore } from './session';
import { startSyncLoop } from './syncLoop';
import { openTodaysChoices } from './todaysChoices';
import { openVoiceSettings } from './voiceSettings';

let stopSyncLoop: (() => void) | null = null;
let stopReminder: (() => void) | null = null;
let resuming: Promise<void> | null = null;

async function openAccount(token: string, account: Account): Promise<void> {
  const folders = accountFolders(account.user.id);
  await Promise.all([
    openRecords(folders),
    openPhotoQueue(folders.bulk.within('photos')),
    openCatalogue(folders.bulk.within('catalogue')),
    openActiveWorkout(folders.bulk.within('workout')),
    openTodaysChoices(folders.bulk.within('workout')),
    openVoiceSettings(folders.bulk.within('workout')),
  ]);
  // A 401 ends the sign-in and keeps the data, so unsent work goes out when the member is back.
  setCredentials({ token, onRejected: () => void closeAccount() });
  await openDownloads(folders.bulk.within('downloads'), mediaShelfOf(account.user.id));
  useConnectionStore.setState({ online: true, syncFailure: null });
  useSessionStore.setState({ status: 'signedIn', account, storeReached: false });
  stopSyncLoop = startSyncLoop();
  stopReminder = followReminderTime();
}

async function closeAccount(): Promise<void> {
  stopSyncLoop?.();
  stopReminder?.();
  closePhotoQueue();
  setCredentials(null);
  closeRecords();
  closeCatalogue();
  useSessionStore.setState({ status: 'signedOut' });
  await Promise.all([forgetSignIn(), closeActiveWorkout(), closeDownloads()]);
}

async function openSavedAccount(): Promise<void> {
  // The root layout mounts again after a crash, with the account still open.
  if (useSessionStore.getState().status === 'signedIn') return;
  try {
    const saved = await readSignIn();
    if (saved) await openAccount(saved.token, saved.account);
    else useSessionStore.setState({ status: 'signedOut' });
  } catch {
    useSessionStore.setState({ status: 'storageFailed' });
  }
}

/** Opens the account that was last signed in, from the device alone. Calls that overlap share one. */
export function resumeSignIn(): Promise<void> {
  resuming ??= openSavedAccount().finally(() => (resuming = null));
  return resuming;
}

export async function completeSignIn({ token, ...account }: SignInReply): Promise<void> {
  await storeSignIn(token, account);
  await openAccount(token, account);
}

/** Removes the account from this device, unsent work included: ask first if there is any. */
export async function leaveAccount(): Promise<void> {
  const { queue, bulk } = currentFolders();
  const shelf = mediaShelfOf(currentAccount().user.id);
  // With no signal the token can't be revoked, but no copy of it is left either.
  revokeToken().catch(() => undefined);
  await closeAccount();
  await Promise.all([queue.clear(), bulk.clear(), shelf.clear()]);
  forgetSavedDownloads();
}
