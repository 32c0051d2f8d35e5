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
import { GainRow, usePlanSummary } from '../../train/plan/PlanResults';
import { usePlanActions } from '../../train/plan/usePlanActions';
import { PosterStrip } from '../../train/PosterStrip';
import { useDayNote } from '../../train/useDayNote';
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

function joined(...parts: (string | null | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function TrainingDay({
  progress,
  day,
  workout,
}: Props & { workout: Workout }): ReactElement {
  const { t } = useTranslation();
  const { plan } = progress;
  const { fitted, start } = useSession(workout, { plan, day });
  const today = useToday();
  const due = showDueDate(progress, today);
  const note = useDayNote(day);
  return (
    <>
      <Headline
        overline={joined(showPlanDay(day), due)}
        title={fitted.title}
        detail={joined(showLengthAndKit(fitted), fitted.lighter && t('train.lighterWeek'))}
        onPress={() => openPlanWorkout(plan, day)}
      >
        <PosterStrip blocks={fitted.blocks} count={4} />
        {!due && <CoachNote note={note} />}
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
  const [bestGain] = usePlanSummary(progress).gains;
  return (
    <>
      <Headline
        glyph={Moon}
        overline={joined(showPlanDay(day), due)}
        title={t('train.restDay')}
        detail={nextWorkout && t('today.then', { title: nextWorkout.title })}
        onPress={() => openPlan(progress.plan)}
      >
        <CoachNote note={due || day.note === '' ? t('train.restAdvice') : day.note} />
      </Headline>
      {!due && bestGain && <GainRow gain={bestGain} overline={t('today.bestGain')} />}
      <Button
        kind={due ? 'secondary' : 'primary'}
        compact={!!due}
        label={t('today.restDone')}
        onPress={finishRest}
      />
    </>
  );
}
