import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseDecimal, roundSignificant, roundTo } from './numbers';
import { lengthFromCm, lengthToCm, weightFromKg, weightToKg } from './units';

test.each([
  ['72,5', 72.5],
  [' 72.5 ', 72.5],
  ['.5', 0.5],
  ['0,125', 0.125],
  ['1 1/2', 1.5],
  ['1½', 1.5],
  ['1 ½', 1.5],
  ['¾', 0.75],
  ['-2', -2],
  ['７２', 72],
])('parseDecimal reads %j as %d', (text, value) => {
  expect(parseDecimal(text)).toBe(value);
});

test.each([
  '',
  ' ',
  'abc',
  '72kg',
  '1,234',
  '2.500',
  '1.2.3',
  '1,2,3',
  '7 2',
  '1/0',
  '1e3',
  '0x10',
  '5²',
])('parseDecimal finds no one clear number in %j', (text) => {
  expect(parseDecimal(text)).toBeNull();
});

test('rounding is half up, in decimal', () => {
  expect([0.145, 1.45, 125, 995, 0].map((value) => roundSignificant(value, 2))).toEqual([
    0.15, 1.5, 130, 1000, 0,
  ]);
  expect(roundTo(1.005, 2)).toBe(1.01);
});

test('any typed weight or length comes back as typed', () => {
  const typed = fc.integer({ min: 1, max: 99_999 }).map((hundredths) => hundredths / 100);
  const property = fc.property(typed, fc.constantFrom('metric', 'imperial'), (value, units) => {
    expect(weightFromKg(weightToKg(value, units), units)).toBe(value);
    expect(lengthFromCm(lengthToCm(value, units), units)).toBe(value);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
