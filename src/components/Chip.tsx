import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { palette, radii, space, tintOf, TOUCH_SIZE } from '@/constants/theme';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  chosen: boolean;
  onPress: () => void;
  /** A `button` opens its choices elsewhere. */
  role?: 'checkbox' | 'radio' | 'button';
  glyph?: Glyph;
}

export function Chip({ label, chosen, onPress, role = 'checkbox', glyph }: Props): ReactElement {
  const tone = chosen ? 'action' : 'soft';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : chosen}
      onPress={onPress}
      style={[styles.chip, chosen && styles.chosen]}
    >
      {glyph && <Icon glyph={glyph} tone={tone} size={15} />}
      <Text variant="smallStrong" tone={tone}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.card,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  chosen: { borderColor: palette.action, backgroundColor: tintOf('action') },
});
