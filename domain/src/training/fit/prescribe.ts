import { clamp } from '../../numbers';
import type { Exercise } from '../exercise';
import { loadKindOf } from '../library';
import type { PlanWeek } from '../plan';
import { wasAllOut, type ExerciseSession } from '../progression/history';
import type { Level } from '../vocabulary';
import { MAX_REPS, type WorkoutBlock } from '../workout';
import type { FittedBlock } from './fittedWorkout';

const BEGINNER_MAX_SETS = 3;
const BEGINNER_WORK_SHARE = 0.75;
const LIGHTER_SET_SHARE = 0.6;
const DEFAULT_RANGE_WIDTH = 2;
const DEFAULT_HOLD_SEC = 30;
const SHORTEST_WORK_SEC = 15;
const PULL_UP_RANGE = { reps: 4, repsMax: 8 } as const;
const HEAVY_RANGE = { reps: 6, repsMax: 8 } as const;
const HARD_MOVE_RANGE = { reps: 6, repsMax: 10 } as const;
const LIGHT_RANGE = { reps: 8, repsMax: 12 } as const;
const LOADED_MAX_REST_SEC = 120;
const LIGHT_MAX_REST_SEC = 90;
const AMPLE_REST_SEC = 60;

export type Dose = Pick<FittedBlock, 'sets' | 'reps' | 'repsMax' | 'workSec' | 'restSec'>;

function shareOfWork(workSec: number, share: number): number {
  return Math.min(workSec, Math.max(SHORTEST_WORK_SEC, Math.round((workSec * share) / 5) * 5));
}

/** Settles a block's either-or fields. A main set with one rep count gets a range to climb. */
export function writtenDose({ kind, sets, reps, repsMax, workSec, restSec }: WorkoutBlock): Dose {
  if (workSec !== null || reps === null) {
    return { sets, reps: null, repsMax: null, workSec: workSec ?? DEFAULT_HOLD_SEC, restSec };
  }
  const top = repsMax ?? reps + (kind === 'main' ? DEFAULT_RANGE_WIDTH : 0);
  return { sets, reps, repsMax: clamp(top, reps, MAX_REPS), workSec: null, restSec };
}

/** Sets of five suit a barbell. They are too few for most stand-ins, and ten pull-ups too many. */
function repsForStandIn(dose: Dose, exercise: Exercise): Dose {
  const loadKind = loadKindOf(exercise);
  if (loadKind === 'barbell') return dose;
  const isVerticalPull = exercise.pattern === 'verticalPull';
  if (isVerticalPull && exercise.equipment.includes('pullupBar'))
    return { ...dose, ...PULL_UP_RANGE };

  const isPullover = isVerticalPull && (loadKind === 'dumbbells' || loadKind === 'kettlebell');
  const takesLoad = loadKind !== null && !isPullover;
  const restSec = Math.min(dose.restSec, takesLoad ? LOADED_MAX_REST_SEC : LIGHT_MAX_REST_SEC);
  if (!takesLoad && exercise.difficulty === 'advanced')
    return { ...dose, ...HARD_MOVE_RANGE, restSec };
  const range = takesLoad ? HEAVY_RANGE : LIGHT_RANGE;
  return (dose.reps ?? 0) <= range.reps ? { ...dose, ...range, restSec } : { ...dose, restSec };
}

/** Carries a dose from the exercise that it was written for over to another. */
export function doseForExercise(dose: Dose, from: Exercise | undefined, to: Exercise): Dose {
  if (dose.workSec !== null) {
    const sharesTimeBetweenSides = to.perSide && from?.perSide === false;
    return sharesTimeBetweenSides ? { ...dose, workSec: shareOfWork(dose.workSec, 0.5) } : dose;
  }
  if (to.timed) return { ...dose, reps: null, repsMax: null, workSec: DEFAULT_HOLD_SEC };

  return to.id === from?.id ? dose : repsForStandIn(dose, to);
}

/** Beginners do a set fewer, keep to 8–12 reps, and trade a quarter of timed work for rest. */
export function doseForLevel(dose: Dose, level: Level): Dose {
  if (level !== 'beginner') return dose;
  const fewerSets = dose.sets > 2 ? dose.sets - 1 : dose.sets;
  if (dose.workSec !== null) {
    const workSec = shareOfWork(dose.workSec, BEGINNER_WORK_SHARE);
    const needsMoreRest = dose.restSec > 0 && dose.restSec < AMPLE_REST_SEC;
    const restSec = dose.restSec + (needsMoreRest ? Math.min(15, dose.workSec - workSec) : 0);
    return { ...dose, sets: fewerSets, workSec, restSec };
  }
  const restSec = Math.min(dose.restSec, LOADED_MAX_REST_SEC);
  return { ...dose, ...LIGHT_RANGE, sets: Math.min(fewerSets, BEGINNER_MAX_SETS), restSec };
}

/** The week's extra seconds wait while the last session's length took all that the member had. */
function workSecIn(week: PlanWeek, written: number, lastTime?: ExerciseSession): number {
  const planned = written + week.extraWorkSec;
  if (!wasAllOut(lastTime)) return planned;
  return clamp(Math.max(...lastTime.sets.map(({ workSec = 0 }) => workSec)), written, planned);
}

export function doseForWeek(
  dose: Dose,
  week: PlanWeek | undefined,
  lastTime?: ExerciseSession,
): Dose {
  if (!week) return dose;
  return {
    ...dose,
    sets: week.lighter ? Math.max(1, Math.round(dose.sets * LIGHTER_SET_SHARE)) : dose.sets,
    workSec: dose.workSec === null ? null : workSecIn(week, dose.workSec, lastTime),
  };
}
