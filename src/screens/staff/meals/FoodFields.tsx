import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AISLES, ALLERGENS, DIET_CLASSES, FOOD_UNITS, foodSchema, suggestFoods } from '#domain';
import { ChooseMany, ChooseOne } from '@/components/Choose';
import { Section } from '@/components/Section';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { useContent } from '@/hooks/useContent';
import { FieldRow, FormNumber, type FormProps, FormText, useFieldError } from '../editor/fields';
import { type FoodForm, NUTRIENTS } from './mealForms';

const SIMILAR_SHOWN = 4;
const NUTRIENT_PAIRS = [0, 2, 4].map((start) => NUTRIENTS.slice(start, start + 2));

function NutrientFields({ form, change }: FormProps<FoodForm>): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('staff.food.per100g')}>
      {NUTRIENT_PAIRS.map((pair) => (
        <FieldRow key={pair.join()}>
          {pair.map((nutrient) => (
            <FormNumber
              key={nutrient}
              path={`per100g.${nutrient}`}
              label={t(`staff.food.nutrients.${nutrient}`)}
              unit={t(`staff.food.nutrientUnits.${nutrient}`)}
              value={form.per100g[nutrient]}
              // A changed figure is no longer the one that USDA published.
              onChangeText={(text) =>
                change({ per100g: { ...form.per100g, [nutrient]: text }, ndbNo: null })
              }
            />
          ))}
        </FieldRow>
      ))}
    </Section>
  );
}

export function FoodFields({ form, change }: FormProps<FoodForm>): ReactElement {
  const { t } = useTranslation();
  const { items, byId } = useContent('foods');
  const wasPublished = byId.has(form.id);
  const unit = t(`staff.food.units.${form.unit}`);
  const similar = wasPublished ? [] : suggestFoods(form.name, items).slice(0, SIMILAR_SHOWN);
  const names = similar.map(({ name }) => name).join(', ');
  return (
    <>
      <FormText
        path="name"
        label={t('staff.editor.name')}
        hint={names ? t('staff.food.similar', { names }) : t('staff.food.nameHint')}
        autoCapitalize="none"
        value={form.name}
        onChangeText={(name) => change({ name })}
      />
      {wasPublished ? (
        <Text tone="soft">{t('staff.food.fixedUnit', { unit })}</Text>
      ) : (
        <ChooseOne
          label={t('staff.food.unit')}
          hint={t('staff.food.unitHint')}
          options={FOOD_UNITS}
          labelOf={(option) => t(`staff.food.units.${option}`)}
          value={form.unit}
          onChange={(chosen) => change({ unit: chosen, gramsPerUnit: '' })}
        />
      )}
      {form.unit !== 'g' && (
        <FormNumber
          grow={false}
          path="gramsPerUnit"
          label={t('staff.food.weight', { unit })}
          unit={t('staff.food.units.g')}
          value={form.gramsPerUnit}
          onChangeText={(gramsPerUnit) => change({ gramsPerUnit })}
        />
      )}
      <NutrientFields form={form} change={change} />
      <ChooseOne
        label={t('staff.food.diet')}
        error={useFieldError('dietClass')}
        options={DIET_CLASSES}
        labelOf={(diet) => t(`words.diet.${diet}`)}
        value={form.dietClass}
        onChange={(dietClass) => change({ dietClass })}
      />
      <ChooseMany
        label={t('staff.food.allergens')}
        hint={t('staff.food.allergensHint')}
        options={ALLERGENS}
        labelOf={(allergen) => t(`words.allergen.${allergen}`)}
        values={form.allergens}
        onChange={(allergens) => change({ allergens })}
      />
      <ChooseOne
        label={t('staff.food.aisle')}
        options={AISLES}
        labelOf={(aisle) => t(`words.aisle.${aisle}`)}
        value={form.aisle}
        onChange={(aisle) => change({ aisle })}
      />
      <ChooseOne
        label={t('staff.food.keeps')}
        options={foodSchema.shape.keeps.options}
        labelOf={(keeps) => t(`staff.food.keepsFor.${keeps}`)}
        value={form.keeps}
        onChange={(keeps) => change({ keeps })}
      />
      <SwitchRow
        title={t('staff.food.staple')}
        detail={t('staff.food.stapleDetail')}
        value={form.staple}
        onChange={(staple) => change({ staple })}
      />
    </>
  );
}
