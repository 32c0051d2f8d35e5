import { cookedFrom, groupSlots } from '../leftovers';
import type { MealSlot } from '../mealPlan';
import { STANDARDS } from '../standards';
import { cookingMinutes } from '../totals';
import { dishOf, type Kitchen } from './dishes';
import { fitDishes } from './fitDishes';

/**
 * A fitted week for a member who cooked nothing before `firstDay`. Its leftovers are cooked afresh,
 * and the dishes of a weekday that this makes too long may give way to quicker ones.
 */
export function startMidweek(
  planned: readonly MealSlot[],
  firstDay: number,
  kitchen: Kitchen,
): MealSlot[] {
  const { library } = kitchen;
  const slots = cookedFrom(firstDay, planned, library);
  const isTooLong = (day: number): boolean =>
    day <= STANDARDS.lastWeekday &&
    cookingMinutes(slots, day, library) >
      Math.max(STANDARDS.maxWeekdayMinutes, cookingMinutes(planned, day, library));
  const toCome = slots.filter(({ day }) => day >= firstDay);
  const crowded = [...groupSlots(toCome, ({ recipeId }) => recipeId).values()].filter((dish) =>
    dish.some(({ day }) => isTooLong(day)),
  );
  if (crowded.length === 0) return slots;

  const dishes = crowded.map((dish) => dishOf(dish, 'prefer', kitchen));
  const pinned = slots.filter((slot) => !crowded.some((dish) => dish.includes(slot)));
  return fitDishes({ dishes, pinned, planned }, kitchen).slots;
}
