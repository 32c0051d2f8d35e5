import { router } from 'expo-router';
import { useShallow } from 'zustand/react/shallow';
import {
  type FittedWorkout,
  type PlanDayRef,
  playerView,
  startPlayer,
  suggestWorkout,
  type TrainingLocation,
} from '#domain';
import { t } from '@/i18n';
import { newId } from '@/services/ids';
import { setActiveWorkout, useActiveWorkoutStore } from '@/stores/activeWorkout';
import { askToConfirm } from '@/stores/confirmation';
import { useProfile, useToday } from './useProfile';
import { useExerciseLibrary, useTrainingHistory } from './useTraining';
import { useWhenInFront } from './useWhenInFront';

export interface WorkoutInProgress {
  workoutId: string;
  title: string;
  /** Such as `w1d1`; null outside a plan. */
  planDay: string | null;
  /** When it was last touched, in milliseconds. */
  changedAt: number;
  setsDone: number;
  setsInAll: number;
  /** It only waits for its log to be saved. */
  isFinished: boolean;
  /** The route that carries on with it. */
  href: '/player' | '/log';
}

export function useActiveWorkout(): WorkoutInProgress | null {
  return useWhenInFront(
    useActiveWorkoutStore,
    useShallow(({ active }): WorkoutInProgress | null => {
      const view = active && playerView(active.player, active.player.changedAt);
      if (!view) return null;
      const { workout, planDay, changedAt } = active.player;
      const isFinished = view.status === 'finished';
      return {
        workoutId: workout.workoutId,
        title: workout.title,
        planDay: planDay?.planDay ?? null,
        changedAt,
        setsDone: view.setsDone,
        setsInAll: view.setsInAll,
        isFinished,
        href: isFinished ? '/log' : '/player',
      };
    }),
  );
}

export interface StartOptions {
  planDay?: PlanDayRef | null;
  /** Where it was fitted for, if not the member's usual place. */
  location?: TrainingLocation;
}

async function mayReplaceActive(): Promise<boolean> {
  const { active } = useActiveWorkoutStore.getState();
  if (!active) return true;
  return askToConfirm({
    title: t('player.replaceTitle'),
    message: t('player.replaceMessage', { title: active.player.workout.title }),
    confirmLabel: t('player.replace'),
    destructive: true,
  });
}

/** Starts a workout and opens the player. It asks before replacing one in progress. */
export function useStartWorkout(): (
  workout: FittedWorkout,
  options?: StartOptions,
) => Promise<void> {
  const { units } = useProfile();
  const library = useExerciseLibrary();
  const history = useTrainingHistory();
  const today = useToday();

  return async (workout, { planDay = null, location } = {}) => {
    if (!(await mayReplaceActive())) return;
    const suggestions = suggestWorkout(workout, { history, library, units, today });
    setActiveWorkout({
      logId: newId(),
      player: startPlayer({ workout, suggestions, planDay }, Date.now()),
      location,
    });
    router.push('/player');
  };
}
