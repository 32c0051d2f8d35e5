import type { Listed } from '../../catalogue';
import { fittingTargets, isSafeRecipe, recipeConflict, type Eater } from '../eater';
import { cookedInBatches } from '../leftovers';
import { foodsToBuy, type MealLibrary, perRecipe } from '../library';
import { WEEK_DAYS, type MealSlot } from '../mealPlan';
import { MAX_KEEPS_DAYS, proteinEnergyShare, type Recipe } from '../recipe';
import { slotsOfDay } from '../totals';
import type { Meal } from '../vocabulary';
import { digestOf } from './digest';
import { excess } from './nutritionCost';

export interface Candidate {
  recipe: Listed<Recipe>;
  foodsToBuy: readonly string[];
  /** The kind of food that gives most of its protein: "lentils", whether red, green or canned. */
  mainFood: string | null;
}

interface Schedule {
  slots: readonly MealSlot[];
  /** How often it is cooked on each day, from Monday. */
  cookings: readonly number[];
  cookingCount: number;
}

export interface DishOption extends Candidate {
  schedule: Schedule;
  /** What choosing it costs whatever the rest of the week holds. */
  ownCost: number;
}

/** The slots that share a recipe. They are swapped together, which keeps the list short. */
export interface Dish {
  /** How often it is eaten on each day, from Monday. */
  plates: readonly number[];
  /** The recipe that it came with, while that may stay. */
  original: DishOption | null;
  /** Cheapest first, which is the original where there is one. */
  options: readonly DishOption[];
}

interface Offer {
  candidate: Candidate;
  /** Makes each week lean to other recipes, or the same few would win them all. */
  luckCost: number;
}

/** Whom the dishes are for and what they may be made from. */
export interface Kitchen {
  library: MealLibrary;
  eater: Eater;
  /** Safe recipes for a meal. A disliked one is a last resort, where the slot would stay empty. */
  offersFor: (meal: Meal) => readonly Offer[];
}

export const TYPICAL_KCAL: Record<Meal, number> = {
  breakfast: 400,
  lunch: 500,
  dinner: 600,
  snack: 200,
};

const COST = {
  swap: 1.5,
  swappedSlot: 0.75,
  otherCuisine: 0.3,
  otherSize: 3,
  lessProtein: 6,
  mainCookedAgain: 8,
  minuteCooking: 0.03,
  locked: 7,
  luck: 5,
} as const;

/** The recipes that each meal takes, with the cost of borrowing from another meal. */
export const MEAL_BORROWING: Record<Meal, Partial<Record<Meal, number>>> = {
  breakfast: { breakfast: 0 },
  lunch: { lunch: 0, dinner: 0.5 },
  dinner: { dinner: 0, lunch: 8 },
  snack: { snack: 0 },
};

function mainFoodOf(recipe: Recipe, library: MealLibrary): string | null {
  let main = { name: '', protein: 0 };
  for (const { foodId, name, qty } of recipe.ingredients) {
    const food = library.foods.get(foodId);
    const protein = food ? qty * food.gramsPerUnit * food.per100g.proteinG : 0;
    if (protein > main.protein) main = { name, protein };
  }
  return main.name.split(' ').at(-1) || null;
}

const toCandidate = perRecipe((recipe, library): Candidate => ({
  recipe,
  foodsToBuy: foodsToBuy(recipe, library),
  mainFood: mainFoodOf(recipe, library),
}));

function recipesFor(meal: Meal, eater: Eater, { offered }: MealLibrary): Listed<Recipe>[] {
  const forMeal = offered.filter(({ mealType }) => mealType in MEAL_BORROWING[meal]);
  const liked = forMeal.filter((recipe) => !recipeConflict(recipe, eater));
  return liked.length > 0 ? liked : forMeal.filter((recipe) => isSafeRecipe(recipe, eater));
}

