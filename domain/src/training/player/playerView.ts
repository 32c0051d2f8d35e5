import { sumOf } from '../../numbers';
import type { FittedBlock } from '../fit/fittedWorkout';
import type { SetTarget } from '../progression/advice';
import type { BlockSuggestion } from '../progression/suggestSets';
import { timeInStepMs } from './moves';
import { setKey, stepLengthMs, type PlayerState } from './playerState';
import type { TimelineStep } from './timeline';

/** One set of one block. */
export interface SetInView {
  blockIndex: number;
  block: FittedBlock;
  set: number;
  target: SetTarget;
  suggestion: BlockSuggestion;
}

export interface PlayerView {
  status: 'running' | 'paused' | 'finished';
  step: TimelineStep;
  /** The set being worked or, during a rest, the one to get ready for. */
  current: SetInView;
  /** The set after `current`. */
  next: SetInView | null;
  /** Whole seconds for the clock; null in a counted set. */
  remainingSec: number | null;
  /** 0 to 1; null in a counted set. */
  stepProgress: number | null;
  /** 0 to 1, by expected time. */
  workoutProgress: number;
  /** Leaves out pauses. */
  elapsedSec: number;
  /** Main sets only. */
  setsDone: number;
  setsInAll: number;
}

function setInView(state: PlayerState, step: TimelineStep | undefined): SetInView | null {
  if (!step) return null;
  const { blockIndex, set } = step;
  const block = state.workout.blocks[blockIndex];
  const suggestion = state.suggestions[blockIndex];
  const target = suggestion?.sets[set - 1];
  return block && target ? { blockIndex, block, set, target, suggestion } : null;
}

function mainSetKeys({ steps, workout }: PlayerState): string[] {
  const mainSteps = steps.filter((step) => workout.blocks[step.blockIndex]?.kind === 'main');
  return [...new Set(mainSteps.map(setKey))];
}

/** What to draw at `now`, once `runPlayer` has had its tick. Null for a workout with no blocks. */
export function playerView(state: PlayerState, now: number): PlayerView | null {
  const { steps, stepIndex } = state;
  const step = steps[stepIndex];
  const current = setInView(state, step);
  if (!step || !current) return null;

  const nextStep = steps
    .slice(stepIndex)
    .find(
      (later) => setKey(later) !== setKey(step) && !state.skippedBlocks.includes(later.blockIndex),
    );
  const spentMs = timeInStepMs(state, now);
  const lengthMs = stepLengthMs(state);
  const stepProgress = lengthMs === null ? null : spentMs / lengthMs;
  const secondsOf = (some: TimelineStep[]): number => sumOf(some, (each) => each.expectedSec);
  const secondsBehind =
    secondsOf(steps.slice(0, stepIndex)) + step.expectedSec * (stepProgress ?? 0);
  const isFinished = state.finishedAt !== null;
  const unfinished = state.pausedAt === null ? 'running' : 'paused';
  const mainSets = mainSetKeys(state);
  return {
    status: isFinished ? 'finished' : unfinished,
    step,
    current,
    next: setInView(state, nextStep),
    remainingSec: lengthMs === null ? null : Math.ceil((lengthMs - spentMs) / 1000),
    stepProgress,
    workoutProgress: isFinished ? 1 : secondsBehind / secondsOf(steps),
    elapsedSec: Math.floor((state.activeMs + spentMs) / 1000),
    setsDone: mainSets.filter((key) => key in state.done).length,
    setsInAll: mainSets.length,
  };
}
