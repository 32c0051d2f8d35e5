import {
  type DietTag,
  type Eater,
  type Listed,
  type Meal,
  type Recipe,
  recipeConflict,
} from '#domain';

export const TIME_LIMITS = ['10', '20', '30', '45'] as const;

export interface RecipeFilters {
  meal: Meal | null;
  dietTag: DietTag | null;
  maxMinutes: (typeof TIME_LIMITS)[number] | null;
  favourites: boolean;
  suitsHousehold: boolean;
}

export const NO_FILTERS: RecipeFilters = {
  meal: null,
  dietTag: null,
  maxMinutes: null,
  favourites: false,
  suitsHousehold: false,
};

/** The recipes that pass every filter, in the order given, but with locked ones last. */
export function filterRecipes(
  recipes: readonly Listed<Recipe>[],
  { meal, dietTag, maxMinutes, favourites, suitsHousehold }: RecipeFilters,
  { eater, favouriteIds }: { eater: Eater; favouriteIds: ReadonlySet<string> },
): Listed<Recipe>[] {
  const passing = recipes.filter(
    (recipe) =>
      (meal === null || recipe.mealType === meal) &&
      (dietTag === null || recipe.dietTags.includes(dietTag)) &&
      (maxMinutes === null || recipe.prepMin <= Number(maxMinutes)) &&
      (!favourites || favouriteIds.has(recipe.id)) &&
      (!suitsHousehold || recipeConflict(recipe, eater) === null),
  );
  return [...passing.filter(({ locked }) => !locked), ...passing.filter(({ locked }) => locked)];
}

/** For browsing, where no search has ranked them: what the household can eat comes first. */
export function suitedFirst(recipes: readonly Listed<Recipe>[], eater: Eater): Listed<Recipe>[] {
  return [
    ...recipes.filter((recipe) => !recipeConflict(recipe, eater)),
    ...recipes.filter((recipe) => recipeConflict(recipe, eater)),
  ];
}
