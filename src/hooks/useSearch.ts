import { useEffect } from 'react';
import { whenIdle } from '@/services/idle';
import { buildSearch, type SearchTexts } from './searchIndex';

type Search = (query: string) => readonly unknown[];

const searches = new WeakMap<object, { textsOf: unknown; search: Search }>();

/** The index is kept for as long as the list is. */
function searchOf<Item>(items: readonly Item[], textsOf: SearchTexts<Item>): Search {
  let known = searches.get(items);
  if (known?.textsOf !== textsOf) {
    known = { textsOf, search: buildSearch(items, textsOf) };
    searches.set(items, known);
  }
  return known.search;
}

/**
 * The items that match, best first, whatever the accents or typos; all of them for an empty query.
 * Give it the whole list and a `textsOf` declared outside the component, and filter the result.
 */
export function useSearch<Item>(
  items: readonly Item[],
  query: string,
  textsOf: SearchTexts<Item>,
): readonly Item[] {
  useEffect(() => whenIdle(() => searchOf(items, textsOf)), [items, textsOf]);
  return query.trim() === '' ? items : (searchOf(items, textsOf)(query) as readonly Item[]);
}
