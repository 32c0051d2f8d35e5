import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Listed, Recipe } from '#domain';
import { Text } from '@/components/Text';
import { space, WIDE_COLUMN_WIDTH } from '@/constants/theme';
import { RecipeTile } from './RecipeTile';

const NARROWEST_TILE = 180;
const HALF_GAP = 5;
const LARGE_TEXT_SCALE = 1.5;

interface Props {
  recipes: readonly Listed<Recipe>[];
  /** Changes with the search, which sends the grid back to its top. */
  searchKey: string;
}

function useColumnCount(): number {
  const { width, fontScale } = useWindowDimensions();
  const fitting = Math.floor(Math.min(width, WIDE_COLUMN_WIDTH) / NARROWEST_TILE / fontScale);
  return Math.max(fontScale < LARGE_TEXT_SCALE ? 2 : 1, fitting);
}

export function RecipeGrid({ recipes, searchKey }: Props): ReactElement {
  const { t } = useTranslation();
  const columns = useColumnCount();
  const grid = useRef<FlashListRef<Listed<Recipe>>>(null);
  useEffect(() => {
    grid.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchKey]);

  const total = t('recipes.count', { count: recipes.length });
  const openCount = recipes.filter(({ locked }) => !locked).length;
  return (
    <FlashList
      key={columns}
      ref={grid}
      data={recipes}
      numColumns={columns}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.grid}
      ListHeaderComponent={
        <Text role="status" variant="label" tone="soft" style={styles.count}>
          {openCount < recipes.length
            ? t('recipes.openInPreview', { recipes: total, count: openCount })
            : total}
        </Text>
      }
      renderItem={({ item }) => (
        <View style={styles.cell}>
          <RecipeTile recipe={item} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: space.gutter - HALF_GAP, paddingBottom: space.wide },
  count: { padding: HALF_GAP },
  cell: { flexGrow: 1, padding: HALF_GAP },
});
