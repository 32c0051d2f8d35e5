import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { indexById } from '../meals/recipe';
import { addDays } from '../dates';
import { isSamePlace, relinkLeftovers } from '../meals/leftovers';
import { WEEK_PLACES, type MealSlot } from '../meals/mealPlan';
import type { MealState } from '../meals/resolveWeek';
import { scaleQuantity } from '../meals/scaling';
import {
  aLibrary,
  anEater,
  aSlot,
  aState,
  at,
  following,
  MONDAY,
  RECIPES,
} from '../meals/testing/fixtures';
import type { WithId } from '../sync/records';
import { buildChecklist, tickFor, type Checklist, type ChecklistRow } from './checklist';
import { currentList, generateShoppingList, hasPlanChanged, unsafeUseOf } from './generate';
import { mergeIngredients } from './merge';
import {
  listRangeSchema,
  manualItemSchema,
  shoppingListSchema,
  type ShoppingList,
} from './records';
import { shelfMeasure } from './shelfMeasure';

type List = WithId<ShoppingList>;

const WEEK = { from: MONDAY, to: '2027-11-07' };
const NEXT_WEEK = { from: '2027-11-08', to: '2027-11-14' };

function generate(state: MealState, range = WEEK, lists: List[] = []): List {
  const result = generateShoppingList(range, state, { lists, now: '2027-10-31T10:00:00Z' });
  if (result.status !== 'ready') throw new Error(`The list is ${result.status}.`);
  return { id: result.list.id, ...shoppingListSchema.parse(result.list.data) };
}

const planOf = (...slots: MealSlot[]) => following({ [MONDAY]: slots });
const lineOf = (list: List, name: string) => list.items.find((line) => line.name === name);

function rowOf({ aisles }: Checklist, name: string): ChecklistRow {
  const row = aisles.flatMap(({ rows }) => rows).find((other) => other.name === name);
  if (!row) throw new Error(`The list has no ${name}.`);
  return row;
}

function ticked(list: List, row: ChecklistRow) {
  const { id, data } = tickFor(row, list.id, true);
  return { id, ...data };
}

describe('mergeIngredients', () => {
  const amount = (name: string, qty: number, unit: string) => ({ name, qty, unit });

  it('merges by lower-case name, free of float noise', () => {
    const oats = [amount('Oats', 50, 'g'), amount('oats', 50, 'g'), amount('OATS ', 40, 'g')];
    expect(mergeIngredients(oats)).toEqual([amount('oats', 140, 'g')]);
    expect(mergeIngredients([amount('salt', 0.1, 'tsp'), amount('salt', 0.2, 'tsp')])[0]?.qty).toBe(
      0.3,
    );
  });

  it('keeps another unit on its own line', () => {
    const milk = [amount('milk', 1, 'cup'), amount('milk', 1, 'cup'), amount('milk', 200, 'ml')];
    expect(mergeIngredients(milk)).toEqual([amount('milk', 2, 'cup'), amount('milk', 200, 'ml')]);
  });
});

