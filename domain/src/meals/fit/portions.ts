import { clamp, sumOf } from '../../numbers';
import type { DailyTargets } from '../eater';
import { inWeekOrder } from '../leftovers';
import type { MealLibrary } from '../library';
import { PORTION, WEEK_DAYS, type MealSlot } from '../mealPlan';
import type { Nutrients } from '../recipe';
import { STANDARDS } from '../standards';
import { addNutrients, dayTotals, noNutrients, slotsOfDay } from '../totals';
import { balanceCost, proteinCost } from './nutritionCost';

const SIZES = Array.from(
  { length: (PORTION.max - PORTION.min) / PORTION.step + 1 },
  (_, index) => PORTION.min + index * PORTION.step,
);

const COST = {
  kcalMiss: 40,
  outsideTolerance: 1000,
  unevenPlate: 3,
  /** Whole servings are the easiest to cook, and quarters the hardest. */
  halfServing: 0.1,
  quarterServing: 0.2,
} as const;
const PLANS_KEPT = 40;
const PASSES = 2;

/** One way to size a day's plates. */
interface DayPlan {
  portions: number[];
  totals: Nutrients;
  cost: number;
}

function plateCost(portion: number, evenScale: number): number {
  const part = portion % 1;
  const fiddle = part === 0.5 ? COST.halfServing : COST.quarterServing;
  return COST.unevenPlate * (portion / evenScale - 1) ** 2 + (part === 0 ? 0 : fiddle);
}

function sizesNear(wanted: number, sizes: readonly number[]): number[] {
  const reachable = clamp(wanted, sizes[0] ?? 1, sizes.at(-1) ?? 1);
  return sizes.filter((size) => Math.abs(size - reachable) < PORTION.step * 1.5);
}

/** The ways to size a day's plates that come closest to its calories, the most even first. */
function dayPlans(recipes: readonly Nutrients[], pinned: Nutrients, targetKcal: number): DayPlan[] {
  const normalKcal = sumOf(recipes, ({ kcal }) => kcal) || 1;
  const evenScale = clamp((targetKcal - pinned.kcal) / normalKcal, PORTION.min, PORTION.max);
  const sizes = SIZES.filter((size) => Math.abs(size - evenScale) <= 0.5 + evenScale / 8);

  let partials = [{ portions: [] as number[], kcal: pinned.kcal, cost: 0 }];
  recipes.forEach((recipe, index) => {
    // The last plate only has to close the gap, which spares trying most of its sizes.
    const sizesAfter = (kcal: number): number[] =>
      index < recipes.length - 1
        ? sizes
        : sizesNear((targetKcal - kcal) / (recipe.kcal || 1), sizes);
    partials = partials.flatMap(({ portions, kcal, cost }) =>
      sizesAfter(kcal).map((size) => ({
        portions: [...portions, size],
        kcal: kcal + recipe.kcal * size,
        cost: cost + plateCost(size, evenScale),
      })),
    );
  });
  for (const partial of partials) {
    const miss = Math.abs(partial.kcal / targetKcal - 1);
    partial.cost += miss * (miss < STANDARDS.kcalTolerance ? COST.kcalMiss : COST.outsideTolerance);
  }
  return partials
    .sort((first, second) => first.cost - second.cost)
    .slice(0, PLANS_KEPT)
    .map(({ portions, cost }) => {
      const totals = { ...pinned };
      recipes.forEach((recipe, index) => addNutrients(totals, recipe, portions[index] ?? 1));
      return { portions, totals, cost };
    });
}

interface Day {
  slots: MealSlot[];
  plans: DayPlan[];
  chosen: DayPlan;
}

function bestPlanFor(day: Day, days: readonly Day[], targets: DailyTargets): DayPlan {
  const others = noNutrients();
  for (const other of days) {
    if (other !== day) addNutrients(others, other.chosen.totals, 1 / days.length);
  }
  let best = { plan: day.chosen, cost: Infinity };
  for (const plan of day.plans) {
    const average = { ...others };
    addNutrients(average, plan.totals, 1 / days.length);
    const cost = plan.cost + proteinCost(average, targets) + balanceCost(average, targets);
    if (cost < best.cost) best = { plan, cost };
  }
  return best.plan;
}

/**
 * Sizes the member's own plate at each of `slots`, so that every day meets its calories and the
 * week its protein. Returns them together with the `pinned` slots, which count but don't change.
 */
export function sizePortions(
  slots: readonly MealSlot[],
  targets: DailyTargets,
  library: MealLibrary,
  pinned: readonly MealSlot[] = [],
): MealSlot[] {
  const days = WEEK_DAYS.flatMap((weekDay): Day[] => {
    const daySlots = slotsOfDay(slots, weekDay);
    const recipes = daySlots.map(({ recipeId }) => library.recipes.get(recipeId) ?? noNutrients());
    const plans = dayPlans(recipes, dayTotals(pinned, weekDay, library), targets.kcal);
    const isPlanned = daySlots.length + slotsOfDay(pinned, weekDay).length > 0;
    return plans[0] && isPlanned ? [{ slots: daySlots, plans, chosen: plans[0] }] : [];
  });
  for (let pass = 0; pass < PASSES; pass++) {
    for (const day of days) day.chosen = bestPlanFor(day, days, targets);
  }
  const sized = days.flatMap((day) =>
    day.slots.map((slot, index) => ({ ...slot, portion: day.chosen.portions[index] ?? 1 })),
  );
  return inWeekOrder([...pinned, ...sized]);
}
