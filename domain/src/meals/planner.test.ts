import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { fillGaps } from './fit/fillGaps';
import { hasSoundLink, slotAt } from './leftovers';
import { WEEK_PLACES, weekSlotsSchema, type MealSlot } from './mealPlan';
import {
  cookFresh,
  leftoverSources,
  moveSlot,
  newCustomPlan,
  placeLeftovers,
  placeRecipe,
  removeSlot,
  setSlotPortion,
  setSlotServings,
} from './planner';
import { rankRecipes } from './rankRecipes';
import { aLibrary, anEater, aSlot, at, MONDAY, RECIPES } from './testing/fixtures';
import { dayTotals } from './totals';

const library = aLibrary();
const dinner = aSlot(1, 'dinner', 'dal', { servings: 4, portion: 1.5 });
const lunch = aSlot(2, 'lunch', 'dal', { leftoverOf: at(1, 'dinner') });
const laterLunch = aSlot(3, 'lunch', 'dal', { leftoverOf: at(1, 'dinner') });
const batch = [dinner, lunch, laterLunch];

const links = (slots: MealSlot[]) => slots.map(({ leftoverOf }) => leftoverOf);
const choose = (recipeId: string) => ({ recipeId, householdSize: 3 });

describe('planner edits', () => {
  it('adds a slot for the household at portion 1', () => {
    expect(placeRecipe([], at(1, 'lunch'), choose('salad'), library)).toEqual([
      aSlot(1, 'lunch', 'salad', { servings: 3 }),
    ]);
  });

  it('moves no total when a slot is saved unchanged, and drops a removed one', () => {
    const saved = setSlotServings(placeRecipe(batch, dinner, choose('dal'), library), dinner, 4);
    expect(saved).toEqual(batch);
    expect(dayTotals(saved, 2, library).kcal).toBe(521);
    expect(dayTotals(removeSlot(saved, lunch, library), 2, library).kcal).toBe(0);
  });

  it('resets the portion with new servings, and holds both to their limits', () => {
    expect(setSlotServings(batch, dinner, 99)[0]).toMatchObject({ servings: 16, portion: 1 });
    const portions = [0, 1.3, 5].map((size) => setSlotPortion(batch, dinner, size)[0]?.portion);
    expect(portions).toEqual([0.5, 1.25, 2]);
  });

  it('cooks the first leftovers when their dinner is removed or swapped', () => {
    expect(links(removeSlot(batch, dinner, library))).toEqual([null, at(2, 'lunch')]);
    const swapped = placeRecipe(batch, dinner, choose('roast'), library);
    expect(links(swapped)).toEqual([null, null, at(2, 'lunch')]);
  });

  it('can swap the leftovers too, within the storage limit of the new recipe', () => {
    const swapped = placeRecipe(
      batch,
      dinner,
      { ...choose('pilaf'), withLeftovers: true },
      library,
    );
    expect(swapped.map(({ recipeId }) => recipeId)).toEqual(['pilaf', 'pilaf', 'pilaf']);
    expect(links(swapped)).toEqual([null, at(1, 'dinner'), null]);
  });

  it('relinks a move that goes past the leftovers or past the storage limit', () => {
    const later = moveSlot(batch, dinner, at(4, 'dinner'), library);
    expect(links(later)).toEqual([null, at(2, 'lunch'), at(2, 'lunch')]);
    const tooLate = moveSlot(batch, laterLunch, at(6, 'lunch'), library);
    expect(links(tooLate)).toEqual([null, at(1, 'dinner'), null]);
  });

  it('exchanges two meals when moving onto a full slot', () => {
    const slots = [aSlot(1, 'dinner', 'dal'), aSlot(2, 'dinner', 'roast')];
    const moved = moveSlot(slots, at(1, 'dinner'), at(2, 'dinner'), library);
    expect(moved.map(({ recipeId }) => recipeId)).toEqual(['roast', 'dal']);
  });

  it('offers leftovers only after they are cooked and while they keep', () => {
    const offered = [1, 3, 4].map((day) => leftoverSources([dinner], at(day, 'lunch'), library));
    expect(offered).toEqual([[], [dinner], []]);
  });

  it('copies a week onto the Monday of any date', () => {
    expect(newCustomPlan('Mine', '2027-11-07', batch)).toMatchObject({
      weekStart: MONDAY,
      slots: batch,
    });
  });

  it('leaves a valid week with sound links after any edits', () => {
    const place = fc.constantFrom(...WEEK_PLACES.slice(0, 16));
    const recipeId = fc.constantFrom(...RECIPES.map(({ id }) => id));
    const edits = fc.array(fc.tuple(fc.nat(5), place, place, recipeId), { size: 'medium' });
    const property = fc.property(edits, (steps) => {
      let slots = batch;
      for (const [kind, here, there, id] of steps) {
        slots =
          [
            placeRecipe(slots, here, choose(id), library),
            placeRecipe(slots, here, { ...choose(id), withLeftovers: true }, library),
            placeLeftovers(slots, here, { source: there, householdSize: 2 }, library),
            moveSlot(slots, here, there, library),
            removeSlot(slots, here, library),
          ][kind] ?? cookFresh(slots, here);
        const unsound = slots.filter(
          (slot) =>
            slot.leftoverOf && !hasSoundLink(slot, slots, library.recipes.get(slot.recipeId)),
        );
        expect(unsound).toEqual([]);
      }
      expect(weekSlotsSchema.safeParse(slots).success).toBe(true);
    });
    fc.assert(property, { seed: 4, numRuns: 100 });
  });
});

describe('suggestions', () => {
  it('ranks suitable recipes by what the day still needs, locked ones last', () => {
    const day = ['breakfast', 'lunch', 'snack'] as const;
    const slots = day.map((meal) => aSlot(1, meal, 'congee'));
    const rank = (facts: Parameters<typeof anEater>[0], from = library) =>
      rankRecipes(slots, at(1, 'dinner'), anEater(facts), from).map(({ recipe }) => recipe.id);

    const targets = { kcal: 1800, proteinG: 90 };
    expect(rank({ targets })[0]).toBe('roast');
    expect(rank({ dietPref: 'vegan', dislikedFoodIds: ['spinach'] })).toEqual(['pilaf']);
    const recipes = RECIPES.map((recipe) =>
      recipe.id === 'roast' ? { ...recipe, locked: true as const } : recipe,
    );
    expect(rank({ targets }, aLibrary({ recipes })).at(-1)).toBe('roast');
  });

  it('fills no gap with a locked recipe', () => {
    const recipes = RECIPES.map((recipe) =>
      recipe.id === 'dal' ? recipe : { ...recipe, locked: true as const },
    );
    const filled = fillGaps([], anEater(), aLibrary({ recipes }), { seed: MONDAY });
    expect([...new Set(filled.map(({ recipeId }) => recipeId))]).toEqual(['dal']);
  });

  it('fills gaps from a day on, keeps what is there, and skips a meal with no safe recipe', () => {
    const eater = anEater({ allergens: ['peanut'], householdSize: 2 });
    const filled = fillGaps(batch, eater, library, { seed: MONDAY, fromDay: 2 });
    expect(filled).toEqual(expect.arrayContaining(batch));
    expect(filled).toHaveLength(1 + 6 * 3);
    expect(slotAt(filled, at(7, 'dinner'))).toMatchObject({ servings: 2, portion: 1 });
  });
});
