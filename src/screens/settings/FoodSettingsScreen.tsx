import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SOLE_RECORD_ID } from '#domain';
import { useFoodRestrictions, useProfile } from '@/hooks/useProfile';
import { type RecordEdit, saveRecords } from '@/stores/records';
import { FoodQuestions, HouseholdQuestion } from '../profile/questions';
import { SettingsForm } from './SettingsForm';
import { useAnswers } from './useAnswers';

export function FoodSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const food = useAnswers(useFoodRestrictions());
  const profile = useAnswers(useProfile());

  const change = food.isChanged ? 'foodSaved' : profile.isChanged && 'householdSaved';
  const savedMessage = change ? t(`settings.${change}`) : undefined;

  // An unchanged record is left alone, or a stale device could erase an allergy.
  function save(): Promise<void> {
    const edits: RecordEdit[] = [];
    if (food.isChanged)
      edits.push({ type: 'foodRestrictions', id: SOLE_RECORD_ID, data: food.answers });
    if (profile.isChanged)
      edits.push({ type: 'profile', id: SOLE_RECORD_ID, data: profile.answers });
    return saveRecords(edits);
  }

  return (
    <SettingsForm
      title={t('settings.food')}
      isChanged={food.isChanged || profile.isChanged}
      onSave={save}
      savedMessage={savedMessage}
    >
      <FoodQuestions answers={food.answers} onChange={food.onChange} />
      <HouseholdQuestion answers={profile.answers} onChange={profile.onChange} />
    </SettingsForm>
  );
}
