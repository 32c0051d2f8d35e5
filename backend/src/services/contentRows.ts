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
import type { Queries } from '../db/schema';

export type ContentLists = { [Kind in ContentKind]: Listed<ContentByKind[Kind]>[] };

function listsOf(itemsOf: (kind: ContentKind) => object[]): ContentLists {
  return Object.fromEntries(CONTENT_KINDS.map((kind) => [kind, itemsOf(kind)])) as ContentLists;
}

/** Worked out when read, so a corrected food reaches every recipe that uses it, old or new. */
export function withCurrentFoods(recipe: Recipe, foods: ReadonlyMap<string, Food>): Recipe {
  const used = recipe.ingredients.flatMap(({ foodId }) => foods.get(foodId) ?? []);
  return used.length < recipe.ingredients.length ? recipe : deriveRecipe(recipe, used);
}

/** Everything that has been published, withdrawn items included. */
export async function readPublished(db: Queries): Promise<ContentLists> {
  const rows = await db
    .selectFrom('content')
    .select(['kind', 'published', 'withdrawn'])
    .where('published', 'is not', null)
    .$narrowType<{ published: string }>()
    .orderBy('position')
    .orderBy('id')
    .execute();
  const lists = listsOf((kind) =>
    rows
      .filter((row) => row.kind === kind)
      .map(({ published, withdrawn }) => ({
        ...(JSON.parse(published) as object),
        ...(withdrawn ? { withdrawn: true } : {}),
      })),
  );
  const foods = indexById(lists.foods);
  return { ...lists, recipes: lists.recipes.map((item) => withCurrentFoods(item, foods)) };
}

export function withoutWithdrawn(lists: ContentLists): ContentLists {
  return listsOf((kind) => lists[kind].filter((item) => !item.withdrawn));
}
