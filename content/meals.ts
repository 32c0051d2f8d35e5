import * as z from 'zod';
import {
  coachWeekSchema,
  deriveRecipe,
  foodSchema,
  idSchema,
  MEALS,
  recipeSourceSchema,
  slotPlaceSchema,
  type CoachWeek,
  type Food,
  type MealSlot,
  type Recipe,
  type RecipeSource,
} from '#domain';
import { readJsonFile, readJsonFolder } from './readJson';

/** Each meal names a recipe, or the earlier meal that it is left over from. */
const daySchema = z.record(z.enum(MEALS), z.union([idSchema, slotPlaceSchema]));

const weekSourceSchema = coachWeekSchema
  .pick({ id: true, title: true, note: true, rotation: true })
  .extend({ days: z.array(daySchema).length(7) });

function parseAll<Item>(schema: z.ZodType<Item>, entries: unknown, kind: string): Item[] {
  return z
    .array(z.looseObject({ id: z.string() }))
    .parse(entries)
    .map((entry) => {
      const { data, error } = schema.safeParse(entry);
      if (error)
        throw new Error(`The ${kind} "${entry.id}" is invalid:\n${z.prettifyError(error)}`);
      return data;
    });
}

export function loadFoods(): Food[] {
  return parseAll(foodSchema, readJsonFile('foods.json'), 'food');
}

export function toStarterRecipe(source: RecipeSource, foods: readonly Food[]): Recipe {
  const imageKey = `dishes/${source.id}.webp`;
  return deriveRecipe({ ...source, imageKey, status: 'published' }, foods);
}

export function loadRecipes(): Recipe[] {
  const foods = loadFoods();
  const sources = parseAll(recipeSourceSchema, readJsonFolder('recipes'), 'recipe');
  return sources.map((source) => toStarterRecipe(source, foods));
}

function slotsOf({ id, days }: z.infer<typeof weekSourceSchema>): MealSlot[] {
  return days.flatMap((meals, dayIndex) =>
    MEALS.map((meal) => {
      const entry = meals[meal];
      const leftoverOf = typeof entry === 'string' ? null : entry;
      const recipeId = leftoverOf ? days[leftoverOf.day - 1]?.[leftoverOf.meal] : entry;
      if (typeof recipeId !== 'string') {
        throw new Error(`In "${id}", day ${dayIndex + 1}'s ${meal} is left over from leftovers.`);
      }
      return { day: dayIndex + 1, meal, recipeId, servings: 1, portion: 1, leftoverOf };
    }),
  );
}

export function loadCoachWeeks(): CoachWeek[] {
  return parseAll(weekSourceSchema, readJsonFolder('meal-weeks'), 'meal week').map((source) => ({
    id: source.id,
    kind: 'published',
    ownerId: null,
    title: source.title,
    note: source.note,
    status: 'published',
    weekStart: null,
    rotation: source.rotation,
    slots: slotsOf(source),
  }));
}
