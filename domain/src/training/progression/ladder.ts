import type { Listed } from '../../catalogue';
import type { Exercise } from '../exercise';
import { isBodyweight, type ExerciseLibrary } from '../library';
import { needsStepBack, recentAttempts, type Attempt } from './attempts';
import { compareByCompletion, type TrainingHistory } from './history';

const MASTERY = { reps: 12, sets: 2, highestRpe: 8 } as const;

function showsMastery(attempt: Attempt): boolean {
  return (
    attempt.reps.length >= MASTERY.sets &&
    attempt.fewestReps >= Math.max(MASTERY.reps, attempt.targetRepsMax ?? 0) &&
    attempt.rpe <= MASTERY.highestRpe
  );
}

/** Whether the member's logs put them on `harder` rather than `easier`; null when they don't say. */
function prefersHarder(
  easier: Exercise,
  harder: Exercise,
  history: TrainingHistory,
): boolean | null {
  const mastery = recentAttempts(history, easier.id).find(showsMastery);
  const onHarder = recentAttempts(history, harder.id);
  if (!onHarder[0] || !needsStepBack(onHarder)) return mastery ? true : null;
  return mastery !== undefined && compareByCompletion(mastery, onHarder[0]) > 0;
}

/**
 * Moves a bodyweight exercise up to the hardest variation that the member has earned, or down
 * where they need a step back. Null when it stays.
 */
export function stepAlongLadder(
  start: Exercise,
  history: TrainingHistory,
  library: ExerciseLibrary,
  accepts: (exercise: Listed<Exercise>) => boolean,
): { exercise: Exercise; change: 'harder' | 'easier' } | null {
  if (!isBodyweight(start) || start.timed) return null;
  const visited = new Set([start.id]);

  const walk = (from: Exercise, change: 'harder' | 'easier'): Exercise => {
    const next = library.byId.get((change === 'harder' ? from.harderId : from.easierId) ?? '');
    if (!next || visited.has(next.id) || next.timed || !accepts(next)) return from;
    visited.add(next.id);
    const moves =
      change === 'harder'
        ? prefersHarder(from, next, history) === true
        : prefersHarder(next, from, history) === false;
    return moves ? walk(next, change) : from;
  };

  for (const change of ['harder', 'easier'] as const) {
    const exercise = walk(start, change);
    if (exercise !== start) return { exercise, change };
  }
  return null;
}
