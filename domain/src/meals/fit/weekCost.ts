import { clamp } from '../../numbers';
import type { DailyTargets } from '../eater';
import { PORTION, WEEK_DAYS } from '../mealPlan';
import type { Nutrients } from '../recipe';
import { addNutrients, noNutrients } from '../totals';
import type { Dish, DishOption } from './dishes';
import { balanceCost, dayKcalCost, dayProteinCost, excess, proteinCost } from './nutritionCost';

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

/** A day of the week without one dish. */
interface RestOfDay {
  index: number;
  /** How often the missing dish is eaten that day. */
  plates: number;
  pinned: Nutrients;
  /** At portion 1. */
  flexible: Nutrients;
  spareMinutes: number;
}

/** What some days come to: their part of the week's average, and their own costs. */
interface DaysSum {
  average: Nutrients;
  calorieCost: number;
  unevenCost: number;
}

/** The week without one dish, worked out once so that trying each option for it is cheap. */
export interface RestOfWeek {
  brief: Brief;
  /** The days that have the dish. */
  openDays: RestOfDay[];
  /** What the other days come to. */
  settled: DaysSum & { timeCost: number };
  foodIds: Set<string>;
  recipeCounts: Map<string, number>;
  mainFoodCounts: Map<string | null, number>;
}

export interface WeekCost {
  calories: number;
  protein: number;
  balance: number;
  practical: number;
}

const COST = {
  overLimit: 10,
  minuteOver: 0.5,
  lineOver: 2,
  line: 0.2,
  repeatedRecipe: 20,
  sameMainFood: 1,
} as const;

function overLimitCost(amountOver: number, costEach: number): number {
  return amountOver > 0 ? COST.overLimit + amountOver * costEach : 0;
}

/** Adds a day, its plates scaled alike to the target, to `sum`. */
function addDay(sum: DaysSum, day: RestOfDay, recipe: Nutrients, brief: Brief): void {
  const { average } = sum;
  const { targets, plannedDays } = brief;
  const { pinned, flexible, plates } = day;
  const flexibleKcal = flexible.kcal + recipe.kcal * plates;
  const isScaled = targets && flexibleKcal > 0;
  const scale = isScaled
    ? clamp((targets.kcal - pinned.kcal) / flexibleKcal, PORTION.min, PORTION.max)
    : 1;
  if (pinned.kcal > 0) addNutrients(average, pinned, 1 / plannedDays);
  addNutrients(average, flexible, scale / plannedDays);
  addNutrients(average, recipe, (scale * plates) / plannedDays);
  if (!isScaled) return;
  const proteinG = pinned.proteinG + (flexible.proteinG + recipe.proteinG * plates) * scale;
  sum.calorieCost += dayKcalCost(pinned.kcal + flexibleKcal * scale, targets);
  sum.unevenCost += dayProteinCost(proteinG, targets);
}

function restOfDay(
  index: number,
  missing: Dish,
  others: readonly Choice[],
  brief: Brief,
): RestOfDay {
  const flexible = noNutrients();
  let spareMinutes = (brief.maxMinutes[index] ?? 0) - (brief.pinned.minutes[index] ?? 0);
  for (const { dish, option } of others) {
    const plates = dish.plates[index];
    if (!plates) continue;
    addNutrients(flexible, option.recipe, plates);
    spareMinutes -= option.recipe.prepMin * (option.schedule.cookings[index] ?? 0);
  }
  const pinned = brief.pinned.nutrients[index] ?? noNutrients();
  return { index, plates: missing.plates[index] ?? 0, pinned, flexible, spareMinutes };
}

export function restOfWeek(missing: Dish, choices: readonly Choice[], brief: Brief): RestOfWeek {
  const others = choices.filter(({ dish }) => dish !== missing);
  const days = WEEK_DAYS.map((_, index) => restOfDay(index, missing, others, brief));
  const settled = { average: noNutrients(), calorieCost: 0, unevenCost: 0, timeCost: 0 };
  for (const day of days.filter(({ plates }) => plates === 0)) {
    addDay(settled, day, noNutrients(), brief);
    settled.timeCost += overLimitCost(-day.spareMinutes, COST.minuteOver);
  }

  const foodIds = new Set(brief.pinned.foodIds);
  const recipeCounts = new Map(brief.pinned.recipeIds.map((id) => [id, 1]));
  const mainFoodCounts = new Map<string | null, number>();
  for (const { option } of others) {
    const { recipe, foodsToBuy, mainFood } = option;
    for (const foodId of foodsToBuy) foodIds.add(foodId);
    recipeCounts.set(recipe.id, (recipeCounts.get(recipe.id) ?? 0) + 1);
    if (mainFood) mainFoodCounts.set(mainFood, (mainFoodCounts.get(mainFood) ?? 0) + 1);
  }
  const openDays = days.filter(({ plates }) => plates > 0);
  return { brief, openDays, settled, foodIds, recipeCounts, mainFoodCounts };
}

/** No option for the missing dish can bring the week's cost below this. */
export function leastWeekCost({ foodIds, settled }: RestOfWeek): number {
  return COST.line * foodIds.size + settled.calorieCost + settled.unevenCost + settled.timeCost;
}

function practicalCost(rest: RestOfWeek, option: DishOption): number {
  let lines = rest.foodIds.size;
  for (const foodId of option.foodsToBuy) if (!rest.foodIds.has(foodId)) lines++;
  let cost = COST.line * lines + overLimitCost(lines - rest.brief.maxLines, COST.lineOver);

  cost += rest.settled.timeCost;
  for (const { index, spareMinutes } of rest.openDays) {
    const minutes = option.recipe.prepMin * (option.schedule.cookings[index] ?? 0);
    cost += overLimitCost(minutes - spareMinutes, COST.minuteOver);
  }
  cost += COST.repeatedRecipe * (rest.recipeCounts.get(option.recipe.id) ?? 0);
  return cost + COST.sameMainFood * excess(rest.mainFoodCounts.get(option.mainFood) ?? 0, 1);
}

/** The week's cost with `option` as the missing dish. */
export function weekCostWith(rest: RestOfWeek, option: DishOption): WeekCost {
  const { brief, settled } = rest;
  const average = { ...settled.average };
  const sum = { average, calorieCost: settled.calorieCost, unevenCost: settled.unevenCost };
  for (const day of rest.openDays) addDay(sum, day, option.recipe, brief);
  return {
    calories: sum.calorieCost,
    protein: brief.targets ? proteinCost(average, brief.targets) : 0,
    balance: sum.unevenCost + balanceCost(average, brief.targets),
    practical: practicalCost(rest, option),
  };
}
