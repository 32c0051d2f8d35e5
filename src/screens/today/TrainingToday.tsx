import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlanProgress } from '#domain';
import { Skeleton } from '@/components/Skeleton';
import { useActiveWorkout } from '@/hooks/useActiveWorkout';
import { useContent } from '@/hooks/useContent';
import { usePlanProgress } from '@/hooks/useTraining';
import { EndingNotice } from '../paywall/EndingNotice';
import { useIsWeekLocked } from '../train/plan/usePlanActions';
import { DoneToday } from './training/DoneToday';
import { FirstSteps } from './training/FirstSteps';
import { InProgress, LockedDay, PausedPlan } from './training/Interruptions';
import { MainCard } from './training/MainCard';
import { RestDay, TrainingDay } from './training/PlanDayCards';
import { AfterAPlan, BeforeAPlan } from './training/PlanEnds';
import { WeekAtAGlance } from './training/WeekAtAGlance';

function CurrentDay({ progress }: { progress: PlanProgress }): ReactElement {
  const { t } = useTranslation();
  const isWeekLocked = useIsWeekLocked();
  const day = progress.current;
  const workout = useContent('workouts').byId.get(day?.workoutId ?? '');
  if (!day) return <AfterAPlan progress={progress} />;
  if (progress.status === 'paused') return <PausedPlan progress={progress} day={day} />;
  if (isWeekLocked(day.week) || workout?.locked) {
    return (
      <LockedDay plan={progress.plan} day={day} title={workout?.title ?? t('train.restDay')} />
    );
  }
  if (day.isRest) return <RestDay progress={progress} day={day} />;
  // A changed plan can arrive a moment before its new workout does.
  if (!workout) return <Skeleton heights={[240]} />;
  return <TrainingDay progress={progress} day={day} workout={workout} />;
}

export function TrainingToday(): ReactElement {
  const progress = usePlanProgress();
  const active = useActiveWorkout();
  const planned = progress ? <CurrentDay progress={progress} /> : <BeforeAPlan />;
  return (
    <>
      <DoneToday progress={progress} />
      <MainCard>
        {active ? <InProgress workout={active} /> : planned}
        {progress?.current && <WeekAtAGlance progress={progress} />}
      </MainCard>
      <EndingNotice />
      <FirstSteps />
    </>
  );
}
