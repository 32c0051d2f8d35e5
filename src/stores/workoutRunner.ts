import { AppState } from 'react-native';
import { create } from 'zustand';
import {
  type ExerciseLibrary,
  type PlayerAction,
  type PlayerCue,
  type PlayerState,
  runPlayer,
} from '#domain';
import { chooseCuePlayer } from '@/services/cues/chooseCuePlayer';
import { Voice } from '@/services/cues/voice';
import { type Buzz, buzz } from '@/services/haptics';
import { mediaShelfOf } from '@/services/media/mediaShelf';
import { cueKey, cueKeysOf, exercisesIn } from '@/services/media/workoutMedia';
import { setActiveWorkout, useActiveWorkoutStore } from './activeWorkout';
import { currentAccount } from './session';
import { useVoiceStore } from './voiceSettings';

const TICK_MS = 100;
const BUZZ_OF_CUE: Partial<Record<PlayerCue['name'], Buzz>> = {
  ...{ three: 'count', two: 'count', one: 'count' },
  ...{ start: 'change', rest: 'change', 'switch-sides': 'change', finish: 'finish' },
};

/** The moment to draw. It moves only when a clock on screen would. */
export const useWorkoutClock = create(() => ({ now: 0 }));

let running: { voice: Voice; library: () => ExerciseLibrary } | null = null;

function isClockRunning(player: PlayerState | undefined): boolean {
  return player?.pausedAt === null && player.finishedAt === null;
}

function announce(cues: readonly PlayerCue[]): void {
  if (!running) return;
  const { speaks, vibrates } = useVoiceStore.getState();
  const library = running.library();
  const [kind] = cues.flatMap(({ name }) => BUZZ_OF_CUE[name] ?? []);
  if (vibrates && kind) buzz(kind);
  if (speaks) running.voice.say(cues.flatMap((cue) => cueKey(cue, library) ?? []));
}

function showTime({ stepStartedAt }: PlayerState, now: number): void {
  const secondOf = (time: number): number => Math.floor((time - stepStartedAt) / 1000);
  if (secondOf(now) !== secondOf(useWorkoutClock.getState().now)) useWorkoutClock.setState({ now });
}

export function sendToPlayer(action: PlayerAction): void {
  const { active } = useActiveWorkoutStore.getState();
  if (!active) return;
  const before = active.player;
  const now = Date.now();
  const { state, cues } = runPlayer(before, action, now);
  if (isClockRunning(state)) showTime(state, now);
  if (state === before) return;

  setActiveWorkout({ ...active, player: state });
  const hasMovedOn = state.stepIndex !== before.stepIndex || !isClockRunning(state);
  if (cues.length > 0) announce(cues);
  else if (hasMovedOn) running?.voice.hush();
  if (isClockRunning(state) !== isClockRunning(before)) standBy();
}

function standBy(): void {
  const player = useActiveWorkoutStore.getState().active?.player;
  running?.voice.standBy(isClockRunning(player) && useVoiceStore.getState().speaks);
}

/** Runs the active workout's clock and voice. The returned function pauses it. */
export function runWorkout(library: () => ExerciseLibrary): () => void {
  const workout = useActiveWorkoutStore.getState().active?.player.workout;
  if (!workout) return () => undefined;
  const { speaksWithScreenOff } = useVoiceStore.getState();
  const voice = new Voice(
    chooseCuePlayer({ title: workout.title, speaksWithScreenOff }),
    mediaShelfOf(currentAccount().user.id).openAhead,
  );
  running = { voice, library };

  const tick = (): void => sendToPlayer({ type: 'tick' });
  const timer = setInterval(tick, TICK_MS);
  const appState = AppState.addEventListener('change', () => {
    tick();
    standBy();
  });
  const stopFollowingMute = useVoiceStore.subscribe(({ speaks }) => {
    if (!speaks) voice.hush();
    standBy();
  });
  voice.prepare(cueKeysOf(exercisesIn([workout], library())));
  standBy();
  tick();

  return () => {
    clearInterval(timer);
    appState.remove();
    stopFollowingMute();
    sendToPlayer({ type: 'pause' });
    // Only a workout that reached its end may finish its last line.
    if (!useActiveWorkoutStore.getState().active?.player.finishedAt) voice.hush();
    void voice.close();
    running = null;
  };
}
