import { describe, expect, it } from 'vitest';
import { buildMealLibrary, coachWeekFor, deriveRecipe, type Recipe } from '#domain';
import '@/i18n/staffStrings';
import { loadStarterContent } from '../../../../backend/src/starterContent';
import { effectsOfPublishing, effectsOfWithdrawing } from './consequences';

const offered = loadStarterContent();
const situation = { offered, today: '2027-01-06' };

function find<Item extends { id: string }>(items: readonly Item[], id: string | undefined): Item {
  const item = items.find((other) => other.id === id);
  if (!item) throw new Error(`No starter item is called ${id}.`);
  return item;
}

describe('what the coach is told beforehand', () => {
  it('says who can no longer eat a corrected recipe, and nothing for a new title', () => {
    const published = find(offered.recipes, 'quick-lentil-and-spinach-korma');
    const added = [{ foodId: 'milk', qty: 1 }, ...published.ingredients];
    const draft = deriveRecipe({ ...published, ingredients: added }, offered.foods);
    expect(effectsOfPublishing('recipes', { published, draft }, situation).join()).toMatch(
      /now contains milk.*no longer vegan\..*update their list/,
    );
    const renamed = { ...published, title: 'Korma' };
    expect(effectsOfPublishing('recipes', { published, draft: renamed }, situation)).toEqual([]);
  });

  it('doubts a new recipe with 300 tomatoes, and no starter recipe', () => {
    const effectsOf = (draft: Recipe): string[] =>
      effectsOfPublishing('recipes', { published: null, draft }, situation);
    const korma = find(offered.recipes, 'quick-lentil-and-spinach-korma');
    const ingredients = [{ foodId: 'tomato', qty: 300 }];
    const slip = deriveRecipe({ ...korma, baseServings: 2, ingredients }, offered.foods);
    expect(effectsOf(slip).join()).toMatch(/^One serving comes to \d,\d{3}/);
    expect(offered.recipes.flatMap(effectsOf)).toEqual([]);
  });

  it('warns when a food loses an allergen or gains a diet, and names its recipes', () => {
    const published = find(offered.foods, 'milk');
    const draft = { ...published, allergens: [], dietClass: 'vegan' as const };
    expect(effectsOfPublishing('foods', { published, draft }, situation).join()).toMatch(
      /no longer contains milk.*now vegan,.*used in “.*and \d+ more/,
    );
  });

  it('speaks up for a meal week only when this week’s meals change', () => {
    const coachWeeks = offered['meal-plans'];
    const library = buildMealLibrary({ ...offered, coachWeeks });
    const current = find(coachWeeks, coachWeekFor(situation.today, library)?.id);
    const effectsFor = (weekStart: string): string => {
      const draft = { ...current, id: 'new', weekStart, rotation: null };
      return effectsOfPublishing('meal-plans', { published: null, draft }, situation).join();
    };
    expect(effectsFor('2027-01-11')).toBe('');
    expect(effectsFor('2026-12-28')).toMatch(/already over/);
    expect(effectsFor('2027-01-04')).toMatch(/^This changes this week’s meals/);
    expect(effectsOfWithdrawing('meal-plans', current.id, situation).join()).toMatch(
      /This week’s meals become/,
    );
  });

  it('names the weekdays that take too long once their leftovers are cooked afresh', () => {
    const [week] = offered['meal-plans'];
    const slots = week.slots.map((slot) => ({ ...slot, leftoverOf: null }));
    const draft = { ...week, id: 'new', weekStart: '2027-01-11', rotation: null, slots };
    expect(effectsOfPublishing('meal-plans', { published: null, draft }, situation).join()).toMatch(
      /^Cooking takes over 45 minutes on/,
    );
  });

  it('doubts a food whose calories are ten times what its macros give', () => {
    const published = find(offered.foods, 'tomato');
    const draft = { ...published, per100g: { ...published.per100g, kcal: 180 } };
    expect(effectsOfPublishing('foods', { published, draft }, situation).join()).toMatch(
      /^It has 180/,
    );
    expect(effectsOfPublishing('foods', { published, draft: null }, situation)).toEqual([]);
  });

  it('names what uses a withdrawn workout', () => {
    expect(effectsOfWithdrawing('workouts', 'strength-foundation-a', situation).join()).toContain(
      'It is used in “Build Strength”.',
    );
  });
});
