import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import type { PagedList } from '@/services/api/pages';
import {
  extendList,
  type ListState,
  refreshList,
  stateOf,
  usePagedListStore,
} from '@/stores/pagedLists';
import { useOnline } from './useOnline';

export interface LiveList<Item> extends ListState<Item> {
  keyOf: (item: Item) => string;
  refresh: () => Promise<void>;
  extend: () => void;
}

const LONGEST_LIST_TO_REFRESH = 40;

/** Loads at once, and refreshes when its screen comes to the front or the signal returns, and every `pollMs`. */
export function usePagedList<Item>(list: PagedList<Item>, pollMs?: number): LiveList<Item> {
  const state = usePagedListStore((lists) => stateOf(lists, list));
  const focused = useIsFocused();
  const online = useOnline();
  // A refresh goes back to the first page, which would lose the place of someone far down.
  const refreshQuietly = useEffectEvent(() => {
    if ((state.items?.length ?? 0) <= LONGEST_LIST_TO_REFRESH) void refreshList(list);
  });

  const loadAhead = useEffectEvent(() => {
    if (!state.items) void refreshList(list);
  });

  useEffect(() => {
    if (!focused) return loadAhead();
    refreshQuietly();
    const timer = pollMs ? setInterval(() => refreshQuietly(), pollMs) : undefined;
    return () => clearInterval(timer);
  }, [list.path, focused, online, pollMs]);

  return {
    ...state,
    keyOf: list.keyOf,
    refresh: () => refreshList(list),
    extend: () => void extendList(list),
  };
}
