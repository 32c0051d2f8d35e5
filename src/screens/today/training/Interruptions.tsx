import { router } from 'expo-router';
import Activity from 'lucide-react-native/icons/activity';
import Lock from 'lucide-react-native/icons/lock';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { localDate, type Plan, type PlanDay, type PlanProgress, TRIAL_DAYS } from '#domain';
import { Button } from '@/components/Button';
import { ProgressBar } from '@/components/ProgressBar';
import { useEntitlement } from '@/hooks/useAccount';
import type { WorkoutInProgress } from '@/hooks/useActiveWorkout';
import { useProfile, useToday } from '@/hooks/useProfile';
import { showDate } from '@/i18n/format';
import { discardWorkout } from '../../player/discardWorkout';
import { openPaywall, openPlan } from '../../train/links';
import { usePlanActions } from '../../train/plan/usePlanActions';
import { showPlanDay } from '../../train/wording';
import { Headline } from './MainCard';

export function InProgress({ workout }: { workout: WorkoutInProgress }): ReactElement {
  const { t } = useTranslation();
  const { title, setsDone, setsInAll, isFinished, href } = workout;
  const leftOn = localDate(workout.changedAt, useProfile().timeZone);
  const isOld = leftOn < useToday();
  const state = t(isFinished ? 'today.notSaved' : 'today.inProgress');
  const carryOn = (): void => router.push(href);
  return (
    <>
      <Headline
        glyph={Activity}
        overline={isOld ? t('today.leftOn', { date: showDate(leftOn, 'short') }) : state}
        title={title}
        detail={t('today.setsDone', { done: setsDone, count: setsInAll })}
        onPress={carryOn}
      />
      <ProgressBar share={setsDone / setsInAll} height={6} />
      <Button
        glyph={isFinished ? undefined : Play}
        label={t(isFinished ? 'today.saveLog' : 'today.resumeWorkout')}
        onPress={carryOn}
      />
      {isOld && (
        <Button
          kind="quiet"
          compact
          label={t('player.discard')}
          onPress={() => void discardWorkout()}
        />
      )}
    </>
  );
}

export function PausedPlan({
  progress,
  day,
}: {
  progress: PlanProgress;
  day: PlanDay;
}): ReactElement {
  const { t } = useTranslation();
  const { resume } = usePlanActions();
  return (
    <>
      <Headline
        glyph={Pause}
        tone="warning"
        overline={showPlanDay(day)}
        title={t('today.paused')}
        detail={t('today.pausedHint', { title: progress.plan.title })}
        onPress={() => openPlan(progress.plan)}
      />
      <Button glyph={Play} label={t('today.resumePlan')} onPress={resume} />
    </>
  );
}

interface LockedProps {
  plan: Plan;
  day: PlanDay;
  title: string;
}

export function LockedDay({ plan, day, title }: LockedProps): ReactElement {
  const { t } = useTranslation();
  const hasLapsed = useEntitlement().status === 'expired';
  return (
    <>
      <Headline
        glyph={Lock}
        overline={showPlanDay(day)}
        title={title}
        detail={hasLapsed ? t('today.lapsedHint') : t('today.lockedHint', { days: TRIAL_DAYS })}
        onPress={openPaywall}
      />
      <Button label={t('today.unlock', { week: day.week })} onPress={openPaywall} />
      <Button kind="quiet" compact label={t('today.repeatFree')} onPress={() => openPlan(plan)} />
    </>
  );
}
