import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { AwsClient } from 'aws4fetch';
import { SetupError, type S3Config } from '../config';
import { ApiError, unavailable } from '../errors';
import type { MediaStore } from './store';

const CONTENT_TYPES: Record<string, string> = {
  '.webp': 'image/webp',
  '.mp4': 'video/mp4',
  '.mp3': 'audio/mpeg',
};
/** Only well-formed values are passed on, as the store would fail the whole request over others. */
const FORWARDED_HEADERS = {
  range: /^bytes=(\d{1,15}-\d{0,15}|-\d{1,15})$/,
  'if-none-match': /^(W\/)?"[\w-]{1,100}"$/,
};
const REPLY_TIMEOUT_MS = 30_000;

/** A reply that wasn't expected, with S3's own code for it, such as SignatureDoesNotMatch. */
class Refusal extends Error {
  constructor(
    readonly status: number,
    xml: string,
  ) {
    const code = /<Code>(\w+)<\/Code>/.exec(xml)?.[1];
    super(`It answered ${[status, code].filter(Boolean).join(' ')}.`);
  }
}

function asSetupError(error: unknown): unknown {
  const cause = error instanceof ApiError ? error.cause : null;
  if (!(cause instanceof Refusal) || cause.status >= 500 || cause.status === 429) return error;
  const advice = 'Check S3_URL, S3_REGION and the two keys, and that the bucket exists.';
  return new SetupError(`The media store refused a test file. ${cause.message} ${advice}`);
}

export function createS3Store({ url, ...credentials }: S3Config): MediaStore {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 2 });

  async function send(key: string, init: RequestInit, expected: number[]): Promise<Response> {
    // Only the wait for the reply is timed: a slow phone may take long over its body.
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), REPLY_TIMEOUT_MS);
    try {
      const response = await client.fetch(`${url}/${key}`, { ...init, signal: timeout.signal });
      if (response.ok || expected.includes(response.status)) return response;
      throw new Refusal(response.status, await response.text());
    } catch (cause) {
      throw unavailable('The media store', cause);
    } finally {
      clearTimeout(timer);
    }
  }

  const store: MediaStore = {
    async put(key, bytes) {
      const type = CONTENT_TYPES[path.extname(key)] ?? 'application/octet-stream';
      const init = { headers: { 'content-type': type }, body: new Uint8Array(bytes) };
      await (await send(key, { method: 'PUT', ...init }, [])).body?.cancel();
    },
    async open(key, requestHeaders) {
      const headers = new Headers();
      for (const [name, form] of Object.entries(FORWARDED_HEADERS)) {
        const value = requestHeaders[name];
        if (typeof value === 'string' && form.test(value)) headers.set(name, value);
      }
      // With a range, fetch adds this itself, and a doubled value would break the signature.
      if (!headers.has('range')) headers.set('accept-encoding', 'identity');
      return { response: await send(key, { method: 'GET', headers }, [304, 404, 416]) };
    },
    async read(key) {
      const response = await send(key, { method: 'GET' }, [404]);
      const bytes = Buffer.from(await response.arrayBuffer());
      return response.ok ? bytes : null;
    },
    async check() {
      const key = `check-${randomUUID()}`;
      try {
        await store.put(key, Buffer.from('check'));
        await store.read(key);
        await store.remove(key);
      } catch (error) {
        throw asSetupError(error);
      }
    },
    async remove(key) {
      await (await send(key, { method: 'DELETE' }, [404])).body?.cancel();
    },
  };
  return store;
}
