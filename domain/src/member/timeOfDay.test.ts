import { expect, test } from 'vitest';
import { parseTimeOfDay } from './timeOfDay';

test.each([
  ['7:30', '07:30'],
  ['7.30', '07:30'],
  ['0730', '07:30'],
  ['730', '07:30'],
  ['19', '19:00'],
  [' 7 pm ', '19:00'],
  ['7:05P.M.', '19:05'],
  ['12 am', '00:00'],
  ['12 pm', '12:00'],
])('reads %j as %s', (typed, time) => {
  expect(parseTimeOfDay(typed)).toBe(time);
});

test.each(['', '24:00', '7:60', '7:3', '13 pm', '0 am', 'soon'])('refuses %j', (typed) => {
  expect(parseTimeOfDay(typed)).toBeNull();
});
