import Moon from 'lucide-react-native/icons/moon';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { addDays, type CalendarDate, type PlanDay, type PlanProgress, type Workout } from '#domain';
import { Button } from '@/components/Button';
import { useContent } from '@/hooks/useContent';
import { useToday } from '@/hooks/useProfile';
import { t as translate } from '@/i18n';
import { showDate } from '@/i18n/format';
import { CoachNote } from '../../train/CoachNote';
import { openPlan, openPlanWorkout } from '../../train/links';
import { usePlanActions } from '../../train/plan/usePlanActions';
import { PosterStrip } from '../../train/PosterStrip';
import { showLengthAndKit, showPlanDay } from '../../train/wording';
import { useSession } from '../../train/workout/useSession';
import { Headline } from './MainCard';

interface Props {
  progress: PlanProgress;
  day: PlanDay;
}

/** When the current day is due, if that is after today. */
function showDueDate({ currentFrom }: PlanProgress, today: CalendarDate): string | null {
  if (currentFrom <= today) return null;
  return currentFrom === addDays(today, 1)
    ? translate('today.tomorrow')
    : showDate(currentFrom, 'weekdayLong');
}

export function TrainingDay({
  progress,
  day,
  workout,
}: Props & { workout: Workout }): ReactElement {
  const { t } = useTranslation();
  const { plan } = progress;
  const { fitted, start } = useSession(workout, { plan, day });
  const due = showDueDate(progress, useToday());
  return (
    <>
      <Headline
        overline={showPlanDay(day)}
        title={fitted.title}
        detail={[due ?? [], showLengthAndKit(fitted)].flat().join(' · ')}
        onPress={() => openPlanWorkout(plan, day)}
      >
        <PosterStrip blocks={fitted.blocks} count={4} />
        {!due && <CoachNote note={day.note} />}
      </Headline>
      <Button
        glyph={Play}
        kind={due ? 'secondary' : 'primary'}
        compact={!!due}
        label={t(due ? 'today.startEarly' : 'train.workout.start')}
        disabled={fitted.blocks.length === 0}
        onPress={start}
      />
    </>
  );
}

export function RestDay({ progress, day }: Props): ReactElement {
  const { t } = useTranslation();
  const { finishRest } = usePlanActions();
  const due = showDueDate(progress, useToday());
  const next = progress.days.find(({ state, isRest }) => state === 'upcoming' && !isRest);
  const nextWorkout = useContent('workouts').byId.get(next?.workoutId ?? '');
  const then = nextWorkout && t(due ? 'today.then' : 'today.next', { title: nextWorkout.title });
  return (
    <>
      <Headline
        glyph={Moon}
        overline={showPlanDay(day)}
        title={t('train.restDay')}
        detail={[due, then].filter(Boolean).join(' · ')}
        onPress={() => openPlan(progress.plan)}
      >
        <CoachNote note={due || day.note === '' ? t('train.restAdvice') : day.note} />
      </Headline>
      <Button
        kind={due ? 'secondary' : 'primary'}
        compact={!!due}
        label={t('today.restDone')}
        onPress={finishRest}
      />
    </>
  );
}
