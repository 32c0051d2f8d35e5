import type { ContentByKind } from '../catalogue';
import type { Food } from './food';
import { foodNameKey } from './foodNames';
import { hasSoundLink, slotAt } from './leftovers';
import { WEEK_PLACES, type CoachWeek, type SlotPlace } from './mealPlan';
import { indexById, unknownFoodIds, type Recipe } from './recipe';
import { DIET_CLASSES, type Allergen, type DietClass } from './vocabulary';

export type MealContentKind = 'foods' | 'recipes' | 'meal-plans';

/** What members can see now, without withdrawn items. */
export type PublishedMealContent = { [Kind in MealContentKind]: readonly ContentByKind[Kind][] };

const DAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

const STRICTEST_DIET_WITH: Partial<Record<Allergen, DietClass>> = {
  milk: 'vegetarian',
  egg: 'vegetarian',
  fish: 'pescatarian',
  shellfish: 'pescatarian',
};

// Rounded figures on a label can add up to a little over 100 g.
const MAX_MACRO_GRAMS = 105;

function foodProblems(food: Food, { foods }: PublishedMealContent): string[] {
  const problems: string[] = [];
  const key = foodNameKey(food.name);
  const twin = foods.find(({ id, name }) => id !== food.id && foodNameKey(name) === key);
  if (twin) {
    problems.push(`The food table already has "${twin.name}". Use that food, so that lists merge.`);
  }
  const earlier = foods.find(({ id }) => id === food.id);
  if (earlier && earlier.unit !== food.unit) {
    problems.push(`Recipes measure this food in "${earlier.unit}", so its unit can't change.`);
  }
  const { proteinG, carbsG, fatG } = food.per100g;
  if (proteinG + carbsG + fatG > MAX_MACRO_GRAMS) {
    problems.push('Protein, carbs and fat add up to more than 100 g per 100 g.');
  }
  for (const allergen of food.allergens) {
    const strictest = STRICTEST_DIET_WITH[allergen];
    if (strictest && DIET_CLASSES.indexOf(food.dietClass) < DIET_CLASSES.indexOf(strictest)) {
      problems.push(`A food that contains ${allergen} can't be ${food.dietClass}.`);
    }
  }
  return problems;
}

function recipeProblems(recipe: Recipe, { foods }: PublishedMealContent): string[] {
  const unknown = unknownFoodIds(recipe, foods);
  const problems = recipe.ingredients
    .filter(({ foodId }) => unknown.includes(foodId))
    .map(({ name }) => `"${name}" isn't in the food table.`);
  if (recipe.ingredients.length === 0) problems.push('Add at least one ingredient.');
  if (recipe.steps.length === 0) problems.push('Add at least one step.');
  return problems;
}

function nameOf({ day, meal }: SlotPlace): string {
  return `${DAY_NAMES[day - 1]}'s ${meal}`;
}

function weekProblems(week: CoachWeek, published: PublishedMealContent): string[] {
  const problems: string[] = [];
  if (!week.weekStart && !week.rotation) problems.push('Choose the week that this plan is for.');
  const rival = published['meal-plans'].find(
    ({ id, weekStart }) => id !== week.id && weekStart && weekStart === week.weekStart,
  );
  if (rival) problems.push(`"${rival.title}" is already published for that week.`);

  const empty = WEEK_PLACES.filter((place) => !slotAt(week.slots, place));
  if (empty[0]) {
    const others = empty.length > 1 ? ` and ${empty.length - 1} more` : '';
    problems.push(`Choose a recipe for ${nameOf(empty[0])}${others}.`);
  }
  const recipes = indexById(published.recipes);
  for (const slot of week.slots) {
    const recipe = recipes.get(slot.recipeId);
    if (!recipe) problems.push(`The recipe for ${nameOf(slot)} isn't published.`);
    else if (slot.leftoverOf && !hasSoundLink(slot, week.slots, recipe)) {
      problems.push(
        `${nameOf(slot)} is marked as leftovers, but none would be left or still good.`,
      );
    }
  }
  return problems;
}

const CHECKS: {
  [Kind in MealContentKind]: (
    item: ContentByKind[Kind],
    published: PublishedMealContent,
  ) => string[];
} = { foods: foodProblems, recipes: recipeProblems, 'meal-plans': weekProblems };

/** Why an item isn't fit to publish, as sentences for staff. Empty when it is. */
export function mealPublishProblems<Kind extends MealContentKind>(
  kind: Kind,
  item: ContentByKind[Kind],
  published: PublishedMealContent,
): string[] {
  return CHECKS[kind](item, published);
}
