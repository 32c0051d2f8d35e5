import path from 'node:path';
import { AwsClient } from 'aws4fetch';
import type { S3Config } from '../config';
import { unavailable } from '../errors';
import type { MediaStore } from './store';

const CONTENT_TYPES: Record<string, string> = {
  '.webp': 'image/webp',
  '.mp4': 'video/mp4',
  '.mp3': 'audio/mpeg',
};
const FORWARDED_HEADERS = ['range', 'if-range', 'if-none-match', 'if-modified-since'] as const;
const REPLY_TIMEOUT_MS = 30_000;

export function createS3Store({ url, ...credentials }: S3Config): MediaStore {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 2 });

  async function send(key: string, init: RequestInit, expected: number[]): Promise<Response> {
    // Only the wait for the reply is timed: a slow phone may take long over its body.
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), REPLY_TIMEOUT_MS);
    try {
      const response = await client.fetch(`${url}/${key}`, { ...init, signal: timeout.signal });
      if (response.ok || expected.includes(response.status)) return response;
      await response.body?.cancel();
      throw new Error(`The media store answered a ${init.method} with ${response.status}.`);
    } catch (cause) {
      throw unavailable('The media store', cause);
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    async put(key, bytes) {
      const type = CONTENT_TYPES[path.extname(key)] ?? 'application/octet-stream';
      const init = { headers: { 'content-type': type }, body: new Uint8Array(bytes) };
      await (await send(key, { method: 'PUT', ...init }, [])).body?.cancel();
    },
    async open(key, requestHeaders) {
      const headers = new Headers({ 'accept-encoding': 'identity' });
      for (const name of FORWARDED_HEADERS) {
        const value = requestHeaders[name];
        if (typeof value === 'string') headers.set(name, value);
      }
      return { response: await send(key, { method: 'GET', headers }, [304, 404, 416]) };
    },
    async remove(key) {
      await (await send(key, { method: 'DELETE' }, [404])).body?.cancel();
    },
  };
}
