import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import {
  openRecipeIds,
  openTrainingContent,
  toTeaser,
  type ContentByKind,
  type ContentKind,
  type Listed,
} from '#domain';
import type { Queries } from '../db/schema';
import { cacheContent, type ContentCache } from './contentCache';
import { readPublished, sourcesOf, type ContentLists } from './contentRows';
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
  /** For the ETag. */
  tag: string;
  /** Each encoding is made once, when it is first asked for. */
  bytes(encoding: Encoding): Promise<Buffer>;
}

export type ServedLists = Record<'full' | 'preview', ServedList>;

/**
 * The catalogue at `contentVersion` or later. It holds bytes only: the parsed items would take
 * several times the memory.
 */
export interface Catalogue {
  lists(kind: ContentKind, contentVersion: number): Promise<ServedLists>;
  /** The demos and cues that play in preview. */
  openMediaKeys(contentVersion: number): Promise<ReadonlySet<string | null>>;
}

interface ServedTraining extends Record<'plans' | 'workouts' | 'exercises', ServedLists> {
  openMediaKeys: ReadonlySet<string | null>;
}

async function servedList<Item>(
  items: readonly Item[],
  toSent: (item: Item) => object,
): Promise<ServedList> {
  const pieces: Buffer[] = [];
  for await (const piece of itemsJson(items, toSent)) pieces.push(piece);
  const json = Buffer.concat(pieces);
  const encoded: Partial<Record<Encoding, Promise<Buffer>>> = {};
  return {
    tag: sha256(json).slice(0, 24),
    bytes: (encoding) => (encoded[encoding] ??= ENCODERS[encoding](json)),
  };
}

async function servedLists<Kind extends ContentKind>(
  kind: Kind,
  items: Listed<ContentByKind[Kind]>[],
  openIds?: ReadonlySet<string>,
): Promise<ServedLists> {
  const opened = (item: { id: string }): object | null =>
    openIds?.has(item.id) ? { ...item, openInPreview: true } : null;
  const full = await servedList(items, (item) => opened(item) ?? item);
  if (!openIds) return { full, preview: full };
  return { full, preview: await servedList(items, (item) => opened(item) ?? toTeaser(kind, item)) };
}

/** Withdrawing an open recipe doesn't lock it in the plans that members have made with it. */
function readableRecipeIds(recipes: ContentLists['recipes']): Set<string> {
  const wereOpen = openRecipeIds(recipes.map((recipe) => ({ ...recipe, withdrawn: undefined })));
  const kept = recipes.filter(({ id, withdrawn }) => withdrawn && wereOpen.has(id));
  return new Set([...openRecipeIds(recipes), ...kept.map(({ id }) => id)]);
}

async function buildRecipes(db: Queries): Promise<ServedLists> {
  const recipes = await readPublished(db, 'recipes');
  return servedLists('recipes', recipes, readableRecipeIds(recipes));
}

/** These go together, since the plans decide which workouts and exercises are open. */
async function buildTraining(db: Queries): Promise<ServedTraining> {
  const plans = await readPublished(db, 'plans');
  const workouts = await readPublished(db, 'workouts');
  const exercises = await readPublished(db, 'exercises');
  // Replaced plans count too, since a member in preview may be part-way through week 1 of one.
  const { workoutIds, exerciseIds } = openTrainingContent({ plans, workouts, exercises });
  return {
    plans: await servedLists('plans', plans),
    workouts: await servedLists('workouts', workouts, workoutIds),
    exercises: await servedLists('exercises', exercises, exerciseIds),
    openMediaKeys: new Set(
      exercises
        .filter(({ id }) => exerciseIds.has(id))
        .flatMap(({ videoKey, audioCueKey }) => [videoKey, audioCueKey]),
    ),
  };
}

export function createCatalogue(db: Queries): Catalogue {
  const alone = (kind: ContentKind): ContentCache<ServedLists> =>
    cacheContent(db, sourcesOf(kind), async () => servedLists(kind, await readPublished(db, kind)));
  const training = cacheContent(db, ['plans', 'workouts', 'exercises'], () => buildTraining(db));
  const caches: Record<ContentKind, ContentCache<ServedLists>> = {
    plans: async (version) => (await training(version)).plans,
    workouts: async (version) => (await training(version)).workouts,
    exercises: async (version) => (await training(version)).exercises,
    recipes: cacheContent(db, sourcesOf('recipes'), () => buildRecipes(db)),
    foods: alone('foods'),
    'meal-plans': alone('meal-plans'),
  };
  return {
    lists: (kind, version) => caches[kind](version),
    openMediaKeys: async (version) => (await training(version)).openMediaKeys,
  };
}
