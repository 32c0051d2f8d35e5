import { sumOf } from '../numbers';
import type { MealSlot } from './mealPlan';
import type { Recipe } from './recipe';

const HOURS_OVERNIGHT = 8;
/** A shorter wait fits into the day. */
const LEAST_HOURS_AHEAD = 2;
const WAIT = /\b(?:chill|freeze|refrigerate|soak|marinate)\b[^.]*?\b(?:(\d+) hours?|overnight)/i;

/** The hours that a recipe must be left, which `prepMin` leaves out. They are read from its steps. */
export function waitingHours({ steps }: Pick<Recipe, 'steps'>): number {
  return sumOf(steps, (step) => {
    const wait = WAIT.exec(step);
    return wait ? Number(wait[1] ?? HOURS_OVERNIGHT) : 0;
  });
}

/** Whether a slot has to be started the evening before. */
export function isMadeAhead(slot: MealSlot, recipe: Pick<Recipe, 'steps'> | undefined): boolean {
  return !slot.leftoverOf && recipe !== undefined && waitingHours(recipe) >= LEAST_HOURS_AHEAD;
}
