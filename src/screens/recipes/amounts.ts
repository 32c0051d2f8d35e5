import {
  displayAmount,
  type FoodUnit,
  type Ingredient,
  kitchenAmount,
  type UnitSystem,
  withFraction,
} from '#domain';
import { t } from '@/i18n';

type ShownUnit = FoodUnit | 'bulb' | 'kg' | 'l' | 'oz' | 'lb' | 'flOz';

/** No measuring spoon is smaller than an eighth. */
const PINCH_BELOW_TSP = 0.1;
/** Under half an ounce, tenths of one are too coarse to cook by. */
const GRAMS_BELOW = 14;

function isPinch(qty: number, unit: string): boolean {
  return unit === 'tsp' && qty < PINCH_BELOW_TSP;
}

/** English says "½ can" as it says "1 can". */
function pluralCount(qty: number): number {
  return Math.max(1, qty);
}

/** Such as "500 g", "2 cup" or "3 cloves", in the member's units. */
export function showFoodAmount(qty: number, unit: string, units: UnitSystem): string {
  if (isPinch(qty, unit)) return t('recipes.amount.pinch');
  const amount = displayAmount(qty, unit, units);
  const count = pluralCount(amount.qty);
  return t(`recipes.amount.${amount.unit as ShownUnit}`, { value: amount.text, count });
}

/** Such as "about 1¼" beside 1.3 lemons. Undefined where the amount itself can be measured. */
export function showKitchenAmount(
  ingredient: Pick<Ingredient, 'qty' | 'unit' | 'aisle'>,
  units: UnitSystem,
): string | undefined {
  if (units === 'imperial' && ingredient.unit === 'g' && ingredient.qty < GRAMS_BELOW) {
    return showFoodAmount(ingredient.qty, 'g', 'metric');
  }
  const near = kitchenAmount(ingredient);
  if (near === null || isPinch(ingredient.qty, ingredient.unit)) return undefined;
  return t('recipes.amount.about', { amount: showFoodAmount(near, ingredient.unit, units) });
}

export function showServings(servings: number): string {
  const count = pluralCount(servings);
  return t('recipes.detail.servingCount', { value: withFraction(servings), count });
}

/** A step's words, with no line break between a temperature and its unit. */
export function showStep(step: string): string {
  return step.replaceAll(' °', '\u00a0°');
}
