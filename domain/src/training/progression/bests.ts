import { roundTo } from '../../numbers';
import type { CalendarDate } from '../../primitives';
import type { Exercise } from '../exercise';
import { loadKindOf } from '../library';
import type { LogEntry, SessionLog } from '../records';
import {
  compareByCompletion,
  exerciseSessions,
  wasPerformed,
  type ExerciseSession,
  type TrainingHistory,
} from './history';

/** What a best is measured in: kilograms, reps or seconds. */
export type BestMeasure = 'weight' | 'reps' | 'time';

export interface DatedSet extends LogEntry {
  date: CalendarDate;
}

export interface ExerciseBests {
  heaviest: DatedSet | null;
  mostReps: DatedSet | null;
  longest: DatedSet | null;
  /** Null for weight added to a bodyweight move, which is only part of what is lifted. */
  estimatedMaxKg: number | null;
}

export interface NewBest {
  exerciseId: string;
  /** `reps` on a set with a weight means more reps at the best weight. */
  measure: BestMeasure;
  set: LogEntry;
  previous: LogEntry;
}

/** Epley's estimate of the most that could be lifted once. */
export function estimatedMaxKg(weightKg: number, reps: number): number {
  return reps <= 1 ? weightKg : weightKg * (1 + reps / 30);
}

/** 0 for a timed set, or one with no weight. */
function estimateFrom({ weightKg, reps }: LogEntry): number {
  return reps > 0 ? estimatedMaxKg(weightKg ?? 0, reps) : 0;
}

// Years of sets use the same few weights, and rounding in decimal is slow.
const roundedWeights = new Map<number, number>();

/** So that 44.09 lb doesn't beat 20 kg. */
function roundedWeightOf({ weightKg }: LogEntry): number {
  const weight = weightKg ?? 0;
  const rounded = roundedWeights.get(weight) ?? roundTo(weight, 1);
  roundedWeights.set(weight, rounded);
  return rounded;
}

const MEASURES: Record<BestMeasure, (set: LogEntry) => number> = {
  weight: roundedWeightOf,
  reps: (set) => set.reps,
  time: (set) => set.workSec ?? 0,
};
const MEASURES_IN_ORDER = ['weight', 'reps', 'time'] as const;

/** The measure by which `set` beats `other`, or null if it doesn't. */
function winningMeasure(set: LogEntry, other: LogEntry): BestMeasure | null {
  for (const name of MEASURES_IN_ORDER) {
    const lead = MEASURES[name](set) - MEASURES[name](other);
    if (lead !== 0) return lead > 0 ? name : null;
  }
  return null;
}

/** The heaviest set, then the one with most reps, then the longest. The earliest wins a tie. */
export function bestSetOf<Entry extends LogEntry>(sets: readonly Entry[]): Entry | null {
  return sets.reduce<Entry | null>(
    (best, set) => (!best || winningMeasure(set, best) ? set : best),
    null,
  );
}

/** Counted sets don't compare with timed ones, nor sets with a weight with those that have none. */
function isLike(set: LogEntry, other: LogEntry): boolean {
  return !set.reps === !other.reps && !set.weightKg === !other.weightKg;
}

function datedSets(sessions: readonly ExerciseSession[]): DatedSet[] {
  return sessions.flatMap(({ date, sets }) => sets.map((set) => ({ ...set, date })));
}

function highest(sets: readonly DatedSet[], measure: BestMeasure): DatedSet | null {
  const valueOf = MEASURES[measure];
  const top = sets.reduce((most, set) => Math.max(most, valueOf(set)), 0);
  return top > 0 ? bestSetOf(sets.filter((set) => valueOf(set) === top)) : null;
}

export function exerciseBests(history: TrainingHistory, exercise: Exercise): ExerciseBests {
  const sets = datedSets(exerciseSessions(history, exercise.id));
  const estimate = sets.reduce((most, set) => Math.max(most, estimateFrom(set)), 0);
  return {
    heaviest: highest(sets, 'weight'),
    mostReps: highest(sets, 'reps'),
    longest: highest(sets, 'time'),
    estimatedMaxKg: estimate > 0 && loadKindOf(exercise) ? estimate : null,
  };
}

export type TrendMeasure = BestMeasure | 'estimatedMax';

/** The estimate comes first, since it rises with reps as well as with weight. */
const TRENDS: [TrendMeasure, (set: LogEntry) => number][] = [
  ['estimatedMax', estimateFrom],
  ['weight', (set) => set.weightKg ?? 0],
  ['reps', MEASURES.reps],
  ['time', MEASURES.time],
];

/**
 * One point a session for a chart, oldest first, in the first measure that the logs hold. Lighter
 * weeks are left out, as they would read as lost strength.
 */
export function exerciseTrend(
  history: TrainingHistory,
  exercise: Exercise,
): { measure: TrendMeasure; points: { date: CalendarDate; value: number }[] } {
  const sessions = exerciseSessions(history, exercise.id).filter(({ lighter }) => !lighter);
  for (const [measure, valueOf] of TRENDS) {
    if (measure === 'estimatedMax' && !loadKindOf(exercise)) continue;
    const points = sessions
      .map(({ date, sets }) => ({ date, value: Math.max(...sets.map(valueOf)) }))
      .filter(({ value }) => value > 0);
    if (points.length > 0) return { measure, points };
  }
  return { measure: 'reps', points: [] };
}

/** The best set on record, and the best of the first session once that has been beaten. */
export function standingBest(
  history: TrainingHistory,
  exerciseId: string,
): { best: DatedSet; first: LogEntry | null } | null {
  const sessions = exerciseSessions(history, exerciseId);
  const best = bestSetOf(datedSets(sessions));
  if (!best) return null;
  const firstLike = sessions.find(({ sets }) => sets.some((set) => isLike(set, best)));
  const first = bestSetOf(firstLike?.sets ?? []);
  return { best, first: first && winningMeasure(best, first) ? first : null };
}

/** The id of every exercise logged: those that have improved first, then lifts, then the most trained. */
export function exercisesByGain({ byExercise }: TrainingHistory): string[] {
  return [...byExercise]
    .map(([id, sessions]) => {
      const first = bestSetOf(sessions[0]?.sets ?? []);
      const latest = bestSetOf(sessions.findLast(({ lighter }) => !lighter)?.sets ?? []);
      const improved = Number(!!first && !!latest && winningMeasure(latest, first) !== null);
      return { id, improved, loaded: Number(!!latest?.weightKg), times: sessions.length };
    })
    .sort(
      (one, other) =>
        other.improved - one.improved || other.loaded - one.loaded || other.times - one.times,
    )
    .map(({ id }) => id);
}

/** What a log, saved or not, does better than every earlier one. A first attempt is no best. */
export function newBestsIn(
  log: Pick<SessionLog, 'date' | 'completedAt' | 'entries'>,
  history: TrainingHistory,
): NewBest[] {
  const performed = log.entries.filter(wasPerformed);
  return [...new Set(performed.map((entry) => entry.exerciseId))].flatMap((exerciseId) => {
    const set = bestSetOf(performed.filter((entry) => entry.exerciseId === exerciseId));
    const earlierSets = exerciseSessions(history, exerciseId)
      .filter((session) => compareByCompletion(session, log) < 0)
      .flatMap((session) => session.sets);
    const previous = bestSetOf(earlierSets.filter((other) => !other.reps === !set?.reps));
    if (!set || !previous || !isLike(set, previous)) return [];
    const measure = winningMeasure(set, previous);
    return measure ? [{ exerciseId, measure, set, previous }] : [];
  });
}
