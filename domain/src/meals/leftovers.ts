import { placeIndex, type MealSlot, type SlotPlace } from './mealPlan';
import type { Recipe } from './recipe';

export function slotAt(slots: readonly MealSlot[], place: SlotPlace): MealSlot | undefined {
  return slots.find(({ day, meal }) => day === place.day && meal === place.meal);
}

/** The later slots that are cooked at `place`. */
export function leftoversOf(slots: readonly MealSlot[], place: SlotPlace): MealSlot[] {
  return slots.filter(
    ({ leftoverOf }) => leftoverOf?.day === place.day && leftoverOf.meal === place.meal,
  );
}

/** Whether food cooked at `cooked` is still good, and already made, at `eaten`. */
export function keepsUntil(cooked: SlotPlace, eaten: SlotPlace, keepsDays: number): boolean {
  const isLater = placeIndex(eaten) > placeIndex(cooked);
  return keepsDays > 0 && isLater && eaten.day - cooked.day <= keepsDays;
}

/** Whether a slot's `leftoverOf` points at a fresh cooking of the same recipe that keeps so long. */
export function hasSoundLink(
  slot: MealSlot,
  slots: readonly MealSlot[],
  recipe: Pick<Recipe, 'keepsDays'> | undefined,
): boolean {
  const source = slot.leftoverOf ? slotAt(slots, slot.leftoverOf) : undefined;
  if (!source || source.leftoverOf || source.recipeId !== slot.recipeId) return false;
  return keepsUntil(source, slot, recipe?.keepsDays ?? 0);
}
