import { localDate } from '../../dates';
import { planDayKey } from '../plan';
import type { Enrollment, PlanEvent, SessionLog } from '../records';
import type { PlanProgress } from './planProgress';

// Each function returns the data of one record, to be saved under a new id, or null when the
// action doesn't apply. Saving the same action twice does no harm.

export interface MemberMoment {
  /** Milliseconds since the epoch. */
  now: number;
  timeZone: string;
}

/** Keeps records in the order they were made, even on a phone whose clock has gone back. */
function instantAfter(earlier: readonly string[], now: number): string {
  return new Date(Math.max(now, ...earlier.map((at) => Date.parse(at) + 1))).toISOString();
}

function planEvent(
  progress: PlanProgress,
  kind: PlanEvent['kind'],
  { now, timeZone }: MemberMoment,
): PlanEvent {
  return {
    enrollmentId: progress.enrollment.id,
    kind,
    planDay: kind === 'dayDone' && progress.current ? planDayKey(progress.current) : null,
    date: localDate(now, timeZone),
    at: instantAfter([progress.lastChangeAt], now),
  };
}

/** Starts, restarts or switches plan. Earlier enrolments stay as history. */
export function newEnrollment(
  planId: string,
  enrollments: readonly Enrollment[],
  { now, timeZone }: MemberMoment,
): Enrollment {
  const earlier = enrollments.map(({ createdAt }) => createdAt);
  return { planId, startedAt: localDate(now, timeZone), createdAt: instantAfter(earlier, now) };
}

export function pauseEvent(progress: PlanProgress, moment: MemberMoment): PlanEvent | null {
  return progress.status === 'active' ? planEvent(progress, 'paused', moment) : null;
}

export function resumeEvent(progress: PlanProgress, moment: MemberMoment): PlanEvent | null {
  return progress.status === 'paused' ? planEvent(progress, 'resumed', moment) : null;
}

export function restDoneEvent(progress: PlanProgress, moment: MemberMoment): PlanEvent | null {
  const isResting = progress.status === 'active' && progress.current?.isRest;
  return isResting ? planEvent(progress, 'dayDone', moment) : null;
}

/** Save it with a new log. Only a log of the current day of an active enrolment advances the plan. */
export function workoutDoneEvent(
  progress: PlanProgress | null,
  log: Pick<SessionLog, 'enrollmentId' | 'planDay' | 'date' | 'completedAt'>,
): PlanEvent | null {
  if (progress?.status !== 'active' || !progress.current || progress.current.isRest) return null;
  const { enrollmentId, planDay, date, completedAt } = log;
  if (enrollmentId !== progress.enrollment.id || planDay !== planDayKey(progress.current))
    return null;
  const at = instantAfter([progress.lastChangeAt], Date.parse(completedAt));
  return { enrollmentId, kind: 'dayDone', planDay, date, at };
}
