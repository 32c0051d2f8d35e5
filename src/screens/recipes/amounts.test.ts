import { expect, it } from 'vitest';
import { showFoodAmount } from './amounts';

it('calls less than any spoon can measure a pinch', () => {
  expect(showFoodAmount(0.063, 'tsp', 'metric')).toBe('a pinch');
  expect(showFoodAmount(2, 'tsp', 'metric')).toBe('2 tsp');
});
