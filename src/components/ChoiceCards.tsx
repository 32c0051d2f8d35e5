import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radii, space, tintOf } from '@/constants/theme';
import type { OptionsProps } from './Choose';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsCramped } from './useIsCramped';

interface Props<Value extends string> extends OptionsProps<Value> {
  label: string;
  value: Value | null;
  onChange: (value: Value) => void;
  hintOf?: (option: Value) => string;
  glyphs: Record<Value, Glyph>;
}

/** One choice, as cards in two columns, or in one where words would break. */
export function ChoiceCards<Value extends string>({
  label,
  options,
  labelOf,
  hintOf,
  glyphs,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const isCramped = useIsCramped();
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => {
        const chosen = option === value;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option)}
            style={[styles.card, isCramped && styles.fullWidth, chosen && styles.chosen]}
          >
            <Icon glyph={glyphs[option]} size={26} tone={chosen ? 'action' : 'soft'} />
            <Text variant="row" tone={chosen ? 'action' : 'text'} style={styles.name}>
              {labelOf(option)}
            </Text>
            {hintOf && (
              <Text variant="small" tone="soft">
                {hintOf(option)}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  card: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: space.tight,
    padding: space.card,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  fullWidth: { flexBasis: '100%' },
  chosen: { borderColor: palette.action, backgroundColor: tintOf('action') },
  name: { marginTop: space.tight },
});
