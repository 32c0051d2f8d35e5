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

const MAX_ROUNDS = 6;
const LEAST_GAIN = 0.01;

function totalCost(rest: RestOfWeek, option: DishOption): number {
  const { calories, protein, balance, practical } = weekCostWith(rest, option);
  return option.ownCost + calories + protein + balance + practical;
}

interface Swap {
  choice: Choice;
  option: DishOption;
  gain: number;
}

/** The option that would help most in place of a choice. None if no option helps. */
function bestSwap(choice: Choice, choices: readonly Choice[], brief: Brief): Swap[] {
  if (choice.dish.options.length < 2) return [];
  const rest = restOfWeek(choice.dish, choices, brief);
  const costNow = totalCost(rest, choice.option);
  const mostToGain = costNow - leastWeekCost(rest);
  let best: Swap = { choice, option: choice.option, gain: LEAST_GAIN };
  for (const option of choice.dish.options) {
    // Options come cheapest first, so none after this one could win either.
    if (mostToGain - option.ownCost <= best.gain) break;
    const gain = costNow - totalCost(rest, option);
    if (gain > best.gain) best = { choice, option, gain };
  }
  return best.option === choice.option ? [] : [best];
}

/**
 * Makes every swap that pays, the most helpful first. One swap mostly shrinks the gain of the
 * others, so only the one at the head of the queue is worked out again. False if none paid.
 */
function swapRound(choices: readonly Choice[], brief: Brief): boolean {
  const queue = choices.flatMap((choice) => bestSwap(choice, choices, brief));
  const hasSwaps = queue.length > 0;
  const takeBest = (): Swap | undefined => queue.sort((one, other) => one.gain - other.gain).pop();

  for (let head = takeBest(); head; head = takeBest()) {
    const [swap] = bestSwap(head.choice, choices, brief);
    if (!swap) continue;
    if (queue.some(({ gain }) => gain > swap.gain)) queue.push(swap);
    else swap.choice.option = swap.option;
  }
  return hasSwaps;
}

/**
 * Starts from the original recipes and swaps until no swap is worth what it costs. A dish with no
 * option is left out.
 */
export function chooseRecipes(dishes: readonly Dish[], brief: Brief): Choice[] {
  const choices = dishes.flatMap((dish) => {
    const [option] = dish.options;
    return option ? [{ dish, option }] : [];
  });
  for (let round = 0; round < MAX_ROUNDS; round++) {
    if (!swapRound(choices, brief)) break;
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
  const rest = restOfWeek(choice.dish, choices, brief);
  const swapped = weekCostWith(rest, choice.option);
  const restored = weekCostWith(rest, original);
  const gain = (part: keyof WeekCost): number => restored[part] - swapped[part];
  return (['protein', 'calories', 'balance', 'practical'] as const).reduce((best, part) =>
    gain(part) > gain(best) ? part : best,
  );
}
