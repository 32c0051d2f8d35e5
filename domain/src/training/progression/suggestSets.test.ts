import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays } from '../../dates';
import { weightFromKg, weightToKg, type UnitSystem } from '../../units';
import { fitWorkout } from '../fit/fitWorkout';
import type { LogEntry, SessionLog } from '../records';
import {
  AT_GYM,
  LIBRARY,
  aLog,
  aWorkout,
  required,
  setsOf,
  type BlockFields,
} from '../testing/fixtures';
import { buildTrainingHistory } from './history';
import { nextLoadDown, nextLoadUp } from './loadSteps';
import { suggestSets, type BlockSuggestion } from './suggestSets';

type Session = [entries: LogEntry[], fields?: Partial<SessionLog>];
interface Circumstances {
  daysSince?: number;
  units?: UnitSystem;
  lighter?: boolean;
  block?: Partial<BlockFields>;
}

/** The suggestion after these sessions, which were three days apart. */
function suggestAfter(sessions: Session[], circumstances: Circumstances = {}): BlockSuggestion {
  const { daysSince = 3, units = 'metric', lighter = false, block } = circumstances;
  const logs = sessions.map(([entries, fields], index) =>
    aLog(addDays('2027-01-04', index * 3), entries, fields),
  );
  const exerciseId = sessions[0]?.[0][0]?.exerciseId ?? 'back-squat';
  const fitted = fitWorkout(aWorkout({ exerciseId, ...block }), {
    setup: AT_GYM,
    library: LIBRARY,
  });
  const today = addDays(logs.at(-1)?.date ?? '2027-01-04', daysSince);
  const history = buildTrainingHistory(logs);
  return suggestSets(required(fitted.blocks[0]), {
    history,
    library: LIBRARY,
    units,
    today,
    lighter,
  });
}

function lineAfter(sessions: Session[], circumstances: Circumstances = {}): string {
  const { reason, sets } = suggestAfter(sessions, circumstances);
  const weight = weightFromKg(sets[0]?.weightKg ?? 0, circumstances.units ?? 'metric');
  return `${reason} ${weight} x ${sets.map(({ reps }) => reps)}`;
}

const squats = (kg: number, ...reps: number[]): LogEntry[] => setsOf('back-squat', kg, reps);

