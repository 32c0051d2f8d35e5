import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radii, space, textGrowth, TOUCH_SIZE } from '@/constants/theme';
import type { OptionsProps } from './Choose';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsCramped } from './useIsCramped';

interface Props<Value> extends OptionsProps<Value> {
  label: string;
  value: Value | null;
  onChange: (value: Value) => void;
}

export function Segments<Value extends string | number>({
  label,
  options,
  labelOf,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const isCramped = useIsCramped();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[
            styles.segment,
            isCramped ? styles.fitted : styles.equal,
            option === value && styles.active,
          ]}
        >
          <Text
            variant="smallStrong"
            tone={option === value ? 'onAction' : 'soft'}
            centred
            maxFontSizeMultiplier={textGrowth.control}
          >
            {labelOf(option)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  segment: {
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: space.tight,
    borderRadius: radii.control - 3,
  },
  equal: { flex: 1 },
  fitted: { flexGrow: 1, minWidth: TOUCH_SIZE },
  active: { backgroundColor: palette.action },
});
