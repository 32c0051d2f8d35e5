import type { ChecklistRow, Food } from '#domain';
import { shared } from '@/hooks/shared';
import { useContent } from '@/hooks/useContent';
import { useFoodRestrictions, useProfile } from '@/hooks/useProfile';
import { showAllergens } from '../eat/wording';
import { type LineNotes, showShelfMeasure } from './wording';

const foodsByName = shared(
  (foods: readonly Food[]) => new Map(foods.map((food) => [food.name, food])),
);

/** What the food table adds to a line, on the screen and in the shared text alike. */
export function useLineNotes(): (row: ChecklistRow) => LineNotes {
  const { units } = useProfile();
  const { allergens } = useFoodRestrictions();
  const foods = foodsByName(useContent('foods').items);
  return (row) => {
    const food = foods.get(row.name);
    const avoided = allergens.filter((allergen) => food?.allergens.includes(allergen));
    return {
      shelfMeasure: showShelfMeasure(row, food, units),
      allergenWarning: avoided.length > 0 ? showAllergens(avoided) : undefined,
    };
  };
}
