import type { FittedBlock } from '../fit/fittedWorkout';
import type { SetTarget } from '../progression/advice';
import type { BlockSuggestion } from '../progression/suggestSets';
import type { LogEntry } from '../records';
import { setKey, stepElapsedMs, stepLengthMs, type PlayerState } from './playerState';
import { buildTimeline, type TimelineStep } from './timeline';

/** A counted set left open for longer than this was walked away from. */
const LONGEST_COUNTED_SET_MS = 10 * 60_000;
const LONGEST_LOGGED_WORK_SEC = 3600;

export function timeInStepMs(state: PlayerState, now: number): number {
  return Math.min(stepElapsedMs(state, now), stepLengthMs(state) ?? LONGEST_COUNTED_SET_MS);
}

/** Leaves the current step at `at` for the one at `stepIndex`; past the last, the workout is over. */
export function goToStep(state: PlayerState, stepIndex: number, at: number): PlayerState {
  const target = state.steps[stepIndex];
  if (target && state.skippedBlocks.includes(target.blockIndex)) {
    return goToStep(state, stepIndex + 1, at);
  }
  return {
    ...state,
    stepIndex: target ? stepIndex : state.stepIndex,
    stepStartedAt: at,
    adjustSec: 0,
    cuedToMs: -1,
    activeMs: state.activeMs + timeInStepMs(state, at),
    pausedAt: state.pausedAt === null || !target ? null : at,
    finishedAt: target ? null : at,
  };
}

/** Records the current step, if it is work, with its target as it now stands. */
export function recordWork(state: PlayerState, at: number): PlayerState {
  const step = state.steps[state.stepIndex];
  const block = step && state.workout.blocks[step.blockIndex];
  if (step?.kind !== 'work' || !block) return state;
  const target = state.suggestions[step.blockIndex]?.sets[step.set - 1];
  const workSec = Math.min(LONGEST_LOGGED_WORK_SEC, Math.round(timeInStepMs(state, at) / 1000));
  const entry: LogEntry = {
    exerciseId: block.exerciseId,
    set: step.set,
    weightKg: target?.weightKg ?? null,
    ...(block.reps === null
      ? { reps: 0, workSec }
      : {
          reps: target?.reps ?? block.reps,
          targetReps: block.reps,
          targetRepsMax: block.repsMax ?? block.reps,
        }),
  };
  return { ...state, done: { ...state.done, [setKey(step)]: entry } };
}

/** Runs every timed step that has ended by `now`, each starting exactly where the last ended. */
export function catchUp(from: PlayerState, now: number): PlayerState {
  let state = from;
  while (state.pausedAt === null && state.finishedAt === null) {
    const endsAt = state.stepStartedAt + (stepLengthMs(state) ?? Infinity);
    if (now < endsAt) break;
    state = goToStep(recordWork(state, endsAt), state.stepIndex + 1, endsAt);
  }
  return state;
}

/** Changes the set in hand, or in a rest the next one. A new weight carries on to the later sets. */
export function editTarget(state: PlayerState, values: Partial<SetTarget>): PlayerState {
  const step = state.steps[state.stepIndex];
  if (!step) return state;
  const edit = (target: SetTarget, index: number): SetTarget => ({
    reps: index + 1 === step.set ? (values.reps ?? target.reps) : target.reps,
    weightKg:
      index + 1 >= step.set && values.weightKg !== undefined ? values.weightKg : target.weightKg,
  });
  const suggestions = state.suggestions.map((suggestion, index) =>
    index === step.blockIndex ? { ...suggestion, sets: suggestion.sets.map(edit) } : suggestion,
  );
  return { ...state, suggestions };
}

/** A skipped set earns no rest, but a timed set still needs its moment to get ready. */
export function skipStep(state: PlayerState, now: number): PlayerState {
  const [step, next, afterNext] = state.steps.slice(state.stepIndex);
  const skipsRest =
    step?.kind === 'work' && next?.kind === 'rest' && afterNext?.durationSec === null;
  return goToStep(state, state.stepIndex + (skipsRest ? 2 : 1), now);
}

export function skipBlock(state: PlayerState, now: number): PlayerState {
  const step = state.steps[state.stepIndex];
  if (!step) return state;
  const skippedBlocks = [...state.skippedBlocks, step.blockIndex];
  return goToStep({ ...state, skippedBlocks }, state.stepIndex + 1, now);
}

/** Returns to the previous piece of work, which is no longer done until it is done again. */
export function goBack(state: PlayerState, now: number): PlayerState {
  const index = state.steps.findLastIndex(
    (step, position) => position < state.stepIndex && step.kind === 'work',
  );
  const step = state.steps[index];
  if (!step) return goToStep(state, 0, now);
  const isKept = ([key]: [string, LogEntry]): boolean =>
    step.side === 'right' || key !== setKey(step);
  const done = Object.fromEntries(Object.entries(state.done).filter(isKept));
  const skippedBlocks = state.skippedBlocks.filter((skipped) => skipped !== step.blockIndex);
  return goToStep({ ...state, done, skippedBlocks }, index, now);
}

export interface BlockSwap {
  blockIndex: number;
  block: FittedBlock;
  suggestion: BlockSuggestion;
}

/** Sets already done stay logged under the old exercise. */
export function swapBlock(state: PlayerState, swap: BlockSwap, now: number): PlayerState {
  const step = state.steps[state.stepIndex];
  if (!step) return state;
  const replace = <Item>(items: readonly Item[], item: Item): Item[] =>
    items.map((existing, index) => (index === swap.blockIndex ? item : existing));
  const blocks = replace(state.workout.blocks, swap.block);
  const steps = buildTimeline(blocks);
  const changes = {
    workout: { ...state.workout, blocks },
    suggestions: replace(state.suggestions, swap.suggestion),
    steps,
  };

  const isSameSet = (other: TimelineStep): boolean => setKey(other) === setKey(step);
  const sameStep = steps.findIndex(
    (other) => isSameSet(other) && other.kind === step.kind && other.side === step.side,
  );
  const carriesOn = sameStep >= 0 && (step.blockIndex !== swap.blockIndex || step.kind === 'rest');
  if (carriesOn) return { ...state, ...changes, stepIndex: sameStep };

  // The set starts again: at once if counted, and after the step that leads into it if timed.
  const stepIndex = steps.findIndex(
    (other) => isSameSet(other) && (swap.block.workSec !== null || other.kind === 'work'),
  );
  return { ...goToStep(state, state.stepIndex, now), ...changes, stepIndex };
}
