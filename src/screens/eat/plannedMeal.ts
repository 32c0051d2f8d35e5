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
import { dateOfDay, showConflict, showList, showWeekday, showWeekdays } from './wording';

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
  // Within one day, it is the meal that tells the two apart.
  const mealOf = ({ meal }: SlotPlace): string => t(`eat.mealInSentence.${meal}`);
  const source = slot.leftoverOf;
  if (source) {
    const day = source.day === slot.day ? mealOf(source) : showWeekday(weekStart, source.day);
    return t('eat.meal.leftoversFrom', { day });
  }
  const leftovers = leftoversOf(slots, slot);
  if (leftovers.length === 0) return null;
  const days = leftovers.every(({ day }) => day === slot.day)
    ? showList(leftovers.map(mealOf))
    : showWeekdays(weekStart, [...new Set(leftovers.map(({ day }) => day))]);
  const servings = withFraction(servingsToCook(slot, slots));
  return t('eat.meal.cookExtraFor', { days, servings });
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
