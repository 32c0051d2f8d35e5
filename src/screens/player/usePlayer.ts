import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { playerView, type PlayerView } from '#domain';
import { useScreenAwake } from '@/hooks/useScreenAwake';
import { useExerciseLibrary } from '@/hooks/useTraining';
import type { ActiveWorkout } from '@/stores/activeWorkout';
import { runWorkout, useWorkoutClock } from '@/stores/workoutRunner';

/** Runs the workout for as long as its screen is in front, and says what to draw. */
export function usePlayer({ player }: ActiveWorkout): PlayerView | null {
  const isFocused = useIsFocused();
  const library = useExerciseLibrary();
  const now = useWorkoutClock((clock) => clock.now);
  // A catalogue that refreshes mid-workout must not restart, and so pause, the runner.
  const latestLibrary = useEffectEvent(() => library);

  useScreenAwake();
  useEffect(() => (isFocused ? runWorkout(() => latestLibrary()) : undefined), [isFocused]);

  return playerView(player, Math.max(now, player.changedAt));
}
