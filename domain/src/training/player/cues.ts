import { stepElapsedMs, stepLengthMs, type PlayerState } from './playerState';
import type { TimelineStep } from './timeline';

/** Also the file names under `cues/common/`. */
export const COMMON_CUES = [
  'start',
  'halfway',
  'three',
  'two',
  'one',
  'rest',
  'switch-sides',
  'next-up',
  'finish',
] as const;
export type CommonCue = (typeof COMMON_CUES)[number];

/** `exercise` is that exercise's own spoken line. Cues that come together are played in order. */
export type PlayerCue = { name: CommonCue } | { name: 'exercise'; exerciseId: string };

/** A cue that is later than this is dropped, so waking the phone never plays a backlog. */
export const CUE_FRESH_MS = 1500;
const COUNTDOWN = ['three', 'two', 'one'] as const;
const SHORTEST_FOR_HALFWAY_MS = 12_000;
const SHORTEST_FOR_NEXT_UP_MS = 15_000;

interface TimedCue {
  atMs: number;
  cue: PlayerCue;
}

function openingCues(state: PlayerState, step: TimelineStep): PlayerCue[] {
  const previous = state.steps[state.stepIndex - 1];
  const exerciseId = state.workout.blocks[step.blockIndex]?.exerciseId;
  const isNew = exerciseId !== undefined && previous?.blockIndex !== step.blockIndex;
  const intro: PlayerCue[] = isNew ? [{ name: 'exercise', exerciseId }] : [];
  switch (step.kind) {
    case 'ready':
      return intro;
    case 'work':
      return [...intro, { name: 'start' }];
    case 'switchSides':
      return [{ name: 'switch-sides' }];
    case 'rest': {
      const hasRoom = isNew && step.expectedSec * 1000 >= SHORTEST_FOR_NEXT_UP_MS;
      return hasRoom
        ? [{ name: 'rest' }, { name: 'next-up' }, ...intro]
        : [{ name: 'rest' }, ...intro];
    }
  }
}

function cuesOfStep(state: PlayerState, step: TimelineStep): TimedCue[] {
  const cues = openingCues(state, step).map((cue) => ({ atMs: 0, cue }));
  const lengthMs = stepLengthMs(state);
  if (lengthMs === null || step.kind === 'switchSides') return cues;
  if (step.kind === 'work' && lengthMs >= SHORTEST_FOR_HALFWAY_MS) {
    cues.push({ atMs: lengthMs / 2, cue: { name: 'halfway' } });
  }
  const countdown = COUNTDOWN.map((name, index) => ({
    atMs: lengthMs - (COUNTDOWN.length - index) * 1000,
    cue: { name },
  }));
  return [...cues, ...countdown.filter(({ atMs }) => atMs > 0)];
}

/** Takes the cues that have just fallen due in the current step, and marks older ones as missed. */
export function takeDueCues(
  state: PlayerState,
  now: number,
): { state: PlayerState; cues: PlayerCue[] } {
  const step = state.steps[state.stepIndex];
  if (!step || state.pausedAt !== null || state.finishedAt !== null) return { state, cues: [] };
  const elapsedMs = stepElapsedMs(state, now);
  const due = cuesOfStep(state, step).filter(
    ({ atMs }) => atMs > state.cuedToMs && atMs <= elapsedMs,
  );
  const latest = due.at(-1);
  if (!latest) return { state, cues: [] };
  const isFresh = elapsedMs - latest.atMs <= CUE_FRESH_MS;
  return {
    state: { ...state, cuedToMs: elapsedMs },
    cues: isFresh ? due.filter(({ atMs }) => atMs === latest.atMs).map(({ cue }) => cue) : [],
  };
}
