import { clamp } from '../../numbers';
import type { UnitSystem } from '../../units';
import type { Exercise } from '../exercise';
import type { Advice, RepRange, SuggestionReason } from './advice';
import { needsStepBack, wasFarOff, type Attempt } from './attempts';
import { estimatedMaxKg } from './bests';
import { nearestLoad, nextLoadDown, nextLoadUp, type Rack } from './loadSteps';

const EASY_RPE = 6;
const COMFORTABLE_RPE = 7;
const HARD_RPE = 9;
const RISE = { least: 0.02, whenEasy: 0.05, most: 0.1 } as const;
const STEP_BACK_SHARE = 0.9;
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

/** A 9 is repeated once, unless a lighter week has followed it. A 10 is repeated until it feels easier. */
function needsRepeating([latest, previous]: Attempts): boolean {
  if (latest.rpe !== HARD_RPE) return latest.rpe > HARD_RPE;
  if (latest.recovered) return false;
  return previous?.weightKg !== latest.weightKg || previous.fewestReps < latest.fewestReps;
}

function repeatAdvice(attempts: Attempts, { bottom }: RepRange): Omit<Advice, 'weightKg'> | null {
  const [latest] = attempts;
  if (latest.missed) return { reason: 'repeatAfterMiss', reps: [bottom] };
  return needsRepeating(attempts) ? { reason: 'repeatAfterHardEffort', reps: latest.reps } : null;
}

function stepBackReason(latest: Attempt): SuggestionReason {
  return wasFarOff(latest) ? 'tooHeavy' : 'lowerAfterMisses';
}

/** Reps climb through the range, then the weight rises and the reps start again. */
export function nextLoadedAttempt(attempts: Attempts, range: RepRange, rack: Rack): Advice {
  const [latest] = attempts;
  const { weightKg, fewestReps } = latest;
  const { bottom, top } = range;
  if (needsStepBack(attempts)) {
    // A weight that is far too heavy needs more than the usual step back.
    const manageable = estimatedMaxKg(1, fewestReps) / estimatedMaxKg(1, bottom);
    const lowered = lighterLoad(weightKg, Math.min(STEP_BACK_SHARE, manageable), rack);
    const reps = lowered < weightKg ? bottom : fewestReps;
    return { reason: stepBackReason(latest), weightKg: lowered, reps: [reps] };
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

/** Reps climb until the band, the help, the variation or the member's added weight changes. */
export function nextUnloadedAttempt(
  attempts: Attempts,
  range: RepRange,
  exercise: Exercise | undefined,
  units: UnitSystem,
): Advice {
  const [latest] = attempts;
  const weightKg = latest.weightKg || null;
  // Added weight goes on in the smallest plates, as a cable's stack does.
  const plates: Rack = { kind: 'cable', units };
  const change = resistanceChange(exercise);
  const isWeighted = weightKg !== null && !change;
  if (needsStepBack(attempts)) {
    if (isWeighted) {
      const lowered = lighterLoad(weightKg, STEP_BACK_SHARE, plates);
      return { reason: stepBackReason(latest), weightKg: lowered, reps: [range.bottom] };
    }
    const step = latest.rpe < HARD_RPE ? 1 : 0;
    return { reason: 'buildUp', weightKg, reps: [latest.fewestReps + step] };
  }
  const repeat = repeatAdvice(attempts, range);
  if (repeat) return { ...repeat, weightKg };

  const unweightedTop = change ? range.top + EXTRA_REPS : Math.max(range.top, MOST_BODYWEIGHT_REPS);
  const ceiling = isWeighted ? range.top : unweightedTop;
  if (latest.fewestReps < ceiling) {
    const step = latest.rpe <= EASY_RPE ? 2 : 1;
    return { reason: 'addReps', weightKg, reps: moreReps(latest, step, range.bottom, ceiling) };
  }
  if (isWeighted) {
    return { reason: 'addWeight', weightKg: nextLoadUp(weightKg, plates), reps: [range.bottom] };
  }
  return { reason: change ?? 'outgrown', weightKg, reps: change ? [range.bottom] : latest.reps };
}
