import { expect, it } from 'vitest';
import { readBatch, servingsIn } from './batch';

it('counts the household, the own plate and the leftovers', () => {
  const batch = readBatch({ servings: '2', portion: '1.25', leftovers: '2.25' }, 4);
  expect(servingsIn(batch)).toBe(4.5);
});

it.each([undefined, '', 'two', '-1', '1e9', '1.1'])('serves the household for %j', (text) => {
  const batch = readBatch({ servings: text, portion: text, leftovers: text }, 4);
  expect(batch).toEqual({ servings: 4, portion: 1, leftovers: 0 });
});
