// Each edit returns the week's new slots with their leftovers relinked. Undo is the old slots.
import { weekStartOf } from '../dates';
import { clamp } from '../numbers';
import type { CalendarDate } from '../primitives';
import {
  inWeekOrder,
  isSamePlace,
  keepsUntil,
  leftoversOf,
  placeOf,
  relinkLeftovers,
  slotAt,
} from './leftovers';
import type { MealLibrary } from './library';
import { PORTION, type MealSlot, type SlotPlace } from './mealPlan';
import { SERVINGS } from './recipe';
import type { CustomMealPlan } from './records';

type Slots = readonly MealSlot[];

/** A custom plan for the week that holds `date`: empty, or a copy of any week's slots. */
export function newCustomPlan(title: string, date: CalendarDate, slots: Slots): CustomMealPlan {
  return { kind: 'custom', title, weekStart: weekStartOf(date), slots: [...slots] };
}

function without(slots: Slots, place: SlotPlace): MealSlot[] {
  return slots.filter((slot) => !isSamePlace(slot, place));
}

function updated(slots: Slots, place: SlotPlace, change: Partial<MealSlot>): MealSlot[] {
  return slots.map((slot) => (isSamePlace(slot, place) ? { ...slot, ...change } : slot));
}

/** The slot at a place, or a new one for the household at portion 1. */
function slotOrBlank(slots: Slots, place: SlotPlace, householdSize: number): MealSlot {
  const blank = { recipeId: '', servings: householdSize, portion: 1, leftoverOf: null };
  return slotAt(slots, place) ?? { ...placeOf(place), ...blank };
}

/**
 * Adds a recipe to an empty slot, or swaps it in, keeping the slot's servings and portion. The old
 * recipe's leftovers are then cooked on their own day, or with `withLeftovers` are swapped too.
 */
export function placeRecipe(
  slots: Slots,
  place: SlotPlace,
  choice: { recipeId: string; householdSize: number; withLeftovers?: boolean },
  library: MealLibrary,
): MealSlot[] {
  const { recipeId } = choice;
  const slot = slotOrBlank(slots, place, choice.householdSize);
  if (slot.recipeId === recipeId) return [...slots];

  const followers = choice.withLeftovers ? leftoversOf(slots, place) : [];
  const others = without(slots, place).map((other) =>
    followers.includes(other) ? { ...other, recipeId } : other,
  );
  return relinkLeftovers([...others, { ...slot, recipeId, leftoverOf: null }], library);
}

export function removeSlot(slots: Slots, place: SlotPlace, library: MealLibrary): MealSlot[] {
  return relinkLeftovers(without(slots, place), library);
}

/**
 * Moves a meal. One that is already at `to` takes its place, so nothing is lost. A meal moved on from
 * before `today`, a day of this week, was missed: neither dish has been cooked until today or later.
 */
export function moveSlot(
  slots: Slots,
  from: SlotPlace,
  to: SlotPlace,
  library: MealLibrary,
  today = 1,
): MealSlot[] {
  const destinationOf = (place: SlotPlace): SlotPlace => {
    if (isSamePlace(place, from)) return placeOf(to);
    return placeOf(isSamePlace(place, to) ? from : place);
  };
  const moved = slots.map((slot) => ({
    ...slot,
    ...destinationOf(slot),
    leftoverOf: slot.leftoverOf && destinationOf(slot.leftoverOf),
  }));
  if (from.day >= today || to.day < today) return relinkLeftovers(moved, library);
  const toCook = moved.filter(
    (slot) =>
      slot.day >= today && [from, to].some((place) => isSamePlace(slot.leftoverOf ?? slot, place)),
  );
  const others = moved.filter((slot) => !toCook.includes(slot));
  return inWeekOrder([toCook, others].flatMap((part) => relinkLeftovers(part, library)));
}

/** Held to 1–16. A new number of servings puts the portion back to 1; the same one changes nothing. */
export function setSlotServings(slots: Slots, place: SlotPlace, wanted: number): MealSlot[] {
  const servings = clamp(Math.round(wanted), SERVINGS.min, SERVINGS.max);
  const isUnchanged = slotAt(slots, place)?.servings === servings;
  return updated(slots, place, isUnchanged ? {} : { servings, portion: 1 });
}

/** Held to 0.5–2, in quarters. */
export function setSlotPortion(slots: Slots, place: SlotPlace, wanted: number): MealSlot[] {
  const portion = Math.round(wanted / PORTION.step) * PORTION.step;
  return updated(slots, place, { portion: clamp(portion, PORTION.min, PORTION.max) });
}

/** The earlier meals whose leftovers would still be good at `place`. */
export function leftoverSources(slots: Slots, place: SlotPlace, library: MealLibrary): MealSlot[] {
  return slots.filter((slot) => {
    const keepsDays = library.recipes.get(slot.recipeId)?.keepsDays ?? 0;
    return !slot.leftoverOf && keepsUntil(slot, place, keepsDays);
  });
}

/** Eats the leftovers of one of `leftoverSources` at `place`. Any other source changes nothing. */
export function placeLeftovers(
  slots: Slots,
  place: SlotPlace,
  choice: { source: SlotPlace; householdSize: number },
  library: MealLibrary,
): MealSlot[] {
  const source = slotAt(leftoverSources(slots, place, library), choice.source);
  if (!source) return [...slots];
  const slot = slotOrBlank(slots, place, choice.householdSize);
  const leftovers = { ...slot, recipeId: source.recipeId, leftoverOf: placeOf(source) };
  return relinkLeftovers([...without(slots, place), leftovers], library);
}

/** Cooks a meal on its own day, where it was to be leftovers. */
export function cookFresh(slots: Slots, place: SlotPlace): MealSlot[] {
  return updated(slots, place, { leftoverOf: null });
}
