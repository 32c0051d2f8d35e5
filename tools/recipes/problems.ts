import { unknownFoodIds, type Food, type Meal, type Recipe, type RecipeSource } from '#domain';
import { toStarterRecipe } from '#content/meals';

const KCAL_RANGE: Record<Meal, [number, number]> = {
  breakfast: [230, 700],
  lunch: [280, 780],
  dinner: [330, 850],
  snack: [70, 380],
};
const MAX_SODIUM_MG: Record<Meal, number> = { breakfast: 750, lunch: 950, dinner: 950, snack: 500 };

/** Words of a food's name that don't tell it from another food. */
const PLAIN_WORDS = new Set(
  'and black brown canned cooked dried dry fresh frozen green ground in lean light low of plain red white whole yellow'.split(
    ' ',
  ),
);

const NUMBER = String.raw`(?:\d+(?:[.,/]\d+)?|[¼½¾])`;
const SPOON_OR_WEIGHT = String.raw`(?:g|kg|ml|litres?|grams?|oz|lb|cups?|tbsp|tsp|tablespoons?|teaspoons?)`;
const FIXED_AMOUNT = new RegExp(
  String.raw`${NUMBER}\s?${SPOON_OR_WEIGHT}\b|\b(?:one|two|three|four) ${SPOON_OR_WEIGHT}\b|\b(?:between|among|into) (?:\d+|two|three|four|six|eight) (?:bowls|plates|jars|glasses|pots|portions|containers)`,
  'i',
);

const POULTRY = /chicken|turkey|duck/;
const MINCE = /mince|sausage/;
const COOKED_EGG_DISH = /frittata|quiche|casserole|strata|egg (?:muffin|cup|bite)|egg bake/i;
const RICE = /(^|-)rice$/;

function withoutAccents(text: string): string {
  return text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
}

function isNamedIn(steps: string, food: Food): boolean {
  return withoutAccents(`${food.name} ${food.id}`)
    .split(/[^a-z]+/)
    .filter((word) => word.length > 1 && !PLAIN_WORDS.has(word))
    .some((word) => new RegExp(`\\b${word.replace(/(?<=...)(?:ies|es|s|y|f)$/, '')}`).test(steps));
}

/** The lowest safe temperature in °C, for a food that has one. */
function safeTemperature(food: Food): number {
  if (food.keeps !== 'raw' || food.id.startsWith('cooked-')) return 0;
  if (POULTRY.test(food.id)) return 74;
  if (MINCE.test(food.id)) return 71;
  // Shellfish are judged by eye: opaque, or open.
  return food.allergens.includes('shellfish') ? 0 : 63;
}

function donenessProblems(recipe: RecipeSource, used: readonly Food[], steps: string): string[] {
  const isEggDish = COOKED_EGG_DISH.test(recipe.title) && used.some(({ id }) => id === 'egg');
  const needed = Math.max(isEggDish ? 71 : 0, ...used.map(safeTemperature));
  const given = [...steps.matchAll(/\b(\d{2}) ?°c/g)].map((match) => Number(match[1]));
  const isMet = needed === 0 || given.some((celsius) => celsius >= needed);
  return isMet ? [] : [`the steps need a doneness temperature of ${needed} °C`];
}

function storageProblems(recipe: RecipeSource, used: readonly Food[]): string[] {
  const shortLived = used.find((food) => {
    const isSeafood =
      food.dietClass === 'pescatarian' && food.unit !== 'tbsp' && food.unit !== 'tsp';
    return isSeafood || RICE.test(food.id);
  });
  return shortLived && recipe.keepsDays > 1 ? [`keepsDays is over 1 with ${shortLived.name}`] : [];
}

function figureProblems({ mealType, kcal, sodiumMg }: Recipe): string[] {
  const [least, most] = KCAL_RANGE[mealType];
  const problems: string[] = [];
  if (kcal < least || kcal > most) problems.push(`${kcal} kcal is outside ${least}–${most}`);
  if (sodiumMg > MAX_SODIUM_MG[mealType]) {
    problems.push(`${sodiumMg} mg of sodium is over ${MAX_SODIUM_MG[mealType]}`);
  }
  return problems;
}

/** What keeps a starter recipe from meeting the standards in docs/meal-rules.md. */
export function starterRecipeProblems(recipe: RecipeSource, foods: readonly Food[]): string[] {
  const unknown = unknownFoodIds(recipe, foods);
  if (unknown.length > 0) return unknown.map((foodId) => `unknown food "${foodId}"`);

  const used = foods.filter(({ id }) => recipe.ingredients.some(({ foodId }) => foodId === id));
  const steps = withoutAccents(recipe.steps.join(' '));
  const amount = FIXED_AMOUNT.exec(steps)?.[0];
  return [
    ...(used.length < recipe.ingredients.length ? ['a food is listed twice'] : []),
    ...used.filter((food) => !isNamedIn(steps, food)).map(({ name }) => `no step uses the ${name}`),
    ...(amount ? [`"${amount}" in a step would be wrong once scaled`] : []),
    ...donenessProblems(recipe, used, steps),
    ...storageProblems(recipe, used),
    ...figureProblems(toStarterRecipe(recipe, foods)),
  ];
}
