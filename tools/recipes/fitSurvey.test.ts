import { beforeAll, describe, expect, it } from 'vitest';
import {
  buildMealLibrary,
  dayTotals,
  DIET_CLASSES,
  DIET_PREFS,
  type Eater,
  fittedWeekSchema,
  fitWeek,
  isMadeAhead,
  relinkLeftovers,
  sumOf,
  WEEK_DAYS,
  weekShortfalls,
} from '#domain';
import { loadCoachWeeks, loadFoods, loadRecipes } from '#content/meals';
import {
  EVERY_RESTRICTION,
  fitRates,
  restrictionName,
  surveyFits,
  type SurveyedWeek,
} from './fitSurvey';

const library = buildMealLibrary({
  recipes: loadRecipes(),
  foods: loadFoods(),
  coachWeeks: loadCoachWeeks(),
});

function ratesBelow(threshold: number, weeks: readonly SurveyedWeek[]): string[] {
  return Object.entries(fitRates(weeks))
    .filter(([, rate]) => rate < threshold)
    .map(([standard, rate]) => `${standard} ${rate}`);
}

describe('fitting over 1,072 profiles', () => {
  let weeks: SurveyedWeek[];
  beforeAll(() => {
    weeks = surveyFits(EVERY_RESTRICTION, 4, library);
  });

  it('fills every slot, and never with a food against the diet or an allergy', () => {
    expect(weeks).toHaveLength(1072);
    for (const { eater, fitted } of weeks) {
      const loosest = DIET_CLASSES.indexOf(eater.dietPref === 'none' ? 'meat' : eater.dietPref);
      const unsafe = fitted.slots
        .flatMap(({ recipeId }) => library.recipes.get(recipeId)?.ingredients ?? [])
        .map(({ foodId }) => library.foods.get(foodId))
        .filter(
          (food) =>
            !food ||
            DIET_CLASSES.indexOf(food.dietClass) > loosest ||
            food.allergens.some((allergen) => eater.allergens.includes(allergen)),
        );
      expect(unsafe).toEqual([]);
      expect(fitted.slots).toHaveLength(28);
    }
  });

  it('gives weeks that can be stored, with sound leftovers', () => {
    for (const { fitted } of weeks) {
      expect(fittedWeekSchema.safeParse(fitted).error).toBeUndefined();
      expect(JSON.stringify(relinkLeftovers(fitted.slots, library))).toBe(
        JSON.stringify(fitted.slots),
      );
    }
  });

  it('meets the calories on 95% of days and the protein in 95% of weeks, added up afresh', () => {
    const eaten = ({ fitted }: SurveyedWeek, figure: 'kcal' | 'proteinG', day?: number) =>
      sumOf(
        fitted.slots.filter((slot) => slot.day === (day ?? slot.day)),
        ({ recipeId, portion }) => (library.recipes.get(recipeId)?.[figure] ?? 0) * portion,
      );
    const daysMet = weeks.flatMap((week) =>
      WEEK_DAYS.filter(
        (day) => Math.abs(eaten(week, 'kcal', day) / (week.eater.targets?.kcal ?? 0) - 1) <= 0.05,
      ),
    );
    const weeksMet = weeks.filter(
      (week) => eaten(week, 'proteinG') / 7 >= 0.9 * (week.eater.targets?.proteinG ?? Infinity),
    );
    expect(daysMet.length / (weeks.length * 7)).toBeGreaterThanOrEqual(0.95);
    expect(weeksMet.length / weeks.length).toBeGreaterThanOrEqual(0.95);
  });

  it.each(DIET_PREFS)('meets every standard 19 times in 20 for the diet "%s"', (diet) => {
    const ofDiet = weeks.filter(({ eater }) => eater.dietPref === diet);
    expect(ratesBelow(0.95, ofDiet)).toEqual([]);
  });

  it('gives no week a quarter more protein than its target', () => {
    expect(Math.max(...weeks.map(({ proteinReached }) => proteinReached))).toBeLessThan(1.25);
  });

  it('keeps every week within 2% of the top of the protein range', () => {
    const peak = Math.max(...weeks.map(({ ceilingReached }) => ceilingReached));
    expect(peak).toBeGreaterThan(0.9);
    expect(peak).toBeLessThan(1.02);
  });

  it('keeps 96% of days within 70–140% of the protein target', () => {
    const shares = weeks.flatMap(({ eater, fitted }) =>
      WEEK_DAYS.map(
        (day) => dayTotals(fitted.slots, day, library).proteinG / (eater.targets?.proteinG ?? 0),
      ),
    );
    const even = shares.filter((share) => share >= 0.7 && share <= 1.4);
    expect(even.length / shares.length).toBeGreaterThanOrEqual(0.96);
  });

  it('hides no diet and allergen pair behind the average', () => {
    const failing = EVERY_RESTRICTION.map(restrictionName).flatMap((name) => {
      const ofPair = weeks.filter(({ eater }) => restrictionName(eater) === name);
      return ratesBelow(0.75, ofPair).map((rate) => `${name}: ${rate}`);
    });
    expect(failing).toEqual([]);
  });

  it("keeps the week the coach's, swapping few meals that were safe", () => {
    const chosenSwaps = weeks
      .flatMap(({ fitted }) => fitted.changes)
      .filter(({ reason }) => reason !== 'diet' && reason !== 'allergen');
    expect(chosenSwaps.length / weeks.length).toBeLessThan(2);
  });

  it('meets every standard 95% of the time for vegans who avoid soy and gluten', () => {
    const hardest = surveyFits([{ dietPref: 'vegan', allergens: ['soy', 'gluten'] }], 120, library);
    expect(ratesBelow(0.95, hardest)).toEqual([]);
  });
});

