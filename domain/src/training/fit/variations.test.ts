import { expect, it } from 'vitest';
import { buildExerciseLibrary, type TrainingSetup } from '../library';
import { anExercise, aWorkout } from '../testing/fixtures';
import { fitWorkout } from './fitWorkout';
import { swapCandidates } from './standIns';
import { hasOutgrownSwap, ladderNeighbours, variationOf } from './variations';

const wall = anExercise('wall', { harderId: 'incline' });
const incline = anExercise('incline', { harderId: 'knee' });
const knee = anExercise('knee', { easierId: 'incline', harderId: 'full' });
const full = anExercise('full', { difficulty: 'intermediate', harderId: 'full' });
const unrelated = anExercise('unrelated');
const library = buildExerciseLibrary([wall, incline, knee, full, unrelated]);
const setup: TrainingSetup = { level: 'beginner', location: 'home', equipment: [] };
const { blocks } = fitWorkout(aWorkout({ exerciseId: 'knee', alternativeIds: ['unrelated'] }), {
  setup,
  library,
});
const idsOf = (exercises: { id: string }[]): string[] => exercises.map(({ id }) => id);

it('compares exercises along links in either direction, and survives a loop', () => {
  const compared = [wall, incline, full, unrelated].map((each) => variationOf(each, knee, library));
  expect(compared).toEqual(['easier', 'easier', 'harder', null]);
});

it('offers a beginner the easier swaps first', () => {
  const offered = blocks.flatMap((block) => swapCandidates(block, blocks, setup, library));
  expect(idsOf(offered)).toEqual(['incline', 'wall', 'unrelated']);
});

it('names the next steps that the member could be given', () => {
  expect(idsOf(ladderNeighbours(blocks, setup, library))).toEqual(['incline']);
  const intermediate = { ...setup, level: 'intermediate' } as const;
  expect(idsOf(ladderNeighbours(blocks, intermediate, library))).toEqual(['incline', 'full']);
});

it.each([
  ['wall', 13, true],
  ['wall', 12, false],
  ['unrelated', 13, false],
])('a swap to %s with a target of %i is outgrown: %s', (toExerciseId, reps, outgrown) => {
  const swaps = [{ fromExerciseId: 'knee', toExerciseId }];
  const fitted = fitWorkout(aWorkout({ exerciseId: 'knee' }), { setup, library, swaps });
  expect(fitted.blocks.map((block) => hasOutgrownSwap(block, [{ reps }], library))).toEqual([
    outgrown,
  ]);
});
