import { datesInRange, daysBetween, weekStartOf } from '../dates';
import { isSafeRecipe } from '../meals/eater';
import type { FittedWeek } from '../meals/records';
import { resolveWeek, type MealState, type ResolvedWeek } from '../meals/resolveWeek';
import type { WithId } from '../sync/records';
import { cookingsForList } from './daysOver';
import { listLines } from './lines';
import { lineKey } from './merge';
import type { Cooking, LineUse, ListLine, ListRange, ShoppingList } from './records';
import { usedUpBefore } from './usedUp';

type Lists = readonly WithId<ShoppingList>[];

/** The list to show: the one generated last. */
export function currentList(lists: Lists): WithId<ShoppingList> | null {
  return newestFirst(lists)[0] ?? null;
}

function newestFirst(lists: Lists): WithId<ShoppingList>[] {
  return [...lists].sort(
    (first, second) =>
      Date.parse(second.generatedAt) - Date.parse(first.generatedAt) ||
      (first.id < second.id ? -1 : 1),
  );
}

function dayCount({ from, to }: ListRange): number {
  return daysBetween(from, to) + 1;
}

/** Two ranges are one shop when they share over half of the shorter one. */
export function isSameShop(first: ListRange, second: ListRange): boolean {
  const from = first.from > second.from ? first.from : second.from;
  const to = first.to < second.to ? first.to : second.to;
  return dayCount({ from, to }) * 2 > Math.min(dayCount(first), dayCount(second));
}

/**
 * Ticks hang on a list's id. So the same shop keeps its id, next week's starts unticked, and two
 * devices that make the same list offline agree on one.
 */
function listIdFor(range: ListRange, sameShop: WithId<ShoppingList> | undefined): string {
  return sameShop?.id ?? `${range.from}_${range.to}`;
}

/** `locked` opens the paywall. `missing` means that the catalogue has yet to load those recipes. */
export interface ListRefusal {
  status: 'locked' | 'missing';
  recipeIds: string[];
}

function linesFor(
  range: ListRange,
  earlier: ShoppingList | undefined,
  state: MealState,
):
  ListRefusal | { status: 'ready'; weeks: ResolvedWeek[]; cookings: Cooking[]; items: ListLine[] } {
  const { recipes } = state.library;
  const weekStarts = new Set(datesInRange(range.from, range.to).map(weekStartOf));
  const weeks = [...weekStarts].map((weekStart) => resolveWeek(weekStart, state));
  const cookings = cookingsForList(weeks, range, earlier, state);
  const recipeIds = [...new Set(cookings.wanted.map(({ use }) => use.recipeId))];

  const missing = recipeIds.filter((id) => !recipes.has(id));
  if (missing.length > 0 || recipes.size === 0) return { status: 'missing', recipeIds: missing };
  const locked = recipeIds.filter((id) => recipes.get(id)?.locked);
  if (locked.length > 0) return { status: 'locked', recipeIds: locked };
  // A list for next week may well be shopped today.
  const shoppingDay = state.today && state.today < range.from ? state.today : range.from;
  const items = listLines(cookings, shoppingDay, state.library);
  return { status: 'ready', weeks, cookings: [...cookings.wanted, ...cookings.spent], items };
}

export interface GeneratedList {
  status: 'ready';
  /** Save as the `shoppingList` record. */
  list: { id: string; data: ShoppingList };
  /** Save each as a `fittedWeek` record, which holds the coach's week as it was shopped for. */
  fittedWeeks: { id: string; data: FittedWeek }[];
}

/**
 * Makes or remakes the list for a range that `listRangeSchema` accepts, each date from its own
 * week's plan. It writes no tick or manual item, so those survive. On a refusal, save nothing.
 */
export function generateShoppingList(
  { from, to }: ListRange,
  state: MealState,
  { lists, now }: { lists: Lists; now: Date | number | string },
): GeneratedList | ListRefusal {
  const earlier = newestFirst(lists).find((list) => isSameShop(list, { from, to }));
  const result = linesFor({ from, to }, earlier, state);
  if (result.status !== 'ready') return result;

  // Later than every earlier list even on a phone whose clock is behind, so that this one shows.
  const latest = Date.parse(currentList(lists)?.generatedAt ?? '') || 0;
  const generatedAt = new Date(Math.max(new Date(now).getTime(), latest + 1)).toISOString();
  const mealPlanId = result.weeks[0]?.mealPlanId ?? null;
  const firstMadeOn = earlier?.basis?.firstMadeOn ?? state.today;
  const { cookings } = result;
  const usedUp = usedUpBefore({ from, cookings }, earlier, state);
  const basis = firstMadeOn ? { basis: { firstMadeOn, cookings, usedUp } } : {};
  return {
    status: 'ready',
    list: {
      id: listIdFor({ from, to }, earlier),
      data: { mealPlanId, from, to, generatedAt, items: result.items, ...basis },
    },
    fittedWeeks: result.weeks.flatMap(({ weekStart, fitted }) =>
      fitted ? [{ id: weekStart, data: fitted }] : [],
    ),
  };
}

function summaryOf(items: readonly ListLine[]): string {
  return items
    .map((line) => {
      const uses = line.uses.map(({ date, meal, recipeId }) => `${date} ${meal} ${recipeId}`);
      return `${lineKey(line)} ${line.qty} ${uses.join()}`;
    })
    .join('\n');
}

/** Whether regenerating would give other lines. False once it has run out, or if it can't be remade. */
export function hasPlanChanged(list: ShoppingList, state: MealState): boolean {
  if (state.today && list.to < state.today) return false;
  const result = linesFor(list, list, state);
  return result.status === 'ready' && summaryOf(result.items) !== summaryOf(list.items);
}

/** A meal still to come that the list buys for, though it is against the diet or an allergy. */
export function unsafeUseOf(
  list: ShoppingList,
  { eater, library, today }: MealState,
): LineUse | undefined {
  return list.items
    .flatMap(({ uses }) => uses)
    .find(({ date, recipeId }) => {
      const recipe = library.recipes.get(recipeId);
      return date >= (today ?? date) && recipe !== undefined && !isSafeRecipe(recipe, eater);
    });
}
