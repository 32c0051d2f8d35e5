import { useDeferredValue } from 'react';
import { buildSearch, type SearchTexts } from './searchIndex';

type Search = (query: string) => readonly unknown[];

const searches = new WeakMap<object, { textsOf: unknown; search: Search }>();

/** The index is built at the first query, and kept for as long as the list is. */
function searchIn<Item>(
  items: readonly Item[],
  query: string,
  textsOf: SearchTexts<Item>,
): readonly Item[] {
  if (query.trim() === '') return items;
  let known = searches.get(items);
  if (known?.textsOf !== textsOf) {
    known = { textsOf, search: buildSearch(items, textsOf) };
    searches.set(items, known);
  }
  return known.search(query) as readonly Item[];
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
  return searchIn(items, useDeferredValue(query), textsOf);
}
