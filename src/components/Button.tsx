import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { palette, radii, space, textGrowth, type Tone, TOUCH_SIZE } from '@/constants/theme';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_TONES = {
  primary: 'onAction',
  secondary: 'text',
  quiet: 'action',
  danger: 'danger',
} satisfies Record<string, Tone>;

interface Props extends TouchableProps {
  label: string;
  kind?: keyof typeof LABEL_TONES;
  glyph?: Glyph;
  busy?: boolean;
  compact?: boolean;
  /** Shares a row equally with its neighbours. */
  grow?: boolean;
}

export function Button({
  label,
  kind = 'primary',
  glyph,
  busy,
  compact,
  grow,
  style,
  onPress,
  ...rest
}: Props): ReactElement {
  const tone = LABEL_TONES[kind];
  return (
    <Touchable
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[styles.button, styles[kind], compact && styles.compact, grow && styles.grow, style]}
      {...rest}
    >
      {busy && <ActivityIndicator aria-hidden color={palette[tone]} />}
      {glyph && !busy && <Icon glyph={glyph} tone={tone} size={18} />}
      <Text
        variant={compact ? 'row' : 'button'}
        tone={tone}
        centred
        maxFontSizeMultiplier={textGrowth.control}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.small,
    paddingHorizontal: space.gutter,
    paddingVertical: space.tight,
    borderRadius: radii.control,
  },
  compact: { minHeight: TOUCH_SIZE, paddingHorizontal: space.gap },
  grow: { flex: 1 },
  label: { flexShrink: 1 },
  primary: { backgroundColor: palette.action },
  secondary: { borderWidth: 1, borderColor: palette.edge, backgroundColor: palette.card },
  quiet: { minHeight: TOUCH_SIZE },
  danger: { borderWidth: 1, borderColor: palette.danger },
});
