import { clamp } from '../../numbers';
import type { Exercise } from '../exercise';
import type { Advice, RepRange, SuggestionReason } from './advice';
import { missedTwice, type Attempt } from './attempts';
import { estimatedMaxKg } from './bests';
import { nearestLoad, nextLoadDown, nextLoadUp, type Rack } from './loadSteps';

const EASY_RPE = 6;
const COMFORTABLE_RPE = 7;
const HARD_RPE = 9;
const RISE = { least: 0.02, whenEasy: 0.05, most: 0.1 } as const;
const STEP_BACK_SHARE = 0.9;
/** A best set of this share of the reps asked for, or less, is more than a bad day. */
const FAR_OFF_SHARE = 0.5;
/** How far past the top of the range reps may go while the next weight is out of reach. */
const EXTRA_REPS = 5;
const MOST_BODYWEIGHT_REPS = 20;

/** The newest attempt, then the earlier ones. */
export type Attempts = readonly [Attempt, ...Attempt[]];

/** About `share` of `kg`, and at least one real step lighter where one exists. */
export function lighterLoad(kg: number, share: number, rack: Rack): number {
  return Math.min(nearestLoad(kg * share, rack), nextLoadDown(kg, rack));
}

function heavierLoad({ weightKg, rpe }: Attempt, rack: Rack): number {
  const wanted = weightKg * (1 + (rpe <= EASY_RPE ? RISE.whenEasy : RISE.least));
  let load = nextLoadUp(weightKg, rack);
  while (load < wanted) {
    const next = nextLoadUp(load, rack);
    if (next === load || next > weightKg * (1 + RISE.most)) break;
    load = next;
  }
  return load;
}

function moreReps({ reps }: Attempt, step: number, bottom: number, ceiling: number): number[] {
  return reps.map((done) => clamp(done + step, bottom, Math.max(done, ceiling)));
}

/** A 9 is repeated once before moving on. A 10 is repeated until it feels easier. */
function needsRepeating([latest, previous]: Attempts): boolean {
  if (latest.rpe !== HARD_RPE) return latest.rpe > HARD_RPE;
  return previous?.weightKg !== latest.weightKg || previous.fewestReps < latest.fewestReps;
}

function repeatAdvice(attempts: Attempts, { bottom }: RepRange): Omit<Advice, 'weightKg'> | null {
  const [latest] = attempts;
  if (latest.missed) return { reason: 'repeatAfterMiss', reps: [bottom] };
  return needsRepeating(attempts) ? { reason: 'repeatAfterHardEffort', reps: latest.reps } : null;
}

/** Reps climb through the range, then the weight rises and the reps start again. */
export function nextLoadedAttempt(attempts: Attempts, range: RepRange, rack: Rack): Advice {
  const [latest] = attempts;
  const { weightKg, fewestReps } = latest;
  const { bottom, top } = range;
  const wasFarOff = latest.missed && Math.max(...latest.reps) <= bottom * FAR_OFF_SHARE;
  if (wasFarOff || missedTwice(attempts)) {
    // A weight that is far too heavy needs more than the usual step back.
    const manageable = estimatedMaxKg(1, fewestReps) / estimatedMaxKg(1, bottom);
    const lowered = lighterLoad(weightKg, Math.min(STEP_BACK_SHARE, manageable), rack);
    const reps = lowered < weightKg ? bottom : fewestReps;
    return { reason: wasFarOff ? 'tooHeavy' : 'lowerAfterMisses', weightKg: lowered, reps: [reps] };
  }
  const repeat = repeatAdvice(attempts, range);
  if (repeat) return { ...repeat, weightKg };
  // RPE is for the whole session, so it says little about a lift that only just stopped missing.
  const step = latest.rpe <= COMFORTABLE_RPE && !attempts[1]?.missed ? 2 : 1;
  if (fewestReps < top)
    return { reason: 'addReps', weightKg, reps: moreReps(latest, step, bottom, top) };

  const heavier = heavierLoad(latest, rack);
  const isBigJump = heavier > weightKg * (1 + RISE.most) + 0.001;
  const isWithinReach =
    fewestReps >= top + EXTRA_REPS ||
    (fewestReps > top && estimatedMaxKg(weightKg, fewestReps) >= estimatedMaxKg(heavier, bottom));
  if (isBigJump && !isWithinReach) {
    return {
      reason: 'repsBeforeWeight',
      weightKg,
      reps: moreReps(latest, step, top, top + EXTRA_REPS),
    };
  }
  return { reason: 'addWeight', weightKg: heavier, reps: [bottom] };
}

/** What replaces more reps, where the resistance can be changed but isn't logged. */
function resistanceChange(exercise: Exercise | undefined): SuggestionReason | null {
  if (exercise?.resistance === 'assisted') return 'lessAssistance';
  return exercise?.equipment.includes('band') ? 'strongerBand' : null;
}

/** With no weight to add, reps climb until the band, the help or the variation changes. */
export function nextUnloadedAttempt(
  attempts: Attempts,
  range: RepRange,
  exercise: Exercise | undefined,
): Advice {
  const [latest] = attempts;
  const weightKg = latest.weightKg || null;
  if (missedTwice(attempts)) {
    return { reason: 'lowerAfterMisses', weightKg, reps: [latest.fewestReps] };
  }
  const repeat = repeatAdvice(attempts, range);
  if (repeat) return { ...repeat, weightKg };

  const change = resistanceChange(exercise);
  const ceiling = change ? range.top + EXTRA_REPS : Math.max(range.top, MOST_BODYWEIGHT_REPS);
  if (latest.fewestReps < ceiling) {
    const step = latest.rpe <= EASY_RPE ? 2 : 1;
    return { reason: 'addReps', weightKg, reps: moreReps(latest, step, range.bottom, ceiling) };
  }
  return { reason: change ?? 'outgrown', weightKg, reps: change ? [range.bottom] : latest.reps };
}
