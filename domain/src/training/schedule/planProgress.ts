import { addDays } from '../../dates';
import type { CalendarDate } from '../../primitives';
import type { WithId } from '../../sync/records';
import { orderedPlanDays, planDayKey, type Plan, type PlanDay } from '../plan';
import type { Enrollment, PlanEvent } from '../records';

export type EnrollmentStatus = 'active' | 'paused' | 'completed';

export interface PlanDayProgress extends PlanDay {
  state: 'done' | 'current' | 'upcoming';
  /** A rest day that was ticked off early keeps its own date, which may be after today. */
  doneOn: CalendarDate | null;
}

export interface PlanProgress {
  enrollment: WithId<Enrollment>;
  plan: Plan;
  status: EnrollmentStatus;
  /** The last day, once the plan is completed. */
  currentWeek: number;
  currentDay: number;
  /** Null once the plan is completed. */
  current: PlanDayProgress | null;
  /** The first date that the current day belongs to: tomorrow, just after a workout. */
  currentFrom: CalendarDate;
  days: PlanDayProgress[];
  daysDone: number;
  /** A plan workout is already done today, so starting another deserves a word of advice. */
  trainedToday: boolean;
  /** When the newest event happened, or the enrolment if there is none. */
  lastChangeAt: string;
}

/** A member's plan records, with the plans that they refer to. */
export interface PlanRecords {
  plans: readonly Plan[];
  enrollments: readonly WithId<Enrollment>[];
  events: readonly PlanEvent[];
}

interface Replay {
  days: readonly PlanDay[];
  positions: ReadonlyMap<string | null, number>;
  /** One entry for each finished day, so its length is the position. */
  doneOn: (CalendarDate | null)[];
  currentFrom: CalendarDate;
  paused: boolean;
}

function finishDay(replay: Replay, date: CalendarDate): void {
  replay.doneOn.push(date);
  replay.currentFrom = addDays(date, 1);
}

function passRestDaysBefore(replay: Replay, date: CalendarDate): void {
  while (!replay.paused && replay.days[replay.doneOn.length]?.isRest && replay.currentFrom < date) {
    finishDay(replay, replay.currentFrom);
  }
}

function applyEvent(replay: Replay, event: PlanEvent): void {
  passRestDaysBefore(replay, event.date);
  if (event.kind !== 'dayDone') {
    const resumes = replay.paused && event.kind === 'resumed';
    if (resumes && event.date > replay.currentFrom) replay.currentFrom = event.date;
    replay.paused = event.kind === 'paused';
    return;
  }
  const position = replay.positions.get(event.planDay) ?? -1;
  if (position < replay.doneOn.length) return;
  // Only the current day can be done, so a gap means events that haven't arrived yet.
  while (replay.doneOn.length < position) replay.doneOn.push(null);
  const isEarlyRest = replay.days[position]?.isRest && replay.currentFrom > event.date;
  finishDay(replay, isEarlyRest ? replay.currentFrom : event.date);
}

// The tie-break makes two devices agree whatever order the events arrived in.
function compareEvents(first: PlanEvent, second: PlanEvent): number {
  const tieBreak = (event: PlanEvent): string => `${event.kind} ${event.planDay} ${event.date}`;
  return (
    Date.parse(first.at) - Date.parse(second.at) || (tieBreak(first) < tieBreak(second) ? -1 : 1)
  );
}

function progressOf(
  enrollment: WithId<Enrollment>,
  plan: Plan,
  allEvents: readonly PlanEvent[],
  today: CalendarDate,
): PlanProgress {
  const events = allEvents
    .filter((event) => event.enrollmentId === enrollment.id)
    .sort(compareEvents);
  const ordered = orderedPlanDays(plan);
  const replay: Replay = {
    days: ordered,
    positions: new Map(ordered.map((day, position) => [planDayKey(day), position])),
    doneOn: [],
    currentFrom: enrollment.startedAt,
    paused: false,
  };
  for (const event of events) applyEvent(replay, event);
  passRestDaysBefore(replay, today);

  const daysDone = replay.doneOn.length;
  const days = replay.days.map((day, index): PlanDayProgress => {
    const notDone = index === daysDone ? 'current' : 'upcoming';
    return {
      ...day,
      state: index < daysDone ? 'done' : notDone,
      doneOn: replay.doneOn[index] ?? null,
    };
  });
  const current = days[daysDone] ?? null;
  const shown = current ?? days.at(-1);
  const unfinished = replay.paused ? 'paused' : 'active';
  return {
    enrollment,
    plan,
    status: current ? unfinished : 'completed',
    currentWeek: shown?.week ?? 1,
    currentDay: shown?.day ?? 1,
    current,
    currentFrom: replay.currentFrom,
    days,
    daysDone,
    trainedToday: days.some((day) => !day.isRest && day.doneOn === today),
    lastChangeAt: events.at(-1)?.at ?? enrollment.createdAt,
  };
}

function oldestFirst(enrollments: readonly WithId<Enrollment>[]): WithId<Enrollment>[] {
  return [...enrollments].sort(
    (first, second) =>
      Date.parse(first.createdAt) - Date.parse(second.createdAt) || (first.id < second.id ? -1 : 1),
  );
}

/** Where the member stands in their newest enrolment. Null without one, or without its plan. */
export function currentPlanProgress(
  records: PlanRecords,
  today: CalendarDate,
): PlanProgress | null {
  const enrollment = oldestFirst(records.enrollments).at(-1);
  const plan = records.plans.find(({ id }) => id === enrollment?.planId);
  return enrollment && plan ? progressOf(enrollment, plan, records.events, today) : null;
}

/** Every enrolment, oldest first. Each stands where it was on the day that the next one began. */
export function everyPlanProgress(records: PlanRecords, today: CalendarDate): PlanProgress[] {
  return oldestFirst(records.enrollments).flatMap((enrollment, index, enrollments) => {
    const plan = records.plans.find(({ id }) => id === enrollment.planId);
    const until = enrollments[index + 1]?.startedAt ?? today;
    return plan ? [progressOf(enrollment, plan, records.events, until)] : [];
  });
}
