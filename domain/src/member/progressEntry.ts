import * as z from 'zod';
import {
  boundedNumber,
  type CalendarDate,
  dateSchema,
  mediaKeySchema,
  optionalText,
} from '../primitives';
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

export const BODY_MEASURES = ['weightKg', 'waistCm', 'hipsCm', 'chestCm'] as const;
export type BodyMeasure = (typeof BODY_MEASURES)[number];

export interface Reading {
  date: CalendarDate;
  value: number;
}

/** One a day, oldest first. Of two on one day the later in `entries` counts. */
export function readingsOf(entries: readonly ProgressEntry[], measure: BodyMeasure): Reading[] {
  const byDate = new Map<CalendarDate, number>();
  for (const { date, [measure]: value } of entries) {
    if (value !== null) byDate.set(date, value);
  }
  return [...byDate]
    .map(([date, value]) => ({ date, value }))
    .sort((first, second) => (first.date < second.date ? -1 : 1));
}

/** The schema allows a blank entry, since its photo may still be waiting to upload. */
export function isBlankEntry(entry: ProgressEntry): boolean {
  return !entry.photoKey && !entry.note && BODY_MEASURES.every((name) => entry[name] === null);
}
