import {
  ACTIVITIES,
  ALLERGENS,
  dailyAverage,
  DEFAULT_NUTRITION_SETTINGS,
  DIET_PREFS,
  fitWeek,
  GOALS,
  isSafeRecipe,
  nutritionTargets,
  sumOf,
  weekShortfalls,
  weightAtBmi,
  type Allergen,
  type DailyTargets,
  type Eater,
  type FittedWeek,
  type FoodRestrictions,
  type MealLibrary,
  type BodyProfile,
  type Shortfall,
} from '#domain';

const KCAL_RANGE = { min: 1200, max: 3500 } as const;
const SURVEY_DATE = '2027-01-04';

const ALLERGEN_SETS: Allergen[][] = [
  [],
  ...ALLERGENS.flatMap((first, index) => [
    [first],
    ...ALLERGENS.slice(index + 1).map((second) => [first, second]),
  ]),
];

/** Every diet with no allergen, each one, and each pair: 268 in all. */
export const EVERY_RESTRICTION: FoodRestrictions[] = DIET_PREFS.flatMap((dietPref) =>
  ALLERGEN_SETS.map((allergens) => ({ dietPref, allergens })),
);

type RandomInteger = (min: number, max: number) => number;

function seededIntegers(seed: number): RandomInteger {
  let state = seed;
  return (min, max) => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return min + Math.floor((state / 2 ** 32) * (max - min + 1));
  };
}

/** The app's own targets for a random adult with a BMI of 19 to 38. */
function randomTargets(between: RandomInteger): DailyTargets {
  const sex = between(0, 1) ? 'male' : 'female';
  const heightCm = sex === 'male' ? between(162, 195) : between(150, 180);
  const profile: BodyProfile = {
    goal: GOALS[between(0, GOALS.length - 1)] ?? 'fatLoss',
    activity: ACTIVITIES[between(0, ACTIVITIES.length - 1)] ?? null,
    sex,
    heightCm,
    birthYear: between(1957, 2007),
    targetWeightKg: null,
    pregnantOrBreastfeeding: false,
  };
  const weightKg = weightAtBmi(between(19, 38), heightCm);
  const settings = DEFAULT_NUTRITION_SETTINGS;
  const targets = nutritionTargets({ profile, weightKg, settings, today: SURVEY_DATE });
  const isInRange = targets && targets.kcal >= KCAL_RANGE.min && targets.kcal <= KCAL_RANGE.max;
  return isInRange ? targets : randomTargets(between);
}

export interface SurveyedWeek {
  eater: Eater;
  fitted: FittedWeek;
  shortfalls: Shortfall[];
  unsafeSlots: number;
  /** The week's protein over its target. */
  proteinReached: number;
  /** The week's protein over the top of the advised range. */
  ceilingReached: number;
  milliseconds: number;
}

/** Fits `profilesEach` seeded members of each restriction, taking the coach's weeks in turn. */
export function surveyFits(
  restrictions: readonly FoodRestrictions[],
  profilesEach: number,
  library: MealLibrary,
): SurveyedWeek[] {
  const between = seededIntegers(2027);
  const members = restrictions.flatMap((restriction) =>
    Array.from({ length: profilesEach }, () => restriction),
  );
  return members.flatMap((restriction, index) => {
    const week = library.coachWeeks[index % library.coachWeeks.length];
    if (!week) return [];
    const targets = randomTargets(between);
    const householdSize = between(1, 8);
    const eater = { ...restriction, dislikedFoodIds: [], householdSize, targets, fitToGoal: true };

    const started = performance.now();
    const fitted = fitWeek(week, eater, library);
    const milliseconds = performance.now() - started;
    const unsafeSlots = fitted.slots.filter(({ recipeId }) => {
      const recipe = library.recipes.get(recipeId);
      return !recipe || !isSafeRecipe(recipe, eater);
    }).length;
    const shortfalls = weekShortfalls(fitted.slots, targets, library);
    const { proteinG } = dailyAverage(fitted.slots, library);
    const proteinReached = proteinG / targets.proteinG;
    const ceilingReached = proteinG / (targets.proteinCeilingG ?? Infinity);
    return [
      { eater, fitted, shortfalls, unsafeSlots, proteinReached, ceilingReached, milliseconds },
    ];
  });
}

/** The shares of days (calories) or of weeks (the rest) that meet each standard. */
export interface FitRates {
  calories: number;
  protein: number;
  fat: number;
  fibre: number;
  sodium: number;
  cookingTime: number;
  listLength: number;
  fiveDinners: number;
}

function missedKcalDays({ shortfalls }: SurveyedWeek): number {
  return sumOf(shortfalls, (shortfall) =>
    shortfall.code === 'kcalUnder' || shortfall.code === 'kcalOver' ? shortfall.days.length : 0,
  );
}

function dinnerCount({ fitted }: SurveyedWeek): number {
  const dinners = fitted.slots.filter(({ meal }) => meal === 'dinner');
  return new Set(dinners.map(({ recipeId }) => recipeId)).size;
}

export function fitRates(weeks: readonly SurveyedWeek[]): FitRates {
  const shareThat = (meets: (week: SurveyedWeek) => boolean): number =>
    weeks.filter(meets).length / weeks.length;
  const shareWithout = (...codes: Shortfall['code'][]): number =>
    shareThat(({ shortfalls }) => !shortfalls.some(({ code }) => codes.includes(code)));
  return {
    calories: 1 - sumOf(weeks, missedKcalDays) / (7 * weeks.length),
    protein: shareWithout('protein'),
    fat: shareWithout('lowFat', 'highFat'),
    fibre: shareWithout('fibre'),
    sodium: shareWithout('sodium'),
    cookingTime: shareWithout('cookingTime'),
    listLength: shareWithout('longList'),
    fiveDinners: shareThat((week) => dinnerCount(week) >= 5),
  };
}

export function restrictionName({ dietPref, allergens }: FoodRestrictions): string {
  return [dietPref, ...allergens.map((allergen) => `no ${allergen}`)].join(', ');
}
