import {
  addDays,
  type CalendarDate,
  currentList,
  type ListRange,
  type ShoppingList,
  type WithId,
} from '#domain';

export function wholeWeek(monday: CalendarDate): ListRange {
  return { from: monday, to: addDays(monday, 6) };
}

export function touchesWeek({ from, to }: ListRange, monday: CalendarDate): boolean {
  return from <= wholeWeek(monday).to && to >= monday;
}

/** The newest list that covers any day of the week. */
export function listOfWeek(
  lists: readonly WithId<ShoppingList>[],
  monday: CalendarDate,
): WithId<ShoppingList> | null {
  return currentList(lists.filter((list) => touchesWeek(list, monday)));
}
