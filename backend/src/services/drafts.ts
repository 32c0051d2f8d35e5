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
import { withCurrentFoods } from './contentRows';
import type { Context } from './context';
import { toInstant } from './users';

export type ContentItem = ContentByKind[ContentKind];

/** After all starter content, which is numbered from 0 within its kind. */
const STAFF_POSITION = 1_000_000;

/** Foods are the one kind without a status. */
export function withStatus(item: ContentItem, status: 'draft' | 'published'): ContentItem {
  return 'status' in item ? { ...item, status } : item;
}

async function readFoods(db: Queries): Promise<Food[]> {
  const rows = await db
    .selectFrom('content')
    .select('published')
    .where('kind', '=', 'foods')
    .execute();
  return rows.flatMap(({ published }) => (published ? (JSON.parse(published) as Food) : []));
}

export async function readEntries(
  db: Queries,
  kind: ContentKind,
  onlyId?: string,
): Promise<StaffEntry<ContentItem>[]> {
  const ofKind = db.selectFrom('content').selectAll().where('kind', '=', kind);
  const wanted = onlyId === undefined ? ofKind : ofKind.where('id', '=', onlyId);
  const rows = await wanted.orderBy('position').orderBy('id').execute();
  const foods = kind === 'recipes' ? indexById(await readFoods(db)) : null;
  const toItem = (json: string | null): ContentItem | null => {
    if (json === null) return null;
    const item = JSON.parse(json) as ContentItem;
    return foods ? withCurrentFoods(item as Recipe, foods) : item;
  };
  return rows.map((row) => ({
    id: row.id,
    draft: toItem(row.draft),
    published: toItem(row.published),
    withdrawn: row.withdrawn === 1,
    updatedAt: toInstant(row.updatedAt),
  }));
}

export async function readEntry(
  db: Queries,
  kind: ContentKind,
  id: string,
): Promise<StaffEntry<ContentItem>> {
  const [entry] = await readEntries(db, kind, id);
  if (!entry) throw notFound('item');
  return entry;
}

export async function completeRecipe({ db }: Context, draft: RecipeDraft): Promise<Recipe> {
  const foods = await readFoods(db);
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
  const edit = { draft, updatedAt: timeOfChange(context, seen) };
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
  const [entry] = await readEntries(db, kind, id);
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
