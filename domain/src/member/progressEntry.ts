import * as z from 'zod';
import { boundedNumber, dateSchema, mediaKeySchema, optionalText } from '../primitives';
import { bodyWeightSchema } from './profile';

export const MEASUREMENT_CM = { min: 20, max: 250 } as const;
const measurement = boundedNumber(MEASUREMENT_CM.min, MEASUREMENT_CM.max).nullable();

export const progressEntrySchema = z.object({
  date: dateSchema,
  weightKg: bodyWeightSchema.nullable(),
  waistCm: measurement,
  hipsCm: measurement,
  chestCm: measurement,
  photoKey: mediaKeySchema.nullable(),
  note: optionalText(500).nullable(),
});
export type ProgressEntry = z.infer<typeof progressEntrySchema>;

export function latestWeightKg(entries: readonly ProgressEntry[]): number | null {
  let latest: ProgressEntry | undefined;
  for (const entry of entries) {
    if (entry.weightKg !== null && (!latest || entry.date >= latest.date)) latest = entry;
  }
  return latest?.weightKg ?? null;
}
