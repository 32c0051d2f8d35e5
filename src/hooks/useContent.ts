import {
  asInPreview,
  CONTENT_KINDS,
  type ContentByKind,
  type ContentKind,
  type Listed,
} from '#domain';
import { useCatalogueStore } from '@/stores/catalogue';
import { useFullAccess } from './useAccount';

export interface ContentShelf<Item> {
  /** What may be browsed and offered: locked teasers too, but nothing withdrawn. */
  items: Listed<Item>[];
  /** Everything, withdrawn items included, for reading old logs and plans. */
  byId: ReadonlyMap<string, Listed<Item>>;
}

const NOTHING: never[] = [];
const fullShelves = new WeakMap<object, unknown>();
const previewShelves = new WeakMap<object, unknown>();

function shelve<Kind extends ContentKind>(
  kind: Kind,
  held: Listed<ContentByKind[Kind]>[],
  fullAccess: boolean,
): ContentShelf<ContentByKind[Kind]> {
  const shelves = fullAccess ? fullShelves : previewShelves;
  if (!shelves.has(held)) {
    const all = fullAccess ? held : held.map((item) => asInPreview(kind, item));
    const byId = new Map(all.map((item) => [item.id, item]));
    shelves.set(held, { items: all.filter((item) => !item.withdrawn), byId });
  }
  return shelves.get(held) as ContentShelf<ContentByKind[Kind]>;
}

/** The same object for every caller, until the content or the member's access changes. */
export function useContent<Kind extends ContentKind>(
  kind: Kind,
): ContentShelf<ContentByKind[Kind]> {
  const fullAccess = useFullAccess();
  return useCatalogueStore((state) =>
    shelve(kind, state.parts[kind]?.items ?? NOTHING, fullAccess),
  );
}

export function useHasCatalogue(): boolean {
  return useCatalogueStore(({ parts }) => CONTENT_KINDS.every((kind) => kind in parts));
}
