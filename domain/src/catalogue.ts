import type { Food } from './meals/food';
import type { CoachWeek } from './meals/mealPlan';
import type { Recipe } from './meals/recipe';
import type { Exercise } from './training/exercise';
import type { Plan } from './training/plan';
import type { Workout } from './training/workout';

/** Each kind of staff-written content, by the name of its route: `GET /api/<kind>`. */
export interface ContentByKind {
  exercises: Exercise;
  workouts: Workout;
  plans: Plan;
  foods: Food;
  recipes: Recipe;
  'meal-plans': CoachWeek;
}
export type ContentKind = keyof ContentByKind;

export const CONTENT_KINDS = [
  'plans',
  'workouts',
  'exercises',
  'meal-plans',
  'recipes',
  'foods',
] as const satisfies readonly ContentKind[];

/**
 * An item as the app holds it. A locked one has empty lists and null keys where the server kept
 * its content back. A withdrawn one stays readable in old logs and plans, and is offered nowhere.
 */
export type Listed<Item> = Item & { locked?: true; withdrawn?: true; openInPreview?: true };
