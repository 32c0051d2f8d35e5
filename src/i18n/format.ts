import {
  type CalendarDate,
  readableLength,
  localDate,
  type UnitSystem,
  readableWeight,
} from '#domain';
import { t } from './index';

const DATE_STYLES = {
  /** Wed */
  weekday: { weekday: 'short' },
  /** Wednesday */
  weekdayLong: { weekday: 'long' },
  /** 6 Jan */
  dayMonth: { day: 'numeric', month: 'short' },
  /** Wed 6 Jan */
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Wednesday 6 January */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** 6 Jan 2027 */
  withYear: { day: 'numeric', month: 'short', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type DateStyle = keyof typeof DATE_STYLES;

const LOCALE = 'en-GB';
const dateFormats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};
const numberFormat = new Intl.NumberFormat(LOCALE, { maximumFractionDigits: 2 });

export function showDate(date: CalendarDate, style: DateStyle): string {
  // A calendar date parses as UTC midnight, so any other zone could show the day before.
  dateFormats[style] ??= new Intl.DateTimeFormat(LOCALE, {
    ...DATE_STYLES[style],
    timeZone: 'UTC',
  });
  return dateFormats[style].format(new Date(date));
}

const timeFormats: Partial<Record<string, Intl.DateTimeFormat>> = {};

export function showTime(instant: string, timeZone: string): string {
  timeFormats[timeZone] ??= new Intl.DateTimeFormat(LOCALE, { timeStyle: 'short', timeZone });
  return timeFormats[timeZone].format(new Date(instant));
}

/** The time for something that happened today, and the date for anything older. */
export function showMoment(instant: string, today: CalendarDate, timeZone: string): string {
  const date = localDate(instant, timeZone);
  if (date !== today) {
    return showDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'dayMonth' : 'withYear');
  }
  return showTime(instant, timeZone);
}

export function showNumber(value: number): string {
  return numberFormat.format(value);
}

export function showWeight(kg: number, units: UnitSystem): string {
  const value = showNumber(readableWeight(kg, units));
  return t('units.amount', { value, unit: t(`units.weight.${units}`) });
}

export function showLength(cm: number, units: UnitSystem): string {
  const value = showNumber(readableLength(cm, units));
  return t('units.amount', { value, unit: t(`units.length.${units}`) });
}
