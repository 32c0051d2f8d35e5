import { describe, expect, it } from 'vitest';
import type { RecipeSource } from '#domain';
import { loadFoods, loadRecipes } from '#content/meals';
import { starterRecipeProblems } from './problems';

const foods = loadFoods();

const sound: RecipeSource = {
  id: 'chicken-and-rice',
  title: 'Chicken and rice',
  summary: '',
  cuisine: '',
  mealType: 'dinner',
  baseServings: 2,
  prepMin: 20,
  keepsDays: 1,
  ingredients: [
    { foodId: 'chicken-breast', qty: 300 },
    { foodId: 'basmati-rice', qty: 150 },
  ],
  steps: ['Boil the rice.', 'Fry the chicken until it reaches 74 °C / 165 °F.'],
};

const plus = (foodId: string, qty: number) => [...sound.ingredients, { foodId, qty }];

describe('starterRecipeProblems', () => {
  it('finds none in the starter recipes', () => {
    const problems = [sound, ...loadRecipes()].flatMap((recipe) =>
      starterRecipeProblems(recipe, foods).map((problem) => `${recipe.id}: ${problem}`),
    );
    expect(problems).toEqual([]);
  });

  it.each<[Partial<RecipeSource>, RegExp]>([
    [{ ingredients: plus('moon-dust', 1) }, /unknown food/],
    [{ ingredients: plus('lemon', 1) }, /no step uses the lemon/],
    [{ steps: [...sound.steps, 'Add 200 ml of water.'] }, /"200 ml"/],
    [{ steps: ['Boil the rice and fry the chicken to 63 °C.'] }, /74 °C/],
    [{ keepsDays: 2 }, /keepsDays is over 1/],
    [{ baseServings: 8 }, /kcal is outside/],
    [{ ingredients: plus('salt', 2), steps: [...sound.steps, 'Salt it.'] }, /sodium/],
  ])('catches %j', (change, problem) => {
    expect(starterRecipeProblems({ ...sound, ...change }, foods)).toEqual([
      expect.stringMatching(problem),
    ]);
  });
});
