import { expect, it } from 'vitest';
import { weightToKg } from '../../units';
import type { Exercise } from '../exercise';
import { LIBRARY, aLog, required, setsOf } from '../testing/fixtures';
import { exerciseBests, exercisesByGain, exerciseTrend, newBestsIn, standingBest } from './bests';
import { buildTrainingHistory } from './history';

const exercise = (id: string): Exercise => required(LIBRARY.byId.get(id));
const inKilograms = aLog('2027-01-04', setsOf('back-squat', 40, [8]));
const inPounds = aLog('2027-01-06', setsOf('back-squat', weightToKg(80, 'imperial'), [10]));
const history = buildTrainingHistory([inPounds, inKilograms]);

it('keeps 40 kg as the best over 80 lb', () => {
  expect(exerciseBests(history, exercise('back-squat')).heaviest).toMatchObject({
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

it('charts a lift as rising when only its reps rise, and leaves out a lighter week', () => {
  const logs = [
    aLog('2027-01-04', setsOf('back-squat', 90, [8])),
    aLog('2027-01-11', setsOf('back-squat', 90, [10])),
    aLog('2027-01-18', setsOf('back-squat', 75, [8]), { lighter: true }),
  ];
  const { measure, points } = exerciseTrend(buildTrainingHistory(logs), exercise('back-squat'));
  expect([measure, ...points.map(({ value }) => Math.round(value))]).toEqual([
    'estimatedMax',
    114,
    120,
  ]);
});

it('estimates no maximum from weight added to a bodyweight move', () => {
  const weighted = buildTrainingHistory([aLog('2027-01-04', setsOf('push-up', 10, [8]))]);
  expect(exerciseBests(weighted, exercise('push-up')).estimatedMaxKg).toBeNull();
  expect(exerciseTrend(weighted, exercise('push-up')).measure).toBe('weight');
});

it('charts time for a hold', () => {
  const plank = aLog('2027-01-04', [
    { exerciseId: 'plank', set: 1, reps: 0, weightKg: null, workSec: 45 },
  ]);
  expect(exerciseTrend(buildTrainingHistory([plank]), exercise('plank'))).toEqual({
    measure: 'time',
    points: [{ date: '2027-01-04', value: 45 }],
  });
});

it('lists gains and lifts first, each with its best and where it began', () => {
  const pushUps = setsOf('push-up', null, [10]);
  const trained = buildTrainingHistory([
    aLog('2027-01-04', [...pushUps, ...setsOf('goblet-squat', 20, [8])]),
    aLog('2027-01-06', [...pushUps, ...setsOf('back-squat', 60, [8])]),
    aLog('2027-01-08', [...pushUps, ...setsOf('back-squat', 65, [8])]),
  ]);
  expect(exercisesByGain(trained)).toEqual(['back-squat', 'goblet-squat', 'push-up']);
  expect(standingBest(trained, 'back-squat')).toMatchObject({
    best: { weightKg: 65, date: '2027-01-08' },
    first: { weightKg: 60 },
  });
  expect(standingBest(trained, 'push-up')?.first).toBeNull();
});

it('takes no set with its weight left blank as the one to beat', () => {
  const blank = aLog('2027-01-01', setsOf('back-squat', null, [10]));
  const trained = buildTrainingHistory([blank, inKilograms]);
  expect(newBestsIn(inKilograms, trained)).toEqual([]);
  expect(standingBest(trained, 'back-squat')?.first).toBeNull();
});
