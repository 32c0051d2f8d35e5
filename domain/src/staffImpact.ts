import type { ContentByKind, ContentKind } from './catalogue';
import { addDays, weekStartOf } from './dates';
import type { Food } from './meals/food';
import { buildMealLibrary, coachWeekFor } from './meals/library';
import type { CoachWeek } from './meals/mealPlan';
import type { Recipe } from './meals/recipe';
import { type Allergen, DIET_CLASSES, type DietClass } from './meals/vocabulary';
import type { CalendarDate } from './primitives';
import { orderedPlanDays, type Plan } from './training/plan';

/** What members are offered now, without withdrawn items. */
export type OfferedContent = { [Kind in ContentKind]: readonly ContentByKind[Kind][] };

/** The content that is made with the item, or has it as a variation. */
export function contentUsing(
  kind: ContentKind,
  id: string,
  offered: OfferedContent,
): ContentByKind[ContentKind][] {
  switch (kind) {
    case 'foods':
      return offered.recipes.filter(({ ingredients }) =>
        ingredients.some(({ foodId }) => foodId === id),
      );
    case 'recipes':
      return offered['meal-plans'].filter(({ slots }) =>
        slots.some(({ recipeId }) => recipeId === id),
      );
    case 'exercises':
      return [
        ...offered.workouts.filter(({ blocks }) =>
          blocks.some((block) => block.exerciseId === id || block.alternativeIds.includes(id)),
        ),
        ...offered.exercises.filter(({ easierId, harderId }) => easierId === id || harderId === id),
      ];
    case 'workouts':
      return offered.plans.filter(({ days }) => days.some(({ workoutId }) => workoutId === id));
    default:
      return [];
  }
}

export interface SuitabilityChange {
  addedAllergens: Allergen[];
  removedAllergens: Allergen[];
  gainedDiets: DietClass[];
  lostDiets: DietClass[];
}

function dietsOf(item: Food | Recipe): DietClass[] {
  const diets = DIET_CLASSES.filter((diet) => diet !== 'meat');
  return 'dietClass' in item
    ? diets.slice(DIET_CLASSES.indexOf(item.dietClass))
    : diets.filter((diet) => item.dietTags.includes(diet));
}

function without<Value>(values: readonly Value[], others: readonly Value[]): Value[] {
  return values.filter((value) => !others.includes(value));
}

/** How an edit changes who may eat a food or a recipe. */
export function suitabilityChange(before: Food | Recipe, after: Food | Recipe): SuitabilityChange {
  return {
    addedAllergens: without(after.allergens, before.allergens),
    removedAllergens: without(before.allergens, after.allergens),
    gainedDiets: without(dietsOf(after), dietsOf(before)),
    lostDiets: without(dietsOf(before), dietsOf(after)),
  };
}

export function changesShopping(before: Recipe, after: Recipe): boolean {
  const amountsOf = ({ ingredients, baseServings }: Recipe): string =>
    ingredients
      .map(({ foodId, qty }) => `${foodId} ${qty / baseServings}`)
      .sort()
      .join();
  return amountsOf(before) !== amountsOf(after);
}

/** About twice the largest starter recipe. */
const MOST_LIKELY_KCAL = 1400;

/** The mark of a slip such as 300 typed for a food that is counted, not weighed. */
export function isUnlikelyServing({ kcal }: Recipe): boolean {
  return kcal > MOST_LIKELY_KCAL;
}

/** A food's calories by its protein, carbs and fat, where those are far from the figure typed. */
export function likelierKcal({ per100g }: Food): number | null {
  const { kcal, proteinG, carbsG, fatG } = per100g;
  const fromMacros = Math.round(4 * (proteinG + carbsG) + 9 * fatG);
  const isFarOff = Math.abs(kcal - fromMacros) > 20 + Math.max(kcal, fromMacros) * 0.3;
  return isFarOff ? fromMacros : null;
}

/** The first Monday after this week that no published week is dated to. */
export function firstFreeWeek(today: CalendarDate, weeks: readonly CoachWeek[]): CalendarDate {
  const taken = new Set(weeks.map(({ weekStart }) => weekStart));
  let monday = addDays(weekStartOf(today), 7);
  while (taken.has(monday)) monday = addDays(monday, 7);
  return monday;
}

/** A follower's place and streak are replayed against the plan's rest days and its length. */
export function changesSchedule(before: Plan, after: Plan): boolean {
  const restsOf = (plan: Plan): string =>
    orderedPlanDays(plan)
      .map(({ isRest }) => isRest)
      .join();
  return restsOf(before) !== restsOf(after);
}

/**
 * The week that members would get on `date` once week `id` is published as `edited`, or withdrawn
 * if that is null. Null when their meals stay the same.
 */
export function weekPutInPlace(
  date: CalendarDate,
  weeks: readonly CoachWeek[],
  id: string,
  edited: CoachWeek | null,
): CoachWeek | null {
  const weekAmong = (coachWeeks: readonly CoachWeek[]): CoachWeek | null =>
    coachWeekFor(date, buildMealLibrary({ recipes: [], foods: [], coachWeeks }));
  const others = weeks.filter((week) => week.id !== id);
  const before = weekAmong(weeks);
  const after = weekAmong(edited ? [...others, { ...edited, status: 'published' }] : others);
  const isSame =
    before?.id === after?.id && JSON.stringify(before?.slots) === JSON.stringify(after?.slots);
  return isSame ? null : after;
}
