import { expect, it } from 'vitest';
import { namedIngredients } from './namedIngredients';

const INGREDIENTS = [
  'brown rice',
  'beef mince',
  'red pepper',
  'black pepper',
  'canned tuna in water',
  'tomato',
  'gluten-free baking powder',
].map((name) => ({ name }));

it.each([
  ['Brown the mince.', ['beef mince']],
  ['Add the tomatoes, then the black pepper.', ['black pepper', 'tomato']],
  ['Boil the rice in plenty of water.', ['brown rice']],
  ['Fold in the tuna and baking powder.', ['canned tuna in water', 'gluten-free baking powder']],
  ['Line a baking tray.', []],
])('finds what "%s" calls for', (step, names) => {
  expect(namedIngredients(step, INGREDIENTS).map(({ name }) => name)).toEqual(names);
});
