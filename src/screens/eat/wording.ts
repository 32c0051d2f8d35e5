import {
  addDays,
  type Allergen,
  type CalendarDate,
  type DailyTargets,
  daysBetween,
  type MealState,
  type RecipeConflict,
  type Shortfall,
  type SlotPlace,
  STANDARDS,
  weekStartOf,
} from '#domain';
import { t } from '@/i18n';
import { showDate, showNumber } from '@/i18n/format';

/** "a, b and c". Hermes has no `Intl.ListFormat`. */
export function showList(items: readonly string[]): string {
  const last = items.at(-1) ?? '';
  return items.length > 1
    ? t('eat.listEnd', { others: items.slice(0, -1).join(', '), last })
    : last;
}

export function dateOfDay(weekStart: CalendarDate, day: number): CalendarDate {
  return addDays(weekStart, day - 1);
}

export function showWeekday(weekStart: CalendarDate, day: number): string {
  return showDate(dateOfDay(weekStart, day), 'weekdayLong');
}

export function showWeekdays(weekStart: CalendarDate, days: readonly number[]): string {
  const style = days.length > 1 ? 'weekday' : 'weekdayLong';
  return showList(days.map((day) => showDate(dateOfDay(weekStart, day), style)));
}

/** "Wednesday lunch". */
export function showPlace(weekStart: CalendarDate, { day, meal }: SlotPlace): string {
  const parts = { day: showWeekday(weekStart, day), meal: t(`eat.mealInSentence.${meal}`) };
  return t('eat.meal.place', parts);
}

export function showWeekRange(weekStart: CalendarDate): string {
  const from = showDate(weekStart, 'dayMonth');
  return t('eat.week.range', { from, to: showDate(dateOfDay(weekStart, 7), 'dayMonth') });
}

export function showWeekName(weekStart: CalendarDate, today: CalendarDate): string {
  const weeks = daysBetween(weekStartOf(today), weekStart) / 7;
  if (weeks === 0) return t('eat.week.current');
  if (Math.abs(weeks) === 1) return t(weeks > 0 ? 'eat.week.next' : 'eat.week.last');
  return t(weeks > 0 ? 'eat.week.ahead' : 'eat.week.ago', { count: Math.abs(weeks) });
}

export function showWhole(value: number): string {
  return showNumber(Math.round(value));
}

export function showKcal(kcal: number, targets?: DailyTargets | null): string {
  const value = showWhole(kcal);
  return targets
    ? t('eat.macros.kcalOfTarget', { value, target: showNumber(targets.kcal) })
    : t('units.kcal', { value });
}

export function showProtein(proteinG: number): string {
  return t('eat.macros.proteinAmount', { value: showWhole(proteinG) });
}

export function showAllergens(allergens: readonly Allergen[]): string {
  const names = allergens.map((allergen) => t(`words.allergen.${allergen}`).toLowerCase());
  return t('eat.meal.allergen', { names: showList(names) });
}

export function showConflict(
  conflict: RecipeConflict,
  { eater, library }: Pick<MealState, 'eater' | 'library'>,
): string {
  if (conflict.reason === 'diet') {
    return t('eat.meal.diet', { diet: t(`words.diet.${eater.dietPref}`).toLowerCase() });
  }
  if (conflict.reason === 'allergen') return showAllergens(conflict.allergens);
  const names = conflict.foodIds.flatMap((foodId) => library.foods.get(foodId)?.name ?? []);
  return t('eat.meal.dislike', { names: showList(names) });
}

export function showShortfall(shortfall: Shortfall, weekStart: CalendarDate): string {
  if (shortfall.code === 'emptySlots') {
    return t('eat.shortfall.emptySlots', { count: shortfall.places.length });
  }
  if ('days' in shortfall) {
    const days = showWeekdays(weekStart, shortfall.days);
    return t(`eat.shortfall.${shortfall.code}`, { days, minutes: STANDARDS.maxWeekdayMinutes });
  }
  const { code, actual, limit } = shortfall;
  return t(`eat.shortfall.${code}`, { actual: showNumber(actual), limit: showNumber(limit) });
}