describe('a lift with a weight', () => {
  it('has no weight the first time', () => {
    expect(suggestAfter([])).toMatchObject({
      reason: 'firstTimeLoaded',
      sets: Array(3).fill({ reps: 8, weightKg: null }),
    });
  });

  it('adds reps set by set, then weight', () => {
    expect(lineAfter([[squats(60, 10, 9, 8)]])).toBe('addReps 60 x 10,10,9');
    expect(lineAfter([[squats(60, 10, 10, 10)]])).toBe('addWeight 62.5 x 8,8,8');
    expect(lineAfter([[squats(100, 10, 10, 10), { rpe: 5 }]])).toBe('addWeight 105 x 8,8,8');
  });

  it('adds reps first where the next weight is a big jump', () => {
    const goblets = (reps: number): Session[] => [[setsOf('goblet-squat', 10, [reps, reps, reps])]];
    expect(lineAfter(goblets(10))).toBe('repsBeforeWeight 10 x 11,11,11');
    expect(lineAfter(goblets(15))).toBe('addWeight 12 x 8,8,8');
  });

  it('steps in pounds, also from a log made in kilograms', () => {
    const units = 'imperial';
    expect(lineAfter([[squats(weightToKg(135, units), 10, 10, 10)]], { units })).toBe(
      'addWeight 140 x 8,8,8',
    );
    expect(lineAfter([[squats(60, 8, 8, 8)]], { units })).toBe('addReps 130 x 9,9,9');
  });

  it('repeats a very hard session once', () => {
    const hard: Session = [squats(60, 10, 10, 10), { rpe: 9 }];
    expect(lineAfter([hard])).toBe('repeatAfterHardEffort 60 x 10,10,10');
    expect(lineAfter([hard, hard])).toBe('addWeight 62.5 x 8,8,8');
    expect(lineAfter([hard, [squats(50, 8, 8), { lighter: true }]])).toBe('addWeight 62.5 x 8,8,8');
  });

  it('lowers after two misses in a row, and then starts a new count', () => {
    const miss: Session = [squats(60, 8, 7, 6)];
    expect(lineAfter([miss])).toBe('repeatAfterMiss 60 x 8,8,8');
    expect(lineAfter([miss, miss])).toBe('lowerAfterMisses 55 x 8,8,8');
    expect(lineAfter([miss, miss, [squats(55, 8, 8, 7)]])).toBe('repeatAfterMiss 55 x 8,8,8');
  });

  it('adds two reps after a comfortable session, but one if the session before was a miss', () => {
    const comfortable: Session = [squats(60, 8, 8, 8), { rpe: 7 }];
    expect(lineAfter([comfortable])).toBe('addReps 60 x 10,10,10');
    expect(lineAfter([[squats(60, 8, 8, 6)], comfortable])).toBe('addReps 60 x 9,9,9');
  });

  it('lowers at once when no set came near the range', () => {
    expect(lineAfter([[squats(125, 4, 3, 3)]])).toBe('tooHeavy 107.5 x 8,8,8');
    expect(lineAfter([[squats(125, 8, 8, 3)]])).toBe('repeatAfterMiss 125 x 8,8,8');
  });

  it.each([
    ['a heavy single at the end', [squats(100, 8, 8, 8), squats(130, 1)], 100],
    ['too bold a start', [squats(120, 8), squats(100, 8, 8, 8)], 100],
    ['a rise on the last set', [squats(100, 8, 8), squats(105, 8)], 105],
    ['weights left blank', [squats(100, 8), squats(0, 8, 8)], 100],
    ['a lighter last set', [squats(100, 8, 8), squats(80, 8, 8)], 100],
  ])('builds on the weight that the work was done with, after %s', (_, runs, kg) => {
    expect(lineAfter([[runs.flat()]])).toBe(`addReps ${kg} x 9,9,9`);
  });

  it('counts no miss for skipped sets, or in a shortened or lighter workout', () => {
    const good: Session = [squats(60, 8, 0)];
    const excused: Session[] = [
      [squats(60, 5, 5), { shortened: true }],
      [squats(50, 5, 5), { lighter: true }],
    ];
    expect(lineAfter([good, ...excused])).toBe('addReps 60 x 9,9,9');
  });

  it('eases off after two weeks away, more after six, and in a lighter week', () => {
    const sessions: Session[] = [[squats(100, 9, 9, 9)]];
    expect(lineAfter(sessions, { daysSince: 13 })).toBe('addReps 100 x 10,10,10');
    expect(lineAfter(sessions, { daysSince: 14 })).toBe('lowerAfterBreak 90 x 8,8,8');
    expect(lineAfter(sessions, { daysSince: 42 })).toBe('lowerAfterBreak 80 x 8,8,8');
    expect(lineAfter(sessions, { lighter: true })).toBe('lighterWeek 85 x 8,8,8');
  });

  it('recalls the last full session, not a lighter week’s', () => {
    const { lastTime } = suggestAfter([[squats(100, 9)], [squats(85, 8), { lighter: true }]]);
    expect(lastTime?.sets).toMatchObject([{ weightKg: 100 }]);
  });

  it('works out a weight for a new rep range', () => {
    const { reason, sets } = suggestAfter([[squats(80, 10, 10)]], {
      block: { reps: 4, repsMax: 6 },
    });
    expect([reason, sets[0]]).toEqual(['newRepRange', { reps: 4, weightKg: 92.5 }]);
  });

  it('asks for no less in a new range that the last sets already fall in', () => {
    const block = { reps: 6, repsMax: 10 };
    expect(lineAfter([[squats(60, 9, 9, 9)]], { block })).toBe('addReps 60 x 10,10,10');
  });

  it('rises by 2 to 10 percent whenever reps weren’t made to rise first', () => {
    const rise = fc.property(
      fc.integer({ min: 10, max: 160 }),
      fc.integer({ min: 1, max: 8 }),
      (steps, rpe) => {
        const kg = steps * 2.5;
        const suggested = required(suggestAfter([[squats(kg, 10, 10), { rpe }]]).sets[0]?.weightKg);
        return suggested % 2.5 === 0 && suggested >= kg * 1.02 && suggested <= kg * 1.1 + 0.001;
      },
    );
    fc.assert(rise, { seed: 1 });
  });
});

describe('a move with no weight', () => {
  it.each([
    ['squat', 12, 'addReps 0 x 13,13,13'],
    ['squat', 20, 'outgrown 0 x 20,20,20'],
    ['band-squat', 15, 'strongerBand 0 x 8,8,8'],
    ['assisted-pull-up', 15, 'lessAssistance 0 x 8,8,8'],
  ])('%s after sets of %i', (exerciseId, reps, line) => {
    expect(lineAfter([[setsOf(exerciseId, null, [reps, reps])]])).toBe(line);
  });

  it('works up from the reps that were done, when no set came near the range', () => {
    expect(lineAfter([[setsOf('squat', null, [4, 4])]])).toBe('buildUp 0 x 5,5,5');
    expect(lineAfter([[setsOf('squat', null, [4, 4]), { rpe: 10 }]])).toBe('buildUp 0 x 4,4,4');
    expect(lineAfter([[setsOf('assisted-pull-up', 30, [4, 4])]])).toBe('buildUp 30 x 5,5,5');
  });

  it('raises added weight at the top of the range', () => {
    expect(lineAfter([[setsOf('squat', 20, [9, 9])]])).toBe('addReps 20 x 10,10,10');
    expect(lineAfter([[setsOf('squat', 20, [10, 10])]])).toBe('addWeight 22.5 x 8,8,8');
  });
});

it('steps along the rack from any weight', () => {
  const rack = { kind: 'kettlebell', units: 'metric' } as const;
  expect([0, 12, 17].map((kg) => nextLoadUp(kg, rack))).toEqual([4, 16, 20]);
  expect([4, 17].map((kg) => nextLoadDown(kg, rack))).toEqual([4, 16]);
});
