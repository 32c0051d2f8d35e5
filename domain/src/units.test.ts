import { expect, it } from 'vitest';
import { lengthToCm, readableLength, readableWeight, UNIT_SYSTEMS, weightToKg } from './units';

it.each(UNIT_SYSTEMS)('gives back what was typed in %s units', (units) => {
  for (const typed of [1.25, 33.5, 181, 181.45, 275]) {
    expect(readableWeight(weightToKg(typed, units), units)).toBe(typed);
    expect(readableLength(lengthToCm(typed, units), units)).toBe(typed);
  }
});

it('shows a converted figure to one decimal', () => {
  expect(readableWeight(60, 'imperial')).toBe(132.3);
  expect(readableWeight(weightToKg(275, 'imperial'), 'metric')).toBe(124.7);
  expect(readableLength(85, 'imperial')).toBe(33.5);
});
