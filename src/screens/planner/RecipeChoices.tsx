import { router } from 'expo-router';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  dayWithin,
  leftoversOf,
  type Listed,
  rankRecipes,
  type Recipe,
  recipeConflict,
  slotAt,
} from '#domain';
import { SearchField } from '@/components/SearchField';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { DishRow } from '../eat/DishRow';
import { warningOf } from '../eat/plannedMeal';
import { ShowMore } from '../eat/ShowMore';
import { showWeekday } from '../eat/wording';
import { useRecipeSearch } from '../recipes/useRecipeSearch';
import type { SlotSheetProps } from './usePlanner';

const PAGE_SIZE = 12;

function withSign(change: number): string {
  return `${change < 0 ? '−' : '+'}${Math.abs(change)}`;
}

/** Offers what suits the slot, the best fit first. A search reaches the whole library. */
export function RecipeChoices({ place, planner, onClose }: SlotSheetProps): ReactElement {
  const { t } = useTranslation();
  const { week, state } = planner;
  const { slots, weekStart } = week;
  const { eater, library } = state;
  const [query, setQuery] = useState('');
  const [withLeftovers, setWithLeftovers] = useState(true);
  const found = useRecipeSearch(useDeferredValue(query));
  const isSearching = found !== library.offered;

  const current = slotAt(slots, place);
  const [follower] = leftoversOf(slots, place);
  const ranked = rankRecipes(slots, place, eater, library, dayWithin(weekStart, state.today));
  const fits = new Map(ranked.map((fit) => [fit.recipe.id, fit]));
  // What suits this meal, then other meals, then what the household can't eat.
  const unsuitedness = (recipe: Recipe): number =>
    recipeConflict(recipe, eater) ? 2 : Number(!fits.has(recipe.id));
  const recipes = isSearching
    ? found
        .filter(({ id }) => id !== current?.recipeId)
        .sort((first, second) => unsuitedness(first) - unsuitedness(second))
    : ranked.map(({ recipe }) => recipe);

  function choose({ id, locked }: Listed<Recipe>): void {
    onClose();
    if (locked) router.push('/paywall');
    else planner.choose(place, id, withLeftovers);
  }

  function tagsOf({ id, locked }: Listed<Recipe>): (string | false)[] {
    const fit = fits.get(id);
    if (!fit || locked) return [];
    return [
      !!current && t('eat.picker.kcalChange', { change: withSign(fit.kcalChange) }),
      t('eat.picker.extraLines', { count: fit.extraLines }),
    ];
  }

  return (
    <>
      <SearchField label={t('eat.picker.search')} value={query} onChangeText={setQuery} />
      {follower && (
        <SwitchRow
          title={t('eat.picker.withLeftovers')}
          detail={t('eat.picker.withLeftoversOff', { day: showWeekday(weekStart, follower.day) })}
          value={withLeftovers}
          onChange={setWithLeftovers}
        />
      )}
      <Text variant="label" tone="soft">
        {t(isSearching ? 'eat.picker.results' : 'eat.picker.bestFits')}
      </Text>
      {recipes.length === 0 && (
        <Text tone="soft">{t(isSearching ? 'eat.picker.noMatch' : 'eat.picker.noneSuit')}</Text>
      )}
      <ShowMore
        items={recipes}
        pageSize={PAGE_SIZE}
        renderItem={(recipe) => (
          <DishRow
            key={recipe.id}
            recipe={recipe}
            title={recipe.title}
            portion={current?.portion}
            tags={tagsOf(recipe)}
            warning={warningOf(recipeConflict(recipe, eater), state)}
            onPress={() => choose(recipe)}
          />
        )}
      />
    </>
  );
}
