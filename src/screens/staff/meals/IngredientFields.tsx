import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type Food, foodNameKey, type Listed, suggestFoods } from '#domain';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { Section } from '@/components/Section';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { useContent } from '@/hooks/useContent';
import { newId } from '@/services/ids';
import { keepUnsaved } from '../editor/desk';
import { FieldRow, type FormProps, FormText, ListError } from '../editor/fields';
import { openEditor } from '../editor/links';
import { type ListEdits, listEdits } from '../editor/listEdits';
import { Picker } from '../editor/Picker';
import { RowTools } from '../editor/RowTools';
import { blankFood, type IngredientForm, type RecipeForm } from './mealForms';

interface RowProps {
  line: IngredientForm;
  index: number;
  food: Listed<Food> | undefined;
  edits: ListEdits<IngredientForm>;
  justAdded: boolean;
}

function IngredientRow({ line, index, food, edits, justAdded }: RowProps): ReactElement {
  const { t } = useTranslation();
  const name = food?.name ?? t('staff.list.untitled');
  return (
    <Card style={styles.card}>
      <Row>
        <Text variant="row" style={styles.name}>
          {name}
        </Text>
        {food?.withdrawn && <Tag status tone="warning" label={t('staff.state.withdrawn')} />}
        <RowTools
          name={name}
          onUp={index > 0 ? () => edits.swap(index, index - 1) : undefined}
          onRemove={() => edits.remove(index, name)}
        />
      </Row>
      <FieldRow>
        <View style={styles.amount}>
          <FormText
            hideLabel
            path={`ingredients.${index}.qty`}
            label={t('staff.recipe.amountOf', { name })}
            placeholder={t('staff.recipe.amount')}
            unit={food && t(`staff.food.units.${food.unit}`)}
            // A decimal keypad has no slash or space for "1 1/2".
            keyboardType="numbers-and-punctuation"
            autoFocus={justAdded}
            value={line.qty}
            onChangeText={(qty) => edits.update(index, { qty })}
          />
        </View>
        <FormText
          grow
          hideLabel
          path={`ingredients.${index}.note`}
          label={t('staff.recipe.noteOn', { name })}
          placeholder={t('staff.recipe.notePlaceholder')}
          autoCapitalize="none"
          value={line.note}
          onChangeText={(note) => edits.update(index, { note })}
        />
      </FieldRow>
    </Card>
  );
}

export function IngredientFields({ form, change }: FormProps<RecipeForm>): ReactElement {
  const { t } = useTranslation();
  const { byId: foods, items: offered } = useContent('foods');
  const [picking, setPicking] = useState(false);
  const [addedIndex, setAddedIndex] = useState<number | null>(null);
  const awaitedFoodId = useRef<string>(null);
  const edits = listEdits(form.ingredients, (edit) =>
    change(({ ingredients }) => ({ ingredients: edit(ingredients) })),
  );

  function add(foodId: string): void {
    setAddedIndex(form.ingredients.length);
    edits.insert(form.ingredients.length, { foodId, qty: '', note: '' });
  }

  function writeFood(name: string): void {
    const id = newId();
    awaitedFoodId.current = id;
    setPicking(false);
    keepUnsaved('foods', { ...blankFood(id), name });
    openEditor('foods', id, true);
  }

  // A food that the coach went off to write joins the recipe once it is published.
  const addAwaited = useEffectEvent(add);
  useEffect(() => {
    const id = awaitedFoodId.current;
    if (id === null || !foods.has(id)) return;
    awaitedFoodId.current = null;
    addAwaited(id);
  }, [foods]);

  return (
    <Section title={t('staff.recipe.ingredients')}>
      <Column>
        {form.ingredients.map((line, index) => (
          <IngredientRow
            key={index}
            {...{ line, index, edits }}
            food={foods.get(line.foodId)}
            justAdded={index === addedIndex}
          />
        ))}
        <ListError path="ingredients" />
        <Button
          kind="secondary"
          glyph={Plus}
          label={t('staff.recipe.addIngredient')}
          onPress={() => setPicking(true)}
        />
      </Column>
      {picking && (
        <Picker
          kind="foods"
          title={t('staff.recipe.addIngredient')}
          suggest={(items, query) => suggestFoods(query, items)}
          onPick={({ id }) => add(id)}
          onClose={() => setPicking(false)}
          afterResults={(name) =>
            !offered.some((food) => foodNameKey(food.name) === foodNameKey(name)) && (
              <Button
                compact
                kind="secondary"
                label={t('staff.recipe.unknownFoodOffer', { name })}
                onPress={() => writeFood(name)}
              />
            )
          }
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: space.tight },
  name: { flex: 1 },
  amount: { width: '44%' },
});
