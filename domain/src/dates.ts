import type { CalendarDate } from './primitives';

export const DAY_MS = 86_400_000;

// Building an Intl formatter costs far more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatterFor(timeZone: string): Intl.DateTimeFormat {
  let formatter = formatters.get(timeZone);
  if (!formatter) {
    const fields = { year: 'numeric', month: '2-digit', day: '2-digit' } as const;
    formatter = new Intl.DateTimeFormat('en-US', { timeZone, ...fields });
    formatters.set(timeZone, formatter);
  }
  return formatter;
}

/** The calendar date that a wall calendar in `timeZone` shows at `instant`. */
export function localDate(instant: Date | number | string, timeZone: string): CalendarDate {
  const [month, day, year] = formatterFor(timeZone).format(new Date(instant)).split('/');
  return `${year}-${month}-${day}`;
}

export function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

// Calendar arithmetic runs in UTC, where every day has 24 hours.

export function addDays(date: CalendarDate, days: number): CalendarDate {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** 1 for Monday through 7 for Sunday. */
export function weekdayOf(date: CalendarDate): number {
  return new Date(date).getUTCDay() || 7;
}

export function weekStartOf(date: CalendarDate): CalendarDate {
  return addDays(date, 1 - weekdayOf(date));
}

/** Every date from `from` to `to`, both included. */
export function datesInRange(from: CalendarDate, to: CalendarDate): CalendarDate[] {
  const length = Math.max(0, daysBetween(from, to) + 1);
  return Array.from({ length }, (_, offset) => addDays(from, offset));
}