it("repeats under a fifth of a vegan's dishes from one week to the next", () => {
  const targets = { kcal: 2300, proteinG: 120, proteinCeilingG: 128 };
  const tastes = { dislikedFoodIds: [], householdSize: 5, fitToGoal: true };
  const eater: Eater = { dietPref: 'vegan', allergens: ['treeNut'], targets, ...tastes };
  const menus = library.coachWeeks.map((week) => [
    ...new Set(fitWeek(week, eater, library).slots.map(({ recipeId }) => recipeId)),
  ]);
  const repeats = menus.flatMap((menu, index) =>
    menu.filter((id) => menus.at(index - 1)?.includes(id)),
  );
  expect(repeats.length / menus.flat().length).toBeLessThan(0.2);
});

it.each([2, 3, 4, 5])(
  'starts every week on day %d with nothing made earlier and no shortfall',
  (day) => {
    const members = [
      { dietPref: 'none', targets: null },
      { dietPref: 'none', targets: { kcal: 2100, proteinG: 130 } },
      { dietPref: 'vegan', targets: { kcal: 1600, proteinG: 115 } },
    ] as const;
    const tastes = { allergens: [], dislikedFoodIds: [], householdSize: 5, fitToGoal: true };
    const faults = members.flatMap((member) =>
      library.coachWeeks.flatMap((week) => {
        const { slots } = fitWeek(week, { ...member, ...tastes }, library, day);
        const neverCooked = slots.filter(
          (slot) => slot.day >= day && (slot.leftoverOf?.day ?? day) < day,
        );
        const neverStarted = slots.filter(
          (slot) => slot.day === day && isMadeAhead(slot, library.recipes.get(slot.recipeId)),
        );
        const found = [
          ...neverCooked,
          ...neverStarted,
          ...weekShortfalls(slots, member.targets, library),
        ];
        return found.map((fault) => `${week.id}, ${member.dietPref}: ${JSON.stringify(fault)}`);
      }),
    );
    expect(faults).toEqual([]);
  },
);
