import type { FoodRestrictions } from '../member/profile';
import type { Recipe } from './recipe';
import type { Allergen } from './vocabulary';

export interface DailyTargets {
  kcal: number;
  proteinG: number;
  /** The top of the advised range, which fitting keeps a week's average under where it can. */
  proteinCeilingG?: number;
}

/** Whom a week is for: their food restrictions, profile and nutrition settings together. */
export interface Eater extends FoodRestrictions {
  dislikedFoodIds: readonly string[];
  householdSize: number;
  /** From `nutritionTargets`; null without the body figures. */
  targets: DailyTargets | null;
  fitToGoal: boolean;
}

/** The targets that fitting works towards: none once the member switches it off. */
export function fittingTargets({ fitToGoal, targets }: Eater): DailyTargets | null {
  return fitToGoal ? targets : null;
}

export type RecipeConflict =
  | { reason: 'allergen'; allergens: Allergen[] }
  | { reason: 'diet' }
  | { reason: 'dislike'; foodIds: string[] };

/** The gravest reason that a recipe doesn't suit, or null. A locked one shows no dislikes. */
export function recipeConflict(
  recipe: Recipe,
  eater: Pick<Eater, 'dietPref' | 'allergens' | 'dislikedFoodIds'>,
): RecipeConflict | null {
  const allergens = recipe.allergens.filter((allergen) => eater.allergens.includes(allergen));
  if (allergens.length > 0) return { reason: 'allergen', allergens };
  if (eater.dietPref !== 'none' && !recipe.dietTags.includes(eater.dietPref)) {
    return { reason: 'diet' };
  }
  const foodIds = eater.dislikedFoodIds.filter((disliked) =>
    recipe.ingredients.some(({ foodId }) => foodId === disliked),
  );
  return foodIds.length > 0 ? { reason: 'dislike', foodIds } : null;
}

/** Free of the household's allergens, and within the diet. */
export function isSafeRecipe(recipe: Recipe, { dietPref, allergens }: FoodRestrictions): boolean {
  return recipeConflict(recipe, { dietPref, allergens, dislikedFoodIds: [] }) === null;
}
