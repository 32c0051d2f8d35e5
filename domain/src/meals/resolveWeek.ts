import { weekdayOf, weekStartOf } from '../dates';
import type { CalendarDate } from '../primitives';
import type { WithId } from '../sync/records';
import {
  fittingTargets,
  isSafeRecipe,
  recipeConflict,
  type Eater,
  type RecipeConflict,
} from './eater';
import { fittingDigest, fitWeek, recheckFittedWeek } from './fit/fitWeek';
import { refitFrom } from './fit/refit';
import { placeOf, relinkLeftovers } from './leftovers';
import { coachWeekFor, type MealLibrary } from './library';
import type { MealSlot, SlotPlace } from './mealPlan';
import type { Recipe } from './recipe';
import type { CustomMealPlan, FittedWeek, MealWeekChoice, SlotChange } from './records';
import { weekShortfalls, type Shortfall } from './shortfalls';

/** Everything that decides what a member eats in a week. */
export interface MealState {
  library: MealLibrary;
  eater: Eater;
  plans: readonly WithId<CustomMealPlan>[];
  choices: readonly WithId<MealWeekChoice>[];
  fittedWeeks: readonly WithId<FittedWeek>[];
  /** Without it, no day counts as over. */
  today?: CalendarDate;
  /** The member cooked none of the coach's meals before this day. */
  joinedOn?: CalendarDate;
}

/** The day of the week of `weekStart` on which `date` falls; Monday for a date in any other week. */
export function dayWithin(weekStart: CalendarDate, date: CalendarDate | undefined): number {
  return date !== undefined && weekStartOf(date) === weekStart ? weekdayOf(date) : 1;
}

export type SlotConflict = SlotPlace & RecipeConflict;

export interface ResolvedWeek {
  weekStart: CalendarDate;
  /** `none` only while no coach's week is published or loaded. */
  kind: 'published' | 'custom' | 'none';
  mealPlanId: string | null;
  title: string;
  /** The coach's word on the week. */
  note: string;
  slots: MealSlot[];
  /** Where fitting departed from the coach's week, and why. */
  changes: SlotChange[];
  /** Slots that don't suit the member. Only their own choices can hold an allergen. */
  conflicts: SlotConflict[];
  /** Dishes that may be in the fridge as leftovers, and have been replaced for the diet or an allergy. */
  ruledOut: Recipe[];
  shortfalls: Shortfall[];
  /** The coach's week as fitted, which making a list saves as the `fittedWeek` record. */
  fitted: FittedWeek | null;
  /** Held as it was when shopped for. */
  isHeld: boolean;
  /** Held, though targets, tastes or the coach's week have changed. See `refittedWeek`. */
  canRefit: boolean;
}

export function slotConflicts(
  slots: readonly MealSlot[],
  eater: Eater,
  library: MealLibrary,
): SlotConflict[] {
  return slots.flatMap((slot) => {
    const recipe = library.recipes.get(slot.recipeId);
    const conflict = recipe && recipeConflict(recipe, eater);
    return conflict ? [{ ...placeOf(slot), ...conflict }] : [];
  });
}

type WeekFacts = Omit<ResolvedWeek, 'weekStart' | 'conflicts' | 'shortfalls'>;

const NO_PLAN: WeekFacts = {
  kind: 'none',
  mealPlanId: null,
  title: '',
  note: '',
  slots: [],
  changes: [],
  ruledOut: [],
  fitted: null,
  isHeld: false,
  canRefit: false,
};

function judged(weekStart: CalendarDate, facts: WeekFacts, state: MealState): ResolvedWeek {
  const { eater, library } = state;
  return {
    ...facts,
    weekStart,
    conflicts: slotConflicts(facts.slots, eater, library),
    shortfalls: weekShortfalls(facts.slots, fittingTargets(eater), library),
  };
}

function unsafeLeftovers(held: WithId<FittedWeek>, { today, eater, library }: MealState): Recipe[] {
  if (today === undefined || weekStartOf(today) !== held.id) return [];
  const day = weekdayOf(today);
  const inFridge = held.slots.filter(
    (slot) => slot.leftoverOf && slot.leftoverOf.day <= day && slot.day >= day,
  );
  return [...new Set(inFridge.map(({ recipeId }) => recipeId))]
    .flatMap((id) => library.recipes.get(id) ?? [])
    .filter((recipe) => !isSafeRecipe(recipe, eater));
}

/** The coach's week that holds `date`, fitted to the member, whichever plan they have chosen. */
export function resolveCoachWeek(date: CalendarDate, state: MealState): ResolvedWeek {
  const { eater, library } = state;
  const weekStart = weekStartOf(date);
  const current = coachWeekFor(weekStart, library);
  const held = state.fittedWeeks.find(({ id }) => id === weekStart);
  const fit = held
    ? recheckFittedWeek(held, eater, library, dayWithin(weekStart, state.today))
    : current && fitWeek(current, eater, library, dayWithin(weekStart, state.joinedOn));
  if (!fit) return judged(weekStart, NO_PLAN, state);

  const { coachWeekId, slots, changes, fittedTo } = fit;
  const source = library.coachWeeks.find(({ id }) => id === coachWeekId);
  const facts: WeekFacts = {
    kind: 'published',
    mealPlanId: coachWeekId,
    title: source?.title ?? '',
    note: source?.note ?? '',
    slots,
    changes,
    ruledOut: held ? unsafeLeftovers(held, state) : [],
    fitted: { coachWeekId, slots, changes, fittedTo },
    isHeld: held !== undefined,
    canRefit: current !== null && fittedTo !== fittingDigest(current, eater),
  };
  return judged(weekStart, facts, state);
}

/** The `fittedWeek` record that fits a held week again. Null, to delete it, while no day is over. */
export function refittedWeek(weekStart: CalendarDate, state: MealState): FittedWeek | null {
  const fromDay = dayWithin(weekStart, state.today);
  if (fromDay === 1) return null;
  const held = resolveCoachWeek(weekStart, state).fitted;
  const fresh = resolveCoachWeek(weekStart, { ...state, fittedWeeks: [] }).fitted;
  return held && fresh && refitFrom(fromDay, { held, fresh }, state.eater, state.library);
}

/** The plan that the member follows in the week that holds `date`: their chosen one, or the coach's. */
export function resolveWeek(date: CalendarDate, state: MealState): ResolvedWeek {
  const weekStart = weekStartOf(date);
  const chosenId = state.choices.find(({ id }) => id === weekStart)?.mealPlanId;
  const plan = state.plans.find(({ id }) => id === chosenId);
  if (!plan) return resolveCoachWeek(weekStart, state);

  const slots = relinkLeftovers(plan.slots, state.library);
  const facts = { kind: 'custom', mealPlanId: plan.id, title: plan.title, slots } as const;
  return judged(weekStart, { ...NO_PLAN, ...facts }, state);
}
