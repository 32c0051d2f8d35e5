import type { Listed } from '../catalogue';
import type { Food } from './food';

/** The same for "Bananas" and "banana", or for "jalapeño" and "jalapenos". */
export function foodNameKey(name: string): string {
  return name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .split(/[\s-]+/)
    .filter(Boolean)
    .map((word) =>
      word
        .replace(/ves$/, 'f')
        .replace(/ve$/, 'f')
        .replace(/(?:ies|ie|es|e|s|y|i)$/, ''),
    )
    .join(' ');
}

/** The foods that typed text may mean, the closest first, so that one food isn't entered twice. */
export function suggestFoods<Item extends Listed<Food>>(
  typed: string,
  foods: readonly Item[],
): Item[] {
  const key = foodNameKey(typed);
  const words = key.split(' ');
  if (!typed.trim()) return [];
  return foods
    .filter(({ withdrawn }) => !withdrawn)
    .map((food) => ({ food, foodKey: foodNameKey(food.name) }))
    .filter(
      ({ food, foodKey }) =>
        words.every((word) => foodKey.includes(word) || food.name.includes(word)) ||
        ` ${key} `.includes(` ${foodKey} `),
    )
    .map(({ food, foodKey }) => ({ food, distance: Math.abs(foodKey.length - key.length) }))
    .sort((first, second) => first.distance - second.distance)
    .map(({ food }) => food);
}
