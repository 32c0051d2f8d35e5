import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import {
  CONTENT_KINDS,
  openRecipeIds,
  openTrainingContent,
  toTeaser,
  type ContentKind,
} from '#domain';
import type { Queries } from '../db/schema';
import { readPublished, type ContentLists } from './contentRows';
import { sha256 } from './hash';
import { itemsJson } from './itemsJson';

// The top qualities save little more, and would keep the first caller waiting for seconds.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } };

export type Encoding = 'br' | 'gzip' | 'identity';

const ENCODERS: Record<Encoding, (json: Buffer) => Promise<Buffer>> = {
  br: (json) => promisify(brotliCompress)(json, BROTLI),
  gzip: (json) => promisify(gzip)(json),
  identity: async (json) => json,
};

export interface ServedList {
  etag: string;
  /** Each encoding is made once, when it is first asked for. */
  bytes(encoding: Encoding): Promise<Buffer>;
}

/** It holds bytes only: the parsed items would take several times the memory. */
export interface Catalogue {
  lists: Record<ContentKind, { full: ServedList; preview: ServedList }>;
  /** The demos and cues that play in preview. */
  openMediaKeys: ReadonlySet<string | null>;
}

/** The catalogue at `contentVersion` or later. */
export type CatalogueCache = (contentVersion: number) => Promise<Catalogue>;

function servedList(items: readonly object[]): ServedList {
  const json = Buffer.concat([...itemsJson(items)]);
  const encoded: Partial<Record<Encoding, Promise<Buffer>>> = {};
  return {
    etag: `W/"${sha256(json).slice(0, 24)}"`,
    bytes: (encoding) => (encoded[encoding] ??= ENCODERS[encoding](json)),
  };
}

function servedLists<Kind extends ContentKind>(
  kind: Kind,
  items: ContentLists[Kind],
  openIds: ReadonlySet<string> | undefined,
): Catalogue['lists'][Kind] {
  const opened = (item: { id: string }): object | null =>
    openIds?.has(item.id) ? { ...item, openInPreview: true } : null;
  const full = servedList(items.map((item) => opened(item) ?? item));
  if (!openIds) return { full, preview: full };
  return { full, preview: servedList(items.map((item) => opened(item) ?? toTeaser(kind, item))) };
}

/** Withdrawing an open recipe doesn't lock it in the plans that members have made with it. */
function readableRecipeIds(recipes: ContentLists['recipes']): Set<string> {
  const wereOpen = openRecipeIds(recipes.map((recipe) => ({ ...recipe, withdrawn: undefined })));
  const kept = recipes.filter(({ id, withdrawn }) => withdrawn && wereOpen.has(id));
  return new Set([...openRecipeIds(recipes), ...kept.map(({ id }) => id)]);
}

function buildCatalogue(content: ContentLists): Catalogue {
  // Replaced plans count too, since a member in preview may be part-way through week 1 of one.
  const { workoutIds, exerciseIds } = openTrainingContent(content);
  const openIds: Partial<Record<ContentKind, ReadonlySet<string>>> = {
    workouts: workoutIds,
    exercises: exerciseIds,
    recipes: readableRecipeIds(content.recipes),
  };
  const lists = CONTENT_KINDS.map((kind) => [
    kind,
    servedLists(kind, content[kind], openIds[kind]),
  ]);
  return {
    lists: Object.fromEntries(lists) as Catalogue['lists'],
    openMediaKeys: new Set(
      content.exercises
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