describe('generateShoppingList', () => {
  it('has one line of 2 cup for two slots with a cup of milk each', () => {
    const list = generate(
      planOf(aSlot(1, 'breakfast', 'porridge'), aSlot(2, 'breakfast', 'porridge')),
    );
    expect(lineOf(list, 'milk')).toMatchObject({ qty: 2, buyQty: 2, unit: 'cup', aisle: 'dairy' });
  });

  it("scales to the slot's servings and the member's portion", () => {
    const rice = (facts: Partial<MealSlot>) =>
      lineOf(generate(planOf(aSlot(1, 'dinner', 'pilaf', facts))), 'rice')?.qty;
    expect([rice({ servings: 6 }), rice({ servings: 3, portion: 2 })]).toEqual([450, 300]);
  });

  it.each([
    [3, 1, 0.99, 1],
    [3, 2, 2.01, 2],
    [4, 1, 1.32, 2],
  ])('buys whole lemons for %d slots of %d', (count, servings, qty, buyQty) => {
    const slots = [1, 2, 3, 4]
      .slice(0, count)
      .map((day) => aSlot(day, 'lunch', 'salad', { servings }));
    expect(lineOf(generate(planOf(...slots)), 'lemon')).toMatchObject({ qty, buyQty });
  });

  it('buys leftovers once, for the day they are cooked', () => {
    const leftovers = aSlot(2, 'lunch', 'dal', { leftoverOf: at(1, 'dinner') });
    const state = planOf(aSlot(1, 'dinner', 'dal'), leftovers);
    const uses = [{ date: MONDAY, meal: 'dinner', recipeId: 'dal' }];
    const monday = generate(state, { from: MONDAY, to: MONDAY });
    expect(lineOf(monday, 'lentils')).toMatchObject({ qty: 150, uses });
    expect(generate(state, { ...WEEK, from: '2027-11-02' }).items).toEqual([]);
  });

  it('buys for a batch just what its recipe shows', () => {
    const leftovers = aSlot(2, 'lunch', 'dal', {
      servings: 5,
      portion: 0.75,
      leftoverOf: at(1, 'dinner'),
    });
    const list = generate(planOf(aSlot(1, 'dinner', 'dal', { servings: 5 }), leftovers));
    expect(lineOf(list, 'lentils')?.buyQty).toBe(scaleQuantity(300, 9.75, 4));
  });

  it('covers each day once across weeks and a change of the clocks', () => {
    const everyDay = [1, 2, 3, 4, 5, 6, 7].map((day) => aSlot(day, 'snack', 'nuts'));
    const list = generate(following({ [MONDAY]: everyDay }), {
      from: '2027-11-06',
      to: '2027-11-09',
    });
    const dates = lineOf(list, 'peanuts')?.uses.map(({ date }) => date);
    expect(dates).toEqual(['2027-11-06', '2027-11-07', '2027-11-08', '2027-11-09']);
    expect(list.mealPlanId).toBe(`plan-${MONDAY}`);
  });

  it('marks raw meat that is needed more than two days on', () => {
    const isMarked = (day: number) =>
      lineOf(generate(planOf(aSlot(day, 'dinner', 'roast'))), 'chicken')?.freezeOrBuyLater;
    expect([isMarked(3), isMarked(4)]).toEqual([false, true]);
  });

  it('counts those days from today when the list is made ahead', () => {
    const onSaturday = { ...planOf(aSlot(2, 'dinner', 'roast')), today: '2027-10-30' };
    expect(lineOf(generate(onSaturday), 'chicken')?.freezeOrBuyLater).toBe(true);
  });

  it('tells when it buys for a meal to come that an allergy rules out', () => {
    const state = planOf(aSlot(2, 'snack', 'nuts'));
    const list = generate(state);
    const allergic = { ...state, eater: anEater({ allergens: ['peanut'] }) };
    const later = { ...allergic, today: '2027-11-03' };
    const warnings = [state, allergic, later].map((now) => unsafeUseOf(list, now)?.recipeId);
    expect(warnings).toEqual([undefined, 'nuts', undefined]);
  });

  it("holds the coach's weeks that it covers", () => {
    const range = { from: '2027-11-06', to: '2027-11-09' };
    const result = generateShoppingList(range, aState(), { lists: [], now: 0 });
    expect(result).toMatchObject({ fittedWeeks: [{ id: MONDAY }, { id: NEXT_WEEK.from }] });
  });

  it('refuses locked and unloaded recipes rather than make a short list', () => {
    const recipes = RECIPES.map((recipe) =>
      recipe.id === 'nuts' ? { ...recipe, ingredients: [], locked: true as const } : recipe,
    );
    const attempt = (state: MealState) => generateShoppingList(WEEK, state, { lists: [], now: 0 });
    const locked = aState({ library: aLibrary({ recipes }) });
    expect(attempt(locked)).toEqual({ status: 'locked', recipeIds: ['nuts'] });
    expect(attempt(planOf(aSlot(1, 'lunch', 'new')))).toEqual({
      status: 'missing',
      recipeIds: ['new'],
    });
    expect(hasPlanChanged(generate(aState()), locked)).toBe(false);
  });

  it('accepts a range of 1 to 28 days', () => {
    const accepts = (to: string) => listRangeSchema.safeParse({ from: MONDAY, to }).success;
    const ends = ['2027-10-31', MONDAY, '2027-11-28', '2027-11-29'];
    expect(ends.map(accepts)).toEqual([false, true, true, false]);
  });

  it('equals the sum of its batches for any plans and range', () => {
    const place = fc.constantFrom(...WEEK_PLACES);
    const slot = fc.record({
      recipeId: fc.constantFrom(...RECIPES.map(({ id }) => id)),
      servings: fc.integer({ min: 1, max: 16 }),
      portion: fc.constantFrom(0.5, 0.75, 1, 1.25, 2),
      leftoverOf: fc.option(fc.constantFrom(at(1, 'dinner'), at(4, 'dinner')), { freq: 2 }),
    });
    const week = fc
      .uniqueArray(fc.tuple(place, slot), {
        selector: ([where]) => where,
        maxLength: 28,
        size: 'max',
      })
      .map((slots) =>
        relinkLeftovers(
          slots.map(([where, facts]) => ({ ...where, ...facts })),
          aLibrary(),
        ),
      );

    const property = fc.property(
      week,
      week,
      fc.nat(13),
      fc.nat(13),
      (first, second, one, other) => {
        const [start, end] = [Math.min(one, other), Math.max(one, other)];
        const expected = new Map<string, number>();
        [first, second].forEach((slots, weekIndex) => {
          for (const { day, meal, recipeId } of slots.filter(({ leftoverOf }) => !leftoverOf)) {
            const offset = weekIndex * 7 + day - 1;
            const servings = slots
              .filter((eaten) => isSamePlace(eaten.leftoverOf ?? eaten, { day, meal }))
              .reduce((sum, eaten) => sum + eaten.servings - 1 + eaten.portion, 0);
            const recipe = RECIPES.find(({ id }) => id === recipeId);
            if (!recipe || offset < start || offset > end) continue;
            for (const { name, qty } of recipe.ingredients) {
              const scaled = scaleQuantity(qty, servings, recipe.baseServings);
              expected.set(name, (expected.get(name) ?? 0) + scaled);
            }
          }
        });
        const state = following({ [MONDAY]: first, [NEXT_WEEK.from]: second });
        const { items } = generate(state, {
          from: addDays(MONDAY, start),
          to: addDays(MONDAY, end),
        });
        expect(items.map(({ name }) => name)).toEqual([...expected.keys()].sort());
        for (const { name, qty } of items) expect(qty).toBeCloseTo(expected.get(name) ?? 0, 8);
      },
    );
    fc.assert(property, { seed: 4, numRuns: 200 });
  });
});

