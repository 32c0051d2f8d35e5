import { Redirect } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '@/components/Screen';
import { space } from '@/constants/theme';
import { type ActiveWorkout, useActiveWorkoutStore } from '@/stores/activeWorkout';
import { sendToPlayer } from '@/stores/workoutRunner';
import { discardWorkout } from './discardWorkout';
import { NoWorkoutScreen } from './NoWorkoutScreen';
import { PlayerControls } from './PlayerControls';
import { PlayerHeader } from './PlayerHeader';
import { PlayerSheet, type SheetKind } from './PlayerSheet';
import { PlayerStage } from './PlayerStage';
import { usePlayer } from './usePlayer';

function Player({ active }: { active: ActiveWorkout }): ReactElement {
  const view = usePlayer(active);
  const [sheet, setSheet] = useState<{ kind: SheetKind; resumes: boolean } | null>(null);
  if (!view) return <NoWorkoutScreen />;
  if (view.status === 'finished') return <Redirect href="/log" />;
  const isPaused = view.status === 'paused';
  const work = view.remainingSec === null ? 'counted' : 'timed';
  const isTimed = view.current.block.reps === null;

  // A timed set waits while a sheet covers it, so that the set on show can't change underneath.
  // The rest before a counted one runs on.
  function open(kind: SheetKind): void {
    setSheet({ kind, resumes: isTimed && !isPaused });
    if (isTimed) sendToPlayer({ type: 'pause' });
  }

  function close(): void {
    if (sheet?.resumes) sendToPlayer({ type: 'resume' });
    setSheet(null);
  }

  function discard(): void {
    setSheet(null);
    void discardWorkout();
  }

  return (
    <Screen
      scroll={false}
      pinned={
        <PlayerHeader
          title={active.player.workout.title}
          view={view}
          onOptions={() => open('options')}
        />
      }
    >
      <PlayerStage view={view} isDemoPaused={isPaused && !sheet} onOpen={open} />
      <View style={styles.controls}>
        <PlayerControls step={view.step.kind === 'work' ? work : 'waiting'} isPaused={isPaused} />
      </View>
      {sheet && (
        <PlayerSheet
          kind={sheet.kind}
          active={active}
          current={view.current}
          onDiscard={discard}
          onClose={close}
        />
      )}
    </Screen>
  );
}

export function PlayerScreen(): ReactElement {
  const active = useActiveWorkoutStore((state) => state.active);
  return active ? <Player key={active.logId} active={active} /> : <NoWorkoutScreen />;
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.gutter, paddingVertical: 10 },
});
