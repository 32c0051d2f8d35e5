import type * as z from 'zod';
import type { WithId } from '../../sync/records';
import type { Exercise } from '../exercise';
import { buildExerciseLibrary, type TrainingSetup } from '../library';
import { planSchema, type Plan } from '../plan';
import { sessionLogSchema, type LogEntry, type SessionLog } from '../records';
import { workoutSchema, type Workout, type workoutBlockSchema } from '../workout';

export function required<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) throw new Error('Expected a value.');
  return value;
}

export function anExercise(id: string, fields: Partial<Exercise> = {}): Exercise {
  return {
    id,
    name: id,
    pattern: 'squat',
    difficulty: 'beginner',
    muscles: ['quads'],
    helperMuscles: [],
    equipment: [],
    perSide: false,
    timed: false,
    highImpact: false,
    easierId: null,
    harderId: null,
    cue: '',
    formTips: ['Set up', 'Move', 'Breathe', 'Avoid'],
    videoKey: null,
    posterKey: null,
    audioCueKey: null,
    status: 'published',
    ...fields,
  };
}

export const EXERCISES = [
  anExercise('back-squat', { equipment: ['barbell'], difficulty: 'intermediate' }),
  anExercise('goblet-squat', { equipment: ['dumbbells'] }),
  anExercise('band-squat', { equipment: ['band'] }),
  anExercise('squat'),
  anExercise('jump-squat', { highImpact: true, pattern: 'power' }),
  anExercise('march', { pattern: 'conditioning', timed: true }),
  anExercise('knee-push-up', { pattern: 'horizontalPush', harderId: 'push-up' }),
  anExercise('push-up', {
    pattern: 'horizontalPush',
    difficulty: 'intermediate',
    easierId: 'knee-push-up',
  }),
  anExercise('assisted-pull-up', {
    pattern: 'verticalPull',
    equipment: ['machine'],
    resistance: 'assisted',
  }),
  anExercise('plank', { pattern: 'coreBrace', timed: true }),
  anExercise('side-plank', { pattern: 'coreBrace', timed: true, perSide: true }),
];
export const LIBRARY = buildExerciseLibrary(EXERCISES);
export const AT_GYM: TrainingSetup = { level: 'intermediate', location: 'gym', equipment: [] };

export type BlockFields = Partial<z.input<typeof workoutBlockSchema>> & { exerciseId: string };

/** Each block is three main sets of 8–10 unless it says otherwise. */
export function aWorkout(...blocks: BlockFields[]): Workout {
  return workoutSchema.parse({
    id: 'workout',
    title: 'Workout',
    type: 'strength',
    location: 'any',
    durationMin: 30,
    status: 'published',
    blocks: blocks.map((block) => ({
      kind: 'main',
      sets: 3,
      restSec: 60,
      ...(block.workSec ? {} : { reps: 8, repsMax: 10 }),
      ...block,
    })),
  });
}

/** A letter a day: `W` for a workout and `R` for rest. */
export function aPlan(pattern: string, fields: Partial<Plan> = {}): Plan {
  return planSchema.parse({
    id: 'plan',
    title: 'Plan',
    weeks: Math.ceil(pattern.length / 7),
    status: 'published',
    days: [...pattern].map((letter, index) => ({
      week: Math.floor(index / 7) + 1,
      day: (index % 7) + 1,
      isRest: letter === 'R',
      workoutId: letter === 'R' ? null : 'workout',
    })),
    ...fields,
  });
}

/** Sets whose target was 8–10 reps. */
export function setsOf(exerciseId: string, weightKg: number | null, reps: number[]): LogEntry[] {
  return reps.map((count, index) => ({
    exerciseId,
    set: index + 1,
    reps: count,
    weightKg,
    targetReps: 8,
    targetRepsMax: 10,
  }));
}

export function aLog(
  date: string,
  entries: LogEntry[],
  fields: Partial<SessionLog> = {},
): WithId<SessionLog> {
  const completedAt = `${date}T12:00:00.000Z`;
  const log = {
    workoutId: 'workout',
    date,
    completedAt,
    durationSec: 1800,
    rpe: 8,
    entries,
    ...fields,
  };
  return { ...sessionLogSchema.parse(log), id: log.completedAt };
}
