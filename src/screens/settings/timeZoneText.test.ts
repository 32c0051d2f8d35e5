import { expect, it } from 'vitest';
import { readTimeZone } from './timeZoneText';

it('finds a zone by its city, in any case, and leaves other text to be refused', () => {
  expect([' new york ', 'europe/berlin', 'Atlantis'].map(readTimeZone)).toEqual([
    'America/New_York',
    'Europe/Berlin',
    'Atlantis',
  ]);
  expect(readTimeZone('Kolkata')).toBe(readTimeZone('Asia/Calcutta'));
});
