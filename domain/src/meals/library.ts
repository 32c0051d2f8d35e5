import type { Listed } from '../catalogue';
import { daysBetween, weekStartOf } from '../dates';
import type { CalendarDate } from '../primitives';
import type { Food } from './food';
import type { CoachWeek } from './mealPlan';
import { indexById, type Recipe } from './recipe';

/** The catalogue's meal content, indexed. Build it once for each catalogue. */
export interface MealLibrary {
  /** Withdrawn ones too, since old plans use them. */
  recipes: ReadonlyMap<string, Listed<Recipe>>;
  /** What may be offered, in the same order on every device. */
  offered: readonly Listed<Recipe>[];
  foods: ReadonlyMap<string, Listed<Food>>;
  coachWeeks: readonly Listed<CoachWeek>[];
}

function offeredOf<Item extends Listed<{ id: string; status: string }>>(
  items: readonly Item[],
): Item[] {
  return items
    .filter(({ status, withdrawn }) => status === 'published' && !withdrawn)
    .sort((first, second) => (first.id < second.id ? -1 : 1));
}

export function buildMealLibrary(content: {
  recipes: readonly Listed<Recipe>[];
  foods: readonly Listed<Food>[];
  coachWeeks: readonly Listed<CoachWeek>[];
}): MealLibrary {
  return {
    recipes: indexById(content.recipes),
    offered: offeredOf(content.recipes),
    foods: indexById(content.foods),
    coachWeeks: content.coachWeeks,
  };
}

/** The Monday on which the first week of the rotation falls. */
const ROTATION_START = '2024-01-01';

/**
 * The coach's week that holds `date`: the one published for it, or else the rotation's. With no
 * rotation the dated weeks take turns, so this is null only when nothing is published.
 */
export function coachWeekFor(date: CalendarDate, library: MealLibrary): Listed<CoachWeek> | null {
  const weekStart = weekStartOf(date);
  const weeks = offeredOf(library.coachWeeks);
  const dated = weeks.find((week) => week.weekStart === weekStart);
  if (dated) return dated;

  const rotating = weeks
    .filter(({ rotation }) => rotation !== null)
    .sort((first, second) => (first.rotation ?? 0) - (second.rotation ?? 0));
  const turns = rotating.length > 0 ? rotating : weeks;
  return turns.at((daysBetween(ROTATION_START, weekStart) / 7) % turns.length) ?? null;
}

/** Works a fact about a recipe out once for each library, since every fit reads thousands. */
export function perRecipe<Fact>(
  factOf: (recipe: Listed<Recipe>, library: MealLibrary) => Fact,
): (recipe: Listed<Recipe>, library: MealLibrary) => Fact {
  const byLibrary = new WeakMap<MealLibrary, WeakMap<Recipe, Fact>>();
  return (recipe, library) => {
    let facts = byLibrary.get(library);
    if (!facts) byLibrary.set(library, (facts = new WeakMap()));
    let fact = facts.get(recipe);
    if (fact === undefined) facts.set(recipe, (fact = factOf(recipe, library)));
    return fact;
  };
}

/** The foods of a recipe that take a line on the list, which staples don't. */
export const foodsToBuy = perRecipe((recipe, library): readonly string[] => {
  const foodIds = new Set(recipe.ingredients.map(({ foodId }) => foodId));
  return [...foodIds].filter((foodId) => !library.foods.get(foodId)?.staple);
});
