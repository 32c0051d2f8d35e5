import { localDate } from '../../dates';
import { MAX_SESSION_SEC, type LogEntry, type SessionLog } from '../records';
import { setKey, type PlayerState } from './playerState';

/** A log that only lacks the member's RPE. */
export type DraftLog = Omit<SessionLog, 'rpe'>;

/** Groups sets by exercise and numbers each exercise's from 1. Use it after adding or removing one. */
export function renumberSets(entries: readonly LogEntry[]): LogEntry[] {
  return [...new Set(entries.map((entry) => entry.exerciseId))].flatMap((exerciseId) =>
    entries
      .filter((entry) => entry.exerciseId === exerciseId)
      .map((entry, index) => ({ ...entry, set: index + 1 })),
  );
}

/** The log of a finished workout, dated by when it ended. Warm-up and cool-down sets are left out. */
export function draftLogOf(state: PlayerState, timeZone: string): DraftLog {
  const { workout, planDay, done } = state;
  const entries = workout.blocks.flatMap((block, blockIndex) =>
    Array.from({ length: block.kind === 'main' ? block.sets : 0 }).flatMap(
      (_, index) => done[setKey({ blockIndex, set: index + 1 })] ?? [],
    ),
  );
  const endedAt = state.finishedAt ?? state.changedAt;
  return {
    workoutId: workout.workoutId,
    enrollmentId: planDay?.enrollmentId ?? null,
    planDay: planDay?.planDay ?? null,
    date: localDate(endedAt, timeZone),
    completedAt: new Date(endedAt).toISOString(),
    durationSec: Math.min(MAX_SESSION_SEC, Math.round(state.activeMs / 1000)),
    entries: renumberSets(entries),
    shortened: workout.shortened,
    lighter: workout.lighter,
  };
}
