import { expect, it } from 'vitest';
import { showFoodAmount, showKitchenAmount } from './amounts';

it('calls less than any spoon can measure a pinch', () => {
  expect(showFoodAmount(0.063, 'tsp', 'metric')).toBe('a pinch');
  expect(showFoodAmount(2, 'tsp', 'metric')).toBe('2 tsp');
});

it.each([
  [1.3, 'piece', 'produce', 'about 1¼'],
  [3.4, 'piece', 'produce', 'about 3½'],
  [5.3, 'piece', 'produce', 'about 5'],
  [0.083, 'piece', 'produce', 'about ¼'],
  [1.3, 'piece', 'dairy', 'about 1'],
  [7.9, 'clove', 'produce', 'about 8 cloves'],
  [0.98, 'tsp', 'pantry', 'about 1 tsp'],
  [0.16, 'tsp', 'pantry', 'about ⅛ tsp'],
  [6.6, 'tbsp', 'pantry', 'about 6½ tbsp'],
  [0.063, 'tsp', 'pantry', undefined],
  [1.5, 'piece', 'produce', undefined],
  [7.5, 'g', 'pantry', undefined],
] as const)('says what to measure for %d %s from %s', (qty, unit, aisle, hint) => {
  expect(showKitchenAmount({ qty, unit, aisle }, 'metric')).toBe(hint);
});
