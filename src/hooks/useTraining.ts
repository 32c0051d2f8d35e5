import {
  buildExerciseLibrary,
  buildTrainingHistory,
  type CalendarDate,
  currentPlanProgress,
  type ExerciseLibrary,
  type ExerciseSwap,
  type FittedWorkout,
  fitWorkout,
  type PlanProgress,
  type PlanRecords,
  type PlanWeek,
  type SessionLog,
  type TrainingHistory,
  type TrainingLocation,
  type TrainingStreak,
  trainingStreak,
  type Workout,
} from '#domain';
import { useContent } from './useContent';
import { useProfile, useToday } from './useProfile';
import { useRecords } from './useRecords';

/** Keeps the last result, so that every screen shares one until the inputs change. */
function shared<Inputs extends unknown[], Result>(
  compute: (...inputs: Inputs) => Result,
): (...inputs: Inputs) => Result {
  let last: { inputs: Inputs; result: Result } | undefined;
  return (...inputs) => {
    if (!last?.inputs.every((input, index) => input === inputs[index])) {
      last = { inputs, result: compute(...inputs) };
    }
    return last.result;
  };
}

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
export interface FitChoices {
  /** For a plan day: `planWeekOf(plan, week)`. */
  week?: PlanWeek;
  location?: TrainingLocation;
  short?: boolean;
  swapsForToday?: readonly ExerciseSwap[];
}

/** Fits any workout to the member, with their saved swaps and their logs. */
export function useWorkoutFitter(): (workout: Workout, choices?: FitChoices) => FittedWorkout {
  const profile = useProfile();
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
