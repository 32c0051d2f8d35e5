import { expect, it } from 'vitest';
import { LIBRARY, aLog, setsOf } from '../testing/fixtures';
import { buildTrainingHistory } from './history';
import { isUnlikelyLoad } from './unlikelyLoad';

function doubts(exerciseId: string, weightKg: number, heaviestKg: number | null): boolean {
  const history = buildTrainingHistory([aLog('2027-01-04', setsOf(exerciseId, heaviestKg, [8]))]);
  return isUnlikelyLoad({ exerciseId, weightKg }, { history, library: LIBRARY });
}

it.each([
  ['back-squat', 925, null, true],
  ['back-squat', 200, null, false],
  ['goblet-squat', 200, null, true],
  ['back-squat', 190, 90, true],
  ['back-squat', 110, 90, false],
  ['back-squat', 320, 310, false],
  ['goblet-squat', 12, 4, false],
])('%s with %d kg, after a best of %s: %s', (exerciseId, weightKg, heaviestKg, isDoubted) => {
  expect(doubts(exerciseId, weightKg, heaviestKg)).toBe(isDoubted);
});

it('still doubts a slip in the log that holds it', () => {
  const slip = aLog('2027-01-04', setsOf('back-squat', 925, [8]));
  const known = { history: buildTrainingHistory([slip]), library: LIBRARY };
  expect(isUnlikelyLoad({ exerciseId: 'back-squat', weightKg: 925 }, known, slip.id)).toBe(true);
});
