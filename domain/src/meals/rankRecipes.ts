import type { Listed } from '../catalogue';
import { sumOf } from '../numbers';
import { recipeConflict, type Eater } from './eater';
import { MEAL_BORROWING, TYPICAL_KCAL } from './fit/dishes';
import { excess } from './fit/nutritionCost';
import { isSamePlace, slotAt } from './leftovers';
import { foodsToBuy, type MealLibrary } from './library';
import type { MealSlot, SlotPlace } from './mealPlan';
import type { Recipe } from './recipe';
import { STANDARDS } from './standards';
import { cookingMinutes, dayTotals, foodsOnList, plateTotals } from './totals';
import { MEALS } from './vocabulary';

export interface RankedRecipe {
  recipe: Listed<Recipe>;
  /** How the day's totals would move, at the slot's portion. */
  kcalChange: number;
  proteinChangeG: number;
  /** Its foods that no other meal still to be cooked needs, besides staples. */
  extraLines: number;
}

const COST = {
  kcalOff: 0.02,
  proteinGramShort: 0.15,
  extraLine: 0.25,
  minuteOver: 0.05,
  alreadyPlanned: 2,
  otherMeal: 1.5,
  locked: 100,
} as const;

/** What the day still needs from one slot, leaving a fair share for its other empty ones. */
function roomAt(
  place: SlotPlace,
  others: readonly MealSlot[],
  { targets }: Eater,
  library: MealLibrary,
): { kcal: number; proteinG: number } | null {
  if (!targets) return null;
  const eaten = dayTotals(others, place.day, library);
  const emptyMeals = MEALS.filter((meal) => !slotAt(others, { day: place.day, meal }));
  const share = TYPICAL_KCAL[place.meal] / sumOf(emptyMeals, (meal) => TYPICAL_KCAL[meal]);
  return {
    kcal: (targets.kcal - eaten.kcal) * share,
    proteinG: (targets.proteinG - eaten.proteinG) * share,
  };
}

/**
 * The recipes that suit the member at a slot, the best fit first: close to what the day still
 * needs, quick enough, and made from what is on the list already. Locked ones come last.
 */
export function rankRecipes(
  slots: readonly MealSlot[],
  place: SlotPlace,
  eater: Eater,
  library: MealLibrary,
  /** The week's first day that is not over. What earlier days needed is used up. */
  fromDay = 1,
): RankedRecipe[] {
  const current = slotAt(slots, place);
  const others = slots.filter((slot) => !isSamePlace(slot, place));
  const portion = current?.portion ?? 1;
  const now = plateTotals(current ? [current] : [], library);
  const room = roomAt(place, others, eater, library) ?? {
    kcal: now.kcal || TYPICAL_KCAL[place.meal],
    proteinG: now.proteinG,
  };
  const onList = foodsOnList(
    others.filter(({ day, leftoverOf }) => day >= fromDay && !leftoverOf),
    library,
  );
  const plannedIds = new Set(others.map(({ recipeId }) => recipeId));
  const spareMinutes =
    place.day <= STANDARDS.lastWeekday
      ? STANDARDS.maxWeekdayMinutes - cookingMinutes(others, place.day, library)
      : Infinity;

  const costOf = ({ recipe, extraLines }: RankedRecipe): number =>
    COST.kcalOff * Math.abs(recipe.kcal * portion - room.kcal) +
    COST.proteinGramShort * excess(room.proteinG, recipe.proteinG * portion) +
    COST.extraLine * extraLines +
    COST.minuteOver * excess(recipe.prepMin, spareMinutes) +
    (plannedIds.has(recipe.id) ? COST.alreadyPlanned : 0) +
    (recipe.mealType === place.meal ? 0 : COST.otherMeal) +
    (recipe.locked ? COST.locked : 0);

  return library.offered
    .filter(
      ({ id, mealType }) => id !== current?.recipeId && mealType in MEAL_BORROWING[place.meal],
    )
    .filter((recipe) => !recipeConflict(recipe, eater))
    .map((recipe) => ({
      recipe,
      kcalChange: Math.round(recipe.kcal * portion - now.kcal),
      proteinChangeG: Math.round(recipe.proteinG * portion - now.proteinG),
      extraLines: foodsToBuy(recipe, library).filter((foodId) => !onList.has(foodId)).length,
    }))
    .map((ranked) => ({ ranked, cost: costOf(ranked) }))
    .sort((first, second) => first.cost - second.cost)
    .map(({ ranked }) => ranked);
}
