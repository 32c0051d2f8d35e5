import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Listed, Recipe } from '#domain';
import { SEARCHED_LIST, useBackToTop } from '@/components/searchedList';
import { Text } from '@/components/Text';
import { space, WIDE_COLUMN_WIDTH } from '@/constants/theme';
import { useEater, useMealLibrary } from '@/hooks/useMealWeek';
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
  const eater = useEater();
  const library = useMealLibrary();
  const columns = useColumnCount();
  const grid = useBackToTop<Listed<Recipe>>(searchKey);

  const total = t('recipes.count', { count: recipes.length });
  const openCount = recipes.filter(({ locked }) => !locked).length;
  return (
    <FlashList
      key={columns}
      ref={grid}
      data={recipes}
      numColumns={columns}
      keyExtractor={({ id }) => id}
      {...SEARCHED_LIST}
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
          <RecipeTile recipe={item} eater={eater} library={library} />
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
