import { describe, expect, it } from 'vitest';
import { suggestFoods } from './foodNames';
import { isMadeAhead, waitingHours } from './makeAhead';
import { openRecipeIds } from './openRecipes';
import { mealPublishProblems } from './publishing';
import { deriveRecipe } from './recipe';
import { displayAmount, scaledIngredients, scaleQuantity, servingsToCook } from './scaling';
import { aCoachWeek, aFood, aRecipe, aSlot, at, FOODS, MONDAY, RECIPES } from './testing/fixtures';

describe('deriveRecipe', () => {
  const porridge = aRecipe('porridge', 'breakfast', { oats: 200, milk: 2 });

  it('works out figures per serving, tags and allergens from the foods', () => {
    expect(porridge).toMatchObject({ kcal: 440, proteinG: 22, allergens: ['milk', 'gluten'] });
    expect(porridge.dietTags).toEqual(['vegetarian', 'pescatarian']);
    expect(porridge.ingredients[1]).toMatchObject({ name: 'milk', unit: 'cup', aisle: 'dairy' });
  });

  it('replaces typed tags and allergens', () => {
    const typed = { ...porridge, allergens: [], dietTags: ['vegan'], kcal: 1 };
    expect(deriveRecipe(typed, FOODS)).toEqual(porridge);
  });

  it('refuses a food that it cannot vouch for', () => {
    expect(() => deriveRecipe(porridge, [])).toThrow(/"oats", which isn't in the food table/);
  });
});

describe('scaling', () => {
  it.each([
    [200, 5, 2, 500],
    [150, 6, 2, 450],
    [125, 1, 1, 130],
    [0.29, 1, 2, 0.15],
    [1, 1, 3, 0.33],
    [0, 4, 2, 0],
  ])('scales %d for %d of %d servings to %d', (qty, servings, base, scaled) => {
    expect(scaleQuantity(qty, servings, base)).toBe(scaled);
  });

  it('opens a recipe for four at two servings', () => {
    const dal = aRecipe('dal', 'dinner', { lentils: 300 }, { baseServings: 4 });
    expect(scaledIngredients(dal, 2)[0]?.qty).toBe(150);
  });

  it("cooks the household's servings, the member's portion and the leftovers", () => {
    const dinner = aSlot(1, 'dinner', 'dal', { servings: 4, portion: 1.5 });
    const lunch = aSlot(2, 'lunch', 'dal', { portion: 0.75, leftoverOf: at(1, 'dinner') });
    expect(servingsToCook(dinner, [dinner, lunch])).toBe(5.25);
  });

  it.each([
    [500, 'g', 'metric', '500 g'],
    [1292, 'g', 'metric', '1.3 kg'],
    [4220, 'ml', 'metric', '4.22 l'],
    [200, 'g', 'imperial', '7.1 oz'],
    [680, 'g', 'imperial', '1.5 lb'],
    [1, 'g', 'imperial', '0.1 oz'],
    [200, 'ml', 'imperial', '6.8 flOz'],
    [2, 'cup', 'imperial', '2 cup'],
    [1.5, 'tbsp', 'metric', '1½ tbsp'],
    [0.38, 'tsp', 'metric', '0.38 tsp'],
  ] as const)('shows %d %s in %s units as %s', (qty, unit, units, shown) => {
    const amount = displayAmount(qty, unit, units);
    expect(`${amount.text} ${amount.unit}`).toBe(shown);
  });
});

describe('making ahead', () => {
  it.each([
    ['Cover and chill for at least 4 hours, or overnight.', 4],
    ['Soak the beans overnight.', 8],
    ['Soak the noodles for 5 minutes. Simmer the broth for 2 hours.', 0],
    ['Add the chilli and simmer for 2 hours.', 0],
    ['Chill any spare within the hour.', 0],
  ])('reads "%s" as a wait of %d hours', (step, hours) => {
    expect(waitingHours({ steps: ['Stir.', step] })).toBe(hours);
  });

  it('starts a chilled dish the night before, but not its leftovers', () => {
    const oats = { steps: ['Chill for at least 4 hours.'] };
    const leftovers = aSlot(2, 'breakfast', 'oats', { leftoverOf: at(1, 'breakfast') });
    expect(isMadeAhead(aSlot(1, 'breakfast', 'oats'), oats)).toBe(true);
    expect(isMadeAhead(leftovers, oats)).toBe(false);
  });
});

describe('suggestFoods', () => {
  const names = [
    'banana chips',
    'banana',
    'tomato',
    'blueberries',
    'bay leaf',
    'jalapeño',
    'olives',
  ];
  const foods = names.map((name) => aFood(name));

  it.each([
    ['Bananas', 'banana'],
    ['ripe bananas', 'banana'],
    ['tomatoes', 'tomato'],
    ['blueberry', 'blueberries'],
    ['bay leaves', 'bay leaf'],
    ['jalapenos', 'jalapeño'],
    ['olive', 'olives'],
    ['oliv', 'olives'],
  ])('offers the known food for "%s"', (typed, known) => {
    expect(suggestFoods(typed, foods)[0]?.name).toBe(known);
  });

  it('offers nothing for blank or unknown text', () => {
    expect([suggestFoods(' ', foods), suggestFoods('quince', foods)]).toEqual([[], []]);
  });
});

describe('mealPublishProblems', () => {
  const dated = aCoachWeek('dated', { weekStart: MONDAY });
  const published = { foods: FOODS, recipes: RECIPES, 'meal-plans': [dated] };

  it.each([
    [aFood('new', { name: 'Lemons' }), /already has "lemon"/],
    [aFood('oats', { unit: 'cup' }), /unit can't change/],
    [aFood('whey', { allergens: ['milk'] }), /contains milk can't be vegan/],
  ])('refuses a food that would split lines or mislead', (food, problem) => {
    expect(mealPublishProblems('foods', food, published)).toEqual([expect.stringMatching(problem)]);
  });

  it('wants ingredients and steps in a recipe', () => {
    const empty = aRecipe('empty', 'lunch', {}, { steps: [] });
    expect(mealPublishProblems('recipes', empty, published)).toHaveLength(2);
  });

  it('accepts a whole week, and names what is wrong with another', () => {
    expect(mealPublishProblems('meal-plans', dated, published)).toEqual([]);
    const slots = [
      aSlot(1, 'breakfast', 'unknown'),
      aSlot(1, 'dinner', 'pilaf'),
      aSlot(3, 'lunch', 'pilaf', { leftoverOf: at(1, 'dinner') }),
    ];
    expect(mealPublishProblems('meal-plans', { ...dated, id: 'rival', slots }, published)).toEqual([
      '"dated" is already published for that week.',
      "Choose a recipe for Monday's lunch and 24 more.",
      "The recipe for Monday's breakfast isn't published.",
      "Wednesday's lunch is marked as leftovers, but none would be left or still good.",
    ]);
  });
});

describe('openRecipeIds', () => {
  it('still opens ten, with a vegan one for each meal, when the named ones are gone', () => {
    const roasts = [...'abcdefghijkl'].map((id) => aRecipe(id, 'dinner', { chicken: 100 }));
    const open = openRecipeIds([...roasts, ...RECIPES]);
    expect(open.size).toBe(10);
    expect([...open]).toEqual(expect.arrayContaining(['congee', 'salad', 'dal', 'nuts']));
  });
});
