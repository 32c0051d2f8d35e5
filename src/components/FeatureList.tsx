import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, space, tintOf } from '@/constants/theme';
import { type Glyph, Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

export function FeatureList({ features }: { features: [Glyph, string][] }): ReactElement {
  return (
    <Column role="list" gap={10}>
      {features.map(([glyph, text]) => (
        <Row key={text} role="listitem" gap={space.gap}>
          <View style={styles.tile}>
            <Icon glyph={glyph} tone="action" size={18} />
          </View>
          <Text style={styles.text}>{text}</Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { padding: space.small, borderRadius: radii.control, backgroundColor: tintOf('action') },
  text: { flex: 1 },
});
