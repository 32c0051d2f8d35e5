import { DEFAULT_NUTRITION_SETTINGS, type NutritionSettings, SOLE_RECORD_ID } from '#domain';
import { attempt } from '@/hooks/useAction';
import { type RecordEdit, recordsOf, saveRecords } from '@/stores/records';

export function settingsEdit(change: Partial<NutritionSettings>): RecordEdit {
  const saved = recordsOf('nutritionSettings').get(SOLE_RECORD_ID) ?? DEFAULT_NUTRITION_SETTINGS;
  return { type: 'nutritionSettings', id: SOLE_RECORD_ID, data: { ...saved, ...change } };
}

export function saveSettings(change: Partial<NutritionSettings>): void {
  void attempt(() => saveRecords([settingsEdit(change)]));
}
