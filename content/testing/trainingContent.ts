import {
  buildExerciseLibrary,
  fitWorkout,
  planWeekOf,
  type Exercise,
  type FitOptions,
  type FittedWorkout,
  type Plan,
  type PlanDay,
} from '#domain';
import { loadExercises } from '../exercises';
import { loadTrainingPlans, loadWorkouts } from '../training';

export const content = {
  exercises: loadExercises(),
  workouts: loadWorkouts(),
  plans: loadTrainingPlans(),
};
export const library = buildExerciseLibrary(content.exercises);

export function required<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) throw new Error('Expected a value.');
  return value;
}

export function exerciseOf({ exerciseId }: { exerciseId: string }): Exercise {
  return required(library.byId.get(exerciseId));
}

export function fitPlanDay(
  plan: Plan,
  day: PlanDay,
  options: Omit<FitOptions, 'library'>,
): FittedWorkout {
  const workout = required(content.workouts.find(({ id }) => id === day.workoutId));
  return fitWorkout(workout, { ...options, library, week: planWeekOf(plan, day.week) });
}
