import { loadKindOf, type ExerciseLibrary, type LoadKind } from '../library';
import { exerciseSessions, type TrainingHistory } from './history';

/** More than all but a very few members use. `added` is weight worn or held in any other move. */
const USUAL_MOST_KG: Record<LoadKind | 'added', number> = {
  barbell: 300,
  machine: 450,
  cable: 150,
  dumbbells: 70,
  kettlebell: 60,
  added: 80,
};
/** Light weights double in the ordinary way, so a leap has to be large by both measures. */
const LEAP = { times: 1.5, kg: 20 } as const;

/**
 * Whether a weight looks like a slip of the thumb: a leap from the member's heaviest or, with
 * no weight on record, more than that equipment is used for. It is a doubt, never a refusal.
 */
export function isUnlikelyLoad(
  { exerciseId, weightKg }: { exerciseId: string; weightKg: number | null },
  { history, library }: { history: TrainingHistory; library: ExerciseLibrary },
  /** The log being corrected, which can't vouch for itself. */
  exceptLogId?: string,
): boolean {
  if (!weightKg) return false;
  let heaviest = 0;
  for (const { logId, sets } of exerciseSessions(history, exerciseId)) {
    if (logId === exceptLogId) continue;
    for (const set of sets) heaviest = Math.max(heaviest, set.weightKg ?? 0);
  }
  if (heaviest > 0) return weightKg > Math.max(heaviest * LEAP.times, heaviest + LEAP.kg);
  const exercise = library.byId.get(exerciseId);
  return weightKg > USUAL_MOST_KG[(exercise && loadKindOf(exercise)) ?? 'added'];
}
