import { addDays, type CalendarDate, type ListRange, weekStartOf } from '#domain';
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
