import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { openRecipeIds, openTrainingContent, toTeaser, type ContentKind } from '#domain';
import type { Queries } from '../db/schema';
import { readPublished, type ContentLists } from './contentRows';
import { sha256 } from './hash';

// The top qualities save little more, and would keep the first caller waiting for seconds.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } };

export interface EncodedList {
  etag: string;
  identity: Buffer;
  gzip: Buffer;
  br: Buffer;
}

export interface Catalogue {
  list(kind: ContentKind, fullAccess: boolean): Promise<EncodedList>;
  /** The demos and cues that play in preview. */
  openMediaKeys: ReadonlySet<string | null>;
}

/** The catalogue at `contentVersion` or later. */
export type CatalogueCache = (contentVersion: number) => Promise<Catalogue>;

async function encode(items: readonly object[]): Promise<EncodedList> {
  const text = JSON.stringify({ items });
  const identity = Buffer.from(text);
  const [gzipped, br] = await Promise.all([
    promisify(gzip)(identity),
    promisify(brotliCompress)(identity, BROTLI),
  ]);
  return { etag: `W/"${sha256(text).slice(0, 24)}"`, identity, gzip: gzipped, br };
}

function buildCatalogue(lists: ContentLists): Catalogue {
  const plans = lists.plans.filter((plan) => !plan.withdrawn);
  const { workoutIds, exerciseIds } = openTrainingContent({ ...lists, plans });
  const openIds: Partial<Record<ContentKind, ReadonlySet<string>>> = {
    workouts: workoutIds,
    exercises: exerciseIds,
    recipes: openRecipeIds(lists.recipes),
  };
  const encoded = new Map<string, Promise<EncodedList>>();

  function itemsFor(kind: ContentKind, inPreview: boolean): object[] {
    return lists[kind].map((item) => {
      if (openIds[kind]?.has(item.id)) return { ...item, openInPreview: true };
      return inPreview ? toTeaser(kind, item) : item;
    });
  }

  return {
    list(kind, fullAccess) {
      const inPreview = !fullAccess && kind in openIds;
      const name = inPreview ? `${kind} in preview` : kind;
      const list = encoded.get(name) ?? encode(itemsFor(kind, inPreview));
      encoded.set(name, list);
      return list;
    },
    openMediaKeys: new Set(
      lists.exercises
        .filter(({ id }) => exerciseIds.has(id))
        .flatMap(({ videoKey, audioCueKey }) => [videoKey, audioCueKey]),
    ),
  };
}

export function createCatalogueCache(db: Queries): CatalogueCache {
  let held: { contentVersion: number; catalogue: Promise<Catalogue> } | null = null;
  return (contentVersion) => {
    if (held?.contentVersion !== contentVersion) {
      const loading = { contentVersion, catalogue: readPublished(db).then(buildCatalogue) };
      loading.catalogue.catch(() => {
        if (held === loading) held = null;
      });
      held = loading;
    }
    return held.catalogue;
  };
}
