import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ACTIVITIES, SEXES, type UnitSystem } from '#domain';
import { ChooseOne } from '@/components/Choose';
import { Row } from '@/components/Layout';
import { SwitchRow } from '@/components/SwitchRow';
import { TextField } from '@/components/TextField';
import { space } from '@/constants/theme';
import type { FieldErrors } from '@/i18n/validation';
import type { BodyDraft } from './bodyDraft';

interface Props {
  draft: BodyDraft;
  errors: FieldErrors;
  units: UnitSystem;
  onChange: (changed: Partial<BodyDraft>) => void;
}

type TypedField = 'birthYear' | 'height' | 'heightInches' | 'weight' | 'targetWeight';

export function BodyQuestions({ draft, errors, units, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const weightUnit = t(`units.weight.${units}`);
  const lengthUnit = t(`units.length.${units}`);

  function numberField(field: TypedField, unit?: string, error?: string): ReactElement {
    return (
      <TextField
        grow
        label={t(`profile.${field}`)}
        inputMode={field === 'birthYear' ? 'numeric' : 'decimal'}
        maxLength={10}
        unit={unit}
        error={error}
        value={draft[field]}
        onChangeText={(text) => onChange({ [field]: text })}
      />
    );
  }

  return (
    <>
      <ChooseOne
        label={t('profile.sex')}
        options={SEXES}
        labelOf={(sex) => t(`words.sex.${sex}`)}
        value={draft.sex}
        onChange={(sex) => onChange({ sex: sex === draft.sex ? null : sex })}
      />
      <Row gap={space.gap} style={styles.fields}>
        {numberField('birthYear', undefined, errors.birthYear)}
        {units === 'metric' && numberField('height', lengthUnit, errors.heightCm)}
      </Row>
      {units === 'imperial' && (
        <Row gap={space.gap} style={styles.fields}>
          {numberField('height', t('units.feet'), errors.heightCm)}
          {numberField('heightInches', lengthUnit)}
        </Row>
      )}
      <Row gap={space.gap} style={styles.fields}>
        {numberField('weight', weightUnit, errors.weightKg)}
        {numberField('targetWeight', weightUnit, errors.targetWeightKg)}
      </Row>
      <ChooseOne
        label={t('profile.activity')}
        options={ACTIVITIES}
        labelOf={(activity) => t(`words.activity.${activity}`)}
        value={draft.activity}
        onChange={(activity) => onChange({ activity })}
      />
      {draft.sex !== 'male' && (
        <SwitchRow
          title={t('profile.pregnant')}
          detail={t('profile.pregnantHint')}
          value={draft.pregnantOrBreastfeeding}
          onChange={(pregnantOrBreastfeeding) => onChange({ pregnantOrBreastfeeding })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ fields: { alignItems: 'flex-start' } });
