import type { ZodSafeParseResult } from 'zod';
import {
  type Plan,
  type PlanDay,
  type PlanPhase,
  planSchema,
  type PlanWeek,
  planWeekOf,
  WEEK_DAYS,
} from '#domain';
import { readNumber } from '@/i18n/validation';
import { numberAsText, requiredNumber, type Typed } from '../editor/typedText';

export type PhaseForm = Typed<PlanPhase, 'firstWeek'>;

/** A day without a workout is a rest day. */
export type PlanWeekForm = Omit<Typed<PlanWeek, 'extraWorkSec'>, 'week'> & {
  days: Pick<PlanDay, 'workoutId' | 'note'>[];
};

export type PlanForm = Pick<Plan, 'id' | 'title' | 'summary' | 'goal'> & {
  phases: PhaseForm[];
  weeks: PlanWeekForm[];
};

export function blankPlan(id: string): PlanForm {
  const days = WEEK_DAYS.map(() => ({ workoutId: null, note: '' }));
  const week = { note: '', lighter: false, extraWorkSec: '0', days };
  return { id, title: '', summary: '', goal: 'strength', phases: [], weeks: [week] };
}

function planWeekAsForm(plan: Plan, week: number): PlanWeekForm {
  const { note, lighter, extraWorkSec } = planWeekOf(plan, week);
  const days = WEEK_DAYS.map((day) => {
    const written = plan.days.find((other) => other.week === week && other.day === day);
    return { workoutId: written?.workoutId ?? null, note: written?.note ?? '' };
  });
  return { note, lighter, extraWorkSec: numberAsText(extraWorkSec), days };
}

export function planAsForm(plan: Plan): PlanForm {
  const { id, title, summary, goal } = plan;
  return {
    ...{ id, title, summary, goal },
    phases: plan.phases.map((phase) => ({ ...phase, firstWeek: numberAsText(phase.firstWeek) })),
    weeks: Array.from({ length: plan.weeks }, (_, index) => planWeekAsForm(plan, index + 1)),
  };
}

export function readPlan({ weeks, phases, ...plan }: PlanForm): ZodSafeParseResult<Plan> {
  return planSchema.safeParse({
    ...plan,
    status: 'draft',
    weeks: weeks.length,
    phases: phases.map((phase) => ({ ...phase, firstWeek: requiredNumber(phase.firstWeek) })),
    weekNotes: weeks.map((week, index) => ({
      ...week,
      week: index + 1,
      extraWorkSec: readNumber(week.extraWorkSec) ?? 0,
    })),
    days: weeks.flatMap(({ days }, weekIndex) =>
      days.map((day, dayIndex) => ({
        ...day,
        week: weekIndex + 1,
        day: dayIndex + 1,
        isRest: day.workoutId === null,
      })),
    ),
  });
}
