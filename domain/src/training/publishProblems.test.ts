import { expect, it } from 'vitest';
import { trainingPublishProblems } from './publishProblems';
import { EXERCISES, aPlan, aWorkout, anExercise } from './testing/fixtures';

const published = { exercises: EXERCISES, workouts: [aWorkout()], plans: [aPlan('WRWRWRR')] };

it('tells staff what an exercise lacks', () => {
  const exercise = anExercise('new', { name: 'SQUAT', formTips: [], harderId: 'new' });
  expect(trainingPublishProblems('exercises', exercise, published)).toEqual([
    expect.stringContaining('at least 4 form tips'),
    'Another published exercise is already called SQUAT.',
    'The harder variation must be another published exercise.',
  ]);
});

it('tells staff what is wrong with a workout, block by block', () => {
  const workout = aWorkout(
    { exerciseId: 'unknown' },
    { exerciseId: 'plank', reps: 5, workSec: 30 },
  );
  expect(trainingPublishProblems('workouts', workout, published)).toEqual([
    "Block 1 uses an exercise that isn't published.",
    'Block 2 needs either reps or a time, and not both.',
    'Add a warm-up block that every level does.',
    'Add a cool-down block that every level does.',
    'The blocks take about 9 minutes, but the length says 30.',
  ]);
});

it('refuses a plan with gaps or a rest day first', () => {
  expect(trainingPublishProblems('plans', aPlan('RWRWRWRW'), published)).toEqual([
    'Week 2 needs days 1 to 7, once each.',
    'The first day must be a workout.',
  ]);
});

it('allows an edit to one of two plans, but no third', () => {
  const plans = [aPlan('WRWRWRR'), aPlan('WRWRWRR', { id: 'second' })];
  const problemsOf = (id: string): string[] =>
    trainingPublishProblems('plans', aPlan('WRWRWRR', { id }), { ...published, plans });
  expect(problemsOf('second')).toEqual([]);
  expect(problemsOf('third')).toEqual([expect.stringContaining('Only 2 plans')]);
});
