import { cookedFrom, groupSlots } from '../leftovers';
import { isMadeAhead } from '../makeAhead';
import type { MealSlot } from '../mealPlan';
import { STANDARDS } from '../standards';
import { cookingMinutes } from '../totals';
import { dishOf, type Kitchen } from './dishes';
import { fitDishes } from './fitDishes';

interface Start {
  /** The week as it was fitted from Monday. */
  planned: readonly MealSlot[];
  firstDay: number;
}

/** Swaps dishes of a weekday that has become too long, and any that needed the night before the start. */
function ease(slots: MealSlot[], { planned, firstDay }: Start, kitchen: Kitchen): MealSlot[] {
  const { library } = kitchen;
  const isTooLong = (day: number): boolean =>
    day <= STANDARDS.lastWeekday &&
    cookingMinutes(slots, day, library) >
      Math.max(STANDARDS.maxWeekdayMinutes, cookingMinutes(planned, day, library));
  const isTooLate = (slot: MealSlot): boolean =>
    slot.day === firstDay && isMadeAhead(slot, library.recipes.get(slot.recipeId));
  const toCome = slots.filter(({ day }) => day >= firstDay);
  const awkward = [...groupSlots(toCome, ({ recipeId }) => recipeId).values()].filter((dish) =>
    dish.some((slot) => isTooLong(slot.day) || isTooLate(slot)),
  );
  if (awkward.length === 0) return slots;

  const dishes = awkward.map((dishSlots) => {
    const dish = dishOf(dishSlots, dishSlots.some(isTooLate) ? 'replace' : 'prefer', kitchen);
    const options = dish.options.filter(
      ({ recipe }) => !dishSlots.some((slot) => isTooLate({ ...slot, recipeId: recipe.id })),
    );
    return options.length > 0 ? { ...dish, options } : dishOf(dishSlots, 'keep', kitchen);
  });
  const pinned = slots.filter((slot) => !awkward.some((dish) => dish.includes(slot)));
  return fitDishes({ dishes, pinned, planned }, kitchen).slots;
}

/** A fitted week for a member who cooked nothing before `firstDay`, so has no leftovers yet. */
export function startMidweek(start: Start, kitchen: Kitchen): MealSlot[] {
  const { planned, firstDay } = start;
  if (firstDay === 1) return [...planned];
  const eased = ease(cookedFrom(firstDay, planned, kitchen.library), start, kitchen);
  // A swap that keeps less well can make a later day too long.
  return ease(eased, start, kitchen);
}