export function kitchenFor(eater: Eater, library: MealLibrary, seed: string): Kitchen {
  const offers: Partial<Record<Meal, Offer[]>> = {};
  const offersFor = (meal: Meal): Offer[] =>
    (offers[meal] ??= recipesFor(meal, eater, library).map((recipe) => ({
      candidate: toCandidate(recipe, library),
      luckCost: (COST.luck * (digestOf(recipe.id + seed) % 101)) / 100,
    })));
  return { library, eater, offersFor };
}

function countByDay(slots: readonly MealSlot[]): number[] {
  return WEEK_DAYS.map((day) => slotsOfDay(slots, day).length);
}

function scheduleOf(slots: readonly MealSlot[]): Schedule {
  const cooked = slots.filter(({ leftoverOf }) => !leftoverOf);
  return { slots, cookings: countByDay(cooked), cookingCount: cooked.length };
}

function unlikenessCost(recipe: Recipe, replaced: Recipe | undefined, meal: Meal): number {
  const sizeRatio = Math.max(1, recipe.kcal) / (replaced?.kcal || TYPICAL_KCAL[meal]);
  return (
    (MEAL_BORROWING[meal][recipe.mealType] ?? 0) +
    (recipe.cuisine === replaced?.cuisine ? 0 : COST.otherCuisine) +
    COST.otherSize * Math.abs(Math.log(sizeRatio))
  );
}

function replacementsFor(slots: readonly MealSlot[], kitchen: Kitchen): DishOption[] {
  const [first] = slots;
  if (!first) return [];
  const meal = slots.some((slot) => slot.meal === 'dinner') ? 'dinner' : first.meal;
  const replaced = kitchen.library.recipes.get(first.recipeId);
  const planned = scheduleOf(slots);
  const schedules = Array.from({ length: MAX_KEEPS_DAYS + 1 }, (_, keepsDays) =>
    scheduleOf(cookedInBatches(slots, keepsDays)),
  );
  // With targets, the week as a whole answers for its protein.
  const proteinShare =
    replaced && !fittingTargets(kitchen.eater) ? proteinEnergyShare(replaced) : 0;
  const againCost = meal === 'dinner' ? COST.mainCookedAgain : 0;

  return kitchen
    .offersFor(meal)
    .filter(({ candidate }) => candidate.recipe.id !== replaced?.id)
    .map(({ candidate: { recipe, foodsToBuy, mainFood }, luckCost }) => {
      const schedule = schedules[recipe.keepsDays] ?? planned;
      const ownCost =
        COST.swap +
        COST.swappedSlot * slots.length +
        unlikenessCost(recipe, replaced, meal) +
        COST.lessProtein * excess(proteinShare, proteinEnergyShare(recipe)) +
        (recipe.locked ? COST.locked : 0) +
        COST.minuteCooking * recipe.prepMin * schedule.cookingCount +
        againCost * excess(schedule.cookingCount, planned.cookingCount) +
        luckCost;
      return { recipe, foodsToBuy, mainFood, schedule, ownCost };
    })
    .sort((one, other) => one.ownCost - other.ownCost);
}

/** `keep` holds the recipe, `prefer` keeps it unless a swap pays, and `replace` drops it. */
export type DishFreedom = 'keep' | 'prefer' | 'replace';

export function dishOf(slots: readonly MealSlot[], freedom: DishFreedom, kitchen: Kitchen): Dish {
  const recipe = slots[0] && kitchen.library.recipes.get(slots[0].recipeId);
  const replacements = freedom === 'keep' ? [] : replacementsFor(slots, kitchen);
  const isLastResort =
    recipe && replacements.length === 0 && !recipe.withdrawn && isSafeRecipe(recipe, kitchen.eater);
  const original =
    recipe && (freedom !== 'replace' || isLastResort)
      ? { ...toCandidate(recipe, kitchen.library), schedule: scheduleOf(slots), ownCost: 0 }
      : null;
  return {
    plates: countByDay(slots),
    original,
    options: original ? [original, ...replacements] : replacements,
  };
}
