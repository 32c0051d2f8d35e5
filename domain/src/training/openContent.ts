import { blocksForLevel, chooseExercises } from './fit/chooseExercises';
import { buildExerciseLibrary, type TrainingSetup } from './library';
import type { TrainingContent } from './trainingContent';
import { EQUIPMENT, LEVELS, type EquipmentKind } from './vocabulary';

export const PREVIEW_WEEKS = 1;

export interface OpenTrainingContent {
  workoutIds: Set<string>;
  exerciseIds: Set<string>;
}

/** Every level with every combination of `kinds`, at home. */
export function everyHomeSetup(kinds: readonly EquipmentKind[]): TrainingSetup[] {
  const combinations = kinds.reduce<EquipmentKind[][]>(
    (sets, kind) => [...sets, ...sets.map((set) => [...set, kind])],
    [[]],
  );
  return LEVELS.flatMap((level) =>
    combinations.map((equipment) => ({ level, location: 'home' as const, equipment })),
  );
}

/**
 * What a member without a subscription may play: week 1 of each published plan, however it is
 * fitted. It tries every setup, so keep the result until the content changes.
 */
export function openTrainingContent(content: TrainingContent): OpenTrainingContent {
  const workoutIds = new Set(
    content.plans
      .filter((plan) => plan.status === 'published')
      .flatMap((plan) => plan.days.filter((day) => day.week <= PREVIEW_WEEKS))
      .flatMap((day) => day.workoutId ?? []),
  );
  const library = buildExerciseLibrary(content.exercises);
  // A home with everything is the gym, and a short version only leaves exercises out.
  const setups = everyHomeSetup(EQUIPMENT);
  const exerciseIds = new Set<string>();
  for (const workout of content.workouts.filter(({ id }) => workoutIds.has(id))) {
    for (const setup of setups) {
      const blocks = blocksForLevel(workout, setup.level);
      for (const { exercise } of chooseExercises(blocks, { setup, library }).values()) {
        exerciseIds.add(exercise.id);
      }
    }
  }
  return { workoutIds, exerciseIds };
}
