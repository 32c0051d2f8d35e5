import * as z from 'zod';
import { weekdayOf } from '../dates';
import {
  boundedInteger,
  boundedList,
  boundedNumber,
  dateSchema,
  idSchema,
  optionalText,
  publicationSchema,
  requiredText,
} from '../primitives';
import { SERVINGS } from './recipe';
import { MEALS } from './vocabulary';

export const WEEK_DAYS = [1, 2, 3, 4, 5, 6, 7] as const;
export const PORTION = { min: 0.5, max: 2, step: 0.25 } as const;

export const mondaySchema = dateSchema.refine((date) => weekdayOf(date) === 1, 'notMonday');

/** One cell of the week grid. Day 1 is Monday. */
export const slotPlaceSchema = z.object({ day: boundedInteger(1, 7), meal: z.enum(MEALS) });
export type SlotPlace = z.infer<typeof slotPlaceSchema>;

export const mealSlotSchema = slotPlaceSchema.extend({
  recipeId: idSchema,
  servings: boundedInteger(SERVINGS.min, SERVINGS.max),
  /** The size of the member's own plate; the rest of the household eats normal servings. */
  portion: boundedNumber(PORTION.min, PORTION.max).multipleOf(PORTION.step, 'invalidPortion'),
  /** The earlier slot at which this meal is cooked. */
  leftoverOf: slotPlaceSchema.nullable(),
});
export type MealSlot = z.infer<typeof mealSlotSchema>;

/** A place's position in the week, in the order that meals are listed. */
export function placeIndex({ day, meal }: SlotPlace): number {
  return (day - 1) * MEALS.length + MEALS.indexOf(meal);
}

export const WEEK_PLACES: readonly SlotPlace[] = WEEK_DAYS.flatMap((day) =>
  MEALS.map((meal) => ({ day, meal })),
);

export const weekSlotsSchema = boundedList(mealSlotSchema, WEEK_PLACES.length).refine(
  (slots) => new Set(slots.map(placeIndex)).size === slots.length,
  'duplicateSlot',
);

/** The spec's published MealPlan. Its slots serve one until they are fitted to a household. */
export const coachWeekSchema = z.object({
  id: idSchema,
  kind: z.literal('published'),
  ownerId: z.null(),
  title: requiredText(80),
  note: optionalText(500),
  status: publicationSchema,
  /** The one week that it is for. */
  weekStart: mondaySchema.nullable(),
  /** Its place among the weeks that take turns wherever none is dated. */
  rotation: boundedInteger(1, 999).nullable(),
  slots: weekSlotsSchema,
});
export type CoachWeek = z.infer<typeof coachWeekSchema>;
