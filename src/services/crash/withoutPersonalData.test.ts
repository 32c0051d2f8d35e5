import { expect, test } from 'vitest';
import { withoutPersonalData } from './withoutPersonalData';

test('keeps where an error came from and drops what it says', () => {
  const failure = new RangeError('Bad note for me@example.com:\n  at my heaviest');
  const { name, message, stack } = withoutPersonalData(failure);
  expect(name).toBe('RangeError');
  expect(stack).toContain('withoutPersonalData.test.ts');
  expect(`${message} ${stack}`).not.toMatch(/example\.com|heaviest/);
});

test('drops a thrown value that is no error', () => {
  expect(withoutPersonalData('me@example.com').message).toBe('Thrown string');
});
