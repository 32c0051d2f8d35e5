import * as z from 'zod';
import {
  boundedInteger,
  boundedList,
  idSchema,
  optionalText,
  publicationSchema,
  requiredText,
} from '../primitives';

export const DAYS_PER_WEEK = 7;
export const MAX_PLAN_WEEKS = 52;
export const PUBLISHED_PLAN_COUNT = 2;

export const PLAN_GOALS = ['strength', 'fatLoss'] as const;
export type PlanGoal = (typeof PLAN_GOALS)[number];

const weekNumberSchema = boundedInteger(1, MAX_PLAN_WEEKS);

export const planDaySchema = z.object({
  week: weekNumberSchema,
  day: boundedInteger(1, DAYS_PER_WEEK),
  workoutId: idSchema.nullable().default(null),
  isRest: z.boolean(),
  note: optionalText(240).default(''),
});
export type PlanDay = z.infer<typeof planDaySchema>;

export const planWeekSchema = z.object({
  week: weekNumberSchema,
  note: optionalText(400).default(''),
  /** Fewer sets and lower weights. */
  lighter: z.boolean().default(false),
  /** Added to each timed set of the week's main blocks. */
  extraWorkSec: boundedInteger(0, 30).default(0),
});
export type PlanWeek = z.infer<typeof planWeekSchema>;

/** A phase runs until the next one starts. */
export const planPhaseSchema = z.object({
  title: requiredText(60),
  summary: optionalText(300).default(''),
  firstWeek: weekNumberSchema,
});
export type PlanPhase = z.infer<typeof planPhaseSchema>;

export const planSchema = z.object({
  id: idSchema,
  title: requiredText(80),
  summary: optionalText(400).default(''),
  goal: z.enum(PLAN_GOALS).default('strength'),
  weeks: weekNumberSchema,
  phases: boundedList(planPhaseSchema, 12).default([]),
  weekNotes: boundedList(planWeekSchema, MAX_PLAN_WEEKS).default([]),
  days: boundedList(planDaySchema, MAX_PLAN_WEEKS * DAYS_PER_WEEK),
  status: publicationSchema,
});
export type Plan = z.infer<typeof planSchema>;

/** Names a day in logs and events: `w3d5`. */
export function planDayKey({ week, day }: Pick<PlanDay, 'week' | 'day'>): string {
  return `w${week}d${day}`;
}

export function parsePlanDayKey(key: string): Pick<PlanDay, 'week' | 'day'> | null {
  const match = /^w([1-9]\d?)d([1-7])$/.exec(key);
  return match ? { week: Number(match[1]), day: Number(match[2]) } : null;
}

export function orderedPlanDays(plan: Plan): PlanDay[] {
  return [...plan.days].sort((first, second) => first.week - second.week || first.day - second.day);
}

export function planWeekOf(plan: Plan, week: number): PlanWeek {
  const written = plan.weekNotes.find((entry) => entry.week === week);
  return written ?? { week, note: '', lighter: false, extraWorkSec: 0 };
}

export function planPhaseOf(plan: Plan, week: number): PlanPhase | null {
  const begun = plan.phases.filter((phase) => phase.firstWeek <= week);
  return begun.sort((first, second) => second.firstWeek - first.firstWeek)[0] ?? null;
}
