import { expect, test } from 'vitest';
import { addDays } from '../dates';
import { type GoalFacts, goalStatus } from './goalStatus';

const TODAY = '2027-03-29';
const BLANK = { waistCm: null, hipsCm: null, chestCm: null, photoKey: null, note: null };
const LOSING = { goal: 'fatLoss', targetWeightKg: 70, pregnantOrBreastfeeding: false } as const;
const logsOn = (...daysAgo: number[]) => daysAgo.map((days) => ({ date: addDays(TODAY, -days) }));

/** The weights are two weeks apart, and the last is today's. */
function statusOf(weights: number[], facts: Partial<GoalFacts> = {}) {
  const entries = weights.map((weightKg, index) => {
    return { ...BLANK, weightKg, date: addDays(TODAY, (index + 1 - weights.length) * 14) };
  });
  const usual = { profile: LOSING, logs: logsOn(0, 6), kcalReason: null };
  return goalStatus({ ...usual, entries, ...facts }, TODAY);
}

test.each([
  [[], 'weighIn'],
  [[80], 'weighIn'],
  [[80, 79], 'losingSteadily'],
  [[80, 77], 'losingFast'],
  [[80, 80.5], 'notLosing'],
  [[90, 80, 80, 80], 'notLosing'],
  [[70.5, 69.8], 'targetReached'],
])('losing fat with weights %j: %s', (weights, guidance) => {
  expect(statusOf(weights).guidance).toBe(guidance);
});

test('asks for training before it judges weight', () => {
  expect(statusOf([80], { logs: [] }).guidance).toBe('firstWorkout');
  expect(statusOf([80], { logs: logsOn(0, 7) })).toMatchObject({
    guidance: 'trainMore',
    recentWorkouts: 1,
  });
});

test('measures the way to a target above or below the first weight', () => {
  expect(statusOf([80, 75]).target).toEqual({ targetKg: 70, remainingKg: 5, share: 0.5 });
  expect(statusOf([80, 82]).target).toMatchObject({ remainingKg: 12, share: 0 });
  expect(statusOf([66, 67], { profile: { ...LOSING, goal: 'strength' } })).toMatchObject({
    target: { remainingKg: 3, share: 0.25 },
    guidance: 'keepTraining',
  });
});

test.each<Partial<GoalFacts>>([
  { profile: { ...LOSING, pregnantOrBreastfeeding: true } },
  { kcalReason: 'underAge' },
  { kcalReason: 'underweight' },
])('never urges weight loss with %j', (facts) => {
  expect(statusOf([80, 80], facts)).toMatchObject({ guidance: 'noWeightLoss', target: null });
});
