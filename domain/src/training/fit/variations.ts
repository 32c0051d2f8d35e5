import type { Exercise } from '../exercise';
import { isBodyweight, suitsSetup, type ExerciseLibrary, type TrainingSetup } from '../library';
import type { Level } from '../vocabulary';
import type { FittedBlock } from './fittedWorkout';

export type Variation = 'easier' | 'harder';

/** Only a beginner's level caps the ladder. Anyone else may earn a harder move. */
export function ladderCap(level: Level): Level {
  return level === 'beginner' ? 'beginner' : 'advanced';
}

function leadsTo(
  from: Exercise,
  link: 'easierId' | 'harderId',
  target: Exercise,
  library: ExerciseLibrary,
): boolean {
  const passed = new Set<string>();
  for (let id = from[link]; id && !passed.has(id); id = library.byId.get(id)?.[link] ?? null) {
    passed.add(id);
  }
  return passed.has(target.id);
}

/** How `other` compares with `current`. Null when no ladder joins them. */
export function variationOf(
  other: Exercise,
  current: Exercise,
  library: ExerciseLibrary,
): Variation | null {
  const isBelow = (lower: Exercise, upper: Exercise): boolean =>
    leadsTo(upper, 'easierId', lower, library) || leadsTo(lower, 'harderId', upper, library);
  if (isBelow(other, current)) return 'easier';
  return isBelow(current, other) ? 'harder' : null;
}

/** The exercises one step up or down, which the member's next logs may put in these blocks. */
export function ladderNeighbours(
  blocks: readonly FittedBlock[],
  setup: TrainingSetup,
  library: ExerciseLibrary,
): Exercise[] {
  const capped = { ...setup, level: ladderCap(setup.level) };
  return blocks
    .filter(({ kind, workSec }) => kind === 'main' && workSec === null)
    .flatMap(({ exerciseId }) => library.byId.get(exerciseId) ?? [])
    .filter(isBodyweight)
    .flatMap(({ easierId, harderId }) => [easierId, harderId])
    .flatMap((id) => library.byId.get(id ?? '') ?? [])
    .filter((exercise) => suitsSetup(exercise, capped));
}

/** A swap holds the ladder still, so a member who swapped down needs telling when to go back up. */
export function hasOutgrownSwap(
  block: FittedBlock,
  targets: readonly { reps: number }[],
  library: ExerciseLibrary,
): boolean {
  const swapped = library.byId.get(block.exerciseId);
  const original = library.byId.get(block.baseExerciseId);
  if (block.change !== 'swap' || !swapped || !original || !isBodyweight(swapped)) return false;
  const isPastRange = targets.some(({ reps }) => reps > (block.repsMax ?? Infinity));
  return isPastRange && variationOf(swapped, original, library) === 'easier';
}
