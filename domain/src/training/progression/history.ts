import type { CalendarDate } from '../../primitives';
import type { WithId } from '../../sync/records';
import type { LogEntry, SessionLog } from '../records';

/** One exercise's part in one log. */
export interface ExerciseSession {
  logId: string;
  date: CalendarDate;
  completedAt: string;
  rpe: number;
  shortened: boolean;
  lighter: boolean;
  sets: LogEntry[];
}

export interface TrainingHistory {
  /** Oldest first. */
  byExercise: ReadonlyMap<string, readonly ExerciseSession[]>;
  /** The date of every log, oldest first. */
  trainedOn: readonly CalendarDate[];
}

export function compareByCompletion(
  first: Pick<SessionLog, 'date' | 'completedAt'>,
  second: Pick<SessionLog, 'date' | 'completedAt'>,
): number {
  if (first.date !== second.date) return first.date < second.date ? -1 : 1;
  return Date.parse(first.completedAt) - Date.parse(second.completedAt);
}

/** Rated 10: nothing was left. */
export function wasAllOut(session: ExerciseSession | null | undefined): session is ExerciseSession {
  return session?.rpe === 10;
}

/** A set of no reps and no time was skipped. */
export function wasPerformed(entry: LogEntry): boolean {
  return entry.reps > 0 || (entry.workSec ?? 0) > 0;
}

/** Build it once for each change to the logs; every look-up is then by exercise. */
export function buildTrainingHistory(logs: readonly WithId<SessionLog>[]): TrainingHistory {
  const ordered = [...logs].sort(compareByCompletion);
  const byExercise = new Map<string, ExerciseSession[]>();
  for (const { id: logId, date, completedAt, rpe, shortened, lighter, entries } of ordered) {
    for (const entry of entries.filter(wasPerformed)) {
      const sessions = byExercise.get(entry.exerciseId) ?? [];
      const latest = sessions.at(-1);
      if (latest?.logId === logId) latest.sets.push(entry);
      else sessions.push({ logId, date, completedAt, rpe, shortened, lighter, sets: [entry] });
      byExercise.set(entry.exerciseId, sessions);
    }
  }
  return { byExercise, trainedOn: ordered.map((log) => log.date) };
}

/** Oldest first. */
export function exerciseSessions(
  history: TrainingHistory,
  exerciseId: string,
): readonly ExerciseSession[] {
  return history.byExercise.get(exerciseId) ?? [];
}
