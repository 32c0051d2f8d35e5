import { expect, test } from 'vitest';
import { buildSearch } from './searchIndex';

const ITEMS = [
  ['Goblet squat', 'Quads'],
  ['Squat', 'Quads'],
  ['Skater hop', 'Glutes'],
  ['Jalapeño omelette', 'egg'],
  ['Push-up', 'Chest'],
  ['Incline push-up', 'Chest'],
  ['Chest press'],
  ['Romanian deadlift'],
  ['Farmer’s carry'],
];
const search = buildSearch(ITEMS, (texts) => texts);

test.each([
  ['squat', ['Squat', 'Goblet squat']],
  ['sqaut', ['Squat', 'Goblet squat']],
  ['SQUAT gob', ['Goblet squat']],
  ['squats', ['Squat', 'Goblet squat']],
  ['jalapeno', ['Jalapeño omelette']],
  ['pushup', ['Push-up', 'Incline push-up']],
  ['chest', ['Chest press', 'Push-up', 'Incline push-up']],
  ['romainan dedlift', ['Romanian deadlift']],
  ['farmers', ['Farmer’s carry']],
  ['pushups', ['Push-up', 'Incline push-up']],
  ['tsq', []],
  ['xylophone', []],
])('"%s" finds %j', (query, names) => {
  expect(search(query).map(([name]) => name)).toEqual(names);
});

test('a query with no words keeps the whole list', () => {
  expect(search(' (* ')).toBe(ITEMS);
});

test('a preferred item leads its equals, but not a better match', () => {
  const namesFor = (query: string): unknown[] =>
    search(query, ([name]) => name === 'Incline push-up').map(([name]) => name);
  expect(namesFor('chest')).toEqual(['Chest press', 'Incline push-up', 'Push-up']);
  expect(namesFor('push up')).toEqual(['Push-up', 'Incline push-up']);
});
