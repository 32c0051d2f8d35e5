import { describe, expect, it } from 'vitest';
import { buildExerciseLibrary, type TrainingSetup } from '../library';
import { buildTrainingHistory } from '../progression/history';
import { AT_GYM, EXERCISES, LIBRARY, aLog, aWorkout, required, setsOf } from '../testing/fixtures';
import type { Workout } from '../workout';
import type { FittedBlock } from './fittedWorkout';
import { fitWorkout, type FitOptions } from './fitWorkout';
import { swapCandidates } from './standIns';

const AT_HOME: TrainingSetup = { ...AT_GYM, location: 'home' };
const heavySquats = aWorkout({
  exerciseId: 'back-squat',
  sets: 4,
  reps: 4,
  repsMax: 6,
  restSec: 180,
});

function fit(workout: Workout, options: Partial<FitOptions> = {}): FittedBlock[] {
  return fitWorkout(workout, { setup: AT_GYM, library: LIBRARY, ...options }).blocks;
}
const idsOf = (blocks: FittedBlock[]): string[] => blocks.map(({ exerciseId }) => exerciseId);

describe('fitting', () => {
  it('changes the exercise and its reps for a day at home', () => {
    expect(fit(heavySquats)).toMatchObject([{ exerciseId: 'back-squat', reps: 4, change: null }]);
    expect(
      fit(heavySquats, { setup: { ...AT_HOME, equipment: ['band', 'dumbbells'] } }),
    ).toMatchObject([{ exerciseId: 'goblet-squat', reps: 6, repsMax: 8, change: 'standIn' }]);
    expect(fit(heavySquats, { setup: AT_HOME })).toMatchObject([
      { exerciseId: 'squat', reps: 8, repsMax: 12, restSec: 90 },
    ]);
  });

  it('gives a beginner fewer sets, 8–12 reps and no jumps', () => {
    const setup: TrainingSetup = { ...AT_GYM, level: 'beginner' };
    expect(fit(heavySquats, { setup })).toMatchObject([{ sets: 3, reps: 8, repsMax: 12 }]);
    expect(
      fit(aWorkout({ exerciseId: 'jump-squat', workSec: 40, restSec: 20 }), { setup }),
    ).toMatchObject([{ exerciseId: 'march', workSec: 30, restSec: 30 }]);
  });

  it('leaves a block out rather than repeat an exercise, unless the coach repeated it', () => {
    const squat = { exerciseId: 'squat' };
    const workout = aWorkout({ exerciseId: 'back-squat' }, squat, squat);
    expect(idsOf(fit(workout, { setup: AT_HOME }))).toEqual(['squat', 'squat']);
  });

  it('passes over a withdrawn exercise', () => {
    const library = buildExerciseLibrary(
      EXERCISES.map((each) =>
        each.id === 'back-squat' ? { ...each, withdrawn: true as const } : each,
      ),
    );
    expect(idsOf(fit(heavySquats, { library }))).toEqual(['goblet-squat']);
  });

  it('cuts even one long effort to 20 minutes, and leaves a short workout alone', () => {
    const options = { setup: AT_GYM, library: LIBRARY, short: true };
    const hour = aWorkout({ exerciseId: 'march', sets: 1, workSec: 3600 });
    expect(fitWorkout(hour, options)).toMatchObject({ durationMin: 20, shortened: true });
    expect(fitWorkout(heavySquats, options).shortened).toBe(false);
  });
});

describe('swaps', () => {
  const swaps = [{ fromExerciseId: 'back-squat', toExerciseId: 'goblet-squat' }];

  it('apply, with today’s over a saved one', () => {
    expect(fit(heavySquats, { swaps })).toMatchObject([
      { exerciseId: 'goblet-squat', baseExerciseId: 'back-squat', change: 'swap' },
    ]);
    const backAgain = [...swaps, { fromExerciseId: 'back-squat', toExerciseId: 'back-squat' }];
    expect(idsOf(fit(heavySquats, { swaps: backAgain }))).toEqual(['back-squat']);
  });

  it('wait when the replacement’s equipment is missing', () => {
    const setup: TrainingSetup = { ...AT_HOME, equipment: ['barbell'] };
    expect(idsOf(fit(heavySquats, { setup, swaps }))).toEqual(['back-squat']);
  });

  it('are offered with a like load first, whatever order the coach listed', () => {
    const blocks = fit(aWorkout({ exerciseId: 'goblet-squat', alternativeIds: ['squat'] }));
    const offered = swapCandidates(required(blocks[0]), blocks, AT_GYM, LIBRARY);
    expect(offered[0]?.id).toBe('back-squat');
  });

  it('are offered from the same pattern, without what the workout already has', () => {
    const blocks = fit(aWorkout({ exerciseId: 'back-squat' }, { exerciseId: 'band-squat' }));
    const offered = swapCandidates(required(blocks[0]), blocks, AT_GYM, LIBRARY);
    expect(offered.map(({ id }) => id)).toEqual(['goblet-squat', 'squat']);
  });
});

describe('a bodyweight ladder', () => {
  const workout = aWorkout({ exerciseId: 'knee-push-up' });
  const mastered = (date: string): ReturnType<typeof aLog> =>
    aLog(date, setsOf('knee-push-up', null, [12, 12]));
  const missed = (date: string): ReturnType<typeof aLog> =>
    aLog(date, setsOf('push-up', null, [7, 6]));
  const givenAfter = (...logs: ReturnType<typeof aLog>[]): string[] =>
    idsOf(fit(workout, { history: buildTrainingHistory(logs) }));

  it('climbs on mastery, steps back after two misses, and climbs again', () => {
    const [first, second, third] = [
      mastered('2027-01-04'),
      missed('2027-01-06'),
      missed('2027-01-08'),
    ];
    expect(givenAfter(first, second)).toEqual(['push-up']);
    expect(givenAfter(first, second, third)).toEqual(['knee-push-up']);
    expect(givenAfter(first, second, third, mastered('2027-01-11'))).toEqual(['push-up']);
  });

  it('steps back at once from a move that was far too hard', () => {
    const farOff = aLog('2027-01-06', setsOf('push-up', null, [4, 3]));
    expect(givenAfter(mastered('2027-01-04'), farOff)).toEqual(['knee-push-up']);
  });

  it('never takes a beginner above their level', () => {
    const history = buildTrainingHistory([mastered('2027-01-04')]);
    expect(idsOf(fit(workout, { history, setup: { ...AT_GYM, level: 'beginner' } }))).toEqual([
      'knee-push-up',
    ]);
  });
});

it('lengthens a timed set with the week, unless the last one was very hard', () => {
  const planks = aWorkout({ exerciseId: 'plank', reps: null, repsMax: null, workSec: 30 });
  const entries = [{ exerciseId: 'plank', set: 1, reps: 0, weightKg: null, workSec: 35 }];
  const lengthAfter = (rpe: number) => {
    const history = buildTrainingHistory([aLog('2027-01-04', entries, { rpe })]);
    return fit(planks, { history, week: { lighter: false, extraWorkSec: 10 } })[0]?.workSec;
  };
  expect([9, 10].map(lengthAfter)).toEqual([40, 35]);
});
