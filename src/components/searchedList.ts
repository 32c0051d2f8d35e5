import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useRef } from 'react';
import { Platform } from 'react-native';

/** For a list under a search field. */
export const SEARCHED_LIST = {
  keyboardShouldPersistTaps: 'handled',
  // A browser takes any scroll for a drag, and would leave the field as a key resets the list.
  keyboardDismissMode: Platform.OS === 'web' ? 'none' : 'on-drag',
  // The web's default of 500 has each key draw twice the rows that show.
  drawDistance: 120,
  maintainVisibleContentPosition: { disabled: true },
} satisfies Partial<FlashListProps<unknown>>;

/** The ref of a list that goes back to its top whenever `searchKey` changes. */
export function useBackToTop<Item>(searchKey: string): RefObject<FlashListRef<Item> | null> {
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchKey]);
  return list;
}
