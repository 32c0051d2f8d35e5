import type { Listed } from '../../catalogue';
import { daysBetween } from '../../dates';
import { sumOf } from '../../numbers';
import type { WithId } from '../../sync/records';
import { levelRank } from '../library';
import type { Plan } from '../plan';
import { bestSetOf, estimatedMaxKg } from '../progression/bests';
import { buildTrainingHistory, wasPerformed, type ExerciseSession } from '../progression/history';
import type { LogEntry, SessionLog } from '../records';
import { LEVELS, type Level } from '../vocabulary';
import type { PlanProgress } from './planProgress';
import { offeredPlans } from './suggestPlan';

const HIGHEST_RPE_TO_MOVE_UP = 7;

/** The best set of the first session of an exercise, and the best of the whole plan. */
export interface ExerciseGain {
  exerciseId: string;
  first: LogEntry;
  best: LogEntry;
  /** In estimated one-rep maximum, or in reps where there is no weight. */
  percent: number;
}

export interface PlanSummary {
  workouts: number;
  minutes: number;
  sets: number;
  calendarDays: number;
  /** Lifts with a weight first, and within each kind the largest gain first. */
  gains: ExerciseGain[];
  /** The other plan, where there is one. */
  nextPlan: Plan | null;
  /** The level to try next, when the plan felt comfortable. */
  nextLevel: Level | null;
}

function gainOf(exerciseId: string, sessions: readonly ExerciseSession[]): ExerciseGain[] {
  // A lift whose weight was left blank can't be compared with one whose weight was entered.
  const isLoaded = sessions.some(({ sets }) => sets.some(({ weightKg }) => weightKg));
  const counted = sessions
    .map(({ sets }) => sets.filter(({ reps, weightKg }) => reps > 0 && (weightKg || !isLoaded)))
    .filter((sets) => sets.length > 0);
  const first = bestSetOf(counted[0] ?? []);
  const best = bestSetOf(counted.flat());
  if (!first || !best) return [];
  const measure = (set: LogEntry): number =>
    first.weightKg ? estimatedMaxKg(set.weightKg ?? 0, set.reps) : set.reps;
  const percent = Math.round((measure(best) / measure(first) - 1) * 100);
  return percent > 0 ? [{ exerciseId, first, best, percent }] : [];
}

/** What an enrolment achieved and what to do next. It works for an unfinished one too. */
export function summarisePlan(
  progress: PlanProgress,
  member: { logs: readonly WithId<SessionLog>[]; plans: readonly Listed<Plan>[]; level: Level },
): PlanSummary {
  const { enrollment, plan, days } = progress;
  const logs = member.logs.filter((log) => log.enrollmentId === enrollment.id);
  const fullEffort = logs.filter((log) => !log.lighter);
  const feltComfortable =
    fullEffort.length > 0 &&
    sumOf(fullEffort, (log) => log.rpe) / fullEffort.length <= HIGHEST_RPE_TO_MOVE_UP;
  const lastDate = days.findLast((day) => day.doneOn)?.doneOn ?? enrollment.startedAt;
  const isLoaded = (gain: ExerciseGain): number => Number(Boolean(gain.first.weightKg));
  return {
    workouts: logs.length,
    minutes: Math.round(sumOf(logs, (log) => log.durationSec) / 60),
    sets: sumOf(logs, (log) => log.entries.filter(wasPerformed).length),
    calendarDays: daysBetween(enrollment.startedAt, lastDate) + 1,
    gains: [...buildTrainingHistory(logs).byExercise]
      .flatMap(([exerciseId, sessions]) => gainOf(exerciseId, sessions))
      .sort(
        (first, second) => isLoaded(second) - isLoaded(first) || second.percent - first.percent,
      ),
    nextPlan: offeredPlans(member.plans).find(({ id }) => id !== plan.id) ?? null,
    nextLevel: feltComfortable ? (LEVELS[levelRank(member.level) + 1] ?? null) : null,
  };
}
