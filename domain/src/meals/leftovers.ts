import type { MealLibrary } from './library';
import { placeIndex, type MealSlot, type SlotPlace } from './mealPlan';
import type { Recipe } from './recipe';

export function isSamePlace(first: SlotPlace, second: SlotPlace): boolean {
  return first.day === second.day && first.meal === second.meal;
}

export function placeOf({ day, meal }: SlotPlace): SlotPlace {
  return { day, meal };
}

export function slotAt(slots: readonly MealSlot[], place: SlotPlace): MealSlot | undefined {
  return slots.find((slot) => isSamePlace(slot, place));
}

export function inWeekOrder<Place extends SlotPlace>(places: readonly Place[]): Place[] {
  return [...places].sort((first, second) => placeIndex(first) - placeIndex(second));
}

/** The later slots that are cooked at `place`. */
export function leftoversOf(slots: readonly MealSlot[], place: SlotPlace): MealSlot[] {
  return slots.filter(({ leftoverOf }) => leftoverOf && isSamePlace(leftoverOf, place));
}

/** Whether food cooked at `cooked` is still good, and already made, at `eaten`. */
export function keepsUntil(cooked: SlotPlace, eaten: SlotPlace, keepsDays: number): boolean {
  const isLater = placeIndex(eaten) > placeIndex(cooked);
  return keepsDays > 0 && isLater && eaten.day - cooked.day <= keepsDays;
}

/** Whether a slot's `leftoverOf` points at a fresh cooking of the same recipe that keeps so long. */
export function hasSoundLink(
  slot: MealSlot,
  slots: readonly MealSlot[],
  recipe: Pick<Recipe, 'keepsDays'> | undefined,
): boolean {
  const source = slot.leftoverOf ? slotAt(slots, slot.leftoverOf) : undefined;
  if (!source || source.leftoverOf || source.recipeId !== slot.recipeId) return false;
  return keepsUntil(source, slot, recipe?.keepsDays ?? 0);
}

/** Links the slots of one recipe so that it is cooked as seldom as its storage limit allows. */
export function cookedInBatches(slots: readonly MealSlot[], keepsDays: number): MealSlot[] {
  let cooked: SlotPlace | null = null;
  return inWeekOrder(slots).map((slot) => {
    if (cooked && keepsUntil(cooked, slot, keepsDays)) return { ...slot, leftoverOf: cooked };
    cooked = placeOf(slot);
    return { ...slot, leftoverOf: null };
  });
}

export function groupSlots(
  slots: readonly MealSlot[],
  keyOf: (slot: MealSlot) => string,
): Map<string, MealSlot[]> {
  const groups = new Map<string, MealSlot[]>();
  for (const slot of slots) groups.set(keyOf(slot), [...(groups.get(keyOf(slot)) ?? []), slot]);
  return groups;
}

/**
 * Mends every link after an edit, so that no meal goes unbought or is eaten too late: the earliest
 * slot of a batch cooks it, and one beyond the storage limit cooks it again.
 */
export function relinkLeftovers(slots: readonly MealSlot[], library: MealLibrary): MealSlot[] {
  const batches = groupSlots(
    slots,
    (slot) => `${placeIndex(slot.leftoverOf ?? slot)} ${slot.recipeId}`,
  );
  return inWeekOrder(
    [...batches.values()].flatMap((batch) => {
      const recipe = batch[0] && library.recipes.get(batch[0].recipeId);
      return cookedInBatches(batch, recipe?.keepsDays ?? 0);
    }),
  );
}

/** For a week in which nothing was cooked before `day`: the first leftovers of such a dish cook it. */
export function cookedFrom(
  day: number,
  slots: readonly MealSlot[],
  library: MealLibrary,
): MealSlot[] {
  const later = slots.filter((slot) => slot.day >= day);
  return [...slots.filter((slot) => slot.day < day), ...relinkLeftovers(later, library)];
}
