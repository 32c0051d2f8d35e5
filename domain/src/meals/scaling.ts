import { roundSignificant, roundTo, sumOf } from '../numbers';
import type { UnitSystem } from '../units';
import { leftoversOf } from './leftovers';
import type { MealSlot } from './mealPlan';
import type { Ingredient, Recipe } from './recipe';

/** qty × servings ÷ baseServings, rounded half up to 2 significant figures. */
export function scaleQuantity(qty: number, servings: number, baseServings: number): number {
  return roundSignificant((qty * servings) / baseServings, 2);
}

export function scaledIngredients(recipe: Recipe, servings: number): Ingredient[] {
  return recipe.ingredients.map((ingredient) => ({
    ...ingredient,
    qty: scaleQuantity(ingredient.qty, servings, recipe.baseServings),
  }));
}

/** The servings eaten at a slot: normal ones for the household, and the member's own portion. */
export function servingsEaten({
  servings,
  portion,
}: Pick<MealSlot, 'servings' | 'portion'>): number {
  return servings - 1 + portion;
}

/** The servings to make at a slot, those for its leftovers included. */
export function servingsToCook(slot: MealSlot, slots: readonly MealSlot[]): number {
  return sumOf([slot, ...leftoversOf(slots, slot)], servingsEaten);
}

export interface DisplayAmount {
  /** The number behind `text`, for choosing a plural. */
  qty: number;
  /** Such as "500", "0.38" or "1½". */
  text: string;
  /** The unit as given, or `kg`, `l`, `oz`, `lb` or `flOz`. */
  unit: string;
}

const GRAMS_PER_OUNCE = 28.349523125;
const ML_PER_FLUID_OUNCE = 29.5735295625;
const OUNCES_PER_POUND = 16;

const FRACTION_BY_HUNDREDTHS: Record<number, string> = {
  13: '⅛',
  25: '¼',
  33: '⅓',
  50: '½',
  67: '⅔',
  75: '¾',
};

/** An amount as a cook writes it: "1½" where a common fraction is the same number. */
export function withFraction(qty: number): string {
  const fraction = FRACTION_BY_HUNDREDTHS[roundTo((qty % 1) * 100, 6)];
  return fraction ? `${Math.floor(qty) || ''}${fraction}` : String(qty);
}

function inDecimals(qty: number, unit: string): DisplayAmount {
  return { qty, text: String(qty), unit };
}

function roundOunces(ounces: number): number {
  return Math.max(0.1, roundTo(ounces, 1));
}

/** From 1,000 on, kilograms or litres, rounded up to the hundredth so that a list never falls short. */
function inMetric(qty: number, unit: 'g' | 'ml'): DisplayAmount {
  if (qty < 1000) return inDecimals(qty, unit);
  return inDecimals(Math.ceil(qty / 10) / 100, unit === 'g' ? 'kg' : 'l');
}

/** Grams and millilitres follow the member's units. Cups, spoons and counts show as written. */
export function displayAmount(qty: number, unit: string, units: UnitSystem): DisplayAmount {
  if (unit !== 'g' && unit !== 'ml') return { qty, text: withFraction(qty), unit };
  if (units === 'metric') return inMetric(qty, unit);
  if (unit === 'ml') return inDecimals(roundOunces(qty / ML_PER_FLUID_OUNCE), 'flOz');
  const ounces = roundOunces(qty / GRAMS_PER_OUNCE);
  return ounces < OUNCES_PER_POUND
    ? inDecimals(ounces, 'oz')
    : inDecimals(roundTo(ounces / OUNCES_PER_POUND, 1), 'lb');
}
