import type { EquipmentKind, FittedBlock, Muscle, PlanDay, Workout } from '#domain';
import { t } from '@/i18n';

const LONGEST_IN_SECONDS = 100;

export function showEquipment(equipment: readonly EquipmentKind[]): string {
  const names = equipment.map((kind) => t(`words.equipment.${kind}`));
  return names.join(', ') || t('words.noEquipment');
}

export function showMuscles(muscles: readonly Muscle[]): string {
  return muscles.map((muscle) => t(`words.muscle.${muscle}`)).join(', ');
}

export function showPlanDay({ week, day }: Pick<PlanDay, 'week' | 'day'>): string {
  return t('train.weekAndDay', { week, day });
}

/** "32 min · Dumbbells, Bench" */
export function showLengthAndKit(workout: Pick<Workout, 'durationMin' | 'equipment'>): string {
  return `${t('units.minutes', { count: workout.durationMin })} · ${showEquipment(workout.equipment)}`;
}

/** "90 s", "2 min" or "2 min 30 s". */
export function showSeconds(seconds: number): string {
  if (seconds < LONGEST_IN_SECONDS) return t('units.seconds', { count: seconds });
  const minutes = t('units.minutes', { count: Math.floor(seconds / 60) });
  return seconds % 60 === 0 ? minutes : `${minutes} ${showSeconds(seconds % 60)}`;
}

/** "3 × 8–12", "40 s each side". A circuit's rounds are shown apart, so it passes one set. */
export function showDose({ sets, reps, repsMax, workSec, perSide }: FittedBlock): string {
  const range = repsMax && repsMax !== reps ? `${reps}–${repsMax}` : String(reps);
  const counted = sets > 1 ? range : t('train.workout.reps', { range });
  const effort = workSec === null ? counted : showSeconds(workSec);
  const dose = sets > 1 ? `${sets} × ${effort}` : effort;
  return perSide ? t('train.workout.eachSide', { dose }) : dose;
}
