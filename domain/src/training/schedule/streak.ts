import { addDays, daysBetween } from '../../dates';
import type { CalendarDate } from '../../primitives';
import type { SessionLog } from '../records';
import { everyPlanProgress, type PlanRecords } from './planProgress';

/** Longer than any gap that a plan leaves between two workouts. */
const BREAK_DAYS = 5;

export interface TrainingStreak {
  current: number;
  longest: number;
  /** Today already counts. */
  includesToday: boolean;
  /** Every date up to today with a log or a completed rest day. */
  dates: ReadonlySet<CalendarDate>;
}

/** Consecutive days with a log or a completed rest day. Today can't break it until it is over. */
export function trainingStreak(
  records: PlanRecords & { logs: readonly Pick<SessionLog, 'date'>[] },
  today: CalendarDate,
): TrainingStreak {
  const restDates = everyPlanProgress(records, today)
    .flatMap(({ days }) => days)
    .flatMap((day) => (day.isRest && day.doneOn ? [day.doneOn] : []));
  const credited = [...records.logs.map((log) => log.date), ...restDates];
  const dates = new Set(credited.filter((date) => date <= today).sort());

  const runEndingOn = new Map<CalendarDate, number>();
  let [run, previous] = [0, today];
  for (const date of dates) {
    run = daysBetween(previous, date) === 1 ? run + 1 : 1;
    runEndingOn.set(date, run);
    previous = date;
  }
  return {
    current: runEndingOn.get(today) ?? runEndingOn.get(addDays(today, -1)) ?? 0,
    longest: Math.max(0, ...runEndingOn.values()),
    includesToday: dates.has(today),
    dates,
  };
}

/** Whether the member has trained before, but not lately. `trainedOn` is oldest first. */
export function isBackFromBreak(trainedOn: readonly CalendarDate[], today: CalendarDate): boolean {
  return daysBetween(trainedOn.at(-1) ?? today, today) >= BREAK_DAYS;
}
