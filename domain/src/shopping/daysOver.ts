// Updating a list mid-week must not send the member shopping for a day that is over.
import { addDays, weekStartOf } from '../dates';
import { isSafeRecipe } from '../meals/eater';
import { leftoversOf } from '../meals/leftovers';
import type { MealState } from '../meals/resolveWeek';
import { servingsEaten } from '../meals/scaling';
import { sumOf } from '../numbers';
import type { CalendarDate } from '../primitives';
import { cookingsInRange, type ListCookings, type PlannedWeek } from './lines';
import type { Cooking, ListRange, ShoppingList } from './records';

function isWithin({ from, to }: ListRange, date: CalendarDate): boolean {
  return date >= from && date <= to;
}

/** Each planned cooking's entry in `bought`: at its own place, or where in its week it moved from. */
function pairUp(planned: readonly Cooking[], bought: readonly Cooking[]): Map<Cooking, Cooking> {
  const pairs = new Map<Cooking, Cooking>();
  const unpaired = new Set(bought);
  for (const mayHaveMoved of [false, true]) {
    // Latest first, since what was bought goes to a meal that is still to be cooked.
    for (const cooking of planned.filter((other) => !pairs.has(other)).reverse()) {
      const { recipeId, date, meal } = cooking.use;
      const match = [...unpaired].find(
        ({ use }) =>
          use.recipeId === recipeId &&
          (mayHaveMoved
            ? weekStartOf(use.date) === weekStartOf(date)
            : use.date === date && use.meal === meal),
      );
      if (!match) continue;
      pairs.set(cooking, match);
      unpaired.delete(match);
    }
  }
  return pairs;
}

function servingsStillToEat(
  { use }: Cooking,
  weeks: readonly PlannedWeek[],
  today: CalendarDate,
): number {
  const toCome = weeks.flatMap(({ weekStart, slots }) => {
    const dateOf = (day: number): CalendarDate => addDays(weekStart, day - 1);
    return slots
      .filter(({ day, meal }) => dateOf(day) === use.date && meal === use.meal)
      .flatMap((slot) => leftoversOf(slots, slot))
      .filter(({ day }) => dateOf(day) >= today);
  });
  return sumOf(toCome, servingsEaten);
}

/**
 * What the list for `range` counts. Days that have ended since `earlier` was first made stay as they
 * were bought for, and a dish put on one since is bought only for its leftovers that are to come.
 */
export function cookingsForList(
  weeks: readonly PlannedWeek[],
  range: ListRange,
  earlier: ShoppingList | undefined,
  { today, eater, library }: MealState,
): ListCookings {
  const planned = cookingsInRange(weeks, range);
  if (!earlier?.basis || !today) return { wanted: planned, spent: [] };

  const { firstMadeOn, cookings } = earlier.basis;
  const isOver = ({ use: { date } }: Cooking): boolean =>
    date >= firstMadeOn && date < today && isWithin(earlier, date);
  const isRuledOut = (cooking: Cooking): boolean => {
    const recipe = library.recipes.get(cooking.use.recipeId);
    return isOver(cooking) && recipe !== undefined && !isSafeRecipe(recipe, eater);
  };

  const bought = cookings.filter(({ use }) => isWithin(range, use.date));
  const pairs = pairUp(planned, bought);
  const counted = planned.flatMap((cooking) => {
    if (!isOver(cooking)) return cooking;
    const servings = pairs.get(cooking)?.servings ?? servingsStillToEat(cooking, weeks, today);
    return servings > 0 ? { ...cooking, servings } : [];
  });
  const stillPlanned = new Set(pairs.values());
  const replaced = bought.filter((cooking) => isOver(cooking) && !stillPlanned.has(cooking));
  return {
    wanted: counted.filter((cooking) => !isRuledOut(cooking)),
    spent: [...replaced, ...counted.filter(isRuledOut)],
  };
}
