import {
  type CalendarDate,
  type CustomMealPlan,
  customMealPlanSchema,
  type Meal,
  type MealSlot,
  newCustomPlan,
  placeRecipe,
  type ResolvedWeek,
  setSlotServings,
  weekdayOf,
} from '#domain';
import { showToast } from '@/components/toast';
import { t } from '@/i18n';
import { showDate } from '@/i18n/format';
import { newId } from '@/services/ids';
import { type RecordEdit, recordsOf, saveRecords } from '@/stores/records';
import { attempt } from './useAction';
import { mealWeekOf, useMealState } from './useMealWeek';

function reversalOf({ type, id }: RecordEdit): RecordEdit {
  return { type, id, data: recordsOf(type).get(id) ?? null } as RecordEdit;
}

/** Saves, then shows `message` with an Undo that puts the records back. Resolves to whether it worked. */
export async function saveWithUndo(edits: RecordEdit[], message: string): Promise<boolean> {
  const reversals = edits.map(reversalOf);
  const saved = await attempt(() => saveRecords(edits));
  if (saved) showToast(message, { onUndo: () => void attempt(() => saveRecords(reversals)) });
  return saved;
}

export function copyTitleOf(title: string): string {
  const copy = t('eat.plans.copyOf', { title });
  const fits = title !== '' && customMealPlanSchema.shape.title.safeParse(copy).success;
  return fits ? copy : t('eat.plans.untitled');
}

/** Saves a new custom plan, and makes it the one that its week follows. */
export function newPlanEdits(plan: CustomMealPlan): RecordEdit[] {
  const mealPlanId = newId();
  return [
    { type: 'mealPlan', id: mealPlanId, data: plan },
    { type: 'mealWeekChoice', id: plan.weekStart, data: { mealPlanId } },
  ];
}

/**
 * Gives a week new slots. The coach's week stays as it is, and a custom copy takes the change.
 * With a `message`, the member is told and offered Undo.
 */
export function saveWeekSlots(
  { kind, mealPlanId, title, weekStart }: ResolvedWeek,
  slots: readonly MealSlot[],
  message?: string,
): Promise<boolean> {
  const edits: RecordEdit[] =
    kind === 'custom' && mealPlanId
      ? [{ type: 'mealPlan', id: mealPlanId, data: newCustomPlan(title, weekStart, slots) }]
      : newPlanEdits(newCustomPlan(copyTitleOf(title), weekStart, slots));
  return message ? saveWithUndo(edits, message) : attempt(() => saveRecords(edits));
}

interface Addition {
  recipeId: string;
  date: CalendarDate;
  meal: Meal;
  /** Otherwise the slot keeps its servings, and an empty one serves the household. */
  servings?: number;
}

/** Puts a recipe at a day and meal, in place of what was there, and says so with an Undo. */
export function useAddToPlan(): (addition: Addition) => Promise<boolean> {
  const state = useMealState();
  return ({ recipeId, date, meal, servings }) => {
    const week = mealWeekOf(date, state);
    const place = { day: weekdayOf(date), meal };
    const { householdSize } = state.eater;
    const placed = placeRecipe(week.slots, place, { recipeId, householdSize }, state.library);
    const slots = servings === undefined ? placed : setSlotServings(placed, place, servings);
    const where = { date: showDate(date, 'short'), meal: t(`eat.mealInSentence.${meal}`) };
    return saveWeekSlots(week, slots, t('eat.planner.planned', where));
  };
}
