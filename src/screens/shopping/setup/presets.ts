import {
  addDays,
  type CalendarDate,
  cookingsInRange,
  type ListRange,
  type ResolvedWeek,
  weekStartOf,
} from '#domain';
import { wholeWeek } from '../weekList';

interface Preset {
  name: 'week' | 'rest' | 'sevenDays' | 'weekAfter';
  range: ListRange;
}

/** The usual shops for the week of `monday`. Once it is under way, some start today. */
export function presetsFor(monday: CalendarDate, today: CalendarDate): Preset[] {
  const week = wholeWeek(monday);
  const fromToday: Preset[] = [
    { name: 'rest', range: { from: today, to: week.to } },
    { name: 'sevenDays', range: { from: today, to: addDays(today, 6) } },
  ];
  const isUnderWay = weekStartOf(today) === monday && today > monday;
  return [
    { name: 'week', range: week },
    ...(isUnderWay ? fromToday : []),
    { name: 'weekAfter', range: wholeWeek(addDays(monday, 7)) },
  ];
}

/** What a week's first list covers: no day that is over, unless that would leave one day or no meal. */
export function firstRangeOf(
  week: Pick<ResolvedWeek, 'weekStart' | 'slots'>,
  today: CalendarDate,
): ListRange {
  const whole = wholeWeek(week.weekStart);
  const rest = { from: today, to: whole.to };
  const isWorthAShop =
    today > whole.from && today < whole.to && cookingsInRange([week], rest).length > 0;
  return isWorthAShop ? rest : whole;
}
