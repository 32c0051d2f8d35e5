import type { Paged } from '#domain';
import { http } from './client';

/** The address of a paged list, with the type of its items and what tells them apart. */
export interface PagedList<Item> {
  path: string;
  keyOf: (item: Item) => string;
}

export function listAt<Item extends { id: string }>(path: string): PagedList<Item> {
  return { path, keyOf: (item) => item.id };
}

export async function fetchPage<Item>(
  { path }: PagedList<Item>,
  cursor?: string,
): Promise<Paged<Item>> {
  return (await http.get<Paged<Item>>(path, { params: { cursor } })).data;
}
