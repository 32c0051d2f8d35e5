import { describe, expect, it } from 'vitest';
import {
  buildMealLibrary,
  coachWeekSchema,
  dailyAverage,
  DIET_PREFS,
  fillGaps,
  fitWeek,
  foodsToBuy,
  MEALS,
  mealPublishProblems,
  openRecipeIds,
  recipeSchema,
  weekShortfalls,
  type Eater,
  type MealSlot,
} from '#domain';
import { loadCoachWeeks, loadFoods, loadRecipes } from './meals';

const foods = loadFoods();
const recipes = loadRecipes();
const coachWeeks = loadCoachWeeks();
const library = buildMealLibrary({ foods, recipes, coachWeeks });
const published = { foods, recipes, 'meal-plans': coachWeeks };

const recipeIdsOf = (slots: readonly MealSlot[]) => new Set(slots.map(({ recipeId }) => recipeId));

function eaterOf(facts: Partial<Eater>): Eater {
  const plain = { allergens: [], dislikedFoodIds: [], householdSize: 2, targets: null };
  return { dietPref: 'none', fitToGoal: true, ...plain, ...facts };
}

describe('starter foods and recipes', () => {
  it('are fit to publish, each under its own id and title', () => {
    expect(foods.flatMap((food) => mealPublishProblems('foods', food, published))).toEqual([]);
    expect(recipes.flatMap((item) => mealPublishProblems('recipes', item, published))).toEqual([]);
    expect(recipes.filter((recipe) => !recipeSchema.safeParse(recipe).success)).toEqual([]);
    expect([library.foods.size, library.recipes.size]).toEqual([foods.length, recipes.length]);
    expect(new Set(recipes.map(({ title }) => title)).size).toBe(recipes.length);
    expect(recipes.length).toBeGreaterThan(300);
  });

  it.each(MEALS)('have 60 for %s, of which 20 are vegan and some high in protein', (meal) => {
    const forMeal = recipes.filter(({ mealType }) => mealType === meal);
    const vegan = forMeal.filter(({ dietTags }) => dietTags.includes('vegan'));
    expect(forMeal.length).toBeGreaterThanOrEqual(60);
    expect(vegan.length).toBeGreaterThanOrEqual(20);
    expect(vegan.filter(({ dietTags }) => dietTags.includes('highProtein')).length).toBeGreaterThan(
      9,
    );
  });

  it.each([
    ['worcestershire-sauce', { allergens: expect.arrayContaining(['fish']) }],
    ['soy-sauce', { allergens: expect.arrayContaining(['gluten', 'soy']) }],
    ['oats', { allergens: ['gluten'], unit: 'g' }],
    ['honey', { dietClass: 'vegetarian' }],
    ['parmesan', { dietClass: 'meat' }],
  ])('know what is hidden in %s', (foodId, facts) => {
    expect(library.foods.get(foodId)).toMatchObject(facts);
  });

  it('open ten that cover every meal for every diet, whatever is added', () => {
    const openIds = openRecipeIds(recipes);
    const open = recipes.filter(({ id }) => openIds.has(id));
    const vegan = open.filter(({ dietTags }) => dietTags.includes('vegan'));
    expect(open).toHaveLength(10);
    expect(openIds).toContain('classic-porridge');
    expect(new Set(vegan.map(({ mealType }) => mealType))).toEqual(new Set(MEALS));
    const added = recipes.map((recipe) => ({ ...recipe, id: `0-${recipe.id}` }));
    expect(openRecipeIds([...added, ...recipes])).toEqual(openIds);
  });
});

describe("the coach's weeks", () => {
  it('are twelve, and draw on much of the library', () => {
    expect(new Set(coachWeeks.map(({ rotation }) => rotation)).size).toBe(12);
    expect(recipeIdsOf(coachWeeks.flatMap(({ slots }) => slots)).size).toBeGreaterThan(160);
  });

  describe.each(coachWeeks)('$title', (week) => {
    it('is whole, balanced and practical as written', () => {
      expect(mealPublishProblems('meal-plans', coachWeekSchema.parse(week), published)).toEqual([]);
      const shortfalls = weekShortfalls(week.slots, dailyAverage(week.slots, library), library);
      expect(shortfalls.filter(({ code }) => !code.startsWith('kcal'))).toEqual([]);
    });

    it('shares at least half of its perishables between recipes', () => {
      const perishables = recipes
        .filter(({ id }) => recipeIdsOf(week.slots).has(id))
        .flatMap((recipe) => foodsToBuy(recipe, library))
        .filter((foodId) => library.foods.get(foodId)?.keeps === 'fresh');
      const shared = perishables.filter((foodId, index) => perishables.indexOf(foodId) < index);
      expect(new Set(shared).size * 2).toBeGreaterThanOrEqual(new Set(perishables).size);
    });

    it.each(DIET_PREFS)('stays practical for the diet "%s" without targets', (dietPref) => {
      const { slots } = fitWeek(week, eaterOf({ dietPref }), library);
      const returning = slots.filter(({ leftoverOf }) => leftoverOf?.meal === 'dinner');
      expect(weekShortfalls(slots, null, library)).toEqual([]);
      expect(recipeIdsOf(slots.filter(({ meal }) => meal === 'dinner')).size).toBeGreaterThan(4);
      expect(returning.length).toBeGreaterThan(3);
    });
  });

  it.each(DIET_PREFS)('can be matched from empty by filling the gaps for "%s"', (dietPref) => {
    const targets = { kcal: 1800, proteinG: 115 };
    const slots = fillGaps([], eaterOf({ dietPref, targets }), library, { seed: '2027-11-01' });
    expect(weekShortfalls(slots, targets, library)).toEqual([]);
  });
});
