import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { type ReactElement, useDeferredValue, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addDays, type CalendarDate, weekStartOf } from '#domain';
import { EmptyState } from '@/components/EmptyState';
import { Text } from '@/components/Text';
import { mealWeekOf, useMealState } from '@/hooks/useMealWeek';
import { useToday } from '@/hooks/useProfile';
import { whenIdle } from '@/services/idle';
import { openPlanner } from './links';
import { NewPlanSheet } from './NewPlanSheet';
import { PlanSwitch } from './PlanSwitch';
import { WeekGrid } from './WeekGrid';
import { WeekNotices } from './WeekNotices';
import { WeekSummary } from './WeekSummary';

interface Props {
  weekStart: CalendarDate;
  isWide: boolean;
}

export function WeekPlan({ weekStart, isWide }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  // The grid catches up behind the planner, whose next tap can then interrupt it.
  const state = useDeferredValue(useMealState());
  const week = mealWeekOf(weekStart, state);
  const [invitedWeek, setInvitedWeek] = useState<CalendarDate | null>(null);
  const [isCreating, setCreating] = useState(false);
  const isInviting = invitedWeek === weekStart && week.kind !== 'custom';
  const edit = (): void => openPlanner(weekStartOf(today) === weekStart ? today : weekStart);

  // Next week is the likeliest turn, and its fit is remembered.
  useEffect(() => whenIdle(() => mealWeekOf(addDays(weekStart, 7), state)), [weekStart, state]);

  function editNewPlan(): void {
    setInvitedWeek(null);
    edit();
  }

  return (
    <>
      <PlanSwitch
        {...{ week, state, isInviting }}
        onInvite={(invites) => setInvitedWeek(invites ? weekStart : null)}
        onNewPlan={() => setCreating(true)}
      />
      {isInviting || week.kind === 'none' ? (
        <EmptyState
          glyph={NotebookPen}
          title={t(isInviting ? 'eat.plans.emptyTitle' : 'eat.week.noneTitle')}
          message={t(isInviting ? 'eat.plans.emptyMessage' : 'eat.week.noneMessage')}
          action={{ label: t('eat.plans.create'), onPress: () => setCreating(true) }}
        />
      ) : (
        <>
          <WeekNotices week={week} state={state} />
          <WeekSummary week={week} state={state} onEdit={edit} />
          <WeekGrid week={week} state={state} isWide={isWide} />
          {week.slots.some(({ portion }) => portion !== 1) && (
            <Text variant="small" tone="faint">
              {t('eat.meal.portionKey', { count: state.eater.householdSize })}
            </Text>
          )}
        </>
      )}
      {isCreating && (
        <NewPlanSheet
          weekStart={weekStart}
          onCreated={editNewPlan}
          onClose={() => setCreating(false)}
        />
      )}
    </>
  );
}
