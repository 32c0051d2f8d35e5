import { describe, expect, it } from 'vitest';
import type { MealSlot } from '../meals/mealPlan';
import { indexById } from '../meals/recipe';
import type { MealState } from '../meals/resolveWeek';
import { anEater, aSlot, aState, at, following, MONDAY } from '../meals/testing/fixtures';
import type { WithId } from '../sync/records';
import { buildChecklist, tickFor } from './checklist';
import { generateShoppingList, hasPlanChanged } from './generate';
import { shoppingListSchema, type ShoppingList, type ShoppingTick } from './records';

type List = WithId<ShoppingList>;

const WEEK = { from: MONDAY, to: '2027-11-07' };
const THURSDAY = '2027-11-04';
const NEXT_MONDAY = '2027-11-08';

function listFor(state: MealState, earlier?: List, range = WEEK): List {
  const result = generateShoppingList(range, state, { lists: earlier ? [earlier] : [], now: 0 });
  if (result.status !== 'ready') throw new Error(`The list is ${result.status}.`);
  const list = { id: result.list.id, ...shoppingListSchema.parse(result.list.data) };
  expect(hasPlanChanged(list, state)).toBe(false);
  return list;
}

const on = (today: string, ...slots: MealSlot[]) => following({ [MONDAY]: slots }, { today });
const amounts = ({ items }: List) => Object.fromEntries(items.map(({ name, qty }) => [name, qty]));
const dinner = (day: number, recipeId: string, facts?: Partial<MealSlot>) =>
  aSlot(day, 'dinner', recipeId, { servings: 2, ...facts });

describe("updating Monday's list on Thursday", () => {
  const shopped = listFor(on(MONDAY, dinner(2, 'pilaf'), dinner(5, 'roast')));
  const updated = (...slots: MealSlot[]) => amounts(listFor(on(THURSDAY, ...slots), shopped));

  it('buys nothing for a dish or servings put on a day that is over', () => {
    expect(updated(dinner(2, 'dal'), dinner(5, 'roast'))).toEqual({ chicken: 300 });
    const grown = on(THURSDAY, dinner(2, 'pilaf', { servings: 9 }), dinner(5, 'roast'));
    expect(hasPlanChanged(shopped, grown)).toBe(false);
  });

  it('counts what a replaced dish has used up towards the lines that are still needed', () => {
    expect(updated(dinner(2, 'dal'), dinner(5, 'dal'))).toMatchObject({ lentils: 130 + 150 });
  });

  it('buys once for meals that traded days', () => {
    expect(updated(dinner(2, 'roast'), dinner(5, 'pilaf'))).toEqual(amounts(shopped));
  });

  it('buys no more for a dish that was pushed onto a day that is over and is cooked later', () => {
    expect(updated(dinner(2, 'roast'), dinner(5, 'pilaf'), dinner(6, 'roast'))).toEqual(
      amounts(shopped),
    );
  });

  it('buys for leftovers to come of a dish that was never shopped for', () => {
    const leftovers = dinner(4, 'dal', { servings: 4, leftoverOf: at(3, 'dinner') });
    expect(updated(dinner(3, 'dal'), leftovers)).toMatchObject({ spinach: 220 });
  });

  it('buys neither a new allergen nor its replacement for the days that are over', () => {
    const before = listFor(aState({ today: MONDAY }));
    const state = aState({ today: THURSDAY, eater: anEater({ allergens: ['milk'] }) });
    const after = amounts(listFor(state, before));
    expect(after).toMatchObject({ rice: 4 * 100 });
    expect(after).not.toHaveProperty('milk');
  });

  it("drops a new allergen that only a member's own past meal had", () => {
    const state = { ...on(THURSDAY, dinner(2, 'nuts')), eater: anEater({ allergens: ['peanut'] }) };
    expect(listFor(state, listFor(on(MONDAY, dinner(2, 'nuts')))).items).toEqual([]);
  });
});

it('takes no dish of the next week for one that was moved there', () => {
  const fortnight = { from: MONDAY, to: '2027-11-14' };
  const first = following({ [MONDAY]: [dinner(2, 'roast')], [NEXT_MONDAY]: [] }, { today: MONDAY });
  const changed = following(
    { [MONDAY]: [], [NEXT_MONDAY]: [dinner(2, 'roast')] },
    { today: THURSDAY },
  );
  const list = listFor(changed, listFor(first, undefined, fortnight), fortnight);
  expect(amounts(list)).toEqual({ chicken: 2 * 300 });
});

describe('a list whose start moves past days that are over', () => {
  const lunch = (day: number) => aSlot(day, 'lunch', 'salad');
  const weeks = {
    [MONDAY]: [lunch(1), dinner(2, 'roast'), lunch(5), dinner(5, 'pilaf')],
    [NEXT_MONDAY]: [dinner(2, 'roast'), dinner(5, 'roast')],
  };
  const remade = (earlier: List | undefined, today: string, range: typeof WEEK) =>
    listFor(following(weeks, { today }), earlier, range);
  const rowsOf = (list: List, ticks: WithId<ShoppingTick>[]) =>
    buildChecklist(list, [], indexById(ticks)).aisles.flatMap(({ rows }) => rows);
  const tickAll = (list: List) =>
    rowsOf(list, [])
      .map((row) => tickFor(row, list.id, true))
      .map(({ id, data }) => ({ id, ...data }));
  const leftToBuy = (list: List, ticks: WithId<ShoppingTick>[]) =>
    rowsOf(list, ticks).flatMap(({ name, qty, checked, extraQty }) =>
      checked && extraQty === 0 ? [] : `${checked ? extraQty : qty} ${name}`,
    );

  const shopped = remade(undefined, MONDAY, WEEK);
  const rolled = remade(shopped, THURSDAY, { from: THURSDAY, to: '2027-11-10' });

  it('asks again for what those days have used up, until that is ticked', () => {
    expect(amounts(rolled)).toMatchObject({ chicken: 300 });
    expect(leftToBuy(rolled, tickAll(shopped))).toEqual(['300 chicken']);
    expect(leftToBuy(rolled, tickAll(rolled))).toEqual([]);
  });

  it('does so each time that it moves on', () => {
    const further = remade(rolled, '2027-11-07', { from: '2027-11-07', to: '2027-11-13' });
    expect(leftToBuy(further, tickAll(rolled))).toEqual(['300 chicken']);
    expect(leftToBuy(further, tickAll(shopped))).toEqual(['600 chicken']);
  });

  it('asks for nothing when it only gets shorter, or moves back', () => {
    const rest = remade(shopped, THURSDAY, { ...WEEK, from: THURSDAY });
    expect(leftToBuy(rest, tickAll(shopped))).toEqual([]);
    expect(leftToBuy(remade(rolled, THURSDAY, WEEK), tickAll(shopped))).toEqual([]);
  });
});

it('follows the plan on days that were already over when the list was first made', () => {
  const first = listFor(on(THURSDAY, dinner(2, 'pilaf')));
  expect(amounts(listFor(on(THURSDAY, dinner(2, 'roast')), first))).toEqual({ chicken: 300 });
});

it('follows the plan for a list that was stored without its basis', () => {
  const stored = { ...listFor(on(MONDAY, dinner(2, 'pilaf'))), basis: undefined };
  expect(amounts(listFor(on(THURSDAY, dinner(2, 'roast')), stored))).toEqual({ chicken: 300 });
});

it('asks for no update to a list that has run out', () => {
  const list = listFor(on(MONDAY, dinner(2, 'pilaf')));
  expect(hasPlanChanged(list, on(NEXT_MONDAY, dinner(2, 'roast')))).toBe(false);
});
