import type { Listed } from '../catalogue';
import type { Exercise } from './exercise';
import {
  EQUIPMENT,
  LEVELS,
  type EquipmentKind,
  type Level,
  type MovementPattern,
  type TrainingLocation,
} from './vocabulary';

/** Who trains and where. A profile is one; "home today" is `{ ...profile, location: 'home' }`. */
export interface TrainingSetup {
  level: Level;
  location: TrainingLocation;
  /** What the member has at home. */
  equipment: readonly EquipmentKind[];
}

export interface ExerciseLibrary {
  /** Every exercise, locked and withdrawn ones too. */
  byId: ReadonlyMap<string, Listed<Exercise>>;
  byPattern: ReadonlyMap<MovementPattern, readonly Listed<Exercise>[]>;
}

/** Build it once for each version of the catalogue. */
export function buildExerciseLibrary(exercises: readonly Listed<Exercise>[]): ExerciseLibrary {
  const byPattern = new Map<MovementPattern, Listed<Exercise>[]>();
  for (const exercise of exercises) {
    const group = byPattern.get(exercise.pattern) ?? [];
    group.push(exercise);
    byPattern.set(exercise.pattern, group);
  }
  return { byId: new Map(exercises.map((exercise) => [exercise.id, exercise])), byPattern };
}

export function levelRank(level: Level): number {
  return LEVELS.indexOf(level);
}

export function equipmentAtHand(setup: TrainingSetup): readonly EquipmentKind[] {
  return setup.location === 'gym' ? EQUIPMENT : setup.equipment;
}

export function hasEquipmentFor(exercise: Exercise, setup: TrainingSetup): boolean {
  const atHand = equipmentAtHand(setup);
  return exercise.equipment.every((kind) => atHand.includes(kind));
}

export function isWithinLevel(exercise: Exercise, level: Level): boolean {
  const isOlympicLift = exercise.pattern === 'power' && exercise.equipment.includes('barbell');
  if (level === 'beginner' && (exercise.highImpact || isOlympicLift)) return false;
  return levelRank(exercise.difficulty) <= levelRank(level);
}

/** Whether this member may be given the exercise. */
export function suitsSetup(exercise: Listed<Exercise>, setup: TrainingSetup): boolean {
  const isOffered = exercise.status === 'published' && !exercise.withdrawn && !exercise.locked;
  return isOffered && hasEquipmentFor(exercise, setup) && isWithinLevel(exercise, setup.level);
}

const LOAD_KINDS = ['barbell', 'machine', 'cable', 'dumbbells', 'kettlebell'] as const;
export type LoadKind = (typeof LOAD_KINDS)[number];

/** What supplies the weight that is logged. Null for bodyweight and bands, which log none. */
export function loadKindOf(exercise: Exercise): LoadKind | null {
  const isCardioMachine =
    exercise.pattern === 'conditioning' && exercise.equipment[0] === 'machine';
  if (isCardioMachine || exercise.resistance) return null;
  return LOAD_KINDS.find((kind) => exercise.equipment.includes(kind)) ?? null;
}

export function isBodyweight(exercise: Exercise): boolean {
  if (exercise.resistance) return exercise.resistance === 'bodyweight';
  return exercise.equipment.every((kind) => kind === 'bench' || kind === 'pullupBar');
}
