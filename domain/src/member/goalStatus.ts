import { addDays, daysBetween } from '../dates';
import type { KcalReason } from '../meals/targets';
import { clamp } from '../numbers';
import type { CalendarDate } from '../primitives';
import type { Profile } from './profile';
import { type Reading, readingsOf, type ProgressEntry } from './progressEntry';

const WEEK_DAYS = 7;
/** Weight swings from day to day, so a trend needs two weeks of the last four. */
const TREND_DAYS = { least: 14, most: 28 } as const;
/** Shares of body weight lost in a week. */
const WEEKLY_LOSS = { steady: 0.001, tooFast: 0.01 } as const;
const ENOUGH_WORKOUTS_A_WEEK = 2;
const NO_DEFICIT: readonly (KcalReason | null)[] = ['underAge', 'underweight'];

export type Guidance =
  | 'firstWorkout'
  | 'trainMore'
  | 'keepTraining'
  | 'noWeightLoss'
  | 'weighIn'
  | 'losingFast'
  | 'losingSteadily'
  | 'notLosing'
  | 'targetReached';

export interface TargetProgress {
  targetKg: number;
  /** 0 once the target is reached or passed. */
  remainingKg: number;
  /** From 0 at the first weight to 1 at the target. */
  share: number;
}

export interface GoalStatus {
  /** In the seven days that end today. */
  recentWorkouts: number;
  /** Null without a target weight or a weight, and for a member who should not lose any. */
  target: TargetProgress | null;
  guidance: Guidance;
}

export interface GoalFacts {
  profile: Pick<Profile, 'goal' | 'targetWeightKg' | 'pregnantOrBreastfeeding'>;
  entries: readonly ProgressEntry[];
  logs: readonly { date: CalendarDate }[];
  /** From the member's nutrition targets, if they have any. */
  kcalReason: KcalReason | null;
}

function targetProgress(weights: Reading[], { profile }: GoalFacts): TargetProgress | null {
  const [first, latest, targetKg] = [weights[0], weights.at(-1), profile.targetWeightKg];
  if (!first || !latest || targetKg === null) return null;
  const direction = profile.goal === 'fatLoss' || targetKg < first.value ? -1 : 1;
  const remainingKg = Math.max(0, (targetKg - latest.value) * direction);
  const wholeKg = Math.max(remainingKg, (targetKg - first.value) * direction);
  const share = remainingKg === 0 ? 1 : clamp(1 - remainingKg / wholeKg, 0, 1);
  return { targetKg, remainingKg, share };
}

/** The share of body weight lost a week lately; null with too few weights to tell. */
function weeklyLoss(weights: Reading[], today: CalendarDate): number | null {
  const since = addDays(today, -TREND_DAYS.most);
  const recent = weights.filter(({ date }) => date >= since);
  const [first, latest] = [recent[0], recent.at(-1)];
  if (!first || !latest) return null;
  const days = daysBetween(first.date, latest.date);
  return days < TREND_DAYS.least ? null : ((1 - latest.value / first.value) / days) * WEEK_DAYS;
}

function fatLossGuidance(loss: number | null): Guidance {
  if (loss === null) return 'weighIn';
  return loss >= WEEKLY_LOSS.steady ? 'losingSteadily' : 'notLosing';
}

/** Where the member stands, and the one piece of advice that matters most. Safety comes first. */
export function goalStatus(facts: GoalFacts, today: CalendarDate): GoalStatus {
  const { profile, logs } = facts;
  const weights = readingsOf(facts.entries, 'weightKg');
  const loss = weeklyLoss(weights, today);
  const weekAgo = addDays(today, -WEEK_DAYS);
  const recentWorkouts = logs.filter(({ date }) => date <= today && date > weekAgo).length;
  const mustNotLose = profile.pregnantOrBreastfeeding || NO_DEFICIT.includes(facts.kcalReason);
  const aimsLower =
    profile.goal === 'fatLoss' || (profile.targetWeightKg ?? Infinity) < (weights[0]?.value ?? 0);
  const isHeldBack = mustNotLose && aimsLower;
  const target = isHeldBack ? null : targetProgress(weights, facts);

  function guidance(): Guidance {
    if (isHeldBack) return 'noWeightLoss';
    if (loss !== null && loss > WEEKLY_LOSS.tooFast) return 'losingFast';
    if (target?.remainingKg === 0) return 'targetReached';
    if (logs.length === 0) return 'firstWorkout';
    if (recentWorkouts < ENOUGH_WORKOUTS_A_WEEK) return 'trainMore';
    return profile.goal === 'fatLoss' ? fatLossGuidance(loss) : 'keepTraining';
  }

  return { recentWorkouts, target, guidance: guidance() };
}
