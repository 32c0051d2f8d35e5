import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { palette, radii, space, type Tone } from '@/constants/theme';
import { Touchable } from './Touchable';

interface Props extends ViewProps {
  /** The colour of the left edge, which carries the card's state. */
  edge?: Tone;
  /** A row within a card. */
  inset?: boolean;
  /** Makes the whole card a button, so it must hold no other. */
  onPress?: () => void;
}

export function Card({ edge, inset, onPress, style, ...rest }: Props): ReactElement {
  const look = [
    styles.card,
    inset && styles.inset,
    edge && { borderLeftWidth: 3, borderLeftColor: palette[edge] },
    style,
  ];
  return onPress ? (
    <Touchable onPress={onPress} style={look} {...rest} />
  ) : (
    <View style={look} {...rest} />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.gap,
    padding: space.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  inset: {
    gap: space.small,
    padding: space.gap,
    borderRadius: radii.control,
    backgroundColor: palette.inset,
  },
});
