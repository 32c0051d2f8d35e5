import {
  type CalendarDate,
  isMadeAhead,
  isSamePlace,
  leftoversOf,
  type Listed,
  type MealSlot,
  type MealState,
  type Recipe,
  type RecipeConflict,
  type ResolvedWeek,
  servingsEaten,
  servingsToCook,
  slotAt,
  type SlotPlace,
  withFraction,
} from '#domain';
import type { Tone } from '@/constants/theme';
import { t } from '@/i18n';
import { dateOfDay, showConflict, showWeekday, showWeekdays } from './wording';

export interface Warning {
  label: string;
  tone: Tone;
}

/** A slot, with what every view of it says. */
export interface PlannedMeal {
  slot: MealSlot;
  recipe: Listed<Recipe> | undefined;
  title: string;
  /** The servings cooked here for later meals. */
  laterServings: number;
  /** For leftovers, the day that they were made. */
  cookedOn: CalendarDate | null;
  isAhead: boolean;
  /** Where it was cooked, or what it is cooked ahead for. */
  batchNote: string | null;
  portionNote: string | null;
  warning: Warning | null;
}

export function warningOf(
  conflict: RecipeConflict | null | undefined,
  state: Pick<MealState, 'eater' | 'library'>,
): Warning | null {
  if (!conflict) return null;
  const tone = conflict.reason === 'allergen' ? 'danger' : 'warning';
  return { label: showConflict(conflict, state), tone };
}

function batchNoteOf(slot: MealSlot, { slots, weekStart }: ResolvedWeek): string | null {
  if (slot.leftoverOf) {
    return t('eat.meal.leftoversFrom', { day: showWeekday(weekStart, slot.leftoverOf.day) });
  }
  const days = [...new Set(leftoversOf(slots, slot).map(({ day }) => day))];
  if (days.length === 0) return null;
  const servings = withFraction(servingsToCook(slot, slots));
  return t('eat.meal.cookExtraFor', { days: showWeekdays(weekStart, days), servings });
}

export function plannedMealAt(
  place: SlotPlace,
  week: ResolvedWeek,
  state: MealState,
): PlannedMeal | null {
  const slot = slotAt(week.slots, place);
  if (!slot) return null;
  const recipe = state.library.recipes.get(slot.recipeId);
  const conflict = week.conflicts.find((other) => isSamePlace(other, place));
  const size = withFraction(slot.portion);
  return {
    slot,
    recipe,
    title: recipe?.title ?? t('eat.meal.unknown'),
    laterServings: servingsToCook(slot, week.slots) - servingsEaten(slot),
    cookedOn: slot.leftoverOf && dateOfDay(week.weekStart, slot.leftoverOf.day),
    isAhead: isMadeAhead(slot, recipe),
    batchNote: batchNoteOf(slot, week),
    portionNote: slot.portion === 1 ? null : t('eat.meal.portion', { size }),
    warning: warningOf(conflict, state),
  };
}

export function missesCalories({ shortfalls }: ResolvedWeek, day: number): boolean {
  return shortfalls.some(
    (missed) =>
      (missed.code === 'kcalUnder' || missed.code === 'kcalOver') && missed.days.includes(day),
  );
}
