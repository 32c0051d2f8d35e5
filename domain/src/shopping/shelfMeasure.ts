import type { Food } from '../meals/food';
import { roundSignificant } from '../numbers';

const CLOVES_PER_BULB = 10;
const ML_PER_CUP = 240;
/** Under these, the recipes' own measure is clear enough. */
const LEAST = { cloves: CLOVES_PER_BULB, cups: 4, spoonedGrams: 50 } as const;

export interface ShelfMeasure {
  qty: number;
  unit: 'bulb' | 'g' | 'ml';
}

/** Roughly what a large amount of cloves, cups or spoons comes to, as a shop sells it. */
export function shelfMeasure(
  qty: number,
  { unit, gramsPerUnit }: Pick<Food, 'unit' | 'gramsPerUnit'>,
): ShelfMeasure | null {
  if (unit === 'clove' && qty >= LEAST.cloves) {
    return { qty: Math.ceil(qty / CLOVES_PER_BULB), unit: 'bulb' };
  }
  if (unit === 'cup' && qty > LEAST.cups) {
    return { qty: roundSignificant(qty * ML_PER_CUP, 2), unit: 'ml' };
  }
  if ((unit === 'tbsp' || unit === 'tsp') && qty * gramsPerUnit >= LEAST.spoonedGrams) {
    return { qty: Math.ceil((qty * gramsPerUnit) / 10) * 10, unit: 'g' };
  }
  return null;
}
