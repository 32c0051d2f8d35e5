import {
  addDays,
  type CalendarDate,
  currentList,
  type ListRange,
  type ShoppingList,
  weekStartOf,
  type WithId,
} from '#domain';

type Lists = readonly WithId<ShoppingList>[];

export function wholeWeek(monday: CalendarDate): ListRange {
  return { from: monday, to: addDays(monday, 6) };
}

export function touchesWeek({ from, to }: ListRange, monday: CalendarDate): boolean {
  return from <= wholeWeek(monday).to && to >= monday;
}

/** The newest list that covers any day of the week, but for last week's shop once it has run out. */
export function listOfWeek(
  lists: Lists,
  monday: CalendarDate,
  today: CalendarDate,
): WithId<ShoppingList> | null {
  const hasRunOut = ({ from, to }: ListRange): boolean =>
    weekStartOf(today) === monday && from < monday && to < today;
  return currentList(lists.filter((list) => touchesWeek(list, monday) && !hasRunOut(list)));
}

/** This week, or the next when its list is the one that was made last. */
export function weekToShop(lists: Lists, today: CalendarDate): CalendarDate {
  const monday = weekStartOf(today);
  const next = addDays(monday, 7);
  const newest = currentList(
    lists.filter(({ from, to }) => to >= today && weekStartOf(from) <= next),
  );
  return newest && newest.from >= next ? next : monday;
}
