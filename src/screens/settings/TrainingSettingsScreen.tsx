import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SOLE_RECORD_ID } from '#domain';
import { Section } from '@/components/Section';
import { useProfile } from '@/hooks/useProfile';
import { saveRecord } from '@/stores/records';
import { GoalQuestion, LevelQuestion, PlaceQuestions } from '../profile/questions';
import { SettingsForm } from './SettingsForm';
import { useAnswers } from './useAnswers';

export function TrainingSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { isChanged, ...question } = useAnswers(useProfile());
  return (
    <SettingsForm
      title={t('settings.training')}
      isChanged={isChanged}
      onSave={() => saveRecord('profile', SOLE_RECORD_ID, question.answers)}
    >
      <Section title={t('profile.goal')}>
        <GoalQuestion {...question} />
      </Section>
      <Section title={t('profile.level')}>
        <LevelQuestion {...question} />
      </Section>
      <Section title={t('profile.location')}>
        <PlaceQuestions {...question} />
      </Section>
    </SettingsForm>
  );
}
