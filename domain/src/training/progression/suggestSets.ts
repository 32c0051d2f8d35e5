import { daysBetween } from '../../dates';
import type { CalendarDate } from '../../primitives';
import type { UnitSystem } from '../../units';
import type { FittedBlock, FittedWorkout } from '../fit/fittedWorkout';
import { loadKindOf, type ExerciseLibrary } from '../library';
import { MAX_REPS } from '../workout';
import type { Advice, RepRange, SetTarget, SuggestionReason } from './advice';
import { recentAttempts, type Attempt } from './attempts';
import { bestSetOf, estimatedMaxKg } from './bests';
import { exerciseSessions, wasAllOut, type ExerciseSession, type TrainingHistory } from './history';
import { inOwnUnits, nearestLoad, type Rack } from './loadSteps';
import { lighterLoad, nextLoadedAttempt, nextUnloadedAttempt, type Attempts } from './nextAttempt';

const BREAK = { days: 14, share: 0.9 } as const;
const LONG_BREAK = { days: 42, share: 0.8 } as const;
/** An exercise left this long counts as a break, however much else was trained. */
const STALE_DAYS = 70;
const LIGHTER_WEEK_SHARE = 0.85;
const SAME_RANGE_WITHIN_DAYS = 21;
const NEW_RANGE_MARGIN = 0.97;

export interface BlockSuggestion {
  /** One for each set of the block. */
  sets: SetTarget[];
  reason: SuggestionReason;
  /** The weights on offer, for a stepper; null when the block logs no weight. */
  rack: Rack | null;
  /** The session to beat, which is not a lighter week's if there is any other. */
  lastTime: ExerciseSession | null;
}

export interface SuggestionInputs {
  history: TrainingHistory;
  library: ExerciseLibrary;
  units: UnitSystem;
  today: CalendarDate;
}

/** The share of the old weight to come back with, or null when there was no break since `since`. */
function shareAfterBreak(since: CalendarDate, { history, today }: SuggestionInputs): number | null {
  const dates = [since, ...history.trainedOn.filter((date) => date > since && date < today), today];
  const gaps = dates.map((date, index) => daysBetween(dates[index - 1] ?? date, date));
  const longestGap = Math.max(...gaps);
  if (longestGap >= LONG_BREAK.days) return LONG_BREAK.share;
  return longestGap >= BREAK.days || daysBetween(since, today) >= STALE_DAYS ? BREAK.share : null;
}

/** A heavy day and a light day of one lift each follow their own run of attempts. */
function attemptsInRange(attempts: Attempts, range: RepRange): Attempts | null {
  const [first, ...rest] = attempts.filter(
    ({ targetReps = range.bottom, targetRepsMax = range.top }) =>
      targetReps === range.bottom && targetRepsMax === range.top,
  );
  const isRecent = first && daysBetween(first.date, attempts[0].date) <= SAME_RANGE_WITHIN_DAYS;
  if (isRecent) return [first, ...rest];
  // Sets that were done for another range, and fall within this one, need no converting.
  const [latest] = attempts;
  const isWithin = latest.fewestReps >= range.bottom && latest.fewestReps <= range.top;
  return isWithin && !latest.missed ? [latest] : null;
}

function loadForRange({ weightKg, fewestReps }: Attempt, range: RepRange, rack: Rack): number {
  const strength = estimatedMaxKg(weightKg, Math.min(fewestReps, 15)) * NEW_RANGE_MARGIN;
  return nearestLoad(strength / estimatedMaxKg(1, range.bottom), rack);
}

interface EaseOff {
  reason: SuggestionReason;
  share: number;
}

function loadedAdvice(all: Attempts, range: RepRange, rack: Rack, easeOff: EaseOff | null): Advice {
  const attempts = attemptsInRange(all, range);
  const weightKg = attempts ? attempts[0].weightKg : loadForRange(all[0], range, rack);
  const reps = [range.bottom];
  if (easeOff) {
    return { reason: easeOff.reason, weightKg: lighterLoad(weightKg, easeOff.share, rack), reps };
  }
  if (!attempts) return { reason: 'newRepRange', weightKg, reps };
  const advice = nextLoadedAttempt(attempts, range, rack);
  return { ...advice, weightKg: inOwnUnits(advice.weightKg ?? weightKg, rack) };
}

