import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { palette, radii, type Tone, TOUCH_SIZE } from '@/constants/theme';
import { type Glyph, Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  glyph: Glyph;
  /** Read out in place of the icon. */
  label: string;
  tone?: Tone;
  filled?: boolean;
  /** Sits on a disc, to stand out over a picture or beside a number. */
  raised?: boolean;
}

export function IconButton({
  glyph,
  label,
  tone = 'text',
  filled,
  raised,
  style,
  ...rest
}: Props): ReactElement {
  return (
    <Touchable aria-label={label} style={[styles.button, raised && styles.raised, style]} {...rest}>
      <Icon glyph={glyph} tone={tone} size={22} filled={filled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  raised: { backgroundColor: palette.inset, borderWidth: 1, borderColor: palette.line },
});
