import { CONTENT_KINDS, type ContentByKind, type ContentKind, type Listed } from '#domain';
import { useCatalogueStore } from '@/stores/catalogue';

export interface ContentShelf<Item> {
  /** What may be browsed and offered: locked teasers too, but nothing withdrawn. */
  items: Listed<Item>[];
  /** Everything, withdrawn items included, for reading old logs and plans. */
  byId: ReadonlyMap<string, Listed<Item>>;
}

const NOTHING: never[] = [];
const shelves = new WeakMap<object, ContentShelf<{ id: string }>>();

function shelve<Item extends { id: string }>(all: Listed<Item>[]): ContentShelf<Item> {
  if (!shelves.has(all)) {
    const byId = new Map(all.map((item) => [item.id, item]));
    shelves.set(all, { items: all.filter((item) => !item.withdrawn), byId });
  }
  return shelves.get(all) as ContentShelf<Item>;
}

/** The same object for every caller, until the content changes. */
export function useContent<Kind extends ContentKind>(
  kind: Kind,
): ContentShelf<ContentByKind[Kind]> {
  return useCatalogueStore((state) =>
    shelve<ContentByKind[Kind]>(state.parts[kind]?.items ?? NOTHING),
  );
}

export function useHasCatalogue(): boolean {
  return useCatalogueStore(({ parts }) => CONTENT_KINDS.every((kind) => kind in parts));
}
