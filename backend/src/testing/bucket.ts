import { randomUUID } from 'node:crypto';
import { AwsClient } from 'aws4fetch';
import type { S3Config } from '../config';

/** A folder of its own in the bucket at TEST_S3_URL, or no settings when there is none. */
export function newBucketSettings(): Record<string, string> {
  const bucketUrl = process.env.TEST_S3_URL;
  if (!bucketUrl) return {};
  return {
    S3_URL: `${bucketUrl}/${randomUUID()}`,
    S3_ACCESS_KEY_ID: process.env.TEST_S3_ACCESS_KEY_ID ?? '',
    S3_SECRET_ACCESS_KEY: process.env.TEST_S3_SECRET_ACCESS_KEY ?? '',
  };
}

/** The keys of the files in such a folder, as the store itself lists them. */
export async function keysInBucket({ url, ...credentials }: S3Config): Promise<string[]> {
  const cut = url.lastIndexOf('/');
  const [bucketUrl, prefix] = [url.slice(0, cut), `${url.slice(cut + 1)}/`];
  const client = new AwsClient({ ...credentials, service: 's3' });
  const reply = await client.fetch(`${bucketUrl}?list-type=2&prefix=${prefix}`);
  if (!reply.ok) throw new Error(`The bucket can't be listed: ${reply.status}`);
  const matches = (await reply.text()).matchAll(/<Key>([^<]*[^</])<\/Key>/g);
  return [...matches].map(([, key = '']) => key.slice(prefix.length)).sort();
}