describe('shelfMeasure', () => {
  it.each([
    [89, 'clove', 3, { qty: 9, unit: 'bulb' }],
    [55.25, 'tbsp', 5, { qty: 280, unit: 'g' }],
    [10, 'cup', 245, { qty: 2400, unit: 'ml' }],
    [2, 'cup', 245, null],
    [0.75, 'cup', 245, { qty: 180, unit: 'ml' }],
    [14, 'tsp', 2, null],
    [900, 'g', 1, null],
  ] as const)('puts %d %s as a shop sells it', (qty, unit, gramsPerUnit, measure) => {
    expect(shelfMeasure(qty, { name: 'food', unit, gramsPerUnit })).toEqual(measure);
  });

  it('measures oil as its bottle does', () => {
    const oil = { name: 'olive oil', unit: 'tbsp', gramsPerUnit: 13.5 } as const;
    expect(shelfMeasure(20, oil)).toEqual({ qty: 300, unit: 'ml' });
  });
});

describe('regenerating', () => {
  const dal = aSlot(1, 'dinner', 'dal', { servings: 4 });
  const before = planOf(dal, aSlot(2, 'dinner', 'roast'));
  const list = generate(before);
  const typed = { name: '5 spice powder', qty: null, unit: '', aisle: 'pantry' };
  const manualItems = [{ id: 'spice', ...manualItemSchema.parse(typed) }];
  const checklist = buildChecklist(list, manualItems, new Map());
  const ticks = [ticked(list, rowOf(checklist, 'spinach'))];

  it('groups by aisle, with staples apart', () => {
    expect(checklist.aisles.map(({ aisle }) => aisle)).toEqual(['produce', 'protein', 'pantry']);
    expect(checklist.staples).toMatchObject([{ name: 'salt', qty: 0.75 }]);
    expect(buildChecklist(list, manualItems, indexById(ticks))).toMatchObject({
      checkedCount: 1,
      totalCount: 4,
    });
  });

  it('notices a swap, and keeps ticks and manual items through regenerating twice', () => {
    const after = planOf(dal, aSlot(2, 'dinner', 'pilaf'));
    expect([hasPlanChanged(list, before), hasPlanChanged(list, after)]).toEqual([false, true]);
    const twice = generate(after, WEEK, [generate(after, WEEK, [list])]);
    const rows = buildChecklist(twice, manualItems, indexById(ticks));
    expect(rowOf(rows, 'spinach')).toMatchObject({ checked: true, extraQty: 0 });
    expect(rowOf(rows, '5 spice powder')).toMatchObject({ manual: true, qty: null });
    expect(lineOf(twice, 'chicken')).toBeUndefined();
  });

  it('marks the extra on a ticked line that has grown, until it is ticked again', () => {
    const grown = generate(planOf({ ...dal, servings: 6 }), WEEK, [list]);
    const row = rowOf(buildChecklist(grown, [], indexById(ticks)), 'spinach');
    expect(row).toMatchObject({ checked: true, qty: 330, extraQty: 110 });
    expect(
      rowOf(buildChecklist(grown, [], indexById([ticked(grown, row)])), 'spinach').extraQty,
    ).toBe(0);
  });

  it('keeps ticks for a shifted range, and starts the next week afresh', () => {
    expect(generate(before, { from: '2027-11-03', to: '2027-11-09' }, [list]).id).toBe(list.id);
    const next = generate(before, { ...NEXT_WEEK, from: WEEK.to }, [list]);
    expect(currentList([list, next])).toBe(next);
    expect(buildChecklist(next, [], indexById(ticks)).checkedCount).toBe(0);
  });

  it('carries a manual item to the next list unless it was bought', () => {
    const next = generate(before, NEXT_WEEK, [list]);
    const bought = [ticked(list, rowOf(checklist, '5 spice powder'))];
    const count = (tickRecords: typeof bought) =>
      buildChecklist(next, manualItems, indexById(tickRecords)).totalCount;
    expect(count([]) - count(bought)).toBe(1);
    expect(buildChecklist(null, manualItems, new Map()).totalCount).toBe(1);
  });

  it('lets two devices that made the same list offline share their ticks', () => {
    const other = generate(before);
    const both = [...ticks, ticked(other, rowOf(buildChecklist(other, [], new Map()), 'chicken'))];
    expect(buildChecklist(list, [], indexById(both)).checkedCount).toBe(2);
  });
});
