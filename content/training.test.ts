import { describe, expect, it } from 'vitest';
import {
  HOME_EQUIPMENT,
  everyHomeSetup,
  fitWorkout,
  buildExerciseLibrary,
  openTrainingContent,
  suitsSetup,
  trainingPublishProblems,
} from '#domain';
import { content, exerciseOf, fitPlanDay, library } from './testing/trainingContent';

const { exercises, workouts, plans } = content;
const singles = workouts.filter(({ planOnly, type }) => !planOnly && !/warmup|cooldown/.test(type));
const SETUPS = everyHomeSetup(HOME_EQUIPMENT);

describe('the starter plans', () => {
  it('are one for strength and one for fat loss', () => {
    expect(plans.map(({ goal }) => goal)).toEqual(['strength', 'fatLoss']);
  });

  it.each(plans)('$title has 12 weeks in three phases that share no workout', (plan) => {
    expect(plan.phases.map(({ firstWeek }) => firstWeek)).toEqual([1, 5, 9]);
    expect(plan.days).toHaveLength(84);
    const byPhase = plan.phases.flatMap(({ firstWeek }) =>
      plan.days.filter((day) => day.week === firstWeek).flatMap((day) => day.workoutId ?? []),
    );
    expect(new Set(byPhase).size).toBe(byPhase.length);
  });

  it.each(plans)('$title has its own note for every week and day', (plan) => {
    const notes = [...plan.weekNotes, ...plan.days].map(({ note }) => note).filter(Boolean);
    expect(new Set(notes).size).toBe(12 + 84);
  });
});

describe('the starter workouts', () => {
  it('have their own ids and titles', () => {
    expect(new Set(workouts.map(({ id }) => id)).size).toBe(workouts.length);
    expect(new Set(workouts.map(({ title }) => title)).size).toBe(workouts.length);
  });

  it('number at least 40, with each type for the gym, for home and for no equipment', () => {
    expect(singles.length).toBeGreaterThanOrEqual(40);
    for (const type of ['hiit', 'strength', 'quick']) {
      const ofType = singles.filter((workout) => workout.type === type);
      expect(ofType.some(({ location }) => location === 'gym')).toBe(true);
      expect(ofType.some(({ location }) => location === 'home')).toBe(true);
      expect(ofType.some(({ equipment }) => equipment.length === 0)).toBe(true);
    }
  });

  it('fit every member without losing a block, and the quick ones without a cut', () => {
    const failing = singles.flatMap((workout) =>
      SETUPS.filter((setup) => {
        const { blocks, shortened } = fitWorkout(workout, { setup, library });
        const isSuitable = blocks.every((block) => suitsSetup(exerciseOf(block), setup));
        const distinct = new Set(blocks.map(({ exerciseId }) => exerciseId)).size;
        return shortened || !isSuitable || distinct !== workout.blocks.length;
      }).map((setup) => `${workout.id} ${setup.level} ${setup.equipment}`),
    );
    expect(failing.slice(0, 5)).toEqual([]);
  });
});

it('ships only what staff could publish', () => {
  expect([
    ...exercises.flatMap((item) => trainingPublishProblems('exercises', item, content)),
    ...workouts.flatMap((item) => trainingPublishProblems('workouts', item, content)),
    ...plans.flatMap((item) => trainingPublishProblems('plans', item, content)),
  ]).toEqual([]);
});

it('gives a preview member the same week 1 as a subscriber, and little else', () => {
  const open = openTrainingContent(content);
  const previewLibrary = buildExerciseLibrary(
    exercises.map((each) =>
      open.exerciseIds.has(each.id) ? each : { ...each, locked: true as const },
    ),
  );
  expect(open.exerciseIds.size).toBeLessThan(exercises.length / 2);
  expect(workouts.filter(({ id, planOnly }) => open.workoutIds.has(id) && planOnly)).toHaveLength(
    8,
  );

  const gyms = SETUPS.filter(({ equipment }) => equipment.length === 0).map((setup) => ({
    ...setup,
    location: 'gym' as const,
  }));
  for (const plan of plans) {
    for (const day of plan.days.filter(({ week, isRest }) => week === 1 && !isRest)) {
      const [workout] = workouts.filter(({ id }) => id === day.workoutId);
      for (const setup of [...SETUPS, ...gyms]) {
        expect(workout && fitWorkout(workout, { setup, library: previewLibrary })).toEqual(
          fitPlanDay(plan, day, { setup }),
        );
      }
    }
  }
});
