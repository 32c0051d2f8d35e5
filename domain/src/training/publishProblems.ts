import { sumOf } from '../numbers';
import type { Exercise } from './exercise';
import { writtenMinutes } from './fit/fitWorkout';
import { buildExerciseLibrary, type ExerciseLibrary } from './library';
import { DAYS_PER_WEEK, PUBLISHED_PLAN_COUNT, planDayKey, type Plan, type PlanDay } from './plan';
import type { TrainingContent } from './trainingContent';
import {
  MAX_SETS_PER_EXERCISE,
  QUICK_WORKOUT_MIN,
  type Workout,
  type WorkoutBlock,
} from './workout';

const FEWEST_FORM_TIPS = 4;
const LENGTH_TOLERANCE = 0.1;

interface TrainingItemByKind {
  exercises: Exercise;
  workouts: Workout;
  plans: Plan;
}

/** Each check is whether it fails, and what to tell staff if so. */
function failed(...checks: [fails: boolean, sentence: string][]): string[] {
  return checks.filter(([fails]) => fails).map(([, sentence]) => sentence);
}

function exerciseProblems(exercise: Exercise, published: TrainingContent): string[] {
  const others = published.exercises.filter(({ id }) => id !== exercise.id);
  const isMissing = (id: string | null): boolean =>
    id !== null && !others.some((other) => other.id === id);
  return failed(
    [exercise.muscles.length === 0, 'Choose at least one muscle that it works.'],
    [
      exercise.formTips.length < FEWEST_FORM_TIPS,
      `Write at least ${FEWEST_FORM_TIPS} form tips: set-up, movement, breathing and the common mistake.`,
    ],
    [
      others.some(({ name }) => name.toLowerCase() === exercise.name.toLowerCase()),
      `Another published exercise is already called ${exercise.name}.`,
    ],
    [isMissing(exercise.easierId), 'The easier variation must be another published exercise.'],
    [isMissing(exercise.harderId), 'The harder variation must be another published exercise.'],
  );
}

function blockProblems(block: WorkoutBlock, index: number, library: ExerciseLibrary): string[] {
  const { exerciseId, alternativeIds, reps, repsMax, workSec } = block;
  const name = `Block ${index + 1}`;
  return failed(
    [!library.byId.has(exerciseId), `${name} uses an exercise that isn't published.`],
    [
      alternativeIds.some((id) => !library.byId.has(id)),
      `${name} lists a stand-in that isn't published.`,
    ],
    [(reps === null) === (workSec === null), `${name} needs either reps or a time, and not both.`],
    [
      reps !== null && repsMax !== null && repsMax < reps,
      `${name} has a rep range that ends below its start.`,
    ],
  );
}

function workoutProblems(workout: Workout, published: TrainingContent): string[] {
  const { blocks, type, durationMin } = workout;
  if (blocks.length === 0) return ['Add at least one block.'];
  const library = buildExerciseLibrary(published.exercises);
  const minutes = writtenMinutes(blocks, library);
  const lacks = (kind: WorkoutBlock['kind']): boolean =>
    type !== 'warmup' &&
    type !== 'cooldown' &&
    !blocks.some((block) => block.kind === kind && block.minLevel === 'beginner');
  const setsOf = (id: string): number =>
    sumOf(blocks, (block) => (block.exerciseId === id ? block.sets : 0));
  return [
    ...blocks.flatMap((block, index) => blockProblems(block, index, library)),
    ...failed(
      [lacks('warmup'), 'Add a warm-up block that every level does.'],
      [lacks('main'), 'Add a main block that every level does.'],
      [lacks('cooldown'), 'Add a cool-down block that every level does.'],
      [
        blocks.some((block) => setsOf(block.exerciseId) > MAX_SETS_PER_EXERCISE),
        `An exercise can have at most ${MAX_SETS_PER_EXERCISE} sets in one workout.`,
      ],
      [
        Math.abs(durationMin - minutes) > minutes * LENGTH_TOLERANCE,
        `The blocks take about ${minutes} minutes, but the length says ${durationMin}.`,
      ],
      [
        type === 'quick' && minutes > QUICK_WORKOUT_MIN,
        `A quick workout takes at most ${QUICK_WORKOUT_MIN} minutes; this one takes ${minutes}.`,
      ],
    ),
  ];
}

function dayProblems(day: PlanDay, plan: Plan, workoutIds: ReadonlySet<string>): string[] {
  const name = `Week ${day.week}, day ${day.day}`;
  return failed(
    [day.week > plan.weeks, `${name} is after the plan's last week.`],
    [
      day.isRest === (day.workoutId !== null),
      `${name} needs either a workout or rest, and not both.`,
    ],
    [
      day.workoutId !== null && !workoutIds.has(day.workoutId),
      `${name} uses a workout that isn't published.`,
    ],
    [day.week === 1 && day.day === 1 && day.isRest, 'The first day must be a workout.'],
  );
}

function planProblems(plan: Plan, published: TrainingContent): string[] {
  const workoutIds = new Set(published.workouts.map(({ id }) => id));
  const weeks = Array.from({ length: plan.weeks }, (_, index) => index + 1);
  const incompleteWeeks = weeks.filter((week) => {
    const days = plan.days.filter((day) => day.week === week);
    return days.length !== DAYS_PER_WEEK || new Set(days.map(planDayKey)).size !== DAYS_PER_WEEK;
  });
  return [
    ...incompleteWeeks.map((week) => `Week ${week} needs days 1 to ${DAYS_PER_WEEK}, once each.`),
    ...plan.days.flatMap((day) => dayProblems(day, plan, workoutIds)),
    ...failed(
      [
        plan.phases.some((phase) => phase.firstWeek > plan.weeks),
        "A phase starts after the plan's last week.",
      ],
      [
        published.plans.filter(({ id }) => id !== plan.id).length >= PUBLISHED_PLAN_COUNT,
        `Only ${PUBLISHED_PLAN_COUNT} plans can be published at a time. Edit or withdraw one of them.`,
      ],
    ),
  ];
}

const CHECKS: {
  [Kind in keyof TrainingItemByKind]: (
    item: TrainingItemByKind[Kind],
    published: TrainingContent,
  ) => string[];
} = { exercises: exerciseProblems, workouts: workoutProblems, plans: planProblems };

/** Why staff can't publish `item` yet, in plain sentences. Empty when it is fit to publish. */
export function trainingPublishProblems<Kind extends keyof TrainingItemByKind>(
  kind: Kind,
  item: TrainingItemByKind[Kind],
  published: TrainingContent,
): string[] {
  return CHECKS[kind](item, published);
}