function firstTimeReason({ change }: FittedBlock, rack: Rack | null): SuggestionReason {
  if (rack) return 'firstTimeLoaded';
  if (change === 'harder') return 'harderVariation';
  return change === 'easier' ? 'easierVariation' : 'firstTime';
}

function countedAdvice(
  block: FittedBlock,
  range: RepRange,
  rack: Rack | null,
  inputs: SuggestionInputs & { lighter: boolean },
): Advice {
  const [latest, ...earlier] = recentAttempts(inputs.history, block.exerciseId).filter(
    (attempt) => !rack || attempt.weightKg > 0,
  );
  if (!latest)
    return { reason: firstTimeReason(block, rack), weightKg: null, reps: [range.bottom] };

  const attempts: Attempts = [latest, ...earlier];
  const baseline = (rack && attemptsInRange(attempts, range)?.[0]) ?? latest;
  const breakShare = shareAfterBreak(baseline.date, inputs);
  let easeOff: EaseOff | null = breakShare
    ? { reason: 'lowerAfterBreak', share: breakShare }
    : null;
  if (inputs.lighter) {
    easeOff = { reason: 'lighterWeek', share: Math.min(LIGHTER_WEEK_SHARE, breakShare ?? 1) };
  }
  if (rack) return loadedAdvice(attempts, range, rack, easeOff);
  if (easeOff) {
    // Kept inside the range where the member was, so that following the advice is no miss.
    const fewer = Math.floor(latest.fewestReps * (easeOff.share - 0.1));
    const reps = Math.max(fewer, Math.min(range.bottom, latest.fewestReps));
    return { reason: easeOff.reason, weightKg: null, reps: [reps] };
  }
  const exercise = inputs.library.byId.get(block.exerciseId);
  return nextUnloadedAttempt(attempts, range, exercise, inputs.units);
}

function writtenAdvice(
  block: FittedBlock,
  rack: Rack | null,
  last: ExerciseSession | null,
  isHeld: boolean,
): Advice {
  const lastTimed = bestSetOf(last?.sets.filter((set) => set.reps === 0) ?? []);
  const weightKg = rack && lastTimed?.weightKg ? inOwnUnits(lastTimed.weightKg, rack) : null;
  return {
    reason: isHeld ? 'repeatAfterHardEffort' : 'asWritten',
    weightKg,
    reps: [block.reps ?? 0],
  };
}

/** The weight and reps for each set of a block, from the member's own logs. */
export function suggestSets(
  block: FittedBlock,
  inputs: SuggestionInputs & { lighter: boolean },
): BlockSuggestion {
  const isMain = block.kind === 'main';
  const exercise = inputs.library.byId.get(block.exerciseId);
  const kind = isMain && exercise ? loadKindOf(exercise) : null;
  const rack = kind && { kind, units: inputs.units };
  const sessions = isMain ? exerciseSessions(inputs.history, block.exerciseId) : [];
  const lastTime = sessions.findLast(({ lighter }) => !lighter) ?? sessions.at(-1) ?? null;
  const { reason, weightKg, reps } =
    isMain && block.reps !== null
      ? countedAdvice(block, { bottom: block.reps, top: block.repsMax ?? block.reps }, rack, inputs)
      : writtenAdvice(block, rack, lastTime, !inputs.lighter && wasAllOut(sessions.at(-1)));
  const sets = Array.from({ length: block.sets }, (_, index) => ({
    reps: Math.min(MAX_REPS, reps[index] ?? reps.at(-1) ?? 0),
    weightKg,
  }));
  return { sets, reason, rack, lastTime };
}

/** One suggestion for each block, in the same order. */
export function suggestWorkout(
  workout: FittedWorkout,
  inputs: SuggestionInputs,
): BlockSuggestion[] {
  return workout.blocks.map((block) => suggestSets(block, { ...inputs, lighter: workout.lighter }));
}
