import * as z from 'zod';
import { isTimeZone } from '../dates';
import { ALLERGENS, DIET_PREFS } from '../meals/vocabulary';
import { boundedInteger, boundedList, boundedNumber } from '../primitives';
import { EQUIPMENT, LEVELS, LOCATIONS } from '../training/vocabulary';
import { UNIT_SYSTEMS } from '../units';

export const GOALS = ['strength', 'fatLoss', 'generalFitness'] as const;
export type TrainingGoal = (typeof GOALS)[number];

export const SEXES = ['female', 'male'] as const;
export type Sex = (typeof SEXES)[number];

export const ACTIVITIES = ['sedentary', 'light', 'moderate', 'high', 'veryHigh'] as const;
export type Activity = (typeof ACTIVITIES)[number];

export const BODY_WEIGHT_KG = { min: 20, max: 400 } as const;
export const HEIGHT_CM = { min: 100, max: 250 } as const;
export const HOUSEHOLD_SIZE = { min: 1, max: 8 } as const;
export const LOWEST_HEALTHY_BMI = 18.5;

export const bodyWeightSchema = boundedNumber(BODY_WEIGHT_KG.min, BODY_WEIGHT_KG.max);

export function weightAtBmi(bmi: number, heightCm: number): number {
  return bmi * (heightCm / 100) ** 2;
}

export const profileSchema = z
  .object({
    goal: z.enum(GOALS),
    level: z.enum(LEVELS),
    location: z.enum(LOCATIONS),
    /** What the member has at home; a gym has everything. */
    equipment: boundedList(z.enum(EQUIPMENT), EQUIPMENT.length),
    householdSize: boundedInteger(HOUSEHOLD_SIZE.min, HOUSEHOLD_SIZE.max),
    units: z.enum(UNIT_SYSTEMS),
    reminderTime: z.iso.time({ precision: -1, error: 'invalidTime' }).nullable(),
    timeZone: z.string().max(64).refine(isTimeZone, 'invalidTimeZone'),
    targetWeightKg: bodyWeightSchema.nullable(),
    sex: z.enum(SEXES).nullable(),
    birthYear: boundedInteger(1900, 2100).nullable(),
    heightCm: boundedNumber(HEIGHT_CM.min, HEIGHT_CM.max).nullable(),
    activity: z.enum(ACTIVITIES).nullable(),
    pregnantOrBreastfeeding: z.boolean(),
  })
  .refine(
    ({ targetWeightKg, heightCm }) =>
      !targetWeightKg || !heightCm || targetWeightKg >= weightAtBmi(LOWEST_HEALTHY_BMI, heightCm),
    { path: ['targetWeightKg'], error: 'targetTooLow' },
  );
export type Profile = z.infer<typeof profileSchema>;

/** A record of its own, so that a stale device saving the profile can't erase an allergy. */
export const foodRestrictionsSchema = z.object({
  dietPref: z.enum(DIET_PREFS),
  /** For the whole household. */
  allergens: boundedList(z.enum(ALLERGENS), ALLERGENS.length),
});
export type FoodRestrictions = z.infer<typeof foodRestrictionsSchema>;
