import { expect, it } from 'vitest';
import { firstRangeOf } from './setup/presets';
import { listOfWeek, weekToShop } from './weekList';

const MONDAY = '2027-01-04';
const THURSDAY = '2027-01-07';
const SATURDAY = '2027-01-09';
const SUNDAY = '2027-01-10';
const NEXT_MONDAY = '2027-01-11';

function aList(from: string, to: string, madeOn: string) {
  return { id: from, from, to, mealPlanId: null, generatedAt: `${madeOn}T09:00:00Z`, items: [] };
}

it.each([
  [THURSDAY, 7, THURSDAY],
  [THURSDAY, 2, MONDAY],
  [SUNDAY, 7, MONDAY],
  ['2027-01-02', 7, MONDAY],
])('on %s, with a meal on day %d, starts the first list on %s', (today, day, from) => {
  const dinner = {
    day,
    meal: 'dinner',
    recipeId: 'dal',
    servings: 5,
    portion: 1,
    leftoverOf: null,
  } as const;
  expect(firstRangeOf({ weekStart: MONDAY, slots: [dinner] }, today)).toEqual({ from, to: SUNDAY });
});

it('opens next week’s list in the shop once it is made', () => {
  const current = aList(MONDAY, SUNDAY, MONDAY);
  const next = aList(NEXT_MONDAY, '2027-01-17', SATURDAY);
  expect(weekToShop([current], SATURDAY)).toBe(MONDAY);
  expect(weekToShop([current, next], SATURDAY)).toBe(NEXT_MONDAY);
});

it('drops a Saturday-to-Friday list when the next Saturday comes', () => {
  const list = aList('2027-01-02', '2027-01-08', '2027-01-02');
  expect(listOfWeek([list], MONDAY, THURSDAY)).toBe(list);
  expect(listOfWeek([list], MONDAY, SATURDAY)).toBeNull();
});
