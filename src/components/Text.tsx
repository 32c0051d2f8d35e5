import type { ReactElement } from 'react';
import { Text as PlainText, StyleSheet, type TextProps } from 'react-native';
import { palette, textGrowth, type Tone, typeScale } from '@/constants/theme';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  tone?: Tone;
  centred?: boolean;
}

function growthOf(variant: Props['variant']): number {
  const isLarge = variant === 'hero' || variant === 'title' || variant === 'section';
  return textGrowth[isLarge ? variant : 'text'];
}

export function Text({
  variant = 'body',
  tone = 'text',
  centred,
  style,
  ...rest
}: Props): ReactElement {
  return (
    <PlainText
      maxFontSizeMultiplier={growthOf(variant)}
      style={[variants[variant], tones[tone], centred && styles.centred, style]}
      {...rest}
    />
  );
}

const variants = StyleSheet.create(typeScale);
const tones = StyleSheet.create(
  Object.fromEntries(Object.entries(palette).map(([tone, color]) => [tone, { color }])),
);
const styles = StyleSheet.create({ centred: { textAlign: 'center' } });
