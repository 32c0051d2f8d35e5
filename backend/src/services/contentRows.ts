import { setImmediate as letOthersRun } from 'node:timers/promises';
import {
  deriveRecipe,
  indexById,
  type ContentByKind,
  type ContentKind,
  type Food,
  type Listed,
  type Recipe,
} from '#domain';
import { rowLimit } from '../db/paging';
import { prepared } from '../db/prepared';
import type { Queries } from '../db/schema';

export type ContentLists = { [Kind in ContentKind]: Listed<ContentByKind[Kind]>[] };

const ROWS_PER_READ = 100;

const selectPage = prepared((db, { kind, after }: { kind: ContentKind; after: string }) =>
  db
    .selectFrom('content')
    .select(['id', 'position', 'published', 'withdrawn'])
    .where('kind', '=', kind)
    .where('id', '>', after)
    .where('published', 'is not', null)
    .$narrowType<{ published: string }>()
    .orderBy('id')
    .limit(rowLimit(ROWS_PER_READ)),
);

/** Worked out when read, so a corrected food reaches every recipe that uses it, old or new. */
export function withCurrentFoods(recipe: Recipe, foods: ReadonlyMap<string, Food>): Recipe {
  const used = recipe.ingredients.flatMap(({ foodId }) => foods.get(foodId) ?? []);
  return used.length < recipe.ingredients.length ? recipe : deriveRecipe(recipe, used);
}

/** A page at a time, so that a large catalogue neither fills memory nor holds up other requests. */
async function readKind<Kind extends ContentKind>(
  db: Queries,
  kind: Kind,
  complete = (item: ContentByKind[Kind]): ContentByKind[Kind] => item,
): Promise<Listed<ContentByKind[Kind]>[]> {
  const placed: { position: number; item: Listed<ContentByKind[Kind]> }[] = [];
  for (let after: string | undefined = ''; after !== undefined;) {
    const rows = await selectPage(db, { kind, after });
    for (const { position, published, withdrawn } of rows) {
      const item = complete(JSON.parse(published) as ContentByKind[Kind]);
      placed.push({ position, item: withdrawn ? { ...item, withdrawn: true } : item });
    }
    after = rows[ROWS_PER_READ - 1]?.id;
    await letOthersRun();
  }
  return placed.sort((first, second) => first.position - second.position).map(({ item }) => item);
}

export async function readFoodTable(db: Queries): Promise<Map<string, Food>> {
  return indexById(await readKind(db, 'foods'));
}

/** Everything of one kind that has been published, withdrawn items included. */
export async function readPublished<Kind extends ContentKind>(
  db: Queries,
  kind: Kind,
): Promise<Listed<ContentByKind[Kind]>[]> {
  if (kind !== 'recipes') return readKind(db, kind);
  const foods = await readFoodTable(db);
  return readKind(db, kind, (item) => withCurrentFoods(item as Recipe, foods) as typeof item);
}

/** The kinds whose rows go into a kind's items. */
export function sourcesOf(kind: ContentKind): ContentKind[] {
  return kind === 'recipes' ? ['recipes', 'foods'] : [kind];
}

const selectTotals = prepared((db, { kind }: { kind: ContentKind }) =>
  db
    .selectFrom('content')
    // As text, since the sum outgrows a JavaScript number.
    .select(({ cast, fn }) => [
      fn.countAll().as('rows'),
      cast(fn.sum('updatedAt'), 'text').as('times'),
    ])
    .where('kind', '=', kind),
);

/** Every change to a row moves its `updatedAt` on, whichever server or command made it. */
export async function fingerprintOf(db: Queries, kinds: readonly ContentKind[]): Promise<string> {
  return JSON.stringify(await Promise.all(kinds.map((kind) => selectTotals(db, { kind }))));
}
