import type { Listed } from '../catalogue';
import type { Recipe } from './recipe';
import { MEALS } from './vocabulary';

export const OPEN_RECIPE_COUNT = 10;

/** Named, so that the preview stays the same as the library grows. */
const CHOSEN_IDS = [
  'classic-porridge',
  'strawberry-and-banana-breakfast-shake',
  'lentil-pea-and-mint-salad',
  'tuna-and-white-bean-salad',
  'quick-lentil-and-spinach-korma',
  'creamy-tomato-pasta-with-cottage-cheese',
  'miso-salmon-with-broccoli-and-rice',
  'chicken-tikka-masala',
  'rosemary-white-bean-dip-with-peppers',
  'greek-yoghurt-with-honey-and-walnuts',
];

type Candidate = Pick<Listed<Recipe>, 'id' | 'mealType' | 'dietTags' | 'status' | 'withdrawn'>;

/**
 * The ten recipes that preview members get. Where staff have withdrawn a chosen one, another takes
 * its place: first so that every meal has a vegan recipe, which suits every diet.
 */
export function openRecipeIds(recipes: readonly Candidate[]): Set<string> {
  const offered = recipes
    .filter((recipe) => recipe.status === 'published' && !recipe.withdrawn)
    .sort((first, second) => (first.id < second.id ? -1 : 1));
  const chosen = offered.filter(({ id }) => CHOSEN_IDS.includes(id));
  const veganForEachMeal = MEALS.flatMap(
    (meal) =>
      [...chosen, ...offered].find(
        ({ mealType, dietTags }) => mealType === meal && dietTags.includes('vegan'),
      ) ?? [],
  );
  const inOrder = new Set([...veganForEachMeal, ...chosen, ...offered].map(({ id }) => id));
  return new Set([...inOrder].slice(0, OPEN_RECIPE_COUNT));
}
