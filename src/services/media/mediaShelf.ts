import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ApiError } from '../api/apiError';
import { authHeaders } from '../api/client';
import { mediaUrl } from '../api/mediaUrl';
import { newId } from '../ids';
import { StorageFailed } from '../storage/folder';
import type { MediaShelf, MediaSource, OpenMedia } from './mediaSource';

export const CAN_DOWNLOAD = true;
const LOW_SPACE_BYTES = 30 * 1024 * 1024;

function fileName(key: string): string {
  return key.replaceAll('/', '~');
}

function opened(source: MediaSource): OpenMedia {
  return { source, release: () => undefined };
}

/** Android leaves a cut-off download in place, so a file gets its real name only once whole. */
async function fetchInto(folder: Directory, key: string, signal?: AbortSignal): Promise<File> {
  folder.create({ intermediates: true, idempotent: true });
  const target = new File(folder, fileName(key));
  const partial = new File(Paths.cache, `${newId()}.part`);
  try {
    await File.downloadFileAsync(mediaUrl(key), partial, { headers: authHeaders(), signal });
    await partial.move(target, { overwrite: true });
    return target;
  } catch (cause) {
    if (partial.exists) partial.delete();
    if (Paths.availableDiskSpace < LOW_SPACE_BYTES) {
      throw new StorageFailed('The device has no room for a download.', { cause });
    }
    // The file system gives a refusal's status only in its message.
    const status = /status:? (\d{3})/.exec(String(cause))?.[1];
    throw status
      ? new ApiError('unavailable', String(cause), Number(status))
      : new ApiError('offline', String(cause));
  }
}

export function mediaShelfOf(userId: string): MediaShelf {
  const downloads = new Directory(Paths.document, 'downloads', userId);
  // The system may empty this one whenever it needs the room.
  const recent = new Directory(Paths.cache, 'recent-media', userId);
  const heldIn = (folder: Directory, key: string): File | null => {
    const file = new File(folder, fileName(key));
    return file.exists ? file : null;
  };

  return {
    sizeOf: async (key) => heldIn(downloads, key)?.size ?? null,
    save: async (key, signal) => (await fetchInto(downloads, key, signal)).size,
    async keepOnly(keys) {
      const names = new Set([...keys].map(fileName));
      const files = downloads.exists ? downloads.list() : [];
      files.filter(({ name }) => !names.has(name)).forEach((file) => file.delete());
    },
    async open(key) {
      const file = heldIn(downloads, key);
      return opened(file ? { uri: file.uri } : { uri: mediaUrl(key), headers: authHeaders() });
    },
    async openAhead(key) {
      const file = heldIn(downloads, key) ?? heldIn(recent, key) ?? (await fetchInto(recent, key));
      return opened({ uri: file.uri });
    },
    async clear() {
      [downloads, recent].filter(({ exists }) => exists).forEach((folder) => folder.delete());
      // The picture cache holds the progress photos that the member has looked at.
      await Image.clearDiskCache();
    },
  };
}
