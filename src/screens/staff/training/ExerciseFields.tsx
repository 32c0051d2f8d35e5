import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EQUIPMENT, LEVELS, MOVEMENT_PATTERNS, MUSCLES } from '#domain';
import { ChooseMany, ChooseOne } from '@/components/Choose';
import { Section } from '@/components/Section';
import { SwitchRow } from '@/components/SwitchRow';
import { FormLines, type FormProps, FormText, useFieldError } from '../editor/fields';
import { PickedField } from '../editor/PickedField';
import { DemoFields } from './DemoFields';
import type { ExerciseForm } from './exerciseForm';

const RESISTANCES = ['load', 'bodyweight', 'assisted'] as const;

type Props = FormProps<ExerciseForm>;

function MuscleField({
  form,
  change,
  field,
}: Props & { field: 'muscles' | 'helperMuscles' }): ReactElement {
  const { t } = useTranslation();
  return (
    <ChooseMany
      label={t(`staff.exercise.${field}`)}
      error={useFieldError(field)}
      options={MUSCLES}
      labelOf={(muscle) => t(`words.muscle.${muscle}`)}
      values={form[field]}
      onChange={(muscles) => change({ [field]: muscles })}
    />
  );
}

function SuitabilityFields({ form, change }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ChooseOne
        label={t('staff.exercise.difficulty')}
        options={LEVELS}
        labelOf={(level) => t(`words.level.${level}`)}
        value={form.difficulty}
        onChange={(difficulty) => change({ difficulty })}
      />
      <ChooseMany
        label={t('staff.exercise.equipment')}
        hint={t('staff.exercise.equipmentHint')}
        error={useFieldError('equipment')}
        options={EQUIPMENT}
        labelOf={(kind) => t(`words.equipment.${kind}`)}
        values={form.equipment}
        onChange={(equipment) => change({ equipment })}
      />
      {form.equipment.length > 0 && (
        <ChooseOne
          label={t('staff.exercise.resistance')}
          options={RESISTANCES}
          labelOf={(option) => t(`staff.exercise.resistances.${option}`)}
          value={form.resistance ?? 'load'}
          onChange={(option) => change({ resistance: option === 'load' ? undefined : option })}
        />
      )}
      <SwitchRow
        title={t('staff.exercise.perSide')}
        value={form.perSide}
        onChange={(perSide) => change({ perSide })}
      />
      <SwitchRow
        title={t('staff.exercise.timed')}
        value={form.timed}
        onChange={(timed) => change({ timed })}
      />
      <SwitchRow
        title={t('staff.exercise.highImpact')}
        detail={t('staff.exercise.highImpactDetail')}
        value={form.highImpact}
        onChange={(highImpact) => change({ highImpact })}
      />
      <PickedField
        kind="exercises"
        label={t('staff.exercise.easier')}
        id={form.easierId}
        onPick={(easierId) => change({ easierId })}
        onClear={() => change({ easierId: null })}
      />
      <PickedField
        kind="exercises"
        label={t('staff.exercise.harder')}
        id={form.harderId}
        onPick={(harderId) => change({ harderId })}
        onClear={() => change({ harderId: null })}
      />
    </>
  );
}

export function ExerciseFields(props: Props): ReactElement {
  const { t } = useTranslation();
  const { form, change } = props;
  return (
    <>
      <FormText
        path="name"
        label={t('staff.editor.name')}
        value={form.name}
        onChangeText={(name) => change({ name })}
      />
      <FormText
        multiline
        compact
        path="cue"
        label={t('staff.exercise.cue')}
        value={form.cue}
        onChangeText={(cue) => change({ cue })}
      />
      <FormLines
        path="formTips"
        label={t('staff.exercise.tips')}
        hint={t('staff.exercise.tipsHint')}
        value={form.formTips}
        onChangeText={(formTips) => change({ formTips })}
      />
      <DemoFields {...props} />
      <Section title={t('staff.exercise.works')} />
      <ChooseOne
        label={t('staff.exercise.pattern')}
        hint={t('staff.exercise.patternHint')}
        options={MOVEMENT_PATTERNS}
        labelOf={(pattern) => t(`words.pattern.${pattern}`)}
        value={form.pattern}
        onChange={(pattern) => change({ pattern })}
      />
      <MuscleField {...props} field="muscles" />
      <MuscleField {...props} field="helperMuscles" />
      <Section title={t('staff.exercise.suits')} />
      <SuitabilityFields {...props} />
    </>
  );
}
