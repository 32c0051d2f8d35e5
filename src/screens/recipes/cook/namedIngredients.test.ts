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
  'unsweetened almond milk',
  'almonds',
].map((name) => ({ name }));

it.each([
  ['Brown the mince.', ['beef mince']],
  ['Add the tomatoes, then the black pepper.', ['black pepper', 'tomato']],
  ['Boil the rice in plenty of water.', ['brown rice']],
  ['Fold in the tuna and baking powder.', ['canned tuna in water', 'gluten-free baking powder']],
  ['Scatter with the almonds.', ['almonds']],
  ['Shake the almond milk.', ['unsweetened almond milk']],
  ['Blend the almonds with the milk.', ['unsweetened almond milk', 'almonds']],
  ['Line a baking tray.', []],
])('finds what "%s" calls for', (step, names) => {
  expect(namedIngredients(step, INGREDIENTS).map(({ name }) => name)).toEqual(names);
});
