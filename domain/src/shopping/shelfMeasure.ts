import type { Food } from '../meals/food';
import { roundSignificant } from '../numbers';

const CLOVES_PER_BULB = 10;
const ML_PER = { cup: 240, tbsp: 15, tsp: 5 } as const;
/** The spooned foods that shops sell by volume. */
const BOTTLED = /\b(oil|vinegar|soy sauce|fish sauce|tamari)$/;
/** Under these, the recipes' own measure is clear enough. */
const LEAST = { cloves: CLOVES_PER_BULB, cups: 4, spoonedGrams: 50 } as const;

export interface ShelfMeasure {
  qty: number;
  unit: 'bulb' | 'g' | 'ml';
}

/** Roughly what a part of a cup, or many cloves, cups or spoons, come to, as a shop sells it. */
export function shelfMeasure(
  qty: number,
  { name, unit, gramsPerUnit }: Pick<Food, 'name' | 'unit' | 'gramsPerUnit'>,
): ShelfMeasure | null {
  if (unit === 'clove' && qty >= LEAST.cloves) {
    return { qty: Math.ceil(qty / CLOVES_PER_BULB), unit: 'bulb' };
  }
  if (unit === 'cup' && (qty > LEAST.cups || !Number.isInteger(qty))) {
    return { qty: roundSignificant(qty * ML_PER.cup, 2), unit: 'ml' };
  }
  if ((unit === 'tbsp' || unit === 'tsp') && qty * gramsPerUnit >= LEAST.spoonedGrams) {
    const isBottled = BOTTLED.test(name);
    const amount = qty * (isBottled ? ML_PER[unit] : gramsPerUnit);
    return { qty: Math.ceil(amount / 10) * 10, unit: isBottled ? 'ml' : 'g' };
  }
  return null;
}
