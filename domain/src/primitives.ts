import * as z from 'zod';

/** Starter content uses readable slugs; everything made at run time uses a UUID. */
export const idSchema = z.string().regex(/^[a-z0-9][a-z0-9_-]{0,79}$/i, 'invalidId');

/** A calendar date, `YYYY-MM-DD`, in the member's own time zone. */
export const dateSchema = z.iso.date('invalidDate');
export const instantSchema = z.iso.datetime('invalidDate');

/** Path segments such as `demos/goblet-squat.mp4`; no segment can be `..`. */
export const mediaKeySchema = z
  .string()
  .max(160)
  .regex(/^[a-z0-9][a-z0-9_-]*(\/[a-z0-9][a-z0-9_-]*)*(\.[a-z0-9]+)?$/, 'invalidId');

export const publicationSchema = z.enum(['draft', 'published']);

export type CalendarDate = string;

// Messages are codes such as `range:20:400`, which the app words through i18next and
// `describeIssue` words for API callers.

export function boundedNumber(min: number, max: number): z.ZodNumber {
  const code = `range:${min}:${max}`;
  return z.number('number').min(min, code).max(max, code);
}

export function boundedInteger(min: number, max: number): z.ZodNumber {
  return boundedNumber(min, max).int('wholeNumber');
}

/** Trimmed text that may be empty. PostgreSQL cannot store NUL, so no database is given one. */
export function optionalText(maxLength: number): z.ZodString {
  return z
    .string('required')
    .trim()
    .max(maxLength, `tooLong:${maxLength}`)
    .regex(/^[^\0]*$/, 'invalidText');
}

export function requiredText(maxLength: number): z.ZodString {
  return optionalText(maxLength).min(1, 'required');
}

export function boundedList<Item extends z.ZodType>(item: Item, max: number): z.ZodArray<Item> {
  return z.array(item).max(max, `tooMany:${max}`);
}
