import type { Listed } from '../../catalogue';
import type { Exercise } from '../exercise';
import { levelRank, suitsSetup, type ExerciseLibrary, type TrainingSetup } from '../library';
import type { TrainingHistory } from '../progression/history';
import { stepAlongLadder } from '../progression/ladder';
import type { ExerciseSwap } from '../records';
import type { Level } from '../vocabulary';
import type { Workout, WorkoutBlock } from '../workout';
import type { ExerciseChange } from './fittedWorkout';
import { findStandIn } from './standIns';
import { ladderCap } from './variations';

export interface ChoiceInputs {
  setup: TrainingSetup;
  library: ExerciseLibrary;
  /** Saved swaps, then any for today only. Of two for one exercise, the later wins. */
  swaps?: readonly ExerciseSwap[];
  /** With it, bodyweight moves follow the member up and down their ladder. */
  history?: TrainingHistory;
}

export interface ExerciseChoice {
  exercise: Exercise;
  baseExerciseId: string;
  change: ExerciseChange | null;
}

type IsFree = (exercise: Listed<Exercise>, level?: Level) => boolean;

export function blocksForLevel(workout: Workout, level: Level): WorkoutBlock[] {
  return workout.blocks.filter((block) => levelRank(block.minLevel) <= levelRank(level));
}

function personalise(
  block: WorkoutBlock,
  choice: ExerciseChoice,
  { setup, library, swaps, history }: ChoiceInputs,
  isFree: IsFree,
): ExerciseChoice {
  const swap = swaps?.findLast(({ fromExerciseId }) => fromExerciseId === choice.baseExerciseId);
  if (swap?.toExerciseId === choice.baseExerciseId) return choice;
  const swapped = swap && library.byId.get(swap.toExerciseId);
  if (swapped && isFree(swapped)) return { ...choice, exercise: swapped, change: 'swap' };

  if (!history || block.kind !== 'main' || block.workSec !== null) return choice;
  const cap = ladderCap(setup.level);
  const step = stepAlongLadder(choice.exercise, history, library, (next) => isFree(next, cap));
  return { ...choice, ...step };
}

/**
 * What the member does for each written exercise, by its id. Two written exercises never become
 * the same one, and one that nothing can stand in for is missing from the result.
 */
export function chooseExercises(
  blocks: readonly WorkoutBlock[],
  inputs: ChoiceInputs,
): Map<string, ExerciseChoice> {
  const { setup, library } = inputs;
  const choices = new Map<string, ExerciseChoice>();
  const taken = new Set<string>();
  const isFree: IsFree = (exercise, level = setup.level) =>
    !taken.has(exercise.id) && suitsSetup(exercise, { ...setup, level });
  const choose = ({ exerciseId }: WorkoutBlock, choice: ExerciseChoice): void => {
    taken.delete(choices.get(exerciseId)?.exercise.id ?? '');
    taken.add(choice.exercise.id);
    choices.set(exerciseId, choice);
  };

  // The main work has first pick of the stand-ins.
  const mainFirst = [
    ...blocks.filter((block) => block.kind === 'main'),
    ...blocks.filter((block) => block.kind !== 'main'),
  ].filter(
    (block, index, all) =>
      all.findIndex((other) => other.exerciseId === block.exerciseId) === index,
  );

  for (const block of mainFirst) {
    const exercise = library.byId.get(block.exerciseId);
    if (exercise && isFree(exercise)) {
      choose(block, { exercise, baseExerciseId: exercise.id, change: null });
    }
  }
  for (const block of mainFirst) {
    const exercise = choices.has(block.exerciseId)
      ? undefined
      : findStandIn(block, library, (candidate) => isFree(candidate));
    if (exercise) choose(block, { exercise, baseExerciseId: exercise.id, change: 'standIn' });
  }
  for (const block of mainFirst) {
    const choice = choices.get(block.exerciseId);
    if (choice) choose(block, personalise(block, choice, inputs, isFree));
  }
  return choices;
}
