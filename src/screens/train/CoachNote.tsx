import Quote from 'lucide-react-native/icons/message-square-quote';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';

export function CoachNote({ note }: { note: string }): ReactElement | null {
  if (note === '') return null;
  return (
    <Row style={styles.row}>
      <View style={styles.icon}>
        <Icon glyph={Quote} tone="action" size={16} />
      </View>
      <Text variant="small" style={styles.note}>
        {note}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  icon: { marginTop: 2 },
  note: { flex: 1 },
});
