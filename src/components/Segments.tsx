import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radii, space, TOUCH_SIZE } from '@/constants/theme';
import type { OptionsProps } from './Choose';
import { Text } from './Text';
import { Touchable } from './Touchable';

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
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && styles.active]}
        >
          <Text variant="smallStrong" tone={option === value ? 'onAction' : 'soft'} centred>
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
    padding: 2,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  segment: {
    flex: 1,
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: space.tight,
    borderRadius: radii.control - 3,
  },
  active: { backgroundColor: palette.action },
});
