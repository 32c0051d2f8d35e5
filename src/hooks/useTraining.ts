import {
  buildExerciseLibrary,
  buildTrainingHistory,
  type CalendarDate,
  currentPlanProgress,
  type ExerciseLibrary,
  type FittedWorkout,
  fitWorkout,
  type PlanProgress,
  type PlanRecords,
  type PlanWeek,
  type Profile,
  type SessionLog,
  type TrainingHistory,
  type TrainingStreak,
  trainingStreak,
  type Workout,
} from '#domain';
import type { TodaysChoices } from '@/stores/todaysChoices';
import { shared } from './shared';
import { useContent } from './useContent';
import { useProfile, useToday } from './useProfile';
import { useRecords } from './useRecords';

type Shelved<Item> = ReadonlyMap<string, Item>;

const libraryOf = shared((exercises: ExerciseLibrary['byId']) =>
  buildExerciseLibrary([...exercises.values()]),
);
const historyOf = shared(buildTrainingHistory);
const planRecordsOf = shared(
  (
    plans: Shelved<PlanRecords['plans'][number]>,
    enrollments: PlanRecords['enrollments'],
    events: PlanRecords['events'],
  ): PlanRecords => ({ plans: [...plans.values()], enrollments, events }),
);
const progressOf = shared(currentPlanProgress);
const streakOf = shared((records: PlanRecords, logs: SessionLog[], today: CalendarDate) =>
  trainingStreak({ ...records, logs }, today),
);

export function useExerciseLibrary(): ExerciseLibrary {
  return libraryOf(useContent('exercises').byId);
}

export function useTrainingHistory(): TrainingHistory {
  return historyOf(useRecords('sessionLog'));
}

export function usePlanRecords(): PlanRecords {
  return planRecordsOf(useContent('plans').byId, useRecords('enrollment'), useRecords('planEvent'));
}

/** Where the member stands in their newest enrolment; null before they start a plan. */
export function usePlanProgress(): PlanProgress | null {
  return progressOf(usePlanRecords(), useToday());
}

export function useStreak(): TrainingStreak {
  return streakOf(usePlanRecords(), useRecords('sessionLog'), useToday());
}

/** What differs from the member's usual session. */
export interface FitChoices extends TodaysChoices {
  /** For a plan day: `planWeekOf(plan, week)`. */
  week?: PlanWeek;
}

/** Fits any workout to the member, with their saved swaps and their logs. */
export function useWorkoutFitter(
  unsavedProfile?: Profile,
): (workout: Workout, choices?: FitChoices) => FittedWorkout {
  const savedProfile = useProfile();
  const profile = unsavedProfile ?? savedProfile;
  const library = useExerciseLibrary();
  const history = useTrainingHistory();
  const savedSwaps = useRecords('exerciseSwap');
  return (workout, { week, location, short, swapsForToday = [] } = {}) =>
    fitWorkout(workout, {
      setup: { ...profile, location: location ?? profile.location },
      swaps: [...savedSwaps, ...swapsForToday],
      ...{ library, history, week, short },
    });
}

export function useFittedWorkout(workout: Workout, choices?: FitChoices): FittedWorkout {
  return useWorkoutFitter()(workout, choices);
}
