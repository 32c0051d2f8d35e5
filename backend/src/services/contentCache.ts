import type { ContentKind } from '#domain';
import type { Queries } from '../db/schema';
import { fingerprintOf } from './contentRows';

/** Gives its value at `contentVersion` or later. */
export type ContentCache<Value> = (contentVersion: number) => Promise<Value>;

/** Keeps what `build` makes from some kinds of content, through changes to any other kind. */
export function cacheContent<Value>(
  db: Queries,
  kinds: readonly ContentKind[],
  build: () => Promise<Value>,
): ContentCache<Value> {
  let built: { fingerprint: string; value: Promise<Value> } | null = null;
  let checked: { contentVersion: number; value: Promise<Value> } | null = null;

  async function refresh(): Promise<Value> {
    try {
      // Taken before the rows are read, so a change made meanwhile shows at the next version.
      const fingerprint = await fingerprintOf(db, kinds);
      if (built?.fingerprint !== fingerprint) built = { fingerprint, value: build() };
      return await built.value;
    } catch (error) {
      built = checked = null;
      throw error;
    }
  }

  return (contentVersion) => {
    if (checked?.contentVersion !== contentVersion) checked = { contentVersion, value: refresh() };
    return checked.value;
  };
}
