import type { ContentKind } from '#domain';
import type { Queries } from '../db/schema';
import { fingerprintOf } from './contentRows';

/** Gives its value at `contentVersion` or later. */
export type ContentCache<Value> = (contentVersion: number) => Promise<Value>;

interface Built<Value> {
  fingerprint: string;
  value: Value;
}

/** Keeps what `build` makes from some kinds of content, through changes to any other kind. */
export function cacheContent<Value>(
  db: Queries,
  kinds: readonly ContentKind[],
  build: () => Promise<Value>,
): ContentCache<Value> {
  let held: { contentVersion: number; built: Promise<Built<Value>> } | null = null;

  async function refresh(earlier?: Promise<Built<Value>>): Promise<Built<Value>> {
    const kept = await earlier?.catch(() => undefined);
    // Taken before the rows are read, so a change made meanwhile shows at the next version.
    const fingerprint = await fingerprintOf(db, kinds);
    return kept?.fingerprint === fingerprint ? kept : { fingerprint, value: await build() };
  }

  return async (contentVersion) => {
    if (held?.contentVersion !== contentVersion) {
      const loading = { contentVersion, built: refresh(held?.built) };
      loading.built.catch(() => {
        if (held === loading) held = null;
      });
      held = loading;
    }
    return (await held.built).value;
  };
}
