import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Listed, Meal, Recipe } from '#domain';
import { Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Tag } from '@/components/Tag';
import { space } from '@/constants/theme';
import { t } from '@/i18n';
import { DishPicture, EmptyPlate } from './DishPicture';
import { openRecipe } from './links';
import type { PlannedMeal, Warning } from './plannedMeal';
import { showKcal, showProtein } from './wording';

interface Props {
  recipe: Listed<Recipe> | undefined;
  title: string;
  overline?: string;
  /** Scales the figures to the member's own plate. */
  portion?: number;
  /** Leftovers take no cooking time. */
  isCooked?: boolean;
  tags?: (string | null | false)[];
  warning?: Warning | null;
  onPress: () => void;
}

export function DishRow({
  recipe,
  portion = 1,
  isCooked,
  tags = [],
  warning,
  ...row
}: Props): ReactElement {
  const labels = [recipe?.locked && t('common.locked'), ...tags].flatMap((tag) => tag || []);
  const figures = recipe && [
    showKcal(recipe.kcal * portion),
    showProtein(recipe.proteinG * portion),
    ...(isCooked ? [] : [t('units.minutes', { count: recipe.prepMin })]),
  ];
  return (
    <ListRow
      {...row}
      detail={figures?.join(' · ')}
      leading={<DishPicture recipe={recipe} style={styles.picture} />}
      trailing={null}
    >
      {(labels.length > 0 || !!warning) && (
        <Row wrap gap={space.tight} style={styles.tags}>
          {warning && <Tag glyph={TriangleAlert} {...warning} />}
          {labels.map((label) => (
            <Tag key={label} label={label} />
          ))}
        </Row>
      )}
    </ListRow>
  );
}

interface PlannedDishProps {
  meal: Meal;
  planned: PlannedMeal | null;
  onAdd: () => void;
}

/** One of a day's four meals. It opens the recipe, or offers to add one. */
export function PlannedDishRow({ meal, planned, onAdd }: PlannedDishProps): ReactElement {
  const overline = t(`words.meal.${meal}`);
  if (!planned) {
    return (
      <ListRow
        title={t('eat.meal.add', { meal: t(`eat.mealInSentence.${meal}`) })}
        detail={t('eat.meal.empty')}
        tone="action"
        leading={<EmptyPlate style={styles.picture} />}
        trailing={null}
        onPress={onAdd}
      />
    );
  }
  const { slot, recipe, title, portionNote, batchNote, isAhead, warning } = planned;
  return (
    <DishRow
      {...{ recipe, title, overline, warning }}
      portion={slot.portion}
      isCooked={slot.leftoverOf !== null}
      tags={[isAhead && t('eat.meal.ahead'), portionNote, batchNote]}
      onPress={() => openRecipe(planned)}
    />
  );
}

const styles = StyleSheet.create({
  picture: { width: 68, height: 68, alignSelf: 'flex-start' },
  tags: { marginTop: 2 },
});
