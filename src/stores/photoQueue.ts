import { create } from 'zustand';
import { ApiError } from '@/services/api/apiError';
import { uploadPhoto } from '@/services/api/uploads';
import type { LocalPhoto } from '@/services/photos/pickPhoto';
import type { Folder } from '@/services/storage/folder';
import { useConnectionStore } from './connection';
import { recordsOf, saveRecord } from './records';

interface PhotoQueueState {
  /** Progress photos that are only on this device, by the id of their entry. */
  waiting: Partial<Record<string, LocalPhoto>>;
  /** Why the last upload failed; null if it worked. */
  failure: unknown;
}

export const usePhotoQueueStore = create<PhotoQueueState>(() => ({ waiting: {}, failure: null }));

let folder: Folder | null = null;
let stopFollowingSyncs: (() => void) | null = null;
const uploading = new Set<string>();

export function waitingPhotoOf(entryId: string): LocalPhoto | undefined {
  return usePhotoQueueStore.getState().waiting[entryId];
}

export async function dropWaitingPhoto(entryId: string): Promise<void> {
  usePhotoQueueStore.setState(({ waiting: { [entryId]: _dropped, ...waiting } }) => ({ waiting }));
  await folder?.remove(entryId);
}

async function send(entryId: string): Promise<void> {
  const photo = waitingPhotoOf(entryId);
  if (!photo) return;
  if (!recordsOf('progressEntry').get(entryId)) return dropWaitingPhoto(entryId);
  const photoKey = await uploadPhoto('progress', photo);
  // Meanwhile the member may have changed the photo or the entry, or signed out.
  const entry = recordsOf('progressEntry').get(entryId);
  if (!entry || waitingPhotoOf(entryId) !== photo) return;
  await saveRecord('progressEntry', entryId, { ...entry, photoKey });
  if (waitingPhotoOf(entryId) === photo) await dropWaitingPhoto(entryId);
}

/** Never rejects: a photo that fails stays queued, and is tried again after the next sync. */
export async function sendWaitingPhotos(): Promise<void> {
  usePhotoQueueStore.setState({ failure: null });
  for (const entryId of Object.keys(usePhotoQueueStore.getState().waiting)) {
    if (uploading.has(entryId)) continue;
    uploading.add(entryId);
    await send(entryId).catch((failure: unknown) => {
      const isOffline = failure instanceof ApiError && failure.code === 'offline';
      if (!isOffline) usePhotoQueueStore.setState({ failure });
    });
    uploading.delete(entryId);
  }
}

/** Save the entry first. Resolves once the photo is stored on the device. */
export async function queuePhoto(entryId: string, photo: LocalPhoto): Promise<void> {
  if (!folder) throw new Error('No account is open.');
  await folder.write(entryId, photo);
  usePhotoQueueStore.setState(({ waiting }) => ({ waiting: { ...waiting, [entryId]: photo } }));
  void sendWaitingPhotos();
}

export async function openPhotoQueue(accountFolder: Folder): Promise<void> {
  const stored = (await accountFolder.readAll<LocalPhoto>()).filter(([, photo]) => photo);
  folder = accountFolder;
  usePhotoQueueStore.setState({ waiting: Object.fromEntries(stored), failure: null });
  stopFollowingSyncs?.();
  stopFollowingSyncs = useConnectionStore.subscribe(({ syncs }, before) => {
    if (syncs !== before.syncs) void sendWaitingPhotos();
  });
}

export function closePhotoQueue(): void {
  stopFollowingSyncs?.();
  folder = null;
  usePhotoQueueStore.setState({ waiting: {}, failure: null });
}
