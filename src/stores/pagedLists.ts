import { create } from 'zustand';
import type { Paged } from '#domain';
import { fetchPage, type PagedList } from '@/services/api/pages';
import type { Folder } from '@/services/storage/folder';
import { currentAccount, currentFolders } from './session';

export interface ListState<Item> {
  /** Null until the cache or the server has answered. */
  items: Item[] | null;
  nextCursor: string | null;
  loading: boolean;
  failure: unknown;
  /** Counts the member's own changes, so that a reply from before one can't undo it. */
  edits: number;
}

const UNLOADED = { items: null, nextCursor: null, loading: false, failure: null, edits: 0 };

type Lists = Partial<Record<string, ListState<unknown>>>;

/** Lists that live on the server, such as the feed. Their first page is cached for offline use. */
export const usePagedListStore = create<Lists>(() => ({}));

function nameOf({ path }: { path: string }): string {
  return currentAccount().user.id + path;
}

export function stateOf<Item>(lists: Lists, list: PagedList<Item>): ListState<Item> {
  return (lists[nameOf(list)] ?? UNLOADED) as ListState<Item>;
}

/** Bound to the account that is open now, so that a late reply can't reach the next one. */
function accessTo<Item>(list: PagedList<Item>): {
  read: () => ListState<Item>;
  change: (changed: Partial<ListState<Item>>) => void;
  cache: Folder;
} {
  const name = nameOf(list);
  const read = (): ListState<Item> =>
    (usePagedListStore.getState()[name] ?? UNLOADED) as ListState<Item>;
  return {
    read,
    change: (changed) => usePagedListStore.setState({ [name]: { ...read(), ...changed } }),
    cache: currentFolders().bulk.within('lists'),
  };
}

/** Shows the cached first page if there is nothing yet, then the server's. Never rejects. */
export async function refreshList<Item>(list: PagedList<Item>): Promise<void> {
  const { read, change, cache } = accessTo(list);
  const { items, loading, edits } = read();
  if (loading) return;
  change({ loading: true, failure: null });
  try {
    if (!items) change((await cache.read<Paged<Item>>(list.path)) ?? {});
    const page = await fetchPage(list);
    change({ ...(read().edits === edits && page), loading: false });
    await cache.write(list.path, page).catch(() => undefined);
  } catch (failure) {
    change({ loading: false, failure });
  }
}

export async function extendList<Item>(list: PagedList<Item>): Promise<void> {
  const { read, change } = accessTo(list);
  const { nextCursor, loading } = read();
  if (loading || nextCursor === null) return;
  change({ loading: true, failure: null });
  try {
    const page = await fetchPage(list, nextCursor);
    const arrived = new Set(page.items.map(list.keyOf));
    const held = (read().items ?? []).filter((item) => !arrived.has(list.keyOf(item)));
    change({ items: [...held, ...page.items], nextCursor: page.nextCursor, loading: false });
  } catch (failure) {
    change({ loading: false, failure });
  }
}

export function editList<Item>(list: PagedList<Item>, edit: (items: Item[]) => Item[]): void {
  const { read, change } = accessTo(list);
  const { items, edits } = read();
  if (items) change({ items: edit(items), edits: edits + 1 });
}

export function dropFromList<Item>(list: PagedList<Item>, key: string): void {
  editList(list, (items) => items.filter((item) => list.keyOf(item) !== key));
}

/** A refresh may have brought the item already, so any earlier copy makes way. */
export function addToList<Item>(list: PagedList<Item>, item: Item, end: 'first' | 'last'): void {
  dropFromList(list, list.keyOf(item));
  editList(list, (items) => (end === 'first' ? [item, ...items] : [...items, item]));
}
