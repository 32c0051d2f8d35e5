import {
  type FittedWorkout,
  type Plan,
  type PlanDay,
  planDayKey,
  type PlanProgress,
  planWeekOf,
  type TrainingLocation,
  type Workout,
} from '#domain';
import { useStartWorkout } from '@/hooks/useActiveWorkout';
import { useProfile, useToday } from '@/hooks/useProfile';
import { useFittedWorkout, usePlanProgress } from '@/hooks/useTraining';
import { t } from '@/i18n';
import { askToConfirm } from '@/stores/confirmation';
import {
  changeTodaysChoices,
  choicesOn,
  type TodaysChoices,
  useTodaysChoicesStore,
} from '@/stores/todaysChoices';

export interface DayOfPlan {
  plan: Plan;
  day: PlanDay;
}

/** A workout as the member would do it today. */
export interface Session {
  fitted: FittedWorkout;
  choices: TodaysChoices;
  location: TrainingLocation;
  /** The member's enrolment, when this is the day that it stands on. */
  dueIn: PlanProgress | null;
  change: (changed: TodaysChoices) => void;
  start: () => void;
}

function standsOn({ plan, current }: PlanProgress, target: DayOfPlan): boolean {
  return plan.id === target.plan.id && !!current && planDayKey(current) === planDayKey(target.day);
}

function confirmSecondWorkout(): Promise<boolean> {
  return askToConfirm({
    title: t('train.second.title'),
    message: t('train.second.message'),
    confirmLabel: t('train.second.confirm'),
    cancelLabel: t('train.second.cancel'),
  });
}

export function useSession(workout: Workout, dayOfPlan: DayOfPlan | null): Session {
  const profile = useProfile();
  const progress = usePlanProgress();
  const startWorkout = useStartWorkout();
  const today = useToday();
  const choices = useTodaysChoicesStore((day) => choicesOn(day, today)[workout.id]) ?? {};
  const location = choices.location ?? profile.location;
  const week = dayOfPlan ? planWeekOf(dayOfPlan.plan, dayOfPlan.day.week) : undefined;
  const fitted = useFittedWorkout(workout, { ...choices, location, week });
  const dueIn = progress && dayOfPlan && standsOn(progress, dayOfPlan) ? progress : null;
  const planDay =
    dueIn?.current && dueIn.status === 'active'
      ? { enrollmentId: dueIn.enrollment.id, planDay: planDayKey(dueIn.current) }
      : null;

  async function start(): Promise<void> {
    if (dayOfPlan && progress?.trainedToday && !(await confirmSecondWorkout())) return;
    await startWorkout(fitted, { planDay, location });
  }

  return {
    ...{ fitted, choices, location, dueIn },
    change: (changed) => changeTodaysChoices(today, workout.id, changed),
    start: () => void start(),
  };
}
