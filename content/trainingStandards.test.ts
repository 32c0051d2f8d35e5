import { describe, expect, it } from 'vitest';
import {
  HOME_EQUIPMENT,
  LEVELS,
  MAJOR_MUSCLES,
  everyHomeSetup,
  hasEquipmentFor,
  isWithinLevel,
  loadKindOf,
  sumOf,
  type FittedBlock,
  type FittedWorkout,
  type MovementPattern,
  type Muscle,
  type Plan,
  type PlanDay,
  type TrainingSetup,
} from '#domain';
import { content, exerciseOf, fitPlanDay, required } from './testing/trainingContent';

const SETUPS: TrainingSetup[] = [
  ...everyHomeSetup(HOME_EQUIPMENT),
  ...LEVELS.map((level) => ({ level, location: 'gym' as const, equipment: [] })),
];
const PUSHES: MovementPattern[] = ['horizontalPush', 'verticalPush', 'chestFly'];
const PULLS: MovementPattern[] = ['horizontalPull', 'verticalPull'];
const NOT_LIFTING: MovementPattern[] = ['conditioning', 'mobility', 'stretch'];

interface FittedDay {
  label: string;
  day: PlanDay;
  setup: TrainingSetup;
  /** Null on a rest day. */
  workout: FittedWorkout | null;
  main: FittedBlock[];
}
type FittedWeek = [FittedDay, ...FittedDay[]];

function walk(plan: Plan): FittedDay[] {
  return SETUPS.flatMap((setup) =>
    plan.days.map((day) => {
      const workout = day.isRest ? null : fitPlanDay(plan, day, { setup });
      const label = `w${day.week}d${day.day} ${setup.level} ${setup.location} ${setup.equipment}`;
      const main = workout?.blocks.filter(({ kind }) => kind === 'main') ?? [];
      return { label, day, setup, workout, main };
    }),
  );
}

function liftingSets(days: FittedDay[], weigh: (block: FittedBlock) => number | boolean): number {
  const lifts = days
    .flatMap(({ main }) => main)
    .filter((block) => !NOT_LIFTING.includes(exerciseOf(block).pattern));
  return sumOf(lifts, (block) => block.sets * Number(weigh(block)));
}

const trains = (day: FittedDay, muscle: Muscle): boolean =>
  liftingSets([day], (block) => exerciseOf(block).muscles.includes(muscle)) > 0;

const setsOfPatterns = (days: FittedDay[], patterns: MovementPattern[]): number =>
  liftingSets(days, (block) => patterns.includes(exerciseOf(block).pattern));

const weeklySets = (week: FittedDay[], muscle: Muscle): number =>
  liftingSets(week, (block) => {
    const { muscles, helperMuscles } = exerciseOf(block);
    return muscles.includes(muscle) ? 1 : Number(helperMuscles.includes(muscle)) / 2;
  });

