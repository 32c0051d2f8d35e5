import { useDeferredValue } from 'react';
import {
  buildMealLibrary,
  type CalendarDate,
  type CoachWeek,
  type CustomMealPlan,
  DEFAULT_NUTRITION_SETTINGS,
  type Eater,
  type Listed,
  latestWeightKg,
  localDate,
  type MealLibrary,
  type MealState,
  type NutritionSettings,
  type GoalTargets,
  nutritionTargets,
  type Profile,
  resolveCoachWeek,
  type ResolvedWeek,
  resolveWeek,
  SOLE_RECORD_ID,
  weekStartOf,
  type WithId,
} from '#domain';
import { shared } from './shared';
import { useAccount } from './useAccount';
import { useContent } from './useContent';
import { useFoodRestrictions, useProfile, useToday } from './useProfile';
import { useRecord, useRecords } from './useRecords';

const libraryOf = shared(
  (
    recipes: MealLibrary['recipes'],
    foods: MealLibrary['foods'],
    coachWeeks: ReadonlyMap<string, Listed<CoachWeek>>,
  ) =>
    buildMealLibrary({
      recipes: [...recipes.values()],
      foods: [...foods.values()],
      coachWeeks: [...coachWeeks.values()],
    }),
);
const joiningDateOf = shared(localDate);
const weightOf = shared(latestWeightKg);
const targetsOf = shared(
  (profile: Profile, weightKg: number | null, settings: NutritionSettings, today: CalendarDate) =>
    nutritionTargets({ profile, weightKg, settings, today }),
);
// Shared by value, so that a weigh-in or a profile edit that moves no target fits no week again.
const eaterOf = shared((json: string) => JSON.parse(json) as Eater);

export function useMealLibrary(): MealLibrary {
  return libraryOf(
    useContent('recipes').byId,
    useContent('foods').byId,
    useContent('meal-plans').byId,
  );
}

export function useNutritionSettings(): NutritionSettings {
  return useRecord('nutritionSettings', SOLE_RECORD_ID) ?? DEFAULT_NUTRITION_SETTINGS;
}

export function useLatestWeightKg(): number | null {
  return weightOf(useRecords('progressEntry'));
}

/** Null until the member has given their body figures. */
export function useNutritionTargets(): GoalTargets | null {
  return targetsOf(useProfile(), useLatestWeightKg(), useNutritionSettings(), useToday());
}

export function useEater(): Eater {
  const { dietPref, allergens } = useFoodRestrictions();
  const { householdSize } = useProfile();
  const { dislikedFoodIds, fitToGoal } = useNutritionSettings();
  const daily = useNutritionTargets();
  const targets = daily && {
    kcal: daily.kcal,
    proteinG: daily.proteinG,
    proteinCeilingG: daily.proteinCeilingG,
  };
  const eater: Eater = { dietPref, allergens, dislikedFoodIds, householdSize, fitToGoal, targets };
  return eaterOf(JSON.stringify(eater));
}

export function useMealState(): MealState {
  const library = useMealLibrary();
  // A changed target paints first, and the weeks on the screens behind are fitted afterwards.
  const eater = useDeferredValue(useEater());
  const plans = useRecords('mealPlan');
  const choices = useRecords('mealWeekChoice');
  const fittedWeeks = useRecords('fittedWeek');
  const today = useToday();
  const { user, entitlement } = useAccount();
  // Opening the whole library changes the week under way as joining does.
  const joinedOn = joiningDateOf(entitlement.openedAt ?? user.createdAt, useProfile().timeZone);
  return { library, eater, plans, choices, fittedWeeks, today, joinedOn };
}

interface KnownWeek {
  library: MealLibrary;
  record: object | undefined;
  today: CalendarDate | undefined;
  week: ResolvedWeek;
}

const knownWeeks = new WeakMap<Eater, Map<string, KnownWeek>>();

/** A week is worked out again only when the member, the catalogue, the day or its record changes. */
function remembered(
  key: string,
  record: object | undefined,
  { eater, library, today }: MealState,
  resolve: () => ResolvedWeek,
): ResolvedWeek {
  const weeks = knownWeeks.get(eater) ?? new Map<string, KnownWeek>();
  const known = weeks.get(key);
  if (known?.library === library && known.record === record && known.today === today)
    return known.week;
  const week = resolve();
  knownWeeks.set(eater, weeks.set(key, { library, record, today, week }));
  return week;
}

/** The member's own plan for the week that holds `date`, if they follow one. */
export function chosenPlanOf(
  date: CalendarDate,
  { choices, plans }: MealState,
): WithId<CustomMealPlan> | undefined {
  const weekStart = weekStartOf(date);
  const chosenId = choices.find(({ id }) => id === weekStart)?.mealPlanId;
  return plans.find(({ id }) => id === chosenId);
}

/** `resolveCoachWeek`, computed once for every caller. */
export function coachWeekOf(date: CalendarDate, state: MealState): ResolvedWeek {
  const weekStart = weekStartOf(date);
  const held = state.fittedWeeks.find(({ id }) => id === weekStart);
  return remembered(`coach ${weekStart}`, held, state, () => resolveCoachWeek(date, state));
}

/** `resolveWeek`, computed once for every caller. */
export function mealWeekOf(date: CalendarDate, state: MealState): ResolvedWeek {
  const plan = chosenPlanOf(date, state);
  if (!plan) return coachWeekOf(date, state);
  return remembered(`own ${weekStartOf(date)}`, plan, state, () => resolveWeek(date, state));
}

/** The plan that the member follows in the week that holds `date`. */
export function useMealWeek(date: CalendarDate): ResolvedWeek {
  return mealWeekOf(date, useMealState());
}
