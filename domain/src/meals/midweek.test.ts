import { expect, it } from 'vitest';
import { slotAt } from './leftovers';
import { moveSlot } from './planner';
import { rankRecipes } from './rankRecipes';
import { fittedWeekSchema } from './records';
import { refittedWeek, resolveWeek } from './resolveWeek';
import { shortfallsFrom } from './shortfalls';
import { aCoachWeek, aLibrary, anEater, aSlot, aState, at, MONDAY } from './testing/fixtures';

const batchOf = (recipeId: string, leftoverDays: number[]) => [
  aSlot(3, 'dinner', recipeId),
  ...leftoverDays.map((day) => aSlot(day, 'dinner', recipeId, { leftoverOf: at(3, 'dinner') })),
];

it('fits a week again from today, keeping what has been cooked and assuming nothing else', () => {
  const held = { coachWeekId: 'first', slots: batchOf('roast', [4]), changes: [], fittedTo: 'old' };
  const state = aState({
    library: aLibrary({ coachWeeks: [aCoachWeek('first', { slots: batchOf('dal', [4, 5]) })] }),
    fittedWeeks: [{ id: MONDAY, ...held }],
    today: '2027-11-04',
  });
  const refitted = fittedWeekSchema.parse(refittedWeek(MONDAY, state));
  const week = resolveWeek(MONDAY, { ...state, fittedWeeks: [{ id: MONDAY, ...refitted }] });
  expect(week.slots.slice(0, 2)).toEqual(held.slots);
  expect(slotAt(week.slots, at(5, 'dinner'))).toMatchObject({ recipeId: 'dal', leftoverOf: null });
  expect(week.canRefit).toBe(false);
  expect(refittedWeek(MONDAY, { ...state, today: MONDAY })).toBeNull();
});

it('leaves no leftovers of a dish that a missed meal pushes onto a day that is over', () => {
  const slots = [aSlot(2, 'dinner', 'roast'), ...batchOf('dal', [4])];
  const sourceOfThursday = (from: number, to: number) =>
    moveSlot(slots, at(from, 'dinner'), at(to, 'dinner'), aLibrary(), 3).at(-1)?.leftoverOf;
  expect(sourceOfThursday(2, 3)).toBeNull();
  // Moved there by the member, it was cooked there.
  expect(sourceOfThursday(3, 2)).toEqual(at(2, 'dinner'));
});

it('cooks a missed meal where it is moved to, though its leftovers were missed too', () => {
  const moved = moveSlot(batchOf('dal', [4, 5]), at(3, 'dinner'), at(5, 'lunch'), aLibrary(), 5);
  expect(moved.map(({ leftoverOf }) => leftoverOf)).toEqual([null, null, at(5, 'lunch')]);
});

it('warns of no day that is over', () => {
  const protein = { code: 'protein', actual: 80, limit: 120 } as const;
  expect(
    shortfallsFrom(4, [
      { code: 'emptySlots', places: [at(1, 'lunch')] },
      { code: 'kcalUnder', days: [3, 4] },
      { code: 'cookingTime', days: [2] },
      protein,
    ]),
  ).toEqual([{ code: 'kcalUnder', days: [4] }, protein]);
});

it('counts a food as new once the meals that needed it are over', () => {
  const newFoodsFrom = (day: number) =>
    rankRecipes(batchOf('dal', [4]), at(5, 'dinner'), anEater(), aLibrary(), day).find(
      ({ recipe }) => recipe.id === 'pilaf',
    )?.extraLines;
  expect([newFoodsFrom(3), newFoodsFrom(4)]).toEqual([1, 2]);
});
