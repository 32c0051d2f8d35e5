import type { CalendarDate } from '../../primitives';
import type { LogEntry } from '../records';
import { exerciseSessions, type ExerciseSession, type TrainingHistory } from './history';

const RECENT_ATTEMPTS = 6;
/** A best set of this share of the reps asked for, or less, is more than a bad day. */
const FAR_OFF_SHARE = 0.5;

/** The working sets of one session of a counted exercise. */
export interface Attempt {
  date: CalendarDate;
  completedAt: string;
  rpe: number;
  weightKg: number;
  reps: number[];
  fewestReps: number;
  targetReps: number | undefined;
  targetRepsMax: number | undefined;
  missed: boolean;
  /** The exercise has had a lighter week since. */
  recovered?: boolean;
}

const weightOf = (set: LogEntry): number => set.weightKg ?? 0;

/**
 * The sets at the heaviest weight. One heavy set that fell short or was backed off from, such as a
 * single or too bold a start, gives way to the weight that the work was then done with.
 */
function workingSets(sets: readonly LogEntry[]): LogEntry[] {
  const heaviest = Math.max(...sets.map(weightOf));
  const top = sets.filter((set) => weightOf(set) === heaviest);
  const [lone, second] = top;
  if (!lone || second) return top;
  const wasKeptUp = lone === sets.at(-1) && lone.reps >= (lone.targetReps ?? 0);
  const others = sets.filter((set) => set !== lone && weightOf(set) > 0);
  const lighter = wasKeptUp ? [] : workingSets(others);
  return lighter.length > 1 ? lighter : top;
}

function attemptOf({ date, completedAt, rpe, sets }: ExerciseSession): Attempt | null {
  const working = workingSets(sets.filter((set) => set.reps > 0));
  if (!working[0]) return null;
  const weightKg = weightOf(working[0]);
  const reps = working.map((set) => set.reps);
  const fewestReps = Math.min(...reps);
  const { targetReps, targetRepsMax } = working.find((set) => set.targetReps !== undefined) ?? {};
  const missed = fewestReps < (targetReps ?? 0);
  return { date, completedAt, rpe, weightKg, reps, fewestReps, targetReps, targetRepsMax, missed };
}

/**
 * The latest attempts that show what the member can do, newest first. A lighter week shows
 * nothing, and neither does falling short in a shortened workout, unless there is nothing else.
 */
export function recentAttempts(history: TrainingHistory, exerciseId: string): Attempt[] {
  const sessions = exerciseSessions(history, exerciseId);
  const telling: Attempt[] = [];
  let excused: Attempt | null = null;
  let recovered = false;
  for (let index = sessions.length - 1; index >= 0 && telling.length < RECENT_ATTEMPTS; index--) {
    const session = sessions[index];
    const attempt = session && attemptOf(session);
    if (!attempt) continue;
    if (session.lighter || (session.shortened && attempt.missed)) excused ??= attempt;
    else telling.push({ ...attempt, recovered });
    recovered ||= session.lighter;
  }
  return telling.length === 0 && excused ? [{ ...excused, missed: false }] : telling;
}

export function wasFarOff({ missed, reps, targetReps = 0 }: Attempt): boolean {
  return missed && Math.max(...reps) <= targetReps * FAR_OFF_SHARE;
}

/** A miss at a weight that was already lowered starts a new count. */
function missedTwice([latest, previous]: readonly Attempt[]): boolean {
  if (!latest || !previous) return false;
  return latest.missed && previous.missed && latest.weightKg >= previous.weightKg;
}

/** After two misses in a row, or one that was far off. */
export function needsStepBack(attempts: readonly Attempt[]): boolean {
  return missedTwice(attempts) || (attempts[0] !== undefined && wasFarOff(attempts[0]));
}
