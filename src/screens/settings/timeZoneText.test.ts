import { expect, it } from 'vitest';
import { readTimeZone } from './timeZoneText';

it('finds a zone by its city, in any case, and none for an abbreviation', () => {
  expect([' new york ', 'europe/berlin', 'BST'].map(readTimeZone)).toEqual([
    'America/New_York',
    'Europe/Berlin',
    '',
  ]);
  expect(readTimeZone('Kolkata')).toBe(readTimeZone('Asia/Calcutta'));
});
