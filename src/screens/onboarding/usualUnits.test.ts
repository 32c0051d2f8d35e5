import { expect, test } from 'vitest';
import { usualUnitsIn } from './usualUnits';

test.each([
  ['America/New_York', 'imperial'],
  ['America/Indiana/Indianapolis', 'imperial'],
  ['America/Toronto', 'metric'],
  ['UTC', 'metric'],
])('%s starts on %s', (timeZone, units) => {
  expect(usualUnitsIn(timeZone)).toBe(units);
});
