import * as z from 'zod';
import {
  boundedInteger,
  boundedList,
  boundedNumber,
  dateSchema,
  idSchema,
  instantSchema,
} from '../primitives';
import { parsePlanDayKey } from './plan';
import { MAX_REPS, MAX_SETS_PER_EXERCISE } from './workout';

export const MAX_LOAD_KG = 1000;
export const MAX_SESSION_SEC = 86_400;
export const RPE = { min: 1, max: 10 } as const;

const planDayKeySchema = z.string().refine((key) => parsePlanDayKey(key) !== null, 'invalidId');

/** One run at a plan. Its week, day and status are worked out from its events. */
export const enrollmentSchema = z.object({
  planId: idSchema,
  startedAt: dateSchema,
  /** The newest enrolment is the current one. */
  createdAt: instantSchema,
});
export type Enrollment = z.infer<typeof enrollmentSchema>;

export const planEventSchema = z
  .object({
    enrollmentId: idSchema,
    kind: z.enum(['dayDone', 'paused', 'resumed']),
    /** The day that was done; null for a pause or a resumption. */
    planDay: planDayKeySchema.nullable().default(null),
    date: dateSchema,
    at: instantSchema,
  })
  .refine(({ kind, planDay }) => kind !== 'dayDone' || planDay !== null, {
    path: ['planDay'],
    error: 'required',
  });
export type PlanEvent = z.infer<typeof planEventSchema>;

export const logEntrySchema = z.object({
  exerciseId: idSchema,
  set: boundedInteger(1, MAX_SETS_PER_EXERCISE),
  /** For each side of a per-side exercise; 0 for a timed set. */
  reps: boundedInteger(0, MAX_REPS),
  /** One dumbbell or kettlebell, or the whole bar. */
  weightKg: boundedNumber(0, MAX_LOAD_KG).nullable().default(null),
  /** The time worked in a timed set. */
  workSec: boundedInteger(0, 3600).optional(),
  /** The rep range that the workout asked for. */
  targetReps: boundedInteger(1, MAX_REPS).optional(),
  targetRepsMax: boundedInteger(1, MAX_REPS).optional(),
});
export type LogEntry = z.infer<typeof logEntrySchema>;

function keepsToSetLimit(entries: readonly LogEntry[]): boolean {
  const sets = new Map<string, number>();
  for (const { exerciseId } of entries) sets.set(exerciseId, (sets.get(exerciseId) ?? 0) + 1);
  return [...sets.values()].every((count) => count <= MAX_SETS_PER_EXERCISE);
}

export const sessionLogSchema = z.object({
  workoutId: idSchema,
  enrollmentId: idSchema.nullable().default(null),
  planDay: planDayKeySchema.nullable().default(null),
  /** The member's calendar date, fixed when the log is made. */
  date: dateSchema,
  completedAt: instantSchema,
  durationSec: boundedInteger(0, MAX_SESSION_SEC),
  /** The main sets that were done. A skipped set has no entry. */
  entries: boundedList(logEntrySchema, 400).refine(
    keepsToSetLimit,
    `tooMany:${MAX_SETS_PER_EXERCISE}`,
  ),
  rpe: boundedInteger(RPE.min, RPE.max),
  shortened: z.boolean().default(false),
  lighter: z.boolean().default(false),
});
export type SessionLog = z.infer<typeof sessionLogSchema>;

/** A swap for good. Its record id is `fromExerciseId`, so each exercise has at most one. */
export const exerciseSwapSchema = z.object({
  fromExerciseId: idSchema,
  toExerciseId: idSchema,
});
export type ExerciseSwap = z.infer<typeof exerciseSwapSchema>;

export const trainingRecordSchemas = {
  enrollment: enrollmentSchema,
  planEvent: planEventSchema,
  sessionLog: sessionLogSchema,
  exerciseSwap: exerciseSwapSchema,
};
