import { describe, expect, it } from 'vitest';
import { planEventSchema, sessionLogSchema } from './records';
import { aLog, setsOf } from './testing/fixtures';

function problemsWith(fields: object): string[] {
  const result = sessionLogSchema.safeParse({ ...aLog('2027-01-04', []), ...fields });
  return result.error?.issues.map(({ message }) => message) ?? [];
}

describe('a session log', () => {
  it('allows 0 to 200 reps and an RPE of 1 to 10', () => {
    expect(problemsWith({ entries: setsOf('squat', null, [0, 200]), rpe: 10 })).toEqual([]);
    expect(problemsWith({ entries: setsOf('squat', null, [201]) })).toEqual(['range:0:200']);
    expect(problemsWith({ rpe: 0 })).toEqual(['range:1:10']);
  });

  it('allows 20 sets of an exercise, however they are numbered', () => {
    const twenty = setsOf('squat', null, Array<number>(20).fill(5));
    expect(problemsWith({ entries: twenty })).toEqual([]);
    expect(problemsWith({ entries: [...twenty, ...setsOf('squat', null, [5])] })).toEqual([
      'tooMany:20',
    ]);
  });
});

it('refuses a day-done event that names no day', () => {
  const event = {
    enrollmentId: 'run',
    kind: 'dayDone',
    date: '2027-01-04',
    at: '2027-01-04T10:00:00Z',
  };
  expect(planEventSchema.safeParse(event).success).toBe(false);
  expect(planEventSchema.safeParse({ ...event, planDay: 'w1d8' }).success).toBe(false);
  expect(planEventSchema.safeParse({ ...event, planDay: 'w12d7' }).success).toBe(true);
});
