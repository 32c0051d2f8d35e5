import type { Ingredient } from './recipe';
import { withFraction } from './scaling';

const SMALLEST = { spoon: 0.13, cut: 0.25 } as const;

function toNearest(qty: number, step: number): number {
  return Math.round(qty / step) * step;
}

/**
 * What a cook can count or measure in place of an amount such as 1.3 lemons or 0.66 tsp. Null for
 * weights and volumes, and for an amount that is already whole or a common fraction.
 */
export function kitchenAmount({
  qty,
  unit,
  aisle,
}: Pick<Ingredient, 'qty' | 'unit' | 'aisle'>): number | null {
  if (unit === 'g' || unit === 'ml' || !withFraction(qty).includes('.')) return null;
  if (unit === 'tsp' || unit === 'tbsp' || unit === 'cup') {
    return qty < 0.19 ? SMALLEST.spoon : toNearest(qty, qty < 3 ? 0.25 : 0.5);
  }
  // A lemon or a can divides; an egg, a wrap or a clove hardly does.
  const divides = unit === 'can' || (unit === 'piece' && aisle === 'produce');
  if (qty < 1 || (divides && qty < 2)) return Math.max(SMALLEST.cut, toNearest(qty, 0.25));
  return toNearest(qty, divides && qty < 5 ? 0.5 : 1);
}
