import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { localDate } from '../../dates';
import type { WithId } from '../../sync/records';
import { planDayKey, type Plan } from '../plan';
import type { Enrollment, PlanEvent } from '../records';
import { aPlan, required } from '../testing/fixtures';
import {
  newEnrollment,
  pauseEvent,
  restDoneEvent,
  resumeEvent,
  workoutDoneEvent,
} from './planActions';
import { currentPlanProgress, type PlanProgress } from './planProgress';
import { isBackFromBreak, trainingStreak } from './streak';
import { suggestPlan } from './suggestPlan';

class Member {
  plans: Plan[];
  enrollments: WithId<Enrollment>[] = [];
  events: PlanEvent[] = [];
  logs: { date: string }[] = [];
  now = 0;

  constructor(
    pattern: string,
    start: string,
    readonly timeZone = 'UTC',
  ) {
    this.plans = [aPlan(pattern)];
    this.at(start).enrol();
  }

  at(instant: string): this {
    this.now = Date.parse(instant);
    return this;
  }

  enrol(): this {
    const id = `run-${this.enrollments.length}`;
    this.enrollments.push({ ...newEnrollment('plan', this.enrollments, this), id });
    return this;
  }

  act(build: typeof pauseEvent): this {
    this.events.push(required(build(this.progress, this)));
    return this;
  }

  train(): this {
    const { enrollment, current } = this.progress;
    const log = {
      enrollmentId: enrollment.id,
      planDay: planDayKey(required(current)),
      date: this.today,
      completedAt: new Date(this.now).toISOString(),
    };
    this.logs.push(log);
    return this.act((progress) => workoutDoneEvent(progress, log));
  }

  get today(): string {
    return localDate(this.now, this.timeZone);
  }

  get progress(): PlanProgress {
    return required(currentPlanProgress(this, this.today));
  }

  get streak(): number {
    return trainingStreak(this, this.today).current;
  }
}

const MONDAY = '2027-01-04T10:00Z';
const TUESDAY = '2027-01-05T10:00Z';
const WEDNESDAY = '2027-01-06T00:00Z';
const FRIDAY = '2027-01-08T10:00Z';

describe('plan position', () => {
  it('starts on week 1 day 1, and a workout day waits', () => {
    const member = new Member('WRW', MONDAY).at(FRIDAY);
    expect(member.progress).toMatchObject({ status: 'active', currentWeek: 1, currentDay: 1 });
  });

  it('moves to day 2 with a streak of 1 after the first log', () => {
    const member = new Member('WRW', MONDAY).train();
    expect(member.progress).toMatchObject({
      currentDay: 2,
      currentFrom: '2027-01-05',
      trainedToday: true,
    });
    expect(member.streak).toBe(1);
  });

  it('gives each rest day a whole day, and completes it at midnight', () => {
    const member = new Member('WRRW', MONDAY).train();
    expect(member.at('2027-01-05T23:59Z').progress.currentDay).toBe(2);
    expect(member.at(WEDNESDAY).progress.currentDay).toBe(3);
    expect(member.at(FRIDAY).progress.days.map(({ doneOn }) => doneOn)).toEqual([
      '2027-01-04',
      '2027-01-05',
      '2027-01-06',
      null,
    ]);
  });

  it('advances at once on "Rest done", and credits the rest to its own day', () => {
    const member = new Member('WRW', MONDAY).train().act(restDoneEvent);
    expect([member.progress.currentDay, member.streak]).toEqual([3, 1]);
    expect(member.at(TUESDAY).streak).toBe(2);
  });

  it('freezes while paused, and gives the rest day to the day of resuming', () => {
    const member = new Member('WRW', MONDAY).train().at(TUESDAY).act(pauseEvent).at(FRIDAY);
    expect(member.progress).toMatchObject({ status: 'paused', currentDay: 2 });
    expect(restDoneEvent(member.progress, member)).toBeNull();
    expect(member.act(resumeEvent).progress).toMatchObject({
      currentDay: 2,
      currentFrom: '2027-01-08',
    });
    expect(member.at('2027-01-09T00:00Z').progress.currentDay).toBe(3);
  });

  it('is completed after the last day', () => {
    const member = new Member('WR', MONDAY).train().at(WEDNESDAY);
    expect(member.progress).toMatchObject({ status: 'completed', current: null, currentDay: 2 });
  });

  it('is not advanced by a log of another day or enrolment', () => {
    const { progress } = new Member('WWW', MONDAY);
    const log = { enrollmentId: 'run-0', planDay: 'w1d1', date: '2027-01-04', completedAt: MONDAY };
    expect(workoutDoneEvent(progress, { ...log, planDay: 'w1d2' })).toBeNull();
    expect(workoutDoneEvent(progress, { ...log, enrollmentId: 'old' })).toBeNull();
  });

  it('is the same however the events are ordered or repeated', () => {
    const member = new Member('WWRWRW', MONDAY).train().train().act(pauseEvent);
    const { events, progress } = member.at(FRIDAY).act(resumeEvent).act(restDoneEvent).train();
    const twice = [...events, ...events];
    const agrees = fc.property(
      fc.shuffledSubarray(twice, { minLength: twice.length }),
      (shuffled) => {
        expect(currentPlanProgress({ ...member, events: shuffled }, member.today)).toEqual(
          progress,
        );
      },
    );
    fc.assert(agrees, { seed: 1 });
    expect(progress.currentDay).toBe(5);
  });

  it('restarts on day 1, even with the clock set back', () => {
    const member = new Member('WRW', TUESDAY).train().at(MONDAY).enrol();
    expect(member.progress).toMatchObject({ enrollment: { id: 'run-1' }, currentDay: 1 });
  });
});

