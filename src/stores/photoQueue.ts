import { create } from 'zustand';
import { ApiError } from '@/services/api/apiError';
import { uploadPhoto } from '@/services/api/uploads';
import type { LocalPhoto } from '@/services/photos/pickPhoto';
import type { Folder } from '@/services/storage/folder';
import { useConnectionStore } from './connection';
import { isRecordDeleted, recordsOf, saveRecord } from './records';

interface PhotoQueueState {
  /** Progress photos that are only on this device, by the id of their entry. */
  waiting: Partial<Record<string, LocalPhoto>>;
  /** Entries whose waiting photo could not be read back. */
  damaged: string[];
  /** Why the last upload failed; null if it worked. */
  failure: unknown;
}

const EMPTY: PhotoQueueState = { waiting: {}, damaged: [], failure: null };

export const usePhotoQueueStore = create<PhotoQueueState>(() => EMPTY);

let folder: Folder | null = null;
let stopFollowingSyncs: (() => void) | null = null;
let turns: Promise<unknown> = Promise.resolve();
const uploading = new Set<string>();

/** Makes a change to the stored photos, then shows what is stored, other tabs' photos included. */
function inTurn(change?: (photos: Folder) => Promise<void>): Promise<void> {
  const photos = folder;
  if (!photos) return Promise.reject(new Error('No account is open.'));
  const turn = turns.then(async () => {
    await change?.(photos);
    const stored = await photos.readAll<LocalPhoto>();
    const isReadable = ([, photo]: [string, unknown]): boolean => typeof photo === 'string';
    if (photos !== folder) return;
    const { waiting, damaged } = usePhotoQueueStore.getState();
    if (stored.length + Object.keys(waiting).length + damaged.length === 0) return;
    usePhotoQueueStore.setState({
      waiting: Object.fromEntries(stored.filter(isReadable)),
      damaged: stored.filter((entry) => !isReadable(entry)).map(([entryId]) => entryId),
    });
  });
  turns = turn.catch(() => undefined);
  return turn;
}

export function catchUpPhotos(): Promise<void> {
  return inTurn();
}

export function waitingPhotoOf(entryId: string): LocalPhoto | undefined {
  return usePhotoQueueStore.getState().waiting[entryId];
}

export function dropWaitingPhoto(entryId: string): Promise<void> {
  return inTurn(async (photos) => {
    if ((await photos.names()).includes(entryId)) await photos.remove(entryId);
  });
}

/** Removes the photos that can't be read, and those whose entry was discarded. */
export function discardLostPhotos(): Promise<void> {
  const { waiting, damaged } = usePhotoQueueStore.getState();
  const orphans = Object.keys(waiting).filter((id) => !recordsOf('progressEntry').get(id));
  return inTurn((photos) => photos.remove(...damaged, ...orphans));
}

async function send(entryId: string): Promise<void> {
  const photo = waitingPhotoOf(entryId);
  if (!photo) return;
  if (isRecordDeleted('progressEntry', entryId)) return dropWaitingPhoto(entryId);
  // An entry that is refused, or not fetched yet, may come back.
  if (!recordsOf('progressEntry').get(entryId)) return;
  const photoKey = await uploadPhoto('progress', photo);
  // Meanwhile the member may have changed the photo or the entry, or signed out.
  await inTurn(async (photos) => {
    const isCurrent = (await photos.read(entryId)) === photo;
    const entry = recordsOf('progressEntry').get(entryId);
    if (!entry || !isCurrent || photos !== folder) return;
    await saveRecord('progressEntry', entryId, { ...entry, photoKey });
    await photos.remove(entryId);
  });
}

/** Never rejects: a photo that fails stays queued, and is tried again after the next sync. */
export async function sendWaitingPhotos(): Promise<void> {
  const photos = folder;
  usePhotoQueueStore.setState({ failure: null });
  await catchUpPhotos().catch(() => undefined);
  for (const entryId of Object.keys(usePhotoQueueStore.getState().waiting)) {
    if (uploading.has(entryId)) continue;
    uploading.add(entryId);
    await send(entryId).catch((failure: unknown) => {
      const isOffline = failure instanceof ApiError && failure.code === 'offline';
      if (!isOffline && photos === folder) usePhotoQueueStore.setState({ failure });
    });
    uploading.delete(entryId);
  }
}

/** Save the entry first. Resolves once the photo is stored on the device. */
export async function queuePhoto(entryId: string, photo: LocalPhoto): Promise<void> {
  await inTurn((photos) => photos.write(entryId, photo));
  void sendWaitingPhotos();
}

export async function openPhotoQueue(accountFolder: Folder): Promise<void> {
  folder = accountFolder;
  await catchUpPhotos();
  stopFollowingSyncs?.();
  stopFollowingSyncs = useConnectionStore.subscribe(({ syncs }, before) => {
    if (syncs !== before.syncs) void sendWaitingPhotos();
  });
}

export function closePhotoQueue(): void {
  stopFollowingSyncs?.();
  folder = null;
  usePhotoQueueStore.setState(EMPTY);
}
