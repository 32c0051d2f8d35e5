import type { EquipmentKind, Muscle } from '#domain';
import { t } from '@/i18n';

export function showEquipment(equipment: readonly EquipmentKind[]): string {
  const names = equipment.map((kind) => t(`words.equipment.${kind}`));
  return names.join(', ') || t('words.noEquipment');
}

export function showMuscles(muscles: readonly Muscle[]): string {
  return muscles.map((muscle) => t(`words.muscle.${muscle}`)).join(', ');
}
