import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import {
  deriveRecipe,
  indexById,
  unknownFoodIds,
  type ContentByKind,
  type ContentKind,
  type Food,
  type Recipe,
  type RecipeDraft,
  type StaffEntry,
} from '#domain';
import type { ContentRow, Queries } from '../db/schema';
import { editedElsewhere, notFound, refusedField } from '../errors';
import { fingerprintOf, readFoodTable, sourcesOf, withCurrentFoods } from './contentRows';
import type { Context } from './context';
import { sha256 } from './hash';
import { itemsJson } from './itemsJson';
import { toInstant } from './users';

export type ContentItem = ContentByKind[ContentKind];

/** After all starter content, which is numbered from 0 within its kind. */
const STAFF_POSITION = 1_000_000;

/** Another release may work out other figures from the same rows. */
const THIS_RUN = randomUUID();

/** Foods are the one kind without a status. */
export function withStatus(item: ContentItem, status: 'draft' | 'published'): ContentItem {
  return 'status' in item ? { ...item, status } : item;
}

/** Only the foods that the items use, which is far less to read than the table. */
async function readFoodsOf(
  db: Queries,
  items: readonly (ContentItem | RecipeDraft | null)[],
): Promise<Food[]> {
  const ids = items.flatMap((item) =>
    item && 'ingredients' in item ? item.ingredients.map(({ foodId }) => foodId) : [],
  );
  if (ids.length === 0) return [];
  const rows = await db
    .selectFrom('content')
    .select('published')
    .where('kind', '=', 'foods')
    .where('id', 'in', ids)
    .execute();
  return rows.flatMap(({ published }) => (published ? (JSON.parse(published) as Food) : []));
}

function toEntry(row: ContentRow): StaffEntry<ContentItem> {
  const toItem = (json: string | null): ContentItem | null =>
    json === null ? null : (JSON.parse(json) as ContentItem);
  return {
    id: row.id,
    draft: toItem(row.draft),
    published: toItem(row.published),
    withdrawn: row.withdrawn === 1,
    updatedAt: toInstant(row.updatedAt),
  };
}

function withFoods(
  entry: StaffEntry<ContentItem>,
  foods: ReadonlyMap<string, Food>,
): StaffEntry<ContentItem> {
  const complete = (item: ContentItem | null): ContentItem | null =>
    item && 'ingredients' in item ? withCurrentFoods(item, foods) : item;
  return { ...entry, draft: complete(entry.draft), published: complete(entry.published) };
}

/** Changes whenever the list of entries does. Take it before the list, so that it is never newer. */
export async function tagOfEntries(db: Queries, kind: ContentKind): Promise<string> {
  return sha256(THIS_RUN + (await fingerprintOf(db, sourcesOf(kind))));
}

/** Every entry of a kind as JSON. Each is parsed only as it is sent. */
export async function listEntries(db: Queries, kind: ContentKind): Promise<Readable> {
  const foods = kind === 'recipes' ? await readFoodTable(db) : new Map<string, Food>();
  const rows = await db
    .selectFrom('content')
    .selectAll()
    .where('kind', '=', kind)
    .orderBy('id')
    .execute();
  // The database would copy every row's text to sort it.
  rows.sort((first, second) => first.position - second.position);
  return Readable.from(itemsJson(rows, (row) => withFoods(toEntry(row), foods)));
}

async function findEntry(
  db: Queries,
  kind: ContentKind,
  id: string,
): Promise<StaffEntry<ContentItem> | null> {
  const row = await db
    .selectFrom('content')
    .selectAll()
    .where((where) => where.and({ kind, id }))
    .executeTakeFirst();
  if (!row) return null;
  const entry = toEntry(row);
  return withFoods(entry, indexById(await readFoodsOf(db, [entry.draft, entry.published])));
}

export async function readEntry(
  db: Queries,
  kind: ContentKind,
  id: string,
): Promise<StaffEntry<ContentItem>> {
  const entry = await findEntry(db, kind, id);
  if (!entry) throw notFound('item');
  return entry;
}

export async function completeRecipe({ db }: Context, draft: RecipeDraft): Promise<Recipe> {
  const foods = await readFoodsOf(db, [draft]);
  const [unknownId] = unknownFoodIds(draft, foods);
  if (unknownId === undefined) return deriveRecipe({ ...draft, status: 'draft' }, foods);
  const message = `"${unknownId}" isn't in the food table. Publish the food first.`;
  throw refusedField('ingredients', 'unknownFood', message);
}

/** Later than `seen` whatever the clock says, so that no two versions of an entry share a time. */
export function timeOfChange({ now }: Context, seen: string | undefined): number {
  return Math.max(now(), seen ? Date.parse(seen) + 1 : 0);
}

/** Members go on getting the published copy, if there is one. */
export async function saveDraft(
  context: Context,
  kind: ContentKind,
  item: ContentItem,
  seen?: string,
): Promise<StaffEntry<ContentItem>> {
  const draft = JSON.stringify(withStatus(item, 'draft'));
  const last = seen ?? (await findEntry(context.db, kind, item.id))?.updatedAt;
  const edit = { draft, updatedAt: timeOfChange(context, last) };
  const unpublished = { published: null, withdrawn: 0, starterHash: null } as const;
  const row: ContentRow = { kind, id: item.id, position: STAFF_POSITION, ...unpublished, ...edit };
  const saved = await context.db
    .insertInto('content')
    .values(row)
    .onConflict((conflict) => {
      const update = conflict.columns(['kind', 'id']).doUpdateSet(edit);
      if (!seen) return update;
      // The same draft again is a retry, not a rival.
      return update.where((where) =>
        where('content.updatedAt', '=', Date.parse(seen)).or('content.draft', '=', draft),
      );
    })
    .returning('id')
    .executeTakeFirst();
  if (!saved) throw editedElsewhere();
  return readEntry(context.db, kind, item.id);
}

/** An item that was never published goes with its draft. */
export async function discardDraft(
  context: Context,
  kind: ContentKind,
  id: string,
  seen?: string,
): Promise<void> {
  const { db } = context;
  const entry = await findEntry(db, kind, id);
  if (!entry?.draft) return;
  const updatedAt = Date.parse(seen ?? entry.updatedAt);
  const removal = entry.published
    ? db
        .updateTable('content')
        .set({ draft: null, updatedAt: timeOfChange(context, entry.updatedAt) })
        .where((where) => where.and({ kind, id, updatedAt }))
        .returning('id')
    : db
        .deleteFrom('content')
        .where((where) => where.and({ kind, id, updatedAt }))
        .returning('id');
  if (!(await removal.executeTakeFirst())) throw editedElsewhere();
}
