import ChefHat from 'lucide-react-native/icons/chef-hat';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import SquarePlus from 'lucide-react-native/icons/square-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  addDays,
  type CalendarDate,
  coachWeekFor,
  type MealSlot,
  type MealState,
  newCustomPlan,
} from '#domain';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useAction } from '@/hooks/useAction';
import { chosenPlanOf, coachWeekOf, useMealState } from '@/hooks/useMealWeek';
import { copyTitleOf, newPlanEdits } from '@/hooks/useMealWeekEdits';
import { saveRecords } from '@/stores/records';
import { ShowMore } from './ShowMore';
import { showWeekRange } from './wording';

const EARLIER_COACH_WEEKS = [1, 2, 3];

interface Source {
  id: string;
  title: string;
  weekStart: CalendarDate;
  /** Missing for a coach's week, which is fitted only once it is chosen. */
  slots?: MealSlot[];
}

/** The member's plans for other weeks, and the coach's weeks that they followed lately. */
function otherWeeks(weekStart: CalendarDate, state: MealState): Source[] {
  const followed = EARLIER_COACH_WEEKS.map((weeks) => addDays(weekStart, -7 * weeks))
    .filter((monday) => !chosenPlanOf(monday, state))
    .flatMap((monday) => {
      const week = coachWeekFor(monday, state.library);
      return week ? [{ id: monday, title: week.title, weekStart: monday }] : [];
    });
  const own = state.plans.filter((plan) => plan.weekStart !== weekStart && plan.slots.length > 0);
  return [...own, ...followed].sort((first, second) =>
    second.weekStart.localeCompare(first.weekStart),
  );
}

interface Props {
  weekStart: CalendarDate;
  onCreated: () => void;
  onClose: () => void;
}

export function NewPlanSheet({ weekStart, onCreated, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const state = useMealState();
  const { run } = useAction();
  const coachTitle = coachWeekFor(weekStart, state.library)?.title;
  const sources = otherWeeks(weekStart, state);

  async function create(title: string, slots: readonly MealSlot[]): Promise<void> {
    const edits = newPlanEdits(newCustomPlan(title, weekStart, slots));
    if (!(await run(() => saveRecords(edits)))) return;
    onClose();
    onCreated();
  }

  function copy(source: Omit<Source, 'id'>): void {
    if (source.slots) return void create(source.title, source.slots);
    const { title, slots } = coachWeekOf(source.weekStart, state);
    void create(copyTitleOf(title), slots);
  }

  return (
    <Sheet title={t('eat.plans.new')} onClose={onClose}>
      <ListRow
        glyph={SquarePlus}
        title={t('eat.plans.fromEmpty')}
        detail={t('eat.plans.fromEmptyDetail')}
        onPress={() => void create(t('eat.plans.untitled'), [])}
      />
      {coachTitle !== undefined && (
        <ListRow
          glyph={ChefHat}
          title={t('eat.plans.fromCoach')}
          detail={coachTitle}
          onPress={() => copy({ title: coachTitle, weekStart })}
        />
      )}
      {sources.length > 0 && (
        <Text variant="label" tone="soft">
          {t('eat.plans.fromEarlier')}
        </Text>
      )}
      <ShowMore
        items={sources}
        pageSize={8}
        renderItem={(source) => (
          <ListRow
            key={source.id}
            glyph={CalendarClock}
            title={source.title}
            detail={showWeekRange(source.weekStart)}
            onPress={() => copy(source)}
          />
        )}
      />
    </Sheet>
  );
}
