import type { ReactElement, Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/constants/theme';

interface Props extends ViewProps {
  gap?: number;
  /** Takes the room that is left, and lets long text inside it wrap. */
  grow?: boolean;
  ref?: Ref<View>;
}

export function Column({ gap = space.small, grow, style, ...rest }: Props): ReactElement {
  return <View style={[{ gap }, grow && styles.grow, style]} {...rest} />;
}

export function Row({
  gap = space.small,
  grow,
  wrap,
  spread,
  style,
  ...rest
}: Props & { wrap?: boolean; spread?: boolean }): ReactElement {
  const layout = [styles.row, grow && styles.grow, wrap && styles.wrap, spread && styles.spread];
  return <View style={[layout, { gap }, style]} {...rest} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1, minWidth: 0 },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
