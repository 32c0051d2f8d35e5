import { fittingTargets } from '../eater';
import { inWeekOrder } from '../leftovers';
import type { MealLibrary } from '../library';
import { WEEK_DAYS, type MealSlot } from '../mealPlan';
import { STANDARDS } from '../standards';
import { cookingMinutes, dayTotals, foodsOnList } from '../totals';
import type { Dish, Kitchen } from './dishes';
import { sizePortions } from './portions';
import { chooseRecipes, purposeOfSwap } from './search';
import type { Brief, WeekCost } from './weekCost';

export interface FitRequest {
  dishes: readonly Dish[];
  /** Slots that count towards the week but stay exactly as they are. */
  pinned: readonly MealSlot[];
  /** The week as its author planned it. Where that is over a practical limit, the fit may be too. */
  planned: readonly MealSlot[];
}

export interface FitResult {
  slots: MealSlot[];
  /** Why each recipe that could have stayed was swapped, by its id. */
  purposes: Map<string, keyof WeekCost>;
}

function pinnedPart(pinned: readonly MealSlot[], library: MealLibrary): Brief['pinned'] {
  return {
    nutrients: WEEK_DAYS.map((day) => dayTotals(pinned, day, library)),
    minutes: WEEK_DAYS.map((day) => cookingMinutes(pinned, day, library)),
    foodIds: foodsOnList(pinned, library),
    recipeIds: pinned.map(({ recipeId }) => recipeId),
  };
}

function briefFor({ dishes, pinned, planned }: FitRequest, { eater, library }: Kitchen): Brief {
  const isPlanned = (day: number): boolean =>
    pinned.some((slot) => slot.day === day) || dishes.some(({ plates }) => plates[day - 1]);
  return {
    targets: fittingTargets(eater),
    plannedDays: WEEK_DAYS.filter(isPlanned).length,
    maxMinutes: WEEK_DAYS.map((day) =>
      day <= STANDARDS.lastWeekday
        ? Math.max(STANDARDS.maxWeekdayMinutes, cookingMinutes(planned, day, library))
        : Infinity,
    ),
    maxLines: Math.max(STANDARDS.maxListLines, foodsOnList(planned, library).size),
    pinned: pinnedPart(pinned, library),
  };
}

/** Chooses a recipe for each dish, and then the member's portions. */
export function fitDishes(request: FitRequest, kitchen: Kitchen): FitResult {
  const brief = briefFor(request, kitchen);
  const choices = chooseRecipes(request.dishes, brief);

  const purposes = new Map<string, keyof WeekCost>();
  for (const choice of choices) {
    const { original } = choice.dish;
    if (original && original !== choice.option) {
      purposes.set(original.recipe.id, purposeOfSwap(choice, original, choices, brief));
    }
  }
  const chosen = choices.flatMap(({ option }) =>
    option.schedule.slots.map((slot) => ({ ...slot, recipeId: option.recipe.id, portion: 1 })),
  );
  const slots = brief.targets
    ? sizePortions(chosen, brief.targets, kitchen.library, request.pinned)
    : inWeekOrder([...request.pinned, ...chosen]);
  return { slots, purposes };
}
