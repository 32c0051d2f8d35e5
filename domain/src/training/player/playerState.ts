import type { FittedWorkout } from '../fit/fittedWorkout';
import type { BlockSuggestion } from '../progression/suggestSets';
import type { LogEntry } from '../records';
import { buildTimeline, type TimelineStep } from './timeline';

/** The plan day that a workout is being done for. */
export interface PlanDayRef {
  enrollmentId: string;
  planDay: string;
}

/** Plain data: store it whenever it changes. Times are milliseconds since the epoch. */
export interface PlayerState {
  workout: FittedWorkout;
  /** One for each block. Their `sets` take on what the member enters. */
  suggestions: BlockSuggestion[];
  planDay: PlanDayRef | null;
  steps: TimelineStep[];
  stepIndex: number;
  /** Moved on by the length of each pause. */
  stepStartedAt: number;
  /** What the member added to or took from this step. */
  adjustSec: number;
  /** How far into this step the cues have been dealt with. */
  cuedToMs: number;
  /** The time spent in earlier steps. */
  activeMs: number;
  /** The sets that were done, by `setKey`, in the order of doing. */
  done: Record<string, LogEntry>;
  /** Blocks that the member chose to leave out. */
  skippedBlocks: number[];
  changedAt: number;
  pausedAt: number | null;
  finishedAt: number | null;
}

export function setKey({ blockIndex, set }: Pick<TimelineStep, 'blockIndex' | 'set'>): string {
  return `${blockIndex}:${set}`;
}

/** The first `tick` after this gives the opening cues. */
export function startPlayer(
  { workout, suggestions, planDay }: Pick<PlayerState, 'workout' | 'suggestions' | 'planDay'>,
  now: number,
): PlayerState {
  const steps = buildTimeline(workout.blocks);
  return {
    workout,
    suggestions,
    planDay,
    steps,
    stepIndex: 0,
    stepStartedAt: now,
    adjustSec: 0,
    cuedToMs: -1,
    activeMs: 0,
    done: {},
    skippedBlocks: [],
    changedAt: now,
    pausedAt: null,
    finishedAt: steps.length === 0 ? now : null,
  };
}

/** A stored workout after the app was killed: paused where it was last seen, not run on unwatched. */
export function restorePlayer(stored: PlayerState): PlayerState {
  const isRunning = stored.pausedAt === null && stored.finishedAt === null;
  return isRunning ? { ...stored, pausedAt: stored.changedAt } : stored;
}

export function stepElapsedMs(state: PlayerState, now: number): number {
  return Math.max(0, (state.finishedAt ?? state.pausedAt ?? now) - state.stepStartedAt);
}

/** Null for a counted set. */
export function stepLengthMs({ steps, stepIndex, adjustSec }: PlayerState): number | null {
  const durationSec = steps[stepIndex]?.durationSec ?? null;
  return durationSec === null ? null : (durationSec + adjustSec) * 1000;
}
