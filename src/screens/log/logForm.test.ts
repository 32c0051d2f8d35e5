import { expect, test } from 'vitest';
import { readSet, typedSet } from './logForm';

const LIFT = { exerciseId: 'squat', set: 1, reps: 8, weightKg: 20 };

test('an untouched weight is unchanged by being shown in pounds', () => {
  expect(readSet(typedSet(LIFT, 'imperial'), 'imperial').entry?.weightKg).toBe(20);
});

test.each([
  ['22,5', 22.5],
  ['', null],
])('the weight "%s" is read as %s', (weight, weightKg) => {
  expect(readSet({ ...typedSet(LIFT, 'metric'), weight }, 'metric').entry).toMatchObject({
    weightKg,
  });
});

test.each(['', '-1', '201', '8.5', 'eight'])('"%s" is refused as reps', (amount) => {
  const { entry, errors } = readSet({ ...typedSet(LIFT, 'metric'), amount }, 'metric');
  expect(entry).toBeNull();
  expect(errors.amount).toMatch(/^Enter/);
});

test('a weight limit is worded in the member’s unit', () => {
  const set = { ...typedSet(LIFT, 'imperial'), weight: '3000' };
  expect(readSet(set, 'imperial').errors.weight).toBe('Enter 0 to 2204 lb.');
});

test('a timed set takes its figure as seconds', () => {
  const set = { ...typedSet({ ...LIFT, reps: 0, workSec: 40 }, 'metric'), amount: '300' };
  expect(readSet(set, 'metric').entry).toMatchObject({ reps: 0, workSec: 300 });
});
