import {
  CONTENT_KINDS,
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

/** A page at a time, so that the stored text of a large catalogue is never all in memory. */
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
  }
  return placed.sort((first, second) => first.position - second.position).map(({ item }) => item);
}

/** Everything that has been published, withdrawn items included. */
export async function readPublished(db: Queries): Promise<ContentLists> {
  const foods = await readKind(db, 'foods');
  const foodsById = indexById(foods);
  return {
    plans: await readKind(db, 'plans'),
    workouts: await readKind(db, 'workouts'),
    exercises: await readKind(db, 'exercises'),
    'meal-plans': await readKind(db, 'meal-plans'),
    recipes: await readKind(db, 'recipes', (recipe) => withCurrentFoods(recipe, foodsById)),
    foods,
  };
}

export function withoutWithdrawn(lists: ContentLists): ContentLists {
  const offered = CONTENT_KINDS.map((kind) => [
    kind,
    lists[kind].filter((item) => !item.withdrawn),
  ]);
  return Object.fromEntries(offered) as ContentLists;
}
