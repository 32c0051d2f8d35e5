import { smallImageKey } from '#domain';
import type { Queries } from '../db/schema';
import type { MediaStore } from '../media/store';
import { batchesOf } from './copyRows';

const UPLOADS_AT_ONCE = 8;

export interface CopiedFiles {
  count: number;
  /** Keys of uploads that the database lists and the source lacks. */
  missing: string[];
}

async function copyUpload(key: string, source: MediaStore, target: MediaStore): Promise<boolean> {
  for (const name of new Set([key, smallImageKey(key)])) {
    const bytes = await source.read(name);
    if (!bytes) return false;
    await target.put(name, bytes);
  }
  return true;
}

/** Copies every upload that `db` lists, with its small twin. Either store may be a folder or S3. */
export async function copyFiles(
  db: Queries,
  source: MediaStore,
  target: MediaStore,
): Promise<CopiedFiles> {
  const copied: CopiedFiles = { count: 0, missing: [] };
  for await (const uploads of batchesOf(db, 'uploads')) {
    const waiting = uploads.filter(({ state }) => state === 'stored');
    const work = async (): Promise<void> => {
      for (let upload = waiting.pop(); upload; upload = waiting.pop()) {
        if (await copyUpload(upload.key, source, target)) copied.count += 1;
        else copied.missing.push(upload.key);
      }
    };
    // Every copy has ended before a failure is passed on, so none writes behind the tidying up.
    const outcomes = await Promise.allSettled(Array.from({ length: UPLOADS_AT_ONCE }, work));
    for (const outcome of outcomes) if (outcome.status === 'rejected') throw outcome.reason;
  }
  return copied;
}
