import type { SetTarget } from '../progression/advice';
import { CUE_FRESH_MS, takeDueCues, type PlayerCue } from './cues';
import {
  catchUp,
  editTarget,
  goBack,
  goToStep,
  recordWork,
  skipBlock,
  skipStep,
  swapBlock,
  type BlockSwap,
} from './moves';
import { stepElapsedMs, type PlayerState } from './playerState';

export const REST_ADJUST_SEC = 15;

export type PlayerAction =
  /** Send it a few times a second, and on coming back to the app. */
  | { type: 'tick' }
  /** Logs the set as suggested, or with these values, and carries on even if paused. */
  | ({ type: 'completeSet' } & Partial<SetTarget>)
  /** Keeps what was entered for the set in hand, or during a rest for the next one. */
  | ({ type: 'editSet' } & Partial<SetTarget>)
  /** Ends a rest, or leaves a set unlogged. */
  | { type: 'skip' }
  /** Leaves out the remaining sets of the exercise on show. */
  | { type: 'skipExercise' }
  | { type: 'back' }
  | { type: 'pause' }
  | { type: 'resume' }
  /** Lengthens or shortens the rest or the timed set in hand. */
  | { type: 'adjust'; seconds: number }
  /** Make `block` with `swapFittedBlock`, and `suggestion` with `suggestSets`. */
  | ({ type: 'swap' } & BlockSwap)
  /** Ends early, in silence, keeping what was done. */
  | { type: 'finish' };

export interface PlayerUpdate {
  /** The same object as before when nothing has changed. */
  state: PlayerState;
  /** To be played now, in order. */
  cues: PlayerCue[];
}

function resume(state: PlayerState, now: number): PlayerState {
  if (state.pausedAt === null) return state;
  return { ...state, pausedAt: null, stepStartedAt: now - stepElapsedMs(state, now) };
}

function completeSet(state: PlayerState, values: Partial<SetTarget>, now: number): PlayerState {
  if (state.steps[state.stepIndex]?.kind !== 'work') return state;
  const recorded = recordWork(editTarget(resume(state, now), values), now);
  return goToStep(recorded, state.stepIndex + 1, now);
}

function adjust(state: PlayerState, seconds: number, now: number): PlayerState {
  const durationSec = state.steps[state.stepIndex]?.durationSec ?? null;
  if (durationSec === null) return state;
  const adjustSec = state.adjustSec + seconds;
  const elapsedMs = stepElapsedMs(state, now);
  const isUsedUp = (durationSec + adjustSec) * 1000 <= elapsedMs;
  if (isUsedUp) return goToStep(recordWork(state, now), state.stepIndex + 1, now);
  return { ...state, adjustSec, cuedToMs: elapsedMs };
}

function applyAction(state: PlayerState, action: PlayerAction, now: number): PlayerState {
  switch (action.type) {
    case 'tick':
      return state;
    case 'completeSet':
      return completeSet(state, action, now);
    case 'editSet':
      return editTarget(state, action);
    case 'skip':
      return skipStep(state, now);
    case 'skipExercise':
      return skipBlock(state, now);
    case 'back':
      return goBack(state, now);
    case 'pause':
      return state.pausedAt === null ? { ...state, pausedAt: now } : state;
    case 'resume':
      return resume(state, now);
    case 'adjust':
      return adjust(state, action.seconds, now);
    case 'swap':
      return swapBlock(state, action, now);
    case 'finish':
      return goToStep(state, state.steps.length, now);
  }
}

/** A clock that was set back would otherwise freeze the timer until it caught up. */
function withClockSetBack(state: PlayerState, now: number): PlayerState {
  if (state.pausedAt !== null || now >= state.changedAt) return state;
  return { ...state, stepStartedAt: state.stepStartedAt - (state.changedAt - now) };
}

/** Brings the workout up to the wall clock, applies the action, and says which cues are due. */
export function runPlayer(before: PlayerState, action: PlayerAction, now: number): PlayerUpdate {
  if (before.finishedAt !== null) return { state: before, cues: [] };
  const current = catchUp(withClockSetBack(before, now), now);
  const acted = current.finishedAt === null ? applyAction(current, action, now) : current;
  const { state, cues } = takeDueCues(acted, now);
  const justEnded = state.finishedAt !== null && now - state.finishedAt <= CUE_FRESH_MS;
  return {
    state: state === before ? before : { ...state, changedAt: now },
    cues: justEnded && action.type !== 'finish' ? [{ name: 'finish' }] : cues,
  };
}
