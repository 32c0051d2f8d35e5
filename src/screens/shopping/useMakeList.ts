import { router } from 'expo-router';
import {
  type CalendarDate,
  generateShoppingList,
  type ListRange,
  type MealState,
  type MealWeekChoice,
  weekStartOf,
  type WithId,
} from '#domain';
import { showToast } from '@/components/toast';
import { useFullAccess } from '@/hooks/useAccount';
import { attempt } from '@/hooks/useAction';
import { useMealState } from '@/hooks/useMealWeek';
import { t } from '@/i18n';
import { type RecordEdit, recordsOf, saveRecords } from '@/stores/records';
import { touchesWeek } from './weekList';

/** `newChoices` are weeks whose plan changes along with the list. */
export type MakeList = (range: ListRange, newChoices?: WithId<MealWeekChoice>[]) => Promise<void>;

export function withChoices(state: MealState, newChoices: WithId<MealWeekChoice>[]): MealState {
  const kept = state.choices.filter((choice) => !newChoices.some(({ id }) => id === choice.id));
  return { ...state, choices: [...kept, ...newChoices] };
}

/** Makes or remakes a list and shows it, from the screen of `shownWeek`. A refusal saves nothing. */
export function useMakeList(shownWeek: CalendarDate): MakeList {
  const state = useMealState();
  const fullAccess = useFullAccess();

  return async (range, newChoices = []) => {
    const lists = recordsOf('shoppingList').all();
    const chosen = withChoices(state, newChoices);
    const result = generateShoppingList(range, chosen, { lists, now: Date.now() });
    if (result.status === 'locked' && !fullAccess) return router.push('/paywall');
    // A new subscriber's recipes also read as locked until they have been fetched.
    if (result.status !== 'ready') return showToast(t('shopping.notLoaded'), { tone: 'danger' });

    const edits: RecordEdit[] = [
      { type: 'shoppingList', ...result.list },
      ...result.fittedWeeks.map((week) => ({ type: 'fittedWeek' as const, ...week })),
      ...newChoices.map(({ id, ...data }) => ({ type: 'mealWeekChoice' as const, id, data })),
    ];
    if (!(await attempt(() => saveRecords(edits)))) return;
    if (!touchesWeek(range, shownWeek)) router.setParams({ week: weekStartOf(range.from) });
    if (lists.some(({ id }) => id === result.list.id)) showToast(t('shopping.updated'));
  };
}
