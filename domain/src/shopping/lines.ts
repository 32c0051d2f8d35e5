import { addDays, daysBetween } from '../dates';
import type { MealLibrary } from '../meals/library';
import type { MealSlot } from '../meals/mealPlan';
import type { Ingredient } from '../meals/recipe';
import { scaleQuantity, servingsToCook } from '../meals/scaling';
import { COUNTED_UNITS, type FoodUnit } from '../meals/vocabulary';
import { sumOf, withoutFloatNoise } from '../numbers';
import type { CalendarDate } from '../primitives';
import { lineKey, mergeIngredients } from './merge';
import type { Cooking, LineUse, ListLine, ListRange } from './records';

const RAW_FOOD_KEEPS_DAYS = 2;

export interface PlannedWeek {
  weekStart: CalendarDate;
  slots: readonly MealSlot[];
}

export interface ListCookings {
  wanted: Cooking[];
  /**
   * Dishes of days that are over, since replaced or ruled out. They have used up their share of
   * a line that other meals need, but no line is listed for them alone.
   */
  spent: Cooking[];
}

export function cookingsInRange(weeks: readonly PlannedWeek[], range: ListRange): Cooking[] {
  return weeks
    .flatMap(({ weekStart, slots }) =>
      slots
        .filter(({ leftoverOf }) => !leftoverOf)
        .map((slot) => ({
          servings: servingsToCook(slot, slots),
          use: { date: addDays(weekStart, slot.day - 1), meal: slot.meal, recipeId: slot.recipeId },
        })),
    )
    .filter(({ use }) => use.date >= range.from && use.date <= range.to);
}

/** Meals eaten within the range but cooked before it, for which its list buys nothing. */
export function leftoversCookedBefore(range: ListRange, week: PlannedWeek): MealSlot[] {
  const dateOf = (day: number): CalendarDate => addDays(week.weekStart, day - 1);
  return week.slots.filter(
    ({ day, leftoverOf }) =>
      leftoverOf &&
      dateOf(leftoverOf.day) < range.from &&
      dateOf(day) >= range.from &&
      dateOf(day) <= range.to,
  );
}

interface Need extends Ingredient {
  unroundedQty: number;
  use: LineUse;
}

function needsOf({ servings, use }: Cooking, library: MealLibrary): Need[] {
  const recipe = library.recipes.get(use.recipeId);
  if (!recipe) return [];
  return recipe.ingredients.map((ingredient) => ({
    ...ingredient,
    qty: scaleQuantity(ingredient.qty, servings, recipe.baseServings),
    unroundedQty: (ingredient.qty * servings) / recipe.baseServings,
    use,
  }));
}

function amountToBuy(qty: number, unit: FoodUnit, needs: readonly Need[]): number {
  if (COUNTED_UNITS.some((counted) => counted === unit)) {
    return Math.ceil(withoutFloatNoise(sumOf(needs, ({ unroundedQty }) => unroundedQty)));
  }
  if (unit === 'g' || unit === 'ml') return Math.ceil(qty);
  // Nobody shops for 0.354 tsp or 0.69 cup.
  return Math.ceil(qty * 4) / 4;
}

function distinctUses(needs: readonly Need[]): LineUse[] {
  return [...new Map(needs.map(({ use }) => [`${use.date} ${use.meal}`, use])).values()];
}

/** The merged lines that the cookings need, in name order, for a shop on `shoppingDay`. */
export function listLines(
  { wanted, spent }: ListCookings,
  shoppingDay: CalendarDate,
  library: MealLibrary,
): ListLine[] {
  const wantedNeeds = wanted.flatMap((cooking) => needsOf(cooking, library));
  const wantedKeys = new Set(wantedNeeds.map(lineKey));
  const needs = spent
    .flatMap((cooking) => needsOf(cooking, library))
    .filter((need) => wantedKeys.has(lineKey(need)))
    .concat(wantedNeeds)
    .sort((first, second) => daysBetween(second.use.date, first.use.date));
  const needsByLine = new Map<string, Need[]>();
  for (const need of needs) {
    const key = lineKey(need);
    needsByLine.set(key, [...(needsByLine.get(key) ?? []), need]);
  }
  return mergeIngredients(needs)
    .map(({ foodId, name, qty, unit, aisle }) => {
      const lineNeeds = needsByLine.get(lineKey({ name, unit })) ?? [];
      const uses = distinctUses(lineNeeds);
      const food = library.foods.get(foodId);
      const staple = food?.staple ?? false;
      const isLate = uses.some(({ date }) => daysBetween(shoppingDay, date) > RAW_FOOD_KEEPS_DAYS);
      return {
        name,
        qty,
        unit,
        aisle,
        buyQty: amountToBuy(qty, unit, lineNeeds),
        staple,
        freezeOrBuyLater: food?.keeps === 'raw' && isLate,
        uses,
      };
    })
    .sort((first, second) => (first.name < second.name ? -1 : 1));
}
