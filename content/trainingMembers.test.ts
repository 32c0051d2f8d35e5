import { describe, expect, it } from 'vitest';
import {
  estimatedMaxKg,
  isWithinLevel,
  summarisePlan,
  weightFromKg,
  weightToKg,
  type SetInView,
  type SetTarget,
  type TrainingSetup,
} from '#domain';
import { simulateMember, type GivenAdvice, type Simulation } from './testing/simulateMember';
import { content, exerciseOf, required } from './testing/trainingContent';

const strengthPlan = required(content.plans.find(({ goal }) => goal === 'strength'));
const GYM: TrainingSetup = { level: 'intermediate', location: 'gym', equipment: [] };
const SQUAT = 'barbell-back-squat';

function asSuggested({ target, suggestion: { rack } }: SetInView): SetTarget {
  if (!rack || target.weightKg !== null) return target;
  const firstPick =
    rack.kind === 'barbell' ? { metric: 60, imperial: 135 } : { metric: 20, imperial: 40 };
  return { ...target, weightKg: weightToKg(firstPick[rack.units], rack.units) };
}

function adviceFor({ advice }: Simulation, exerciseId: string): GivenAdvice[] {
  return advice.filter(({ block }) => block.exerciseId === exerciseId);
}

const weightOf = ({ suggestion }: GivenAdvice): number => suggestion.sets[0]?.weightKg ?? 0;
const reasonsOf = (advice: GivenAdvice[]): string[] => advice.map((each) => each.suggestion.reason);

describe('a steady member', () => {
  const steady = { setup: GYM, units: 'metric', rpe: 7, perform: asSuggested } as const;
  const run = simulateMember(strengthPlan, steady);

  it.each(content.plans)('finishes $title in 84 days, with gains to show', (plan) => {
    const { progress, logs } = simulateMember(plan, steady);
    const summary = summarisePlan(progress, { logs, plans: content.plans, level: GYM.level });
    expect(progress.status).toBe('completed');
    expect(summary).toMatchObject({ calendarDays: 84, nextLevel: 'advanced' });
    expect(summary.nextPlan?.id).not.toBe(plan.id);
    expect(summary.gains.length).toBeGreaterThanOrEqual(6);
  });

  it('is told how to pick a weight, and then squats more at a believable pace', () => {
    const squats = adviceFor(run, SQUAT);
    const heaviest = Math.max(...squats.map(weightOf));
    expect(squats[0]?.suggestion.reason).toBe('firstTimeLoaded');
    expect(heaviest).toBeGreaterThanOrEqual(70);
    expect(heaviest).toBeLessThanOrEqual(90);
  });

  it('is only eased off in the lighter weeks', () => {
    expect(reasonsOf(run.advice).filter((reason) => /^(lower|repeat)/.test(reason))).toEqual([]);
    const squats = adviceFor(run, SQUAT);
    for (const lighter of squats.filter((each) => each.lighter)) {
      const before = required(squats.findLast((each) => each.week === lighter.week - 1));
      expect(weightOf(lighter)).toBeLessThan(weightOf(before));
    }
  });

  it('gets barbell weights in steps of 5 lb when using pounds', () => {
    const { advice } = simulateMember(strengthPlan, { ...steady, units: 'imperial' });
    const onBar = advice.filter(({ suggestion }) => suggestion.rack?.kind === 'barbell');
    expect(onBar.filter((each) => weightFromKg(weightOf(each), 'imperial') % 5 !== 0)).toEqual([]);
  });

  it('climbs to harder variations with no equipment, and stays within their level', () => {
    const setup: TrainingSetup = { level: 'beginner', location: 'home', equipment: [] };
    const { advice } = simulateMember(strengthPlan, { ...steady, setup });
    const doneIn = (week: number): string[] =>
      advice.filter((each) => each.week === week).map(({ block }) => block.exerciseId);
    expect(doneIn(1)).toContain('incline-push-up');
    expect(doneIn(9)).toContain('knee-push-up');
    expect(doneIn(9)).not.toContain('incline-push-up');
    expect(reasonsOf(advice)).toContain('harderVariation');
    expect(advice.every(({ block }) => isWithinLevel(exerciseOf(block), 'beginner'))).toBe(true);
  });
});

describe('a stalling member', () => {
  const ceilingKg = estimatedMaxKg(60, 7);
  const run = simulateMember(strengthPlan, {
    setup: GYM,
    units: 'metric',
    rpe: 8,
    perform: (set) => {
      const { reps, weightKg } = asSuggested(set);
      const possible = weightKg ? Math.floor((ceilingKg / weightKg - 1) * 30 + 0.01) : reps;
      return { weightKg, reps: Math.max(1, Math.min(reps, possible)) };
    },
  });
  const squats = adviceFor(run, SQUAT);

  it('repeats after one miss, steps back after two, and builds again', () => {
    expect(reasonsOf(squats).slice(0, 4)).toEqual([
      'firstTimeLoaded',
      'repeatAfterMiss',
      'lowerAfterMisses',
      'addReps',
    ]);
    expect(weightOf(required(squats[2]))).toBe(55);
  });

  it('is neither pushed far past their strength nor ground down', () => {
    for (const each of squats.slice(1).filter(({ lighter }) => !lighter)) {
      const asked = estimatedMaxKg(weightOf(each), required(each.suggestion.sets[0]).reps);
      expect(asked / ceilingKg).toBeGreaterThan(0.85);
      expect(asked / ceilingKg).toBeLessThan(1.05);
    }
  });
});

describe('an often-absent member', () => {
  const run = simulateMember(strengthPlan, {
    setup: GYM,
    units: 'metric',
    rpe: 7,
    perform: asSuggested,
    isAway: (dayNumber) => dayNumber % 5 === 3 || dayNumber % 40 >= 24,
  });

  it('finishes late, without losing a workout', () => {
    expect(run.progress.status).toBe('completed');
    expect(run.logs).toHaveLength(strengthPlan.days.filter((day) => !day.isRest).length);
  });

  it('comes back to a lower weight after each long gap, and is never counted as missing', () => {
    const returns = run.advice.filter(
      ({ suggestion }) => suggestion.reason === 'lowerAfterBreak' && suggestion.rack,
    );
    expect(returns.length).toBeGreaterThan(5);
    expect(reasonsOf(run.advice)).not.toContain('lowerAfterMisses');
    for (const each of returns) {
      const lifted = run.logs
        .filter(({ date }) => date <= required(each.suggestion.lastTime).date)
        .flatMap(({ entries }) => entries)
        .filter(({ exerciseId }) => exerciseId === each.block.exerciseId)
        .map(({ weightKg, reps }) => estimatedMaxKg(weightKg ?? 0, reps));
      expect(estimatedMaxKg(weightOf(each), each.block.reps ?? 0)).toBeLessThan(
        Math.max(...lifted),
      );
    }
  });
});
