import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card } from '@/components/Card';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';

const NARROWEST_STAT = 90;

export interface Stat {
  label: string;
  value: string;
}

export function StatRow({ stats }: { stats: Stat[] }): ReactElement {
  const flexBasis = NARROWEST_STAT * useWindowDimensions().fontScale;
  return (
    <Row wrap gap={6} style={styles.row}>
      {stats.map(({ label, value }) => (
        <Card inset key={label} style={[styles.stat, { flexBasis }]}>
          <Text variant="section" tone="action">
            {value}
          </Text>
          <Text variant="tag" tone="soft">
            {label}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  stat: { flexGrow: 1, gap: 0, paddingRight: space.tight },
});
