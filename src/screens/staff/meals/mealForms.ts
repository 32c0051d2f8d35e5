import type { ZodSafeParseResult } from 'zod';
import {
  addDays,
  type CalendarDate,
  type CoachWeek,
  coachWeekSchema,
  deriveRecipe,
  type Food,
  foodSchema,
  type Nutrients,
  type Recipe,
  type RecipeDraft,
  recipeDraftSchema,
  weekStartOf,
} from '#domain';
import {
  linesAsText,
  numberAsText,
  readLines,
  requiredNumber,
  type Typed,
} from '../editor/typedText';

export interface IngredientForm {
  foodId: string;
  qty: string;
  note: string;
}

export type RecipeForm = Omit<
  Typed<RecipeDraft, 'baseServings' | 'prepMin' | 'steps'>,
  'ingredients'
> & { ingredients: IngredientForm[] };

export function blankRecipe(id: string): RecipeForm {
  return {
    id,
    title: '',
    summary: '',
    cuisine: '',
    mealType: 'dinner',
    baseServings: '2',
    prepMin: '20',
    keepsDays: 0,
    ingredients: [],
    steps: '',
    imageKey: null,
  };
}

export function recipeAsForm(recipe: Recipe): RecipeForm {
  const { id, title, summary, cuisine, mealType, keepsDays, imageKey } = recipe;
  return {
    ...{ id, title, summary, cuisine, mealType, keepsDays, imageKey },
    baseServings: numberAsText(recipe.baseServings),
    prepMin: numberAsText(recipe.prepMin),
    ingredients: recipe.ingredients.map(({ foodId, qty, note = '' }) => ({
      foodId,
      qty: numberAsText(qty),
      note,
    })),
    steps: linesAsText(recipe.steps),
  };
}

function typedRecipe(form: RecipeForm): RecipeDraft {
  return {
    ...form,
    baseServings: requiredNumber(form.baseServings),
    prepMin: requiredNumber(form.prepMin),
    ingredients: form.ingredients.map((line) => ({ ...line, qty: requiredNumber(line.qty) })),
    steps: readLines(form.steps),
  };
}

export function readRecipe(form: RecipeForm): ZodSafeParseResult<RecipeDraft> {
  return recipeDraftSchema.safeParse(typedRecipe(form));
}

/** The figures and allergens so far. A food without an amount yet still counts for allergens. */
export function previewRecipe(form: RecipeForm, foods: ReadonlyMap<string, Food>): Recipe {
  const typed = typedRecipe(form);
  const ingredients = typed.ingredients
    .filter(({ foodId }) => foods.has(foodId))
    .map((line) => ({ ...line, qty: line.qty > 0 ? line.qty : 0 }));
  const baseServings = typed.baseServings >= 1 ? typed.baseServings : 1;
  const used = ingredients.flatMap(({ foodId }) => foods.get(foodId) ?? []);
  return deriveRecipe({ ...typed, ingredients, baseServings, status: 'draft' }, used);
}

export const NUTRIENTS = foodSchema.shape.per100g.keyof().options;

function eachNutrient<Value>(
  valueOf: (nutrient: keyof Nutrients) => Value,
): Record<keyof Nutrients, Value> {
  const entries = NUTRIENTS.map((nutrient) => [nutrient, valueOf(nutrient)]);
  return Object.fromEntries(entries) as Record<keyof Nutrients, Value>;
}

export type FoodForm = Omit<Typed<Food, 'gramsPerUnit'>, 'per100g' | 'dietClass'> & {
  per100g: Record<keyof Nutrients, string>;
  /** No default, since a wrong one would put meat on a vegan's plate. */
  dietClass: Food['dietClass'] | null;
};

export function blankFood(id: string): FoodForm {
  return {
    id,
    name: '',
    unit: 'g',
    gramsPerUnit: '',
    aisle: 'pantry',
    allergens: [],
    dietClass: null,
    staple: false,
    keeps: 'long',
    ndbNo: null,
    per100g: eachNutrient(() => ''),
  };
}

export function foodAsForm(food: Food): FoodForm {
  return {
    ...food,
    gramsPerUnit: numberAsText(food.gramsPerUnit),
    per100g: eachNutrient((nutrient) => numberAsText(food.per100g[nutrient])),
  };
}

export function readFood(form: FoodForm): ZodSafeParseResult<Food> {
  const food = {
    ...form,
    name: form.name.toLowerCase(),
    gramsPerUnit: form.unit === 'g' ? 1 : requiredNumber(form.gramsPerUnit),
    per100g: eachNutrient((nutrient) => requiredNumber(form.per100g[nutrient])),
  };
  return foodSchema.safeParse(food, {
    error: ({ code }) => (code === 'invalid_value' ? 'invalidId' : undefined),
  });
}

export type WeekForm = Pick<CoachWeek, 'id' | 'title' | 'note' | 'slots'> & {
  schedule: 'dated' | 'rotation';
  weekStart: CalendarDate;
  rotation: string;
};

export function blankWeek(id: string, weekStart: CalendarDate): WeekForm {
  return { id, title: '', note: '', slots: [], schedule: 'dated', weekStart, rotation: '' };
}

export function weekAsForm(week: CoachWeek, today: CalendarDate): WeekForm {
  const { id, title, note, slots, weekStart, rotation } = week;
  const blank = blankWeek(id, addDays(weekStartOf(today), 7));
  const form = { ...blank, title, note, slots, rotation: numberAsText(rotation) };
  return weekStart ? { ...form, weekStart } : { ...form, schedule: 'rotation' };
}

export function readWeek(form: WeekForm): ZodSafeParseResult<CoachWeek> {
  const isDated = form.schedule === 'dated';
  return coachWeekSchema.safeParse({
    ...form,
    ...{ kind: 'published', ownerId: null, status: 'draft' },
    weekStart: isDated ? form.weekStart : null,
    rotation: isDated ? null : requiredNumber(form.rotation),
  });
}
