import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { palette, radii } from '@/constants/theme';

export function UnreadDot({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const { t } = useTranslation();
  return <View role="img" aria-label={t('common.unread')} style={[styles.dot, style]} />;
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: palette.warning },
});
