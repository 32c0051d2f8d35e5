import * as z from 'zod';
import { boundedList, boundedNumber, idSchema, requiredText } from '../primitives';
import { AISLES, ALLERGENS, DIET_CLASSES, FOOD_UNITS } from './vocabulary';

const gramsPer100 = boundedNumber(0, 100);

export const foodSchema = z.object({
  id: idSchema,
  /** Lower case; singular for foods bought by count. */
  name: requiredText(60),
  /** Every recipe measures the food in this one unit, so that its lines merge. */
  unit: z.enum(FOOD_UNITS),
  gramsPerUnit: boundedNumber(0.01, 5000),
  aisle: z.enum(AISLES),
  allergens: boundedList(z.enum(ALLERGENS), ALLERGENS.length),
  dietClass: z.enum(DIET_CLASSES),
  /** Kept in most kitchens, so the list only asks the member to check for it. */
  staple: z.boolean(),
  /** How long it keeps once bought: `raw` meat or fish two days, `fresh` about a week. */
  keeps: z.enum(['raw', 'fresh', 'long']),
  /** USDA SR28 number of the row that `per100g` comes from; null for a food that staff added. */
  ndbNo: z
    .string()
    .regex(/^\d{5}$/, 'invalidId')
    .nullable(),
  per100g: z.object({
    kcal: boundedNumber(0, 910),
    proteinG: gramsPer100,
    carbsG: gramsPer100,
    fatG: gramsPer100,
    fibreG: gramsPer100,
    sodiumMg: boundedNumber(0, 40_000),
  }),
});
export type Food = z.infer<typeof foodSchema>;
