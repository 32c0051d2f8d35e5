import type { DailyTargets } from './eater';
import { slotAt } from './leftovers';
import type { MealLibrary } from './library';
import { WEEK_DAYS, WEEK_PLACES, type MealSlot, type SlotPlace } from './mealPlan';
import { fatEnergyShare } from './recipe';
import { STANDARDS } from './standards';
import { cookingMinutes, dailyAverage, dayTotals, foodsOnList, slotsOfDay } from './totals';

type NutrientCode = 'protein' | 'lowFat' | 'highFat' | 'fibre' | 'sodium';

/**
 * Where a week misses a standard. `actual` and `limit` are daily averages in grams for protein and
 * fibre, in milligrams for sodium, a percentage of energy for fat, and lines for `longList`.
 */
export type Shortfall =
  | { code: 'emptySlots'; places: SlotPlace[] }
  | { code: 'kcalUnder' | 'kcalOver' | 'cookingTime'; days: number[] }
  | { code: NutrientCode | 'longList'; actual: number; limit: number };

function nutrientShortfalls(
  slots: readonly MealSlot[],
  targets: DailyTargets,
  library: MealLibrary,
): Shortfall[] {
  const average = dailyAverage(slots, library);
  const fatPercent = fatEnergyShare(average) * 100;
  const [leastFat, mostFat] = [STANDARDS.minFatShare * 100, STANDARDS.maxFatShare * 100];
  const fibreG = average.kcal * STANDARDS.minFibreGPerKcal;
  const sodiumMg = average.kcal * STANDARDS.maxSodiumMgPerKcal;
  const lacksProtein = average.proteinG < targets.proteinG * STANDARDS.minProteinReached;
  const checks: [NutrientCode, boolean, number, number][] = [
    ['protein', lacksProtein, Math.round(average.proteinG), targets.proteinG],
    ['lowFat', fatPercent < leastFat, Math.floor(fatPercent), leastFat],
    ['highFat', fatPercent > mostFat, Math.ceil(fatPercent), mostFat],
    ['fibre', average.fibreG < fibreG, Math.floor(average.fibreG), Math.ceil(fibreG)],
    ['sodium', average.sodiumMg > sodiumMg, Math.ceil(average.sodiumMg), Math.floor(sodiumMg)],
  ];
  return checks
    .filter(([, isMissed]) => isMissed)
    .map(([code, , actual, limit]) => ({ code, actual, limit }));
}

/** The standards that a week misses, the gravest first. Nutrients count only with `targets`. */
export function weekShortfalls(
  slots: readonly MealSlot[],
  targets: DailyTargets | null,
  library: MealLibrary,
): Shortfall[] {
  const shortfalls: Shortfall[] = [];
  const plannedDays = WEEK_DAYS.filter((day) => slotsOfDay(slots, day).length > 0);
  const checkDays = (
    code: 'kcalUnder' | 'kcalOver' | 'cookingTime',
    isMissed: (day: number) => boolean,
  ): void => {
    const days = plannedDays.filter(isMissed);
    if (days.length > 0) shortfalls.push({ code, days });
  };

  const places = WEEK_PLACES.filter((place) => !slotAt(slots, place));
  if (places.length > 0) shortfalls.push({ code: 'emptySlots', places });
  if (targets && slots.length > 0) {
    const tolerance = targets.kcal * STANDARDS.kcalTolerance;
    const excess = (day: number): number => dayTotals(slots, day, library).kcal - targets.kcal;
    checkDays('kcalUnder', (day) => excess(day) < -tolerance);
    checkDays('kcalOver', (day) => excess(day) > tolerance);
    shortfalls.push(...nutrientShortfalls(slots, targets, library));
  }
  checkDays(
    'cookingTime',
    (day) =>
      day <= STANDARDS.lastWeekday &&
      cookingMinutes(slots, day, library) > STANDARDS.maxWeekdayMinutes,
  );
  const lines = foodsOnList(slots, library).size;
  if (lines > STANDARDS.maxListLines) {
    shortfalls.push({ code: 'longList', actual: lines, limit: STANDARDS.maxListLines });
  }
  return shortfalls;
}

/** Without the days before `fromDay`, about which nothing can be done any more. */
export function shortfallsFrom(fromDay: number, shortfalls: readonly Shortfall[]): Shortfall[] {
  return shortfalls.flatMap((shortfall): Shortfall[] => {
    if ('places' in shortfall) {
      const places = shortfall.places.filter(({ day }) => day >= fromDay);
      return places.length > 0 ? [{ ...shortfall, places }] : [];
    }
    if (!('days' in shortfall)) return [shortfall];
    const days = shortfall.days.filter((day) => day >= fromDay);
    return days.length > 0 ? [{ ...shortfall, days }] : [];
  });
}
