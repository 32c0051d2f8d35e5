import * as z from 'zod';
import {
  boundedInteger,
  boundedList,
  idSchema,
  optionalText,
  publicationSchema,
  requiredText,
} from '../primitives';
import { EQUIPMENT, LEVELS } from './vocabulary';

export const WORKOUT_TYPES = ['hiit', 'strength', 'quick', 'warmup', 'cooldown'] as const;
export type WorkoutType = (typeof WORKOUT_TYPES)[number];

export const WORKOUT_LOCATIONS = ['home', 'gym', 'any'] as const;
export type WorkoutLocation = (typeof WORKOUT_LOCATIONS)[number];

export const BLOCK_KINDS = ['warmup', 'main', 'cooldown'] as const;
export type BlockKind = (typeof BLOCK_KINDS)[number];

export const MAX_SETS_PER_EXERCISE = 20;
export const MAX_REPS = 200;
export const QUICK_WORKOUT_MIN = 20;

export const workoutBlockSchema = z.object({
  kind: z.enum(BLOCK_KINDS),
  exerciseId: idSchema,
  sets: boundedInteger(1, MAX_SETS_PER_EXERCISE),
  /** A block has `reps` or `workSec`. Both count for each side of a per-side exercise. */
  reps: boundedInteger(1, MAX_REPS).nullable().default(null),
  /** The top of a rep range that starts at `reps`. */
  repsMax: boundedInteger(1, MAX_REPS).nullable().default(null),
  workSec: boundedInteger(5, 3600).nullable().default(null),
  /** After each set. */
  restSec: boundedInteger(0, 600),
  /** Neighbouring blocks with the same number take turns, one set each. */
  circuit: boundedInteger(1, 20).nullable().default(null),
  /** Members below this level leave the block out. */
  minLevel: z.enum(LEVELS).default('beginner'),
  /** Stand-ins, best first, for a member whose level or equipment rules the exercise out. */
  alternativeIds: boundedList(idSchema, 16).default([]),
});
export type WorkoutBlock = z.infer<typeof workoutBlockSchema>;

export const workoutSchema = z.object({
  id: idSchema,
  title: requiredText(80),
  summary: optionalText(200).default(''),
  type: z.enum(WORKOUT_TYPES),
  location: z.enum(WORKOUT_LOCATIONS),
  /** Its length as written. A fitted workout works out its own. */
  durationMin: boundedInteger(1, 240),
  /** What its blocks use as written, so that a locked workout can be filtered too. */
  equipment: boundedList(z.enum(EQUIPMENT), EQUIPMENT.length).default([]),
  /** The exercise whose picture stands for it, also while it is locked. */
  coverExerciseId: idSchema.nullable().default(null),
  /** Belongs to a plan, and is left out of the workout library. */
  planOnly: z.boolean().default(false),
  blocks: boundedList(workoutBlockSchema, 60),
  status: publicationSchema,
});
export type Workout = z.infer<typeof workoutSchema>;
