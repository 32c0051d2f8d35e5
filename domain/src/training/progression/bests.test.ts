import { expect, it } from 'vitest';
import { weightToKg } from '../../units';
import { aLog, setsOf } from '../testing/fixtures';
import { exerciseBests, exerciseTrend, newBestsIn } from './bests';
import { buildTrainingHistory } from './history';

const inKilograms = aLog('2027-01-04', setsOf('back-squat', 40, [8]));
const inPounds = aLog('2027-01-06', setsOf('back-squat', weightToKg(80, 'imperial'), [10]));
const history = buildTrainingHistory([inPounds, inKilograms]);

it('keeps 40 kg as the best over 80 lb', () => {
  expect(exerciseBests(history, 'back-squat').heaviest).toMatchObject({
    weightKg: 40,
    date: '2027-01-04',
  });
  expect(newBestsIn(inPounds, history)).toEqual([]);
});

it('calls out more weight, or more reps at the best weight, whether or not the log is saved', () => {
  const heavier = aLog('2027-01-08', setsOf('back-squat', 42.5, [5]));
  const saved = buildTrainingHistory([inKilograms, heavier]);
  expect(newBestsIn(heavier, history)).toMatchObject([
    { measure: 'weight', previous: { weightKg: 40 } },
  ]);
  expect(newBestsIn(heavier, saved)).toHaveLength(1);
  expect(newBestsIn(aLog('2027-01-08', setsOf('back-squat', 40, [9])), history)).toMatchObject([
    { measure: 'reps' },
  ]);
});

it('makes no best of a first attempt or of a weight that wasn’t lifted', () => {
  expect(newBestsIn(inKilograms, history)).toEqual([]);
  expect(newBestsIn(aLog('2027-01-08', setsOf('back-squat', 100, [0])), history)).toEqual([]);
});

it('charts weight where there is one, and time for a hold', () => {
  const plank = aLog('2027-01-04', [
    { exerciseId: 'plank', set: 1, reps: 0, weightKg: null, workSec: 45 },
  ]);
  expect(exerciseTrend(history, 'back-squat')).toMatchObject({
    measure: 'weight',
    points: [{ value: 40 }, {}],
  });
  expect(exerciseTrend(buildTrainingHistory([plank]), 'plank')).toEqual({
    measure: 'time',
    points: [{ date: '2027-01-04', value: 45 }],
  });
});
