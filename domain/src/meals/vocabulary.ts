export const MEALS = ['breakfast', 'lunch', 'dinner', 'snack'] as const;
export type Meal = (typeof MEALS)[number];

export const DIET_PREFS = ['none', 'vegetarian', 'vegan', 'pescatarian'] as const;
export type DietPref = (typeof DIET_PREFS)[number];

/** The strictest diet that a food suits, from strictest to loosest. */
export const DIET_CLASSES = ['vegan', 'vegetarian', 'pescatarian', 'meat'] as const;
export type DietClass = (typeof DIET_CLASSES)[number];

export const ALLERGENS = [
  'milk',
  'egg',
  'fish',
  'shellfish',
  'peanut',
  'treeNut',
  'gluten',
  'soy',
  'sesame',
  'mustard',
  'celery',
] as const;
export type Allergen = (typeof ALLERGENS)[number];

export const AISLES = ['produce', 'protein', 'dairy', 'pantry', 'frozen', 'other'] as const;
export type Aisle = (typeof AISLES)[number];

export const MEASURED_UNITS = ['g', 'ml', 'cup', 'tbsp', 'tsp'] as const;
/** Bought whole, so a shopping list rounds them up. */
export const COUNTED_UNITS = ['piece', 'clove', 'slice', 'stalk', 'can'] as const;
export const FOOD_UNITS = [...MEASURED_UNITS, ...COUNTED_UNITS] as const;
export type FoodUnit = (typeof FOOD_UNITS)[number];
