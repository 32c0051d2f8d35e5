import type { Exercise } from '../exercise';
import type { ExerciseLibrary } from '../library';
import type { PlanWeek } from '../plan';
import { expectedMinutes } from '../player/timeline';
import { exerciseSessions } from '../progression/history';
import { EQUIPMENT, type EquipmentKind } from '../vocabulary';
import type { Workout, WorkoutBlock } from '../workout';
import {
  blocksForLevel,
  chooseExercises,
  type ChoiceInputs,
  type ExerciseChoice,
} from './chooseExercises';
import { groupIntoCircuits, type FittedBlock, type FittedWorkout } from './fittedWorkout';
import { doseForExercise, doseForLevel, doseForWeek, writtenDose } from './prescribe';
import { exceedsQuickLength, shortenBlocks } from './shorten';

export interface FitOptions extends ChoiceInputs {
  /** For a plan day: `planWeekOf(plan, week)`. */
  week?: PlanWeek;
  /** The 20-minute version. */
  short?: boolean;
}

function fitBlock(block: WorkoutBlock, choice: ExerciseChoice, options: FitOptions): FittedBlock {
  const { exercise, baseExerciseId, change } = choice;
  const written = options.library.byId.get(block.exerciseId);
  const dose = doseForExercise(writtenDose(block), written, exercise);
  const lastTime = options.history && exerciseSessions(options.history, exercise.id).at(-1);
  return {
    kind: block.kind,
    circuit: block.circuit,
    exerciseId: exercise.id,
    perSide: exercise.perSide,
    alternativeIds: block.alternativeIds,
    baseExerciseId,
    change,
    ...(block.kind === 'main'
      ? doseForWeek(doseForLevel(dose, options.setup.level), options.week, lastTime)
      : dose),
  };
}

/** A circuit that was left with one exercise is straight sets. */
function withoutLoneCircuits(blocks: readonly FittedBlock[]): FittedBlock[] {
  return groupIntoCircuits(blocks).flatMap((group) =>
    group.length > 1 ? group : group.map((block) => ({ ...block, circuit: null })),
  );
}

/** The equipment that these blocks use, in the vocabulary's order. */
export function equipmentUsed(
  blocks: readonly Pick<WorkoutBlock, 'exerciseId'>[],
  library: ExerciseLibrary,
): EquipmentKind[] {
  const used = new Set(
    blocks.flatMap(({ exerciseId }) => library.byId.get(exerciseId)?.equipment ?? []),
  );
  return EQUIPMENT.filter((kind) => used.has(kind));
}

/** Adapts a workout to a member's level, place, equipment, swaps and week. A locked one has no blocks. */
export function fitWorkout(workout: Workout, options: FitOptions): FittedWorkout {
  const forLevel = blocksForLevel(workout, options.setup.level);
  const choices = chooseExercises(forLevel, options);
  const whole = forLevel.flatMap((block) => {
    const choice = choices.get(block.exerciseId);
    return choice ? [fitBlock(block, choice, options)] : [];
  });

  const mustBeQuick = options.short === true || workout.type === 'quick';
  const shortened = mustBeQuick && exceedsQuickLength(whole);
  const blocks = withoutLoneCircuits(shortened ? shortenBlocks(whole) : whole);
  return {
    workoutId: workout.id,
    title: workout.title,
    type: workout.type,
    blocks,
    durationMin: expectedMinutes(blocks),
    equipment: equipmentUsed(blocks, options.library),
    shortened,
    lighter: options.week?.lighter ?? false,
  };
}

/** `block` with another exercise in its place, for a swap in the middle of a workout. */
export function swapFittedBlock(
  block: FittedBlock,
  exercise: Exercise,
  library: ExerciseLibrary,
): FittedBlock {
  return {
    ...block,
    ...doseForExercise(block, library.byId.get(block.exerciseId), exercise),
    exerciseId: exercise.id,
    perSide: exercise.perSide,
    change: 'swap',
  };
}

/** The length of these blocks exactly as written: what a workout's `durationMin` should say. */
export function writtenMinutes(blocks: readonly WorkoutBlock[], library: ExerciseLibrary): number {
  return expectedMinutes(
    blocks.map((block) => ({
      ...block,
      ...writtenDose(block),
      perSide: library.byId.get(block.exerciseId)?.perSide ?? false,
    })),
  );
}
