import type { Eater } from '../eater';
import type { Food } from '../food';
import { buildMealLibrary, type MealLibrary } from '../library';
import type { CoachWeek, MealSlot, SlotPlace } from '../mealPlan';
import { deriveRecipe, type Recipe } from '../recipe';
import type { MealState } from '../resolveWeek';
import type { Meal } from '../vocabulary';

export const MONDAY = '2027-11-01';

export function aFood(id: string, facts: Partial<Food> = {}): Food {
  return {
    id,
    name: id,
    unit: 'g',
    gramsPerUnit: 1,
    aisle: 'pantry',
    allergens: [],
    dietClass: 'vegan',
    staple: false,
    keeps: 'long',
    ndbNo: null,
    per100g: { kcal: 400, proteinG: 20, carbsG: 55, fatG: 11, fibreG: 8, sodiumMg: 200 },
    ...facts,
  };
}

export const FOODS: Food[] = [
  aFood('oats', { allergens: ['gluten'] }),
  aFood('rice'),
  aFood('lentils'),
  aFood('peanuts', { allergens: ['peanut'] }),
  aFood('spinach', { aisle: 'produce', keeps: 'fresh' }),
  aFood('lemon', { unit: 'piece', gramsPerUnit: 5, aisle: 'produce', keeps: 'fresh' }),
  aFood('salt', { unit: 'tsp', staple: true }),
  aFood('chicken', { aisle: 'protein', dietClass: 'meat', keeps: 'raw' }),
  aFood('milk', {
    unit: 'cup',
    gramsPerUnit: 10,
    aisle: 'dairy',
    allergens: ['milk'],
    dietClass: 'vegetarian',
  }),
];

export function aRecipe(
  id: string,
  mealType: Meal,
  amounts: Record<string, number>,
  facts: Partial<Recipe> = {},
): Recipe {
  const ingredients = Object.entries(amounts).map(([foodId, qty]) => ({ foodId, qty }));
  const source = { id, title: id, summary: '', cuisine: '', mealType, steps: ['Cook.'] };
  const timing = { baseServings: 2, prepMin: 10, keepsDays: 2 };
  return deriveRecipe(
    { ...source, ...timing, imageKey: null, status: 'published', ...facts, ingredients },
    FOODS,
  );
}

export const RECIPES: Recipe[] = [
  aRecipe('porridge', 'breakfast', { oats: 200, milk: 2 }),
  aRecipe('congee', 'breakfast', { rice: 200 }, { keepsDays: 1 }),
  aRecipe('salad', 'lunch', { spinach: 350, lemon: 1 }, { baseServings: 3, keepsDays: 0 }),
  aRecipe('dal', 'dinner', { lentils: 300, spinach: 220, salt: 0.7 }, { baseServings: 4 }),
  aRecipe('pilaf', 'dinner', { rice: 150, lentils: 130 }, { keepsDays: 1 }),
  aRecipe('roast', 'dinner', { chicken: 300 }),
  aRecipe('nuts', 'snack', { peanuts: 100 }),
];

export function at(day: number, meal: Meal): SlotPlace {
  return { day, meal };
}

export function aSlot(
  day: number,
  meal: Meal,
  recipeId: string,
  facts: Partial<MealSlot> = {},
): MealSlot {
  return { day, meal, recipeId, servings: 1, portion: 1, leftoverOf: null, ...facts };
}

export function aCoachWeek(id: string, facts: Partial<CoachWeek> = {}): CoachWeek {
  const slots = [1, 2, 3, 4, 5, 6, 7].flatMap((day) => [
    aSlot(day, 'breakfast', 'porridge'),
    aSlot(day, 'lunch', 'salad'),
    aSlot(day, 'dinner', day % 2 ? 'roast' : 'dal'),
    aSlot(day, 'snack', 'nuts'),
  ]);
  const published = { kind: 'published', ownerId: null, status: 'published' } as const;
  return { id, title: id, note: '', weekStart: null, rotation: 1, slots, ...published, ...facts };
}

export function aLibrary(
  content: Partial<Parameters<typeof buildMealLibrary>[0]> = {},
): MealLibrary {
  const coachWeeks = [aCoachWeek('first')];
  return buildMealLibrary({ recipes: RECIPES, foods: FOODS, coachWeeks, ...content });
}

export function anEater(facts: Partial<Eater> = {}): Eater {
  const tastes = { dietPref: 'none', allergens: [], dislikedFoodIds: [] } satisfies Partial<Eater>;
  return { ...tastes, householdSize: 1, targets: null, fitToGoal: true, ...facts };
}

export function aState(facts: Partial<MealState> = {}): MealState {
  const records = { plans: [], choices: [], fittedWeeks: [] };
  return { library: aLibrary(), eater: anEater(), ...records, ...facts };
}

/** A member who follows a custom plan in each of the given weeks, by its Monday. */
export function following(
  weeks: Record<string, MealSlot[]>,
  facts: Partial<MealState> = {},
): MealState {
  const entries = Object.entries(weeks);
  return aState({
    plans: entries.map(([weekStart, slots]) => ({
      id: `plan-${weekStart}`,
      kind: 'custom',
      title: 'Mine',
      weekStart,
      slots,
    })),
    choices: entries.map(([weekStart]) => ({ id: weekStart, mealPlanId: `plan-${weekStart}` })),
    ...facts,
  });
}
