import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_KEEPS_DAYS, MEALS } from '#domain';
import { Card } from '@/components/Card';
import { ChooseOne } from '@/components/Choose';
import { Row } from '@/components/Layout';
import { MacroColumns } from '@/components/MacroColumns';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useContent } from '@/hooks/useContent';
import { FieldRow, FormLines, FormNumber, type FormProps, FormText } from '../editor/fields';
import { MediaField } from '../editor/MediaField';
import { TitleFields } from '../editor/TitleFields';
import { IngredientFields } from './IngredientFields';
import { previewRecipe, type RecipeForm } from './mealForms';

const KEEPS_DAYS = Array.from({ length: MAX_KEEPS_DAYS + 1 }, (_, days) => days);

function LiveFigures({ form }: { form: RecipeForm }): ReactElement {
  const { t } = useTranslation();
  const recipe = previewRecipe(form, useContent('foods').byId);
  return (
    <Card edge="action">
      <Text variant="small" tone="soft">
        {t('staff.recipe.perServing')}
      </Text>
      <MacroColumns values={recipe} />
      <Row wrap gap={6}>
        {recipe.allergens.map((name) => (
          <Tag
            key={name}
            tone="warning"
            label={t('staff.recipe.contains', {
              allergen: t(`words.allergen.${name}`).toLowerCase(),
            })}
          />
        ))}
        {recipe.dietTags.map((tag) => (
          <Tag key={tag} label={t(`recipes.dietTag.${tag}`)} />
        ))}
      </Row>
    </Card>
  );
}

export function RecipeFields({ form, change }: FormProps<RecipeForm>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TitleFields form={form} change={change} />
      <MediaField
        kind="dish"
        mediaKey={form.imageKey}
        onChange={(imageKey) => change({ imageKey })}
      />
      <ChooseOne
        label={t('staff.recipe.meal')}
        options={MEALS}
        labelOf={(meal) => t(`words.meal.${meal}`)}
        value={form.mealType}
        onChange={(mealType) => change({ mealType })}
      />
      <FormText
        path="cuisine"
        label={t('staff.recipe.cuisine')}
        value={form.cuisine}
        onChangeText={(cuisine) => change({ cuisine })}
      />
      <FieldRow>
        <FormNumber
          path="baseServings"
          label={t('staff.recipe.servings')}
          value={form.baseServings}
          onChangeText={(baseServings) => change({ baseServings })}
        />
        <FormNumber
          path="prepMin"
          label={t('staff.recipe.minutes')}
          unit={t('staff.recipe.minutesUnit')}
          value={form.prepMin}
          onChangeText={(prepMin) => change({ prepMin })}
        />
      </FieldRow>
      <ChooseOne
        label={t('staff.recipe.keeps')}
        options={KEEPS_DAYS}
        labelOf={(count) => t('staff.recipe.keepsDays', { count })}
        value={form.keepsDays}
        onChange={(keepsDays) => change({ keepsDays })}
      />
      <IngredientFields form={form} change={change} />
      {form.ingredients.length > 0 && <LiveFigures form={form} />}
      <FormLines
        path="steps"
        label={t('staff.recipe.method')}
        hint={t('staff.recipe.methodHint')}
        value={form.steps}
        onChangeText={(steps) => change({ steps })}
      />
    </>
  );
}
