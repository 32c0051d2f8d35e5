import * as z from 'zod';
import { daysBetween } from '../dates';
import { AISLES, FOOD_UNITS, MEALS } from '../meals/vocabulary';
import {
  boundedList,
  boundedNumber,
  dateSchema,
  idSchema,
  instantSchema,
  optionalText,
  requiredText,
} from '../primitives';

export const MAX_LIST_DAYS = 28;
const MAX_LIST_LINES = 600;

const amountSchema = z.number('number').nonnegative('number');

export const listRangeSchema = z
  .object({ from: dateSchema, to: dateSchema })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'endsBeforeStart' })
  .refine(({ from, to }) => !(daysBetween(from, to) >= MAX_LIST_DAYS), {
    path: ['to'],
    error: `tooManyDays:${MAX_LIST_DAYS}`,
  });
export type ListRange = z.infer<typeof listRangeSchema>;

const lineUseSchema = z.object({ date: dateSchema, meal: z.enum(MEALS), recipeId: idSchema });
export type LineUse = z.infer<typeof lineUseSchema>;

/** One batch: a meal with its leftovers. It is scaled whole, as its recipe shows it. */
const cookingSchema = z.object({ servings: amountSchema, use: lineUseSchema });
export type Cooking = z.infer<typeof cookingSchema>;

/** `line` is a `lineKey`. */
const usedUpSchema = z.object({ line: requiredText(200), qty: amountSchema });
export type UsedUp = z.infer<typeof usedUpSchema>;

const listLineSchema = z.object({
  name: requiredText(60),
  /** The sum of the scaled quantities. */
  qty: amountSchema,
  unit: z.enum(FOOD_UNITS),
  aisle: z.enum(AISLES),
  /** The amount to show: `qty`, rounded up for counts, grams, millilitres and staples. */
  buyQty: amountSchema,
  staple: z.boolean(),
  /** Raw meat or fish that is needed more than two days after the shop. */
  freezeOrBuyLater: z.boolean(),
  /** The meals that need it, each on the day that it is cooked. */
  uses: boundedList(lineUseSchema, MAX_LIST_DAYS * MEALS.length),
});
export type ListLine = z.infer<typeof listLineSchema>;

/** Generated lines only. Ticks and manual items are records of their own, so edits can't collide. */
export const shoppingListSchema = listRangeSchema.safeExtend({
  /** The plan of the range's first week. */
  mealPlanId: idSchema.nullable(),
  generatedAt: instantSchema,
  items: boundedList(listLineSchema, MAX_LIST_LINES),
  /** What the lines add up, so that an update can leave the days that have ended as they were. */
  basis: z
    .object({
      firstMadeOn: dateSchema,
      cookings: boundedList(cookingSchema, MAX_LIST_LINES),
      /** What ended days that the range has left behind took of the amounts that were ticked. */
      usedUp: boundedList(usedUpSchema, MAX_LIST_LINES).optional(),
    })
    .optional(),
});
export type ShoppingList = z.infer<typeof shoppingListSchema>;

/** Its id is a UUID. It stays on every list until it is ticked off. */
export const manualItemSchema = z.object({
  /** Kept as typed: "5 spice powder" is a name, not an amount. */
  name: requiredText(80),
  qty: boundedNumber(0.01, 100_000).nullable(),
  unit: optionalText(20),
  aisle: z.enum(AISLES),
});
export type ManualItem = z.infer<typeof manualItemSchema>;

/** Its id is the row's `tickId`. */
export const shoppingTickSchema = z.object({
  listId: idSchema.nullable(),
  checked: z.boolean(),
  /** The line's amount when it was ticked, plus its `usedUp`. It tells what extra is needed since. */
  qty: amountSchema.nullable(),
});
export type ShoppingTick = z.infer<typeof shoppingTickSchema>;

export const shoppingRecordSchemas = {
  shoppingList: shoppingListSchema,
  manualItem: manualItemSchema,
  shoppingTick: shoppingTickSchema,
};
