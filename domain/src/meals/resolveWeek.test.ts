import { describe, expect, it } from 'vitest';
import { localDate } from '../dates';
import type { Eater } from './eater';
import { slotAt } from './leftovers';
import { coachWeekFor } from './library';
import { fittedWeekSchema } from './records';
import { resolveWeek, type MealState } from './resolveWeek';
import {
  aCoachWeek,
  aLibrary,
  anEater,
  aSlot,
  aState,
  at,
  following,
  MONDAY,
  RECIPES,
} from './testing/fixtures';
import { dayTotals } from './totals';

const targets = { kcal: 2500, proteinG: 120 };

function weekFor(eater: Partial<Eater>, state: Partial<MealState> = {}) {
  return resolveWeek(MONDAY, aState({ eater: anEater(eater), ...state }));
}

describe('coachWeekFor', () => {
  const coachWeeks = [
    aCoachWeek('second', { rotation: 2 }),
    aCoachWeek('first'),
    aCoachWeek('dated', { rotation: null, weekStart: MONDAY }),
    aCoachWeek('draft', { status: 'draft', weekStart: '2027-11-08' }),
    { ...aCoachWeek('withdrawn', { weekStart: '2027-11-15' }), withdrawn: true as const },
  ];

  it('prefers a dated week, and rotates on any other date', () => {
    const dates = ['2027-11-07', '2027-11-08', '2027-11-15', '2023-12-31', '2024-01-01'];
    const ids = dates.map((date) => coachWeekFor(date, aLibrary({ coachWeeks }))?.id);
    expect(ids).toEqual(['dated', 'second', 'first', 'second', 'first']);
  });

  it('gives an empty week before anything is loaded', () => {
    const library = aLibrary({ coachWeeks: [], recipes: [] });
    expect(weekFor({ targets }, { library })).toMatchObject({ kind: 'none', slots: [] });
  });
});

describe("the coach's week", () => {
  it('changes only the servings without a target, or with fitting off', () => {
    const planned = aCoachWeek('first').slots.map((slot) => ({ ...slot, servings: 4 }));
    expect(weekFor({ householdSize: 4 })).toMatchObject({ slots: planned, changes: [] });
    expect(weekFor({ householdSize: 4, targets, fitToGoal: false }).slots).toEqual(planned);
  });

  it("sizes the member's own plate to the target", () => {
    const { slots, shortfalls } = weekFor({ targets, householdSize: 4 });
    expect(Math.abs(dayTotals(slots, 1, aLibrary()).kcal - 2500)).toBeLessThan(125);
    expect(slots.every(({ servings }) => servings === 4)).toBe(true);
    expect(shortfalls).toEqual([]);
  });

  it.each([
    [{ dietPref: 'vegan' }, 'diet'],
    [{ allergens: ['gluten'] }, 'allergen'],
    [{ dislikedFoodIds: ['oats'] }, 'dislike'],
  ] as [Partial<Eater>, string][])('replaces what %j rules out, and says why', (eater, reason) => {
    const change = { fromRecipeId: 'porridge', toRecipeId: 'congee', reason };
    expect(weekFor(eater).changes[0]).toEqual({ ...at(1, 'breakfast'), ...change });
  });

  it('replaces a withdrawn recipe', () => {
    const recipes = RECIPES.map((recipe) =>
      recipe.id === 'porridge' ? { ...recipe, withdrawn: true as const } : recipe,
    );
    expect(weekFor({}, { library: aLibrary({ recipes }) }).changes[0]?.reason).toBe('unavailable');
  });

  it('leaves a slot empty when no recipe is safe, but not for a dislike', () => {
    const allergic = weekFor({ allergens: ['peanut'] });
    expect(slotAt(allergic.slots, at(1, 'snack'))).toBeUndefined();
    expect(allergic.changes[0]).toMatchObject({ toRecipeId: null, reason: 'allergen' });
    expect(allergic.shortfalls[0]?.code).toBe('emptySlots');

    const fussy = weekFor({ dislikedFoodIds: ['peanuts'] });
    expect(fussy.conflicts[0]).toMatchObject({ meal: 'snack', reason: 'dislike' });
  });

  it('says when the targets are out of reach', () => {
    const { shortfalls } = weekFor({ targets: { kcal: 5000, proteinG: 300 } });
    expect(shortfalls.map(({ code }) => code)).toEqual(['kcalUnder', 'protein']);
  });
});

