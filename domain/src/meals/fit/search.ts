import type { Dish, DishOption } from './dishes';
import {
  leastWeekCost,
  restOfWeek,
  weekCostWith,
  type Brief,
  type Choice,
  type RestOfWeek,
  type WeekCost,
} from './weekCost';

const MAX_SWAPS = 40;
const LEAST_GAIN = 0.01;

function totalCost(rest: RestOfWeek, dish: Dish, option: DishOption): number {
  const { calories, protein, balance, practical } = weekCostWith(rest, dish, option);
  return option.ownCost + calories + protein + balance + practical;
}

function restWithout(choice: Choice, choices: readonly Choice[], brief: Brief): RestOfWeek {
  return restOfWeek(
    choices.filter((other) => other !== choice),
    brief,
  );
}

interface Swap {
  choice: Choice;
  option: DishOption;
  gain: number;
}

function bestSwap(choices: readonly Choice[], brief: Brief): Swap | null {
  let best: Swap | null = null;
  for (const choice of choices) {
    if (choice.dish.options.length < 2) continue;
    const rest = restWithout(choice, choices, brief);
    const costNow = totalCost(rest, choice.dish, choice.option);
    const mostToGain = costNow - leastWeekCost(rest);
    for (const option of choice.dish.options) {
      // Options come cheapest first, so none after this one could win either.
      if (mostToGain - option.ownCost <= (best?.gain ?? LEAST_GAIN)) break;
      const gain = costNow - totalCost(rest, choice.dish, option);
      if (gain > (best?.gain ?? LEAST_GAIN)) best = { choice, option, gain };
    }
  }
  return best;
}

/**
 * Starts from the original recipes and makes the one swap that helps most, until none is worth
 * what it costs. A dish with no option is left out.
 */
export function chooseRecipes(dishes: readonly Dish[], brief: Brief): Choice[] {
  const choices = dishes.flatMap((dish) => {
    const [option] = dish.options;
    return option ? [{ dish, option }] : [];
  });
  for (let count = 0; count < MAX_SWAPS; count++) {
    const swap = bestSwap(choices, brief);
    if (!swap) break;
    swap.choice.option = swap.option;
  }
  return choices;
}

/** What would suffer most if a swapped dish went back to `original`. */
export function purposeOfSwap(
  choice: Choice,
  original: DishOption,
  choices: readonly Choice[],
  brief: Brief,
): keyof WeekCost {
  const rest = restWithout(choice, choices, brief);
  const swapped = weekCostWith(rest, choice.dish, choice.option);
  const restored = weekCostWith(rest, choice.dish, original);
  const gain = (part: keyof WeekCost): number => restored[part] - swapped[part];
  return (['protein', 'calories', 'balance', 'practical'] as const).reduce((best, part) =>
    gain(part) > gain(best) ? part : best,
  );
}
