import { create } from 'zustand';
import { CONTENT_KINDS, type ContentKind } from '#domain';
import { type CataloguePart, fetchCataloguePart } from '@/services/api/catalogue';
import type { Folder } from '@/services/storage/folder';

export type CatalogueParts = { [Kind in ContentKind]?: CataloguePart<Kind> };

interface CatalogueState {
  parts: CatalogueParts;
  /** Why the last refresh failed; null if it worked or is under way. */
  failure: unknown;
}

export const useCatalogueStore = create<CatalogueState>(() => ({ parts: {}, failure: null }));

let cache: Folder | null = null;
let lastRefresh = Promise.resolve();

export async function openCatalogue(folder: Folder): Promise<void> {
  cache = folder;
  const cached = (await folder.readAll()).filter(([, part]) => part !== undefined);
  useCatalogueStore.setState({ parts: Object.fromEntries(cached), failure: null });
}

export function closeCatalogue(): void {
  cache = null;
}

async function fetchChangedParts(): Promise<void> {
  const folder = cache;
  if (!folder) return;
  const { parts } = useCatalogueStore.getState();
  const replies = await Promise.all(
    CONTENT_KINDS.map(
      async (kind) => [kind, await fetchCataloguePart(kind, parts[kind]?.etag)] as const,
    ),
  );
  const changed = replies.filter(([, part]) => part !== null);
  if (folder !== cache || changed.length === 0) return;
  // Shown together, since a plan is no use without its workouts.
  useCatalogueStore.setState({ parts: { ...parts, ...Object.fromEntries(changed) } });
  // With no room to cache it, the catalogue is simply fetched again next time.
  await Promise.allSettled(changed.map(([kind, part]) => folder.write(kind, part)));
}

/** Never rejects. Calls run in order, so an older reply can't lock what a purchase opened. */
export function refreshCatalogue(): Promise<void> {
  useCatalogueStore.setState({ failure: null });
  lastRefresh = lastRefresh
    .then(fetchChangedParts)
    .catch((failure: unknown) => useCatalogueStore.setState({ failure }));
  return lastRefresh;
}
