import * as z from 'zod';
import { roundTo, sumOf } from '../numbers';
import {
  boundedInteger,
  boundedList,
  boundedNumber,
  idSchema,
  mediaKeySchema,
  optionalText,
  publicationSchema,
  requiredText,
} from '../primitives';
import type { Food } from './food';
import { AISLES, ALLERGENS, DIET_CLASSES, FOOD_UNITS, MEALS, type DietClass } from './vocabulary';

export const SERVINGS = { min: 1, max: 16 } as const;
export const MAX_KEEPS_DAYS = 3;
const MAX_INGREDIENTS = 40;

export const DIET_TAGS = [
  'vegan',
  'vegetarian',
  'pescatarian',
  'glutenFree',
  'dairyFree',
  'highProtein',
] as const;
export type DietTag = (typeof DIET_TAGS)[number];

export const KCAL_PER_GRAM = { protein: 4, carbs: 4, fat: 9 } as const;
const HIGH_PROTEIN_ENERGY_SHARE = 0.25;

const ingredientSourceSchema = z.object({
  foodId: idSchema,
  /** In the food's one unit, for `baseServings`. */
  qty: boundedNumber(0.01, 10_000),
  /** How to prepare it, such as "finely chopped". */
  note: optionalText(120).optional(),
});

export const ingredientSchema = ingredientSourceSchema.extend({
  name: requiredText(60),
  unit: z.enum(FOOD_UNITS),
  aisle: z.enum(AISLES),
});
export type Ingredient = z.infer<typeof ingredientSchema>;

/** What a recipe's author writes. `deriveRecipe` works out the rest. */
export const recipeSourceSchema = z.object({
  id: idSchema,
  title: requiredText(80),
  summary: optionalText(300),
  cuisine: optionalText(40),
  mealType: z.enum(MEALS),
  baseServings: boundedInteger(SERVINGS.min, SERVINGS.max),
  /** From start to table, without unattended chilling. */
  prepMin: boundedInteger(1, 600),
  /** How many days its leftovers stay good. */
  keepsDays: boundedInteger(0, MAX_KEEPS_DAYS),
  ingredients: boundedList(ingredientSourceSchema, MAX_INGREDIENTS),
  steps: boundedList(requiredText(800), 30),
});
export type RecipeSource = z.infer<typeof recipeSourceSchema>;

const perServing = z.number('number').nonnegative('number');

export const recipeSchema = recipeSourceSchema.extend({
  ingredients: boundedList(ingredientSchema, MAX_INGREDIENTS),
  kcal: perServing,
  proteinG: perServing,
  carbsG: perServing,
  fatG: perServing,
  fibreG: perServing,
  sodiumMg: perServing,
  dietTags: boundedList(z.enum(DIET_TAGS), DIET_TAGS.length),
  allergens: boundedList(z.enum(ALLERGENS), ALLERGENS.length),
  imageKey: mediaKeySchema.nullable(),
  status: publicationSchema,
});
export type Recipe = z.infer<typeof recipeSchema>;

export type Nutrients = Food['per100g'];

export function proteinEnergyShare({
  kcal,
  proteinG,
}: Pick<Nutrients, 'kcal' | 'proteinG'>): number {
  return kcal > 0 ? (proteinG * KCAL_PER_GRAM.protein) / kcal : 0;
}

export function fatEnergyShare({ kcal, fatG }: Pick<Nutrients, 'kcal' | 'fatG'>): number {
  return kcal > 0 ? (fatG * KCAL_PER_GRAM.fat) / kcal : 0;
}

export function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

export function unknownFoodIds(
  recipe: Pick<RecipeSource, 'ingredients'>,
  foods: readonly Food[],
): string[] {
  const known = new Set(foods.map((food) => food.id));
  return recipe.ingredients.map(({ foodId }) => foodId).filter((foodId) => !known.has(foodId));
}

interface FoodAmount {
  food: Food;
  qty: number;
}

function nutrientsPerServing(amounts: readonly FoodAmount[], servings: number): Nutrients {
  const share = (nutrient: keyof Nutrients, decimals: number): number => {
    const total = sumOf(
      amounts,
      ({ food, qty }) => qty * food.gramsPerUnit * food.per100g[nutrient],
    );
    return roundTo(total / 100 / servings, decimals);
  };
  return {
    kcal: share('kcal', 0),
    proteinG: share('proteinG', 1),
    carbsG: share('carbsG', 1),
    fatG: share('fatG', 1),
    fibreG: share('fibreG', 1),
    sodiumMg: share('sodiumMg', 0),
  };
}

function dietTagsOf(foods: readonly Food[], nutrients: Nutrients): DietTag[] {
  const suits = (diet: DietClass): boolean =>
    foods.every((food) => DIET_CLASSES.indexOf(food.dietClass) <= DIET_CLASSES.indexOf(diet));
  const applies: Record<DietTag, boolean> = {
    vegan: suits('vegan'),
    vegetarian: suits('vegetarian'),
    pescatarian: suits('pescatarian'),
    glutenFree: !foods.some((food) => food.allergens.includes('gluten')),
    dairyFree: !foods.some((food) => food.allergens.includes('milk')),
    highProtein: proteinEnergyShare(nutrients) >= HIGH_PROTEIN_ENERGY_SHARE,
  };
  return DIET_TAGS.filter((tag) => applies[tag]);
}

/**
 * Works out ingredient names, units and aisles, the figures per serving, diet tags and allergens
 * from the food table, replacing any that the recipe already had. Throws on an unknown food, whose
 * allergens can't be vouched for; `unknownFoodIds` finds those beforehand.
 */
export function deriveRecipe(
  recipe: RecipeSource & Pick<Recipe, 'imageKey' | 'status'>,
  foods: readonly Food[],
): Recipe {
  const amounts = recipe.ingredients.map(({ foodId, qty, note }) => {
    const food = foods.find(({ id }) => id === foodId);
    if (!food)
      throw new Error(`"${recipe.title}" uses "${foodId}", which isn't in the food table.`);
    return { food, qty, note };
  });
  const used = amounts.map(({ food }) => food);
  const nutrients = nutrientsPerServing(amounts, recipe.baseServings);
  return {
    ...recipe,
    ...nutrients,
    ingredients: amounts.map(({ food: { id, name, unit, aisle }, qty, note }) => ({
      foodId: id,
      name,
      qty,
      unit,
      aisle,
      ...(note ? { note } : {}),
    })),
    dietTags: dietTagsOf(used, nutrients),
    allergens: ALLERGENS.filter((name) => used.some((food) => food.allergens.includes(name))),
  };
}
