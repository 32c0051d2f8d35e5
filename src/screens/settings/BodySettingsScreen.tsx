import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SOLE_RECORD_ID } from '#domain';
import { Text } from '@/components/Text';
import { useLatestWeightKg } from '@/hooks/useMealWeek';
import { useProfile, useToday } from '@/hooks/useProfile';
import { type RecordEdit, saveRecords } from '@/stores/records';
import { readBodyDraft, toBodyDraft } from '../profile/bodyDraft';
import { BodyQuestions } from '../profile/BodyQuestions';
import { weighIn } from '../profile/weighIn';
import { SettingsForm } from './SettingsForm';
import { useAnswers } from './useAnswers';

export function BodySettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const today = useToday();
  const stored = toBodyDraft({ profile, weightKg: useLatestWeightKg() });
  const { answers, isChanged, onChange } = useAnswers(stored);
  const [isChecked, setIsChecked] = useState(false);
  const { figures, errors } = readBodyDraft(answers, profile, today);

  function check(): boolean {
    setIsChecked(true);
    return figures !== null;
  }

  async function save(): Promise<void> {
    if (!figures) return;
    const edits: RecordEdit[] = [{ type: 'profile', id: SOLE_RECORD_ID, data: figures.profile }];
    if (figures.weightKg && answers.weight !== stored.weight)
      edits.push(weighIn(figures.weightKg, today));
    await saveRecords(edits);
  }

  return (
    <SettingsForm
      title={t('settings.body.title')}
      isChanged={isChanged}
      check={check}
      onSave={save}
    >
      <Text tone="soft">{t('settings.body.intro')}</Text>
      <BodyQuestions
        draft={answers}
        errors={isChecked ? errors : {}}
        units={profile.units}
        onChange={onChange}
      />
    </SettingsForm>
  );
}
