import { clamp, sumOf } from '../../numbers';
import type { DailyTargets } from '../eater';
import { PORTION, WEEK_DAYS } from '../mealPlan';
import type { Nutrients } from '../recipe';
import { addNutrients, noNutrients } from '../totals';
import type { Dish, DishOption } from './dishes';
import { balanceCost, dayKcalCost, excess, proteinCost } from './nutritionCost';

export interface Choice {
  dish: Dish;
  option: DishOption;
}

/** What a search works within. Lists by day start on Monday. */
export interface Brief {
  targets: DailyTargets | null;
  /** How many days will have a meal. */
  plannedDays: number;
  maxMinutes: readonly number[];
  maxLines: number;
  /** The slots that can't change, their portions included. */
  pinned: {
    nutrients: readonly Nutrients[];
    minutes: readonly number[];
    foodIds: ReadonlySet<string>;
    recipeIds: readonly string[];
  };
}

interface RestOfDay {
  pinned: Nutrients;
  /** At portion 1. */
  flexible: Nutrients;
  spareMinutes: number;
}

/** The week without one dish, worked out once so that trying each option for it is cheap. */
export interface RestOfWeek {
  brief: Brief;
  days: RestOfDay[];
  foodIds: Set<string>;
  recipeIds: Set<string>;
  mainFoodCounts: Map<string | null, number>;
}

export interface WeekCost {
  calories: number;
  protein: number;
  balance: number;
  practical: number;
}

const COST = {
  overLimit: 5,
  minuteOver: 0.5,
  lineOver: 2,
  line: 0.2,
  repeatedRecipe: 20,
  sameMainFood: 1,
} as const;

export function restOfWeek(others: readonly Choice[], brief: Brief): RestOfWeek {
  const { pinned } = brief;
  const days = WEEK_DAYS.map((_, index) => {
    const flexible = noNutrients();
    let spareMinutes = (brief.maxMinutes[index] ?? 0) - (pinned.minutes[index] ?? 0);
    for (const { dish, option } of others) {
      addNutrients(flexible, option.recipe, dish.plates[index] ?? 0);
      spareMinutes -= option.recipe.prepMin * (option.schedule.cookings[index] ?? 0);
    }
    return { pinned: pinned.nutrients[index] ?? noNutrients(), flexible, spareMinutes };
  });
  const foodIds = new Set(pinned.foodIds);
  const recipeIds = new Set(pinned.recipeIds);
  const mainFoodCounts = new Map<string | null, number>();
  for (const { option } of others) {
    const { recipe, foodsToBuy, mainFood } = option;
    for (const foodId of foodsToBuy) foodIds.add(foodId);
    recipeIds.add(recipe.id);
    if (mainFood) mainFoodCounts.set(mainFood, (mainFoodCounts.get(mainFood) ?? 0) + 1);
  }
  return { brief, days, foodIds, recipeIds, mainFoodCounts };
}

function overLimitCost(amountOver: number, costEach: number): number {
  return amountOver > 0 ? COST.overLimit + amountOver * costEach : 0;
}

/** No option for the missing dish can bring the week's cost below this. */
export function leastWeekCost({ foodIds, days }: RestOfWeek): number {
  const timeCost = sumOf(days, ({ spareMinutes }) => overLimitCost(-spareMinutes, COST.minuteOver));
  return COST.line * foodIds.size + timeCost;
}

function practicalCost(rest: RestOfWeek, option: DishOption): number {
  let lines = rest.foodIds.size;
  for (const foodId of option.foodsToBuy) if (!rest.foodIds.has(foodId)) lines++;
  let cost = COST.line * lines + overLimitCost(lines - rest.brief.maxLines, COST.lineOver);

  rest.days.forEach(({ spareMinutes }, index) => {
    const minutes = option.recipe.prepMin * (option.schedule.cookings[index] ?? 0);
    cost += overLimitCost(minutes - spareMinutes, COST.minuteOver);
  });
  if (rest.recipeIds.has(option.recipe.id)) cost += COST.repeatedRecipe;
  return cost + COST.sameMainFood * excess(rest.mainFoodCounts.get(option.mainFood) ?? 0, 1);
}

/** The week's cost with `option` as the missing dish, if each day's plates are scaled alike. */
export function weekCostWith(rest: RestOfWeek, dish: Dish, option: DishOption): WeekCost {
  const { targets } = rest.brief;
  const average = noNutrients();
  const dayShare = 1 / rest.brief.plannedDays;
  let calories = 0;
  rest.days.forEach(({ pinned, flexible }, index) => {
    const plates = dish.plates[index] ?? 0;
    const flexibleKcal = flexible.kcal + option.recipe.kcal * plates;
    let scale = 1;
    if (targets && flexibleKcal > 0) {
      scale = clamp((targets.kcal - pinned.kcal) / flexibleKcal, PORTION.min, PORTION.max);
      calories += dayKcalCost(pinned.kcal + flexibleKcal * scale, targets);
    }
    addNutrients(average, pinned, dayShare);
    addNutrients(average, flexible, scale * dayShare);
    addNutrients(average, option.recipe, scale * plates * dayShare);
  });
  return {
    calories,
    protein: targets ? proteinCost(average, targets) : 0,
    balance: balanceCost(average, targets),
    practical: practicalCost(rest, option),
  };
}
