import { router } from 'expo-router';
import { type CalendarDate, type Meal } from '#domain';
import { openUnlessLocked } from '../paywall/links';
import type { PlannedMeal } from './plannedMeal';

/** With a meal, the planner opens on its choice of recipes. */
export function openPlanner(date: CalendarDate, meal?: Meal): void {
  router.push({ pathname: '/planner', params: meal ? { date, meal } : { date } });
}

export function openShoppingList(weekStart: CalendarDate): void {
  router.push({ pathname: '/shopping', params: { week: weekStart } });
}

export function openRecipe({ slot, recipe, laterServings, cookedOn }: PlannedMeal): void {
  const params = {
    servings: slot.servings,
    ...(slot.portion !== 1 && { portion: slot.portion }),
    ...(laterServings > 0 && { leftovers: laterServings }),
    ...(cookedOn && { cooked: cookedOn }),
  };
  const query = Object.entries(params).map((pair) => pair.join('='));
  openUnlessLocked(`/recipes/${slot.recipeId}?${query.join('&')}`, recipe?.locked);
}
