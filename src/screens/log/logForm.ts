import {
  type LogEntry,
  logEntrySchema,
  renumberSets,
  type UnitSystem,
  readableWeight,
  weightToKg,
} from '#domain';
import { fieldErrors, readNumber } from '@/i18n/validation';
import type { TypedLog, TypedSet } from '@/stores/activeWorkout';

export interface SetErrors {
  weight?: string;
  amount?: string;
}

export function isTimed(entry: LogEntry): boolean {
  return entry.workSec !== undefined;
}

export function typedSet(entry: LogEntry, units: UnitSystem): TypedSet {
  return {
    entry,
    weight: entry.weightKg === null ? '' : String(readableWeight(entry.weightKg, units)),
    amount: String(entry.workSec ?? entry.reps),
  };
}

export function typedLog(
  { entries, rpe }: { entries: readonly LogEntry[]; rpe?: number },
  units: UnitSystem,
): TypedLog {
  return { units, rpe: rpe ?? null, sets: entries.map((entry) => typedSet(entry, units)) };
}

function weightOf({ entry, weight }: TypedSet, units: UnitSystem): number | null {
  // An untouched weight keeps every digit, though it was entered in the other unit.
  if (weight === typedSet(entry, units).weight) return entry.weightKg;
  const typed = readNumber(weight);
  return typed === null ? null : weightToKg(typed, units);
}

/** The entry is null when there are errors. */
export function readSet(
  set: TypedSet,
  units: UnitSystem,
): { entry: LogEntry | null; errors: SetErrors } {
  const amountField = isTimed(set.entry) ? 'workSec' : 'reps';
  const { data, error } = logEntrySchema.safeParse({
    ...set.entry,
    weightKg: weightOf(set, units),
    [amountField]: readNumber(set.amount),
  });
  const errors = fieldErrors(error, units);
  return { entry: data ?? null, errors: { weight: errors.weightKg, amount: errors[amountField] } };
}

/** The sets that can be read, numbered in order. */
export function readableEntries({ sets, units }: TypedLog): LogEntry[] {
  return renumberSets(sets.flatMap((set) => readSet(set, units).entry ?? []));
}