describe('a week that was shopped for', () => {
  const shopped = weekFor({ targets });
  const fittedWeeks = [{ id: MONDAY, ...fittedWeekSchema.parse(shopped.fitted) }];

  it("holds against new targets, tastes and coach's weeks, and offers to refit", () => {
    expect(weekFor({ targets }, { fittedWeeks })).toMatchObject({ isHeld: true, canRefit: false });
    const library = aLibrary({ coachWeeks: [aCoachWeek('other', { slots: [] })] });
    const eater = { targets: { kcal: 1500, proteinG: 90 }, dislikedFoodIds: ['oats'] };
    const held = weekFor(eater, { fittedWeeks, library });
    expect(held).toMatchObject({ slots: shopped.slots, canRefit: true });
  });

  it('replaces only the slots that a new allergy rules out', () => {
    const { slots, changes } = weekFor({ targets, allergens: ['milk'] }, { fittedWeeks });
    const others = (week: typeof slots) => week.filter(({ meal }) => meal !== 'breakfast');
    expect(others(slots)).toEqual(others(shopped.slots));
    expect(changes.filter(({ reason }) => reason === 'allergen')).toHaveLength(7);
    expect(slots.some(({ recipeId }) => recipeId === 'porridge')).toBe(false);
  });

  it('names the dish that was shopped for, and not the coach’s that it stood in for', () => {
    const earlier = { ...at(1, 'breakfast'), fromRecipeId: 'roast', toRecipeId: 'porridge' };
    const held = { ...fittedWeeks[0], changes: [{ ...earlier, reason: 'protein' as const }] };
    const week = weekFor({ targets, allergens: ['milk'] }, { fittedWeeks: [held] });
    expect(week.changes[0]).toMatchObject({ fromRecipeId: 'porridge', reason: 'allergen' });
  });

  it('follows the household, and drops its portions when fitting is switched off', () => {
    const { slots } = weekFor({ targets, householdSize: 3, fitToGoal: false }, { fittedWeeks });
    expect(slots.every(({ servings, portion }) => servings === 3 && portion === 1)).toBe(true);
  });
});

describe('leftovers of a dish that was never cooked', () => {
  const leftoverOf = at(3, 'dinner');
  const slots = [
    aSlot(3, 'dinner', 'roast'),
    aSlot(4, 'lunch', 'roast', { leftoverOf }),
    aSlot(5, 'lunch', 'roast', { leftoverOf }),
  ];
  const library = aLibrary({ coachWeeks: [aCoachWeek('first', { slots })] });
  const thursday = '2027-11-04';
  const linksOf = (week: { slots: typeof slots }) => week.slots.map((slot) => slot.leftoverOf);
  const cookedOnThursday = [null, null, at(4, 'lunch')];

  it('are cooked afresh in the week of joining, and in no other', () => {
    expect(linksOf(weekFor({}, { library, joinedOn: thursday }))).toEqual(cookedOnThursday);
    expect(weekFor({}, { library, joinedOn: '2027-10-28', today: thursday }).slots).toEqual(slots);
  });

  it('are cooked afresh when a new diet replaces the dish after its day', () => {
    const fittedWeeks = [
      { id: MONDAY, ...fittedWeekSchema.parse(weekFor({}, { library }).fitted) },
    ];
    const state = { library, fittedWeeks, today: thursday };
    expect(weekFor({}, state).slots).toEqual(slots);
    expect(linksOf(weekFor({ dietPref: 'vegan' }, state))).toEqual(cookedOnThursday);
  });

  it('are named while a new diet rules them out and they may be in the fridge', () => {
    const fittedWeeks = [
      { id: MONDAY, ...fittedWeekSchema.parse(weekFor({}, { library }).fitted) },
    ];
    const namedOn = (today: string) =>
      weekFor({ dietPref: 'vegan' }, { library, fittedWeeks, today }).ruledOut.map(({ id }) => id);
    expect(['2027-11-02', thursday, '2027-11-06'].map(namedOn)).toEqual([[], ['roast'], []]);
  });
});

describe('a custom plan', () => {
  const slots = [aSlot(3, 'snack', 'nuts')];
  const state = following({ [MONDAY]: slots }, { eater: anEater({ allergens: ['peanut'] }) });

  it("flags the member's own unsafe slot and leaves it", () => {
    const conflicts = [{ ...at(3, 'snack'), reason: 'allergen', allergens: ['peanut'] }];
    expect(resolveWeek(MONDAY, state)).toMatchObject({ kind: 'custom', slots, conflicts });
  });

  it('is still the plan late on Sunday in Denver', () => {
    const sunday = localDate('2027-11-08T05:30:00Z', 'America/Denver');
    expect(resolveWeek(sunday, state)).toMatchObject({ weekStart: MONDAY, slots });
  });

  it("gives way to the coach's week once deleted", () => {
    expect(resolveWeek(MONDAY, { ...state, plans: [] }).kind).toBe('published');
  });
});
