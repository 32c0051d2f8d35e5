import { useEffect } from 'react';
import { whenIdle } from '@/services/idle';
import { buildSearch, leadingWith, type Search, type SearchTexts } from './searchIndex';

const searches = new WeakMap<object, { textsOf: unknown; search: unknown }>();

/** The index is kept for as long as the list is. */
function searchOf<Item>(items: readonly Item[], textsOf: SearchTexts<Item>): Search<Item> {
  let known = searches.get(items);
  if (known?.textsOf !== textsOf) {
    known = { textsOf, search: buildSearch(items, textsOf) };
    searches.set(items, known);
  }
  return known.search as Search<Item>;
}

/**
 * The items that match, best first, whatever the accents or typos; all of them for an empty query.
 * Give it the whole list and a `textsOf` declared outside the component, and filter the result.
 */
export function useSearch<Item>(
  items: readonly Item[],
  query: string,
  textsOf: SearchTexts<Item>,
  comesFirst?: (item: Item) => boolean,
): readonly Item[] {
  // One search ahead of time builds the index, and has the engine optimise the code that reads it.
  useEffect(() => whenIdle(() => searchOf(items, textsOf)('e')), [items, textsOf]);
  return query.trim() === ''
    ? leadingWith(items, comesFirst)
    : searchOf(items, textsOf)(query, comesFirst);
}
