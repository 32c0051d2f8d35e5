import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';

export interface Stat {
  label: string;
  value: string;
}

export function StatRow({ stats }: { stats: Stat[] }): ReactElement {
  return (
    <Row wrap gap={6} style={styles.row}>
      {stats.map(({ label, value }) => (
        <Card inset key={label} style={styles.stat}>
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
  stat: { flexGrow: 1, flexBasis: 90, gap: 0, paddingRight: space.tight },
});
