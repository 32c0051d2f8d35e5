import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { palette, radii, space } from '@/constants/theme';
import { Column } from './Layout';

/** Grey blocks of the given heights, where content is on its way. */
export function Skeleton({ heights = [180, 72, 72, 72] }: { heights?: number[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column role="progressbar" aria-label={t('common.loading')} gap={space.gap}>
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radii.card, backgroundColor: palette.card },
});
