import { describe, expect, it } from 'vitest';
import type { MealSlot } from '../meals/mealPlan';
import type { MealState } from '../meals/resolveWeek';
import { anEater, aSlot, aState, at, following, MONDAY } from '../meals/testing/fixtures';
import type { WithId } from '../sync/records';
import { generateShoppingList, hasPlanChanged } from './generate';
import { shoppingListSchema, type ShoppingList } from './records';

type List = WithId<ShoppingList>;

const WEEK = { from: MONDAY, to: '2027-11-07' };
const THURSDAY = '2027-11-04';

function listFor(state: MealState, earlier?: List): List {
  const result = generateShoppingList(WEEK, state, { lists: earlier ? [earlier] : [], now: 0 });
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
  expect(hasPlanChanged(list, on('2027-11-08', dinner(2, 'roast')))).toBe(false);
});
