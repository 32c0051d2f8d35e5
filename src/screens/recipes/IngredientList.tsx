import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Ingredient } from '#domain';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { palette, space } from '@/constants/theme';
import { useProfile } from '@/hooks/useProfile';
import { showFoodAmount } from './amounts';

interface Props {
  /** Already scaled. */
  ingredients: readonly Ingredient[];
  /** To be read from across the worktop. */
  large?: boolean;
}

export function IngredientList({ ingredients, large }: Props): ReactElement {
  const { units } = useProfile();
  const size = large && styles.large;
  return (
    <View role="list">
      {ingredients.map(({ name, qty, unit, note }, index) => (
        <Row
          key={index}
          role="listitem"
          gap={space.gap}
          style={[styles.row, index > 0 && styles.ruled]}
        >
          <Text style={[styles.name, size]}>
            {name}
            {!!note && (
              <Text tone="soft" style={size}>
                , {note}
              </Text>
            )}
          </Text>
          <Text variant="row" tone="action" style={[styles.amount, size]}>
            {showFoodAmount(qty, unit, units)}
          </Text>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'baseline', paddingVertical: 10 },
  ruled: { borderTopWidth: 1, borderTopColor: palette.line },
  name: { flex: 1 },
  amount: { fontVariant: ['tabular-nums'] },
  large: { fontSize: 20, lineHeight: 28 },
});
