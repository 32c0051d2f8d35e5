// A tick outlives the days that it was bought for, when a list's start moves on past them.
import type { MealLibrary } from '../meals/library';
import { roundTo } from '../numbers';
import type { CalendarDate } from '../primitives';
import { listLines } from './lines';
import { lineKey } from './merge';
import type { Cooking, ShoppingList, UsedUp } from './records';

/** More than any line's amount has, and few enough to drop what subtracting leaves over. */
const DECIMALS = 6;

interface Counted {
  from: CalendarDate;
  cookings: readonly Cooking[];
}

/**
 * How much of each line the ended days before `next.from` have taken. Days that the range takes in
 * again are in the lines' own amounts once more, so their share is given back.
 */
export function usedUpBefore(
  next: Counted,
  earlier: ShoppingList | undefined,
  { library, today }: { library: MealLibrary; today?: CalendarDate },
): UsedUp[] {
  if (!earlier?.basis || !today) return [];
  const { firstMadeOn, cookings, usedUp = [] } = earlier.basis;
  const amounts = new Map(usedUp.map(({ line, qty }) => [line, qty]));

  function add(wanted: readonly Cooking[], sign: number): void {
    for (const line of listLines({ wanted: [...wanted], spent: [] }, firstMadeOn, library)) {
      amounts.set(lineKey(line), (amounts.get(lineKey(line)) ?? 0) + sign * line.buyQty);
    }
  }
  // A difference of whole lists, since the rest of a rounded-up lemon is still there.
  const addShare = (all: readonly Cooking[], before: CalendarDate, sign: number): void => {
    const isEaten = ({ use: { date } }: Cooking): boolean =>
      date >= firstMadeOn && date < today && date < before;
    if (!all.some(isEaten)) return;
    const others = all.filter((cooking) => !isEaten(cooking));
    add(all, sign);
    add(others, -sign);
  };

  addShare(cookings, next.from, 1);
  addShare(next.cookings, earlier.from, -1);
  return [...amounts]
    .map(([line, qty]) => ({ line, qty: roundTo(qty, DECIMALS) }))
    .filter(({ qty }) => qty > 0);
}
