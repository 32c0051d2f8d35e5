import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { listPadding } from '@/components/Screen';
import { SEARCHED_LIST, useBackToTop } from '@/components/searchedList';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';

interface Props<Item> {
  items: readonly Item[];
  /** How many there are, in words. */
  count: string;
  /** Changes with the search, which sends the list back to its top. */
  searchKey: string;
  renderItem: (item: Item) => ReactElement;
  onClear: () => void;
}

export function ResultList<Item extends { id: string }>({
  items,
  count,
  searchKey,
  renderItem,
  onClear,
}: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const list = useBackToTop<Item>(searchKey);

  if (items.length === 0) {
    return (
      <EmptyState
        glyph={SearchX}
        title={t('train.filter.noMatchTitle')}
        message={t('train.filter.noMatchMessage')}
        action={{ label: t('train.filter.clear'), onPress: onClear }}
      />
    );
  }
  return (
    <FlashList
      ref={list}
      data={items}
      keyExtractor={({ id }) => id}
      {...SEARCHED_LIST}
      contentContainerStyle={listPadding}
      ListHeaderComponent={
        <Text role="status" variant="label" tone="soft" style={styles.count}>
          {count}
        </Text>
      }
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
    />
  );
}

const styles = StyleSheet.create({
  count: { marginTop: space.tight },
  item: { paddingTop: 10 },
});
