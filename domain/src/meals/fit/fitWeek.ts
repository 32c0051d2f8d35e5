import { fittingTargets, isSafeRecipe, recipeConflict, type Eater } from '../eater';
import {
  cookedFrom,
  groupSlots,
  inWeekOrder,
  isSamePlace,
  placeOf,
  relinkLeftovers,
  slotAt,
} from '../leftovers';
import type { MealLibrary } from '../library';
import type { CoachWeek, MealSlot } from '../mealPlan';
import type { FittedWeek, SlotChange, SwapReason } from '../records';
import { digestOf } from './digest';
import { dishOf, kitchenFor } from './dishes';
import { fitDishes } from './fitDishes';
import { startMidweek } from './startMidweek';

function reasonToReplace(recipeId: string, eater: Eater, library: MealLibrary): SwapReason | null {
  const recipe = library.recipes.get(recipeId);
  if (!recipe) return 'unavailable';
  return recipeConflict(recipe, eater)?.reason ?? (recipe.withdrawn ? 'unavailable' : null);
}

function changesBetween(
  before: readonly MealSlot[],
  after: readonly MealSlot[],
  reasonFor: (recipeId: string) => SwapReason | null | undefined,
): SlotChange[] {
  return before.flatMap((slot) => {
    const toRecipeId = slotAt(after, slot)?.recipeId ?? null;
    const reason = toRecipeId !== slot.recipeId && reasonFor(slot.recipeId);
    return reason ? [{ ...placeOf(slot), fromRecipeId: slot.recipeId, toRecipeId, reason }] : [];
  });
}

function forHousehold(slots: readonly MealSlot[], eater: Eater, library: MealLibrary): MealSlot[] {
  const keepsPortions = fittingTargets(eater) !== null;
  const served = slots.map((slot) => ({
    ...slot,
    servings: eater.householdSize,
    portion: keepsPortions ? slot.portion : 1,
  }));
  return relinkLeftovers(served, library);
}

/** Changes whenever the coach's week, or anything about the member that fitting reads, changes. */
export function fittingDigest(week: CoachWeek, eater: Eater): string {
  const targets = fittingTargets(eater);
  const facts = [
    inWeekOrder(week.slots).map(({ recipeId }) => recipeId),
    eater.dietPref,
    [...eater.allergens].sort(),
    [...eater.dislikedFoodIds].sort(),
    targets?.kcal,
    targets?.proteinG,
  ];
  return digestOf(JSON.stringify(facts)).toString(36);
}

/**
 * The coach's week for one member: recipes that don't suit are replaced, as few others as meet the
 * targets are swapped, and the member's own plates are sized. The same input gives the same week.
 */
export function fitWeek(
  week: CoachWeek,
  eater: Eater,
  library: MealLibrary,
  firstDay = 1,
): FittedWeek {
  const planned = forHousehold(week.slots, eater, library);
  const kitchen = kitchenFor(eater, library, week.id);
  const whenSuited = fittingTargets(eater) ? 'prefer' : 'keep';
  const dishes = [...groupSlots(planned, ({ recipeId }) => recipeId)].map(([recipeId, slots]) =>
    dishOf(slots, reasonToReplace(recipeId, eater, library) ? 'replace' : whenSuited, kitchen),
  );
  const { slots, purposes } = fitDishes({ dishes, pinned: [], planned }, kitchen);
  const started = startMidweek({ planned: slots, firstDay }, kitchen);
  const changes = changesBetween(
    planned,
    started,
    (recipeId) =>
      reasonToReplace(recipeId, eater, library) ?? purposes.get(recipeId) ?? 'practical',
  );
  return { coachWeekId: week.id, slots: started, changes, fittedTo: fittingDigest(week, eater) };
}

/** A later change at the same place takes over, since its reason is about the dish that it dropped. */
function mergeChanges(earlier: readonly SlotChange[], later: readonly SlotChange[]): SlotChange[] {
  const untouched = earlier.filter((change) => !later.some((next) => isSamePlace(next, change)));
  return inWeekOrder([...untouched, ...later]);
}

interface Replacing {
  seed: string;
  /** The week's first day that is not over. A replacement can't have been cooked before it. */
  fromDay: number;
}

/** Replaces every dish that is against the diet or an allergy, and leaves the others as they are. */
export function replaceUnsafe(
  planned: readonly MealSlot[],
  eater: Eater,
  library: MealLibrary,
  { seed, fromDay }: Replacing,
): MealSlot[] {
  const isSafe = ({ recipeId }: MealSlot): boolean => {
    const recipe = library.recipes.get(recipeId);
    return recipe !== undefined && isSafeRecipe(recipe, eater);
  };
  const unsafe = planned.filter((slot) => !isSafe(slot));
  if (unsafe.length === 0) return [...planned];

  const kitchen = kitchenFor(eater, library, seed);
  const dishes = [...groupSlots(unsafe, ({ recipeId }) => recipeId).values()].map((slots) =>
    dishOf(slots, 'replace', kitchen),
  );
  const pinned = planned.filter(isSafe);
  const { slots } = fitDishes({ dishes, pinned, planned }, kitchen);
  const replacements = slots.filter((slot) => slotAt(unsafe, slot));
  return inWeekOrder([...pinned, ...cookedFrom(fromDay, replacements, library)]);
}

/**
 * A week that was shopped for keeps its recipes and portions, except where they have stopped being
 * safe. Its servings follow the household, and its portions return to 1 if fitting is switched off.
 */
export function recheckFittedWeek(
  fitted: FittedWeek,
  eater: Eater,
  library: MealLibrary,
  fromDay: number,
): FittedWeek {
  const planned = forHousehold(fitted.slots, eater, library);
  const slots = replaceUnsafe(planned, eater, library, { seed: fitted.coachWeekId, fromDay });
  const changes = changesBetween(planned, slots, (id) => reasonToReplace(id, eater, library));
  return { ...fitted, slots, changes: mergeChanges(fitted.changes, changes) };
}
