import * as z from 'zod';
import { boundedInteger, boundedList, idSchema, requiredText } from '../primitives';
import { shoppingRecordSchemas } from '../shopping/records';
import { mondaySchema, slotPlaceSchema, WEEK_PLACES, weekSlotsSchema } from './mealPlan';

export const MAX_DISLIKED_FOODS = 50;

/** A member's own plan for one week. Its id is a UUID. */
export const customMealPlanSchema = z.object({
  kind: z.literal('custom'),
  title: requiredText(80),
  weekStart: mondaySchema,
  slots: weekSlotsSchema,
});
export type CustomMealPlan = z.infer<typeof customMealPlanSchema>;

/** Which plan a week follows; null is the coach's. Its id is the week's Monday. */
export const mealWeekChoiceSchema = z.object({ mealPlanId: idSchema.nullable() });
export type MealWeekChoice = z.infer<typeof mealWeekChoiceSchema>;

export const SWAP_REASONS = [
  'allergen',
  'diet',
  'dislike',
  'unavailable',
  'protein',
  'calories',
  'balance',
  'practical',
] as const;
export type SwapReason = (typeof SWAP_REASONS)[number];

/** A place where the member's week differs from the coach's. */
export const slotChangeSchema = slotPlaceSchema.extend({
  fromRecipeId: idSchema,
  /** Null when no recipe is safe, and the slot stays empty. */
  toRecipeId: idSchema.nullable(),
  reason: z.enum(SWAP_REASONS),
});
export type SlotChange = z.infer<typeof slotChangeSchema>;

/** The coach's week as it was fitted when the member shopped for it. Its id is the week's Monday. */
export const fittedWeekSchema = z.object({
  coachWeekId: idSchema,
  slots: weekSlotsSchema,
  changes: boundedList(slotChangeSchema, WEEK_PLACES.length),
  /** A digest of what it was fitted to, which tells when fitting again would differ. */
  fittedTo: requiredText(40),
});
export type FittedWeek = z.infer<typeof fittedWeekSchema>;

/** Its id is `SOLE_RECORD_ID`. Adjustments are offsets, so that targets still follow the weight. */
export const nutritionSettingsSchema = z.object({
  fitToGoal: z.boolean(),
  kcalAdjustment: boundedInteger(-1000, 1000),
  proteinAdjustmentG: boundedInteger(-100, 100),
  dislikedFoodIds: boundedList(idSchema, MAX_DISLIKED_FOODS),
});
export type NutritionSettings = z.infer<typeof nutritionSettingsSchema>;

export const DEFAULT_NUTRITION_SETTINGS: NutritionSettings = {
  fitToGoal: true,
  kcalAdjustment: 0,
  proteinAdjustmentG: 0,
  dislikedFoodIds: [],
};

/** Its id is the recipe's; deleting the record removes the favourite. */
export const favouriteRecipeSchema = z.object({ recipeId: idSchema });
export type FavouriteRecipe = z.infer<typeof favouriteRecipeSchema>;

export const mealRecordSchemas = {
  mealPlan: customMealPlanSchema,
  mealWeekChoice: mealWeekChoiceSchema,
  fittedWeek: fittedWeekSchema,
  nutritionSettings: nutritionSettingsSchema,
  favouriteRecipe: favouriteRecipeSchema,
  ...shoppingRecordSchemas,
};
