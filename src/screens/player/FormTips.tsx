import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';

export function FormTips({ tips }: { tips: readonly string[] }): ReactElement {
  return (
    <Column role="list" gap={space.gap}>
      {tips.map((tip, index) => (
        <Row key={tip} role="listitem" gap={space.gap} style={styles.tip}>
          <Text variant="button" tone="action" style={styles.number}>
            {index + 1}
          </Text>
          <Text style={styles.words}>{tip}</Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  tip: { alignItems: 'flex-start' },
  number: { minWidth: 12, lineHeight: 22 },
  words: { flex: 1 },
});
