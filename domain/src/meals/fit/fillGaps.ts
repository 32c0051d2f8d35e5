import type { Eater } from '../eater';
import { cookedInBatches, slotAt } from '../leftovers';
import type { MealLibrary } from '../library';
import type { MealSlot, SlotPlace } from '../mealPlan';
import { MAX_KEEPS_DAYS } from '../recipe';
import type { Meal } from '../vocabulary';
import { dishOf, kitchenFor } from './dishes';
import { fitDishes } from './fitDishes';

function onDays(meal: Meal, days: readonly number[]): SlotPlace[] {
  return days.map((day) => ({ day, meal }));
}

/** The places that share a recipe: each dinner returns as the next day's lunch. */
const WEEK_PATTERN: readonly SlotPlace[][] = [
  onDays('breakfast', [1, 2, 3]),
  onDays('breakfast', [4, 5]),
  onDays('breakfast', [6, 7]),
  onDays('lunch', [1]),
  ...[1, 2, 3, 4, 5, 6].map((day) => [...onDays('dinner', [day]), ...onDays('lunch', [day + 1])]),
  onDays('dinner', [7]),
  onDays('snack', [1, 3, 5]),
  onDays('snack', [2, 4]),
  onDays('snack', [6, 7]),
];

/** One locked recipe would stop a member in preview from making the plan's list. */
function withoutLocked(library: MealLibrary): MealLibrary {
  const offered = library.offered.filter(({ locked }) => !locked);
  return offered.length === library.offered.length ? library : { ...library, offered };
}

/**
 * Fills every empty slot from `fromDay` on with a safe recipe that suits the rest of the week, and
 * leaves the others exactly as they are. Another `seed`, such as the week's Monday, gives other recipes.
 */
export function fillGaps(
  slots: readonly MealSlot[],
  eater: Eater,
  library: MealLibrary,
  { seed, fromDay = 1 }: { seed: string; fromDay?: number },
): MealSlot[] {
  const kitchen = kitchenFor(eater, withoutLocked(library), seed);
  const blank = { recipeId: '', servings: eater.householdSize, portion: 1, leftoverOf: null };
  const dishes = WEEK_PATTERN.map((places) =>
    places.filter((place) => place.day >= fromDay && !slotAt(slots, place)),
  )
    .filter((gaps) => gaps.length > 0)
    .map((gaps) => gaps.map((place) => ({ ...place, ...blank })))
    .map((gaps) => dishOf(cookedInBatches(gaps, MAX_KEEPS_DAYS), 'replace', kitchen));
  return fitDishes({ dishes, pinned: slots, planned: slots }, kitchen).slots;
}
