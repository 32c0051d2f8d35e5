import { router } from 'expo-router';
import { type CalendarDate, type Meal } from '#domain';
import type { PlannedMeal } from './plannedMeal';

/** With a meal, the planner opens on its choice of recipes. */
export function openPlanner(date: CalendarDate, meal?: Meal): void {
  router.push({ pathname: '/planner', params: meal ? { date, meal } : { date } });
}

export function openShoppingList(weekStart: CalendarDate): void {
  router.push({ pathname: '/shopping', params: { week: weekStart } });
}

export function openRecipe({ slot, recipe, laterServings }: PlannedMeal): void {
  if (recipe?.locked) return router.push('/paywall');
  const params = {
    id: slot.recipeId,
    servings: slot.servings,
    ...(slot.portion !== 1 && { portion: slot.portion }),
    ...(laterServings > 0 && { leftovers: laterServings }),
  };
  router.push({ pathname: '/recipes/[id]', params });
}
