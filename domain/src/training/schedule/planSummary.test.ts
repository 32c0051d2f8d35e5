import { expect, it } from 'vitest';
import { aLog, aPlan, required, setsOf } from '../testing/fixtures';
import { currentPlanProgress } from './planProgress';
import { summarisePlan } from './planSummary';

it('measures a gain from the first session that has a weight', () => {
  const plans = [aPlan('WRWRWRR')];
  const enrollments = [
    { id: 'run', planId: 'plan', startedAt: '2027-01-04', createdAt: '2027-01-04T08:00:00.000Z' },
  ];
  const progress = required(currentPlanProgress({ plans, enrollments, events: [] }, '2027-01-09'));
  const logs = [null, 8, 10].map((weightKg, index) =>
    aLog(`2027-01-0${4 + 2 * index}`, setsOf('goblet-squat', weightKg, [8]), {
      enrollmentId: 'run',
    }),
  );
  expect(summarisePlan(progress, { logs, plans, level: 'beginner' }).gains).toMatchObject([
    { first: { weightKg: 8 }, best: { weightKg: 10 }, percent: 25 },
  ]);
});
