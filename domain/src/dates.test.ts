import { expect, test } from 'vitest';
import { addDays, datesInRange, isTimeZone, localDate, weekdayOf, weekStartOf } from './dates';

test('an instant falls on the date that the member’s own calendar shows', () => {
  expect(localDate('2027-01-07T03:00:00Z', 'America/Denver')).toBe('2027-01-06');
  expect(localDate(new Date('2027-01-06T19:10:00Z'), 'Asia/Kolkata')).toBe('2027-01-07');
  expect(localDate(Date.parse('2027-10-31T22:30:00Z'), 'Europe/Berlin')).toBe('2027-10-31');
});

test('a range over a change of clocks has each day once', () => {
  expect(datesInRange('2027-11-06', '2027-11-09')).toEqual([
    '2027-11-06',
    '2027-11-07',
    '2027-11-08',
    '2027-11-09',
  ]);
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('Sunday belongs to the week that began six days earlier', () => {
  expect(weekdayOf('2027-01-10')).toBe(7);
  expect(weekStartOf('2027-01-10')).toBe('2027-01-04');
  expect(weekStartOf('2027-01-11')).toBe('2027-01-11');
});

test('only real time zones are accepted', () => {
  expect(['Europe/Berlin', 'UTC', 'Mars/Olympus'].map(isTimeZone)).toEqual([true, true, false]);
});
