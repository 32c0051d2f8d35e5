import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Ingredient } from '#domain';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { palette, space } from '@/constants/theme';
import { useProfile } from '@/hooks/useProfile';
import { showFoodAmount, showKitchenAmount } from './amounts';

interface Props {
  /** Already scaled. */
  ingredients: readonly Ingredient[];
  /** To be read from across the worktop. */
  large?: boolean;
}

function Amount({ ingredient, large }: { ingredient: Ingredient; large?: boolean }): ReactElement {
  const { units } = useProfile();
  const hint = showKitchenAmount(ingredient, units);
  return (
    <View style={styles.amounts}>
      <Text variant="row" tone="action" style={[styles.amount, large && styles.large]}>
        {showFoodAmount(ingredient.qty, ingredient.unit, units)}
      </Text>
      {!!hint && (
        <Text variant={large ? 'row' : 'small'} tone="soft">
          {hint}
        </Text>
      )}
    </View>
  );
}

export function IngredientList({ ingredients, large }: Props): ReactElement {
  const size = large && styles.large;
  return (
    <View role="list">
      {ingredients.map((ingredient, index) => (
        <Row
          key={index}
          role="listitem"
          gap={space.gap}
          style={[styles.row, index > 0 && styles.ruled]}
        >
          <Text style={[styles.name, size]}>
            {ingredient.name}
            {!!ingredient.note && (
              <Text tone="soft" style={size}>
                , {ingredient.note}
              </Text>
            )}
          </Text>
          <Amount ingredient={ingredient} large={large} />
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'baseline', paddingVertical: 10 },
  ruled: { borderTopWidth: 1, borderTopColor: palette.line },
  name: { flex: 1 },
  amounts: { alignItems: 'flex-end' },
  amount: { fontVariant: ['tabular-nums'] },
  large: { fontSize: 20, lineHeight: 28 },
});
