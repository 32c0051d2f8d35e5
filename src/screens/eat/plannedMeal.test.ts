import { expect, it } from 'vitest';
import { resolveWeek } from '#domain';
import { aSlot, at, following, MONDAY } from '../../../domain/src/meals/testing/fixtures';
import { plannedMealAt } from './plannedMeal';

it('names the meal, and not the day, for leftovers eaten on the day they are cooked', () => {
  const slots = [
    aSlot(7, 'lunch', 'dal'),
    aSlot(7, 'dinner', 'dal', { leftoverOf: at(7, 'lunch') }),
  ];
  const state = following({ [MONDAY]: slots });
  const week = resolveWeek(MONDAY, state);
  expect(slots.map((slot) => plannedMealAt(slot, week, state)?.batchNote)).toEqual([
    'Cook 2 servings, some for dinner',
    'Leftovers from lunch',
  ]);
});
