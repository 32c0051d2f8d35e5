import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { authHeaders } from '../api/client';
import { mediaUrl } from '../api/mediaUrl';
import { downloadToFile, forgetUnfinishedDownloads } from '../downloadToFile';
import type { MediaShelf, MediaSource, OpenMedia } from './mediaSource';

export const CAN_DOWNLOAD = true;

function fileName(key: string): string {
  return key.replaceAll('/', '~');
}

function opened(source: MediaSource): OpenMedia {
  return { source, release: () => undefined };
}

function fetchInto(folder: Directory, key: string, signal?: AbortSignal): Promise<File> {
  return downloadToFile(mediaUrl(key), new File(folder, fileName(key)), signal);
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
      forgetUnfinishedDownloads();
      // The picture cache holds the progress photos that the member has looked at.
      await Image.clearDiskCache();
    },
  };
}
