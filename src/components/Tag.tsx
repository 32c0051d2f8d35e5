import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radii, space, tintOf, type Tone } from '@/constants/theme';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  glyph?: Glyph;
  /** A tinted pill, for a state such as done or locked, where a plain tag states a fact. */
  status?: boolean;
}

export function Tag({ label, tone = 'action', glyph, status }: Props): ReactElement {
  return (
    <View
      style={[styles.tag, status ? [styles.pill, { backgroundColor: tintOf(tone) }] : styles.fact]}
    >
      {glyph && <Icon glyph={glyph} tone={tone} size={12} />}
      <Text variant="tag" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tight,
    paddingHorizontal: space.small,
    paddingVertical: 3,
  },
  fact: {
    borderRadius: radii.tag,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.page,
  },
  pill: { borderRadius: radii.pill, paddingHorizontal: 10, paddingVertical: 4 },
  label: { flexShrink: 1 },
});
