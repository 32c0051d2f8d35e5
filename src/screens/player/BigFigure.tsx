import type { ReactElement } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { Text } from '@/components/Text';
import type { Tone } from '@/constants/theme';

interface Props extends TextProps {
  size: number;
  tone?: Tone;
}

/** A number to be read from across the room. It is too large to need the system's text scale. */
export function BigFigure({ size, tone = 'action', ...rest }: Props): ReactElement {
  return (
    <Text
      variant="hero"
      tone={tone}
      centred
      maxFontSizeMultiplier={1}
      style={[styles.figure, { fontSize: size, lineHeight: Math.round(size * 1.1) }]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ figure: { letterSpacing: -1 } });
