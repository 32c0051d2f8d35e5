import { sumOf } from '../numbers';
import { foodsToBuy, type MealLibrary } from './library';
import type { MealSlot } from './mealPlan';
import type { Nutrients } from './recipe';

export function noNutrients(): Nutrients {
  return { kcal: 0, proteinG: 0, carbsG: 0, fatG: 0, fibreG: 0, sodiumMg: 0 };
}

/** Adds to `total` in place, since fitting does this many thousands of times. */
export function addNutrients(total: Nutrients, food: Nutrients, times: number): void {
  total.kcal += food.kcal * times;
  total.proteinG += food.proteinG * times;
  total.carbsG += food.carbsG * times;
  total.fatG += food.fatG * times;
  total.fibreG += food.fibreG * times;
  total.sodiumMg += food.sodiumMg * times;
}

/** What the member's own plates add up to over `slots`, unrounded. */
export function plateTotals(slots: readonly MealSlot[], library: MealLibrary): Nutrients {
  const total = noNutrients();
  for (const { recipeId, portion } of slots) {
    const recipe = library.recipes.get(recipeId);
    if (recipe) addNutrients(total, recipe, portion);
  }
  return total;
}

export function slotsOfDay(slots: readonly MealSlot[], day: number): MealSlot[] {
  return slots.filter((slot) => slot.day === day);
}

export function dayTotals(
  slots: readonly MealSlot[],
  day: number,
  library: MealLibrary,
): Nutrients {
  return plateTotals(slotsOfDay(slots, day), library);
}

/** The average over the days that have a meal. */
export function dailyAverage(slots: readonly MealSlot[], library: MealLibrary): Nutrients {
  const average = noNutrients();
  const dayCount = new Set(slots.map(({ day }) => day)).size;
  addNutrients(average, plateTotals(slots, library), 1 / Math.max(1, dayCount));
  return average;
}

/** The time that a day's meals take together. Leftovers take none. */
export function cookingMinutes(
  slots: readonly MealSlot[],
  day: number,
  library: MealLibrary,
): number {
  const cooked = slotsOfDay(slots, day).filter(({ leftoverOf }) => !leftoverOf);
  return sumOf(cooked, ({ recipeId }) => library.recipes.get(recipeId)?.prepMin ?? 0);
}

/** The foods that `slots` put on a shopping list, besides staples. */
export function foodsOnList(slots: readonly MealSlot[], library: MealLibrary): Set<string> {
  const recipes = slots.flatMap(({ recipeId }) => library.recipes.get(recipeId) ?? []);
  return new Set(recipes.flatMap((recipe) => foodsToBuy(recipe, library)));
}