describe('the streak', () => {
  it('counts 18:00 and 00:40 that night in Kolkata as two days', () => {
    const member = new Member('WWW', '2027-01-04T18:00+05:30', 'Asia/Kolkata').train();
    expect(member.at('2027-01-05T00:40+05:30').train().streak).toBe(2);
  });

  it('counts a rest day of 25 hours in Berlin once', () => {
    const member = new Member('WRWRW', '2027-10-30T18:00+02:00', 'Europe/Berlin').train();
    expect(member.at('2027-10-31T23:30+01:00').progress.currentDay).toBe(2);
    expect(member.at('2027-11-01T08:00+01:00').progress.currentDay).toBe(3);
    expect(member.train().streak).toBe(3);
  });

  it('rises by one for two workouts on one day', () => {
    const member = new Member('WWW', MONDAY).train().train();
    expect([member.logs.length, member.streak]).toEqual([2, 1]);
  });

  it('lasts until a whole day is missed', () => {
    const member = new Member('WWW', MONDAY).train();
    expect([member.at(TUESDAY).streak, member.at(WEDNESDAY).streak]).toEqual([1, 0]);
  });

  it('keeps the rest days of a plan that was left, and gains no more from it', () => {
    const member = new Member('WRRRRW', MONDAY).train().at(WEDNESDAY).enrol();
    expect(trainingStreak(member, '2027-01-08')).toMatchObject({ current: 0, longest: 2 });
  });
});

it('knows a return from a break, which rest days and a first workout are not', () => {
  const onJanuary9 = (...trainedOn: string[]): boolean => isBackFromBreak(trainedOn, '2027-01-09');
  expect(onJanuary9('2027-01-04')).toBe(true);
  expect(onJanuary9('2027-01-01', '2027-01-05')).toBe(false);
  expect(onJanuary9()).toBe(false);
});

it('suggests the plan for the goal, or the one that there is', () => {
  const plans = [aPlan('W', { id: 'lift' }), aPlan('W', { id: 'lean', goal: 'fatLoss' })];
  expect(suggestPlan({ goal: 'strength' }, plans)?.plan.id).toBe('lift');
  expect(suggestPlan({ goal: 'generalFitness' }, plans)).toMatchObject({
    plan: { id: 'lean' },
    reason: 'fitnessMix',
  });
  expect(suggestPlan({ goal: 'fatLoss' }, plans.slice(0, 1))?.reason).toBe('onlyChoice');
  expect(suggestPlan({ goal: 'fatLoss' }, [])).toBeNull();
});
