import { http } from '../api/client';
import { mediaUrl } from '../api/mediaUrl';
import { StorageFailed } from '../storage/folder';
import type { MediaShelf, OpenMedia } from './mediaSource';

/** Browsers offer Cache Storage only over https and on localhost. */
export const CAN_DOWNLOAD = 'caches' in globalThis;
const SAVE_TIMEOUT_MS = 120_000;

async function fetchBlob(key: string, options?: object): Promise<Blob> {
  return (await http.get<Blob>(`/media/${key}`, { responseType: 'blob', ...options })).data;
}

export function mediaShelfOf(userId: string): MediaShelf {
  const cacheName = `downloads-${userId}`;
  const held = async (key: string): Promise<Response | undefined> =>
    CAN_DOWNLOAD ? caches.match(mediaUrl(key), { cacheName }).catch(() => undefined) : undefined;

  // Media elements can't send the Bearer token, so they are given a blob.
  async function open(key: string): Promise<OpenMedia> {
    const blob = (await (await held(key))?.blob()) ?? (await fetchBlob(key));
    const uri = URL.createObjectURL(blob);
    return { source: { uri }, release: () => URL.revokeObjectURL(uri) };
  }

  return {
    open,
    openAhead: open,
    async sizeOf(key) {
      const response = await held(key);
      return response ? Number(response.headers.get('content-length')) : null;
    },
    async save(key, signal) {
      const blob = await fetchBlob(key, { signal, timeout: SAVE_TIMEOUT_MS });
      const headers = { 'content-type': blob.type, 'content-length': String(blob.size) };
      try {
        await (await caches.open(cacheName)).put(mediaUrl(key), new Response(blob, { headers }));
      } catch (cause) {
        throw new StorageFailed('The browser has no room for a download.', { cause });
      }
      return blob.size;
    },
    async keepOnly(keys) {
      if (!CAN_DOWNLOAD || !(await caches.has(cacheName))) return;
      const urls = new Set([...keys].map(mediaUrl));
      const cache = await caches.open(cacheName);
      const unwanted = (await cache.keys()).filter(({ url }) => !urls.has(url));
      await Promise.all(unwanted.map((request) => cache.delete(request)));
    },
    async clear() {
      if (CAN_DOWNLOAD) await caches.delete(cacheName);
    },
  };
}