describe.each(content.plans)('$title, for every level and equipment set', (plan) => {
  const days = walk(plan);
  const weeks = Array.from(
    { length: days.length / 7 },
    (_, index) => days.slice(index * 7, index * 7 + 7) as FittedWeek,
  );
  const workoutDays = days.filter(({ workout }) => workout);

  const expectOfDays = (holds: (day: FittedDay, workout: FittedWorkout) => boolean): void => {
    const failing = workoutDays.filter((day) => !holds(day, required(day.workout)));
    expect(failing.slice(0, 5).map(({ label }) => label)).toEqual([]);
  };
  const expectOfWeeks = (holds: (week: FittedWeek) => boolean): void => {
    const failing = weeks.filter((week) => !holds(week));
    expect(failing.slice(0, 5).map(([{ label }]) => label)).toEqual([]);
  };

  it('gives only what the member has and can do', () => {
    expectOfDays(({ setup }, { blocks }) =>
      blocks
        .map(exerciseOf)
        .every(
          (exercise) => hasEquipmentFor(exercise, setup) && isWithinLevel(exercise, setup.level),
        ),
    );
  });

  it('never gives a member with only dumbbells a bench, bar or machine', () => {
    expectOfDays(
      ({ setup }, { equipment }) =>
        `${setup.equipment}` !== 'dumbbells' || equipment.every((kind) => kind === 'dumbbells'),
    );
  });

  it('keeps every block and the pattern of every lift, and repeats no exercise', () => {
    expectOfDays(({ day, setup }, { blocks }) => {
      const written = required(
        content.workouts.find(({ id }) => id === day.workoutId),
      ).blocks.filter(({ minLevel }) => LEVELS.indexOf(minLevel) <= LEVELS.indexOf(setup.level));
      const keepsPatterns = written.every(
        (block, index) =>
          block.reps === null ||
          exerciseOf(block).pattern === exerciseOf(required(blocks[index])).pattern,
      );
      return (
        keepsPatterns && new Set(blocks.map(({ exerciseId }) => exerciseId)).size === written.length
      );
    });
  });

  it.each(MAJOR_MUSCLES)('trains %s on two days a week, never on consecutive days', (muscle) => {
    expectOfWeeks((week) => week.filter((day) => trains(day, muscle)).length >= 2);
    const backToBack = days.filter(
      (day, index) =>
        trains(day, muscle) && days[index + 1] && trains(required(days[index + 1]), muscle),
    );
    expect(backToBack.slice(0, 5).map(({ label }) => label)).toEqual([]);
  });

  it.each(MAJOR_MUSCLES)('keeps the weekly sets for %s in bounds', (muscle) => {
    expectOfWeeks((week) => {
      const [{ setup, workout }] = week;
      const needsTen = plan.goal === 'strength' && setup.level !== 'beginner' && !workout?.lighter;
      const sets = weeklySets(week, muscle);
      return sets <= 20 && (!needsTen || sets >= 10);
    });
  });

  it('has beginners lift on 2 or 3 days, for 1 to 3 sets of 8 to 12', () => {
    expectOfWeeks((week) => {
      const liftingDays = week.filter((day) => MAJOR_MUSCLES.some((muscle) => trains(day, muscle)));
      return week[0].setup.level !== 'beginner' || [2, 3].includes(liftingDays.length);
    });
    expectOfDays(
      ({ setup, main }) =>
        setup.level !== 'beginner' ||
        main.every(
          ({ sets, reps, repsMax }) => sets <= 3 && (reps ?? 8) >= 8 && (repsMax ?? 12) <= 12,
        ),
    );
  });

  it('pulls at least as much as it pushes', () => {
    expectOfWeeks((week) => setsOfPatterns(week, PULLS) >= setsOfPatterns(week, PUSHES));
  });

  it('rests 2 to 3 minutes after heavy sets, and 1 to 2 after lighter straight sets', () => {
    expectOfDays(({ main }) =>
      main.every((block) => {
        const { reps, restSec, circuit } = block;
        if (reps === null) return true;
        if (reps < 8 && loadKindOf(exerciseOf(block))) return restSec >= 120 && restSec <= 180;
        return circuit !== null || (restSec >= 60 && restSec <= 120);
      }),
    );
  });

  it('makes every fourth week lighter', () => {
    const totalSets = (week: FittedDay[]): number =>
      sumOf(week, ({ main }) => sumOf(main, ({ sets }) => sets));
    expectOfWeeks((week) => {
      const isFourth = week[0].day.week % 4 === 0;
      if (week[0].workout?.lighter !== isFourth) return false;
      return (
        !isFourth || totalSets(week) <= 0.7 * totalSets(required(weeks[weeks.indexOf(week) - 1]))
      );
    });
  });

  it('warms up the halves of the body that it trains, cools down, and ends within 70 minutes', () => {
    const halves: Muscle[][] = [
      ['quads', 'hamstrings', 'glutes', 'adductors'],
      ['chest', 'back', 'shoulders'],
    ];
    expectOfDays((day, { blocks, durationMin }) => {
      const warmed = blocks.flatMap((block) =>
        block.kind === 'warmup' ? exerciseOf(block).muscles : [],
      );
      const fits = halves.every(
        (half) =>
          !half.some((muscle) => trains(day, muscle)) || half.some((each) => warmed.includes(each)),
      );
      return (
        fits &&
        blocks[0]?.kind === 'warmup' &&
        blocks.at(-1)?.kind === 'cooldown' &&
        durationMin <= 70
      );
    });
  });

  it('has a 20-minute version of every day that is still a workout', () => {
    expectOfDays(({ day, setup }) => {
      const { blocks, durationMin } = fitPlanDay(plan, day, { setup, short: true });
      const count = (kind: string): number => blocks.filter((block) => block.kind === kind).length;
      return (
        durationMin <= 20 && count('warmup') >= 3 && count('main') >= 3 && count('cooldown') >= 1
      );
    });
  });
});
