import { type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import {
  dayWithin,
  isSamePlace,
  leftoverSources,
  type MealSlot,
  slotAt,
  type SlotPlace,
} from '#domain';
import { Column } from '@/components/Layout';
import { Segments } from '@/components/Segments';
import { Sheet } from '@/components/Sheet';
import { space } from '@/constants/theme';
import { DishRow } from '../eat/DishRow';
import { showPlace } from '../eat/wording';
import { RecipeChoices } from './RecipeChoices';
import type { Planner, SlotSheetProps } from './usePlanner';

const SHELVES = ['recipes', 'leftovers'] as const;

/** Earlier dishes that suit the member and would still be good at the slot, the freshest first. */
function leftoversOnOffer(place: SlotPlace, { week, state }: Planner): MealSlot[] {
  const eatenFrom = slotAt(week.slots, place)?.leftoverOf;
  const excluded = [...week.conflicts, ...(eatenFrom ? [eatenFrom] : [])];
  const firstDay = Math.min(place.day, dayWithin(week.weekStart, state.joinedOn));
  return leftoverSources(week.slots, place, state.library)
    .filter(({ day }) => day >= firstDay)
    .filter((source) => !excluded.some((other) => isSamePlace(other, source)))
    .reverse();
}

/** Adds or swaps a meal: a recipe, or the leftovers of an earlier one. */
export function MealPicker({ place, planner, onClose }: SlotSheetProps): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const [shelf, setShelf] = useState<(typeof SHELVES)[number]>('recipes');
  // The sheet opens at once, and the library is ranked after that paint.
  const isOpen = useDeferredValue(true, false);
  const { slots, weekStart } = planner.week;
  const current = slotAt(slots, place);
  const sources = leftoversOnOffer(place, planner);

  function renderLeftovers(source: MealSlot): ReactElement {
    const recipe = planner.state.library.recipes.get(source.recipeId);
    const cookedAt = showPlace(weekStart, source);
    return (
      <DishRow
        key={cookedAt}
        isCooked
        recipe={recipe}
        overline={cookedAt}
        title={recipe?.title ?? t('eat.meal.unknown')}
        portion={current?.portion}
        tags={[source.day < dayWithin(weekStart, planner.state.today) && t('eat.picker.ifLeft')]}
        onPress={() => {
          onClose();
          planner.eatLeftovers(place, source);
        }}
      />
    );
  }

  const meal = showPlace(weekStart, place);
  return (
    <Sheet title={t(current ? 'eat.planner.swapMeal' : 'eat.meal.add', { meal })} onClose={onClose}>
      {/* Tall even with no results, so that the search field stays put while the member types. */}
      <Column gap={space.gap} style={{ minHeight: height * 0.85 }}>
        {sources.length > 0 && (
          <Segments
            label={t('eat.picker.source')}
            options={SHELVES}
            labelOf={(option) => t(`eat.picker.${option}`)}
            value={shelf}
            onChange={setShelf}
          />
        )}
        {shelf === 'leftovers' && sources.length > 0
          ? sources.map(renderLeftovers)
          : isOpen && <RecipeChoices place={place} planner={planner} onClose={onClose} />}
      </Column>
    </Sheet>
  );
}
