import Heart from 'lucide-react-native/icons/heart';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { useEater, useMealLibrary } from '@/hooks/useMealWeek';
import { useRecords } from '@/hooks/useRecords';
import { filterRecipes, NO_FILTERS, suitedFirst } from './library/filters';
import { RecipeFilterBar } from './library/RecipeFilterBar';
import { RecipeGrid } from './library/RecipeGrid';
import { useRecipeSearch } from './useRecipeSearch';

export function RecipeLibraryScreen(): ReactElement {
  const { t } = useTranslation();
  const eater = useEater();
  const favouriteIds = new Set(useRecords('favouriteRecipe').map(({ id }) => id));
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const matches = useRecipeSearch(query);
  const applied = useDeferredValue(filters);
  const isBrowsing = matches === useMealLibrary().offered;
  const ordered = isBrowsing ? suitedFirst(matches, eater) : matches;
  const found = filterRecipes(ordered, applied, { eater, favouriteIds });
  const lack = applied.favourites && favouriteIds.size === 0 ? 'noFavourites' : 'noMatch';

  function showAll(): void {
    setQuery('');
    setFilters(NO_FILTERS);
  }

  return (
    <Screen
      wide
      title={t('recipes.title')}
      backTo="/eat"
      scroll={found.length === 0}
      pinned={
        <>
          <SearchField label={t('recipes.search')} value={query} onChangeText={setQuery} />
          <RecipeFilterBar filters={filters} onChange={setFilters} />
        </>
      }
    >
      {found.length > 0 ? (
        <RecipeGrid recipes={found} searchKey={query + JSON.stringify(applied)} />
      ) : (
        <EmptyState
          glyph={lack === 'noFavourites' ? Heart : SearchX}
          title={t(`recipes.filter.${lack}Title`)}
          message={t(`recipes.filter.${lack}Message`)}
          action={{ label: t('recipes.filter.clear'), onPress: showAll }}
        />
      )}
    </Screen>
  );
}
