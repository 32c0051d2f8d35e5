import {
  BODY_MEASURES,
  type BodyMeasure,
  type CalendarDate,
  type ProgressEntry,
  progressEntrySchema,
  type UnitSystem,
} from '#domain';
import { type FieldErrors, fieldErrors, readNumber } from '@/i18n/validation';
import { scaleOf } from './measures';

/** The fields that the member changed, as typed. The rest keep their stored value exactly. */
export type EntryDraft = Partial<Record<BodyMeasure | 'date' | 'note', string>>;

export function blankEntry(date: CalendarDate): ProgressEntry {
  const unmeasured = { weightKg: null, waistCm: null, hipsCm: null, chestCm: null };
  return { date, ...unmeasured, photoKey: null, note: null };
}

export function typedMeasure(
  entry: ProgressEntry,
  measure: BodyMeasure,
  units: UnitSystem,
): string {
  const stored = entry[measure];
  return stored === null ? '' : String(scaleOf(measure).toTyped(stored, units));
}

/** The entry with the draft's changes in it, or a message for each field that is wrong. */
export function readEntryDraft(
  draft: EntryDraft,
  base: ProgressEntry,
  units: UnitSystem,
): { entry: ProgressEntry | undefined; errors: FieldErrors } {
  const changed = { ...base, date: draft.date ?? base.date };
  if (draft.note !== undefined) changed.note = draft.note.trim() || null;
  for (const measure of BODY_MEASURES) {
    const text = draft[measure];
    if (text === undefined) continue;
    const typed = readNumber(text);
    changed[measure] = typed === null ? null : scaleOf(measure).toStored(typed, units);
  }
  const { data, error } = progressEntrySchema.safeParse(changed);
  return { entry: data, errors: fieldErrors(error, units) };
}
