import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radii, space, tintOf, type Tone, TOUCH_SIZE } from '@/constants/theme';
import { Button } from './Button';
import { type Glyph, Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export interface LabelledAction {
  label: string;
  onPress: () => void;
}

interface Props {
  message: string;
  tone?: Tone;
  glyph?: Glyph;
  action?: LabelledAction;
}

export function Banner({ message, tone = 'warning', glyph = Info, action }: Props): ReactElement {
  return (
    <Row role="status" gap={10} style={[styles.banner, { backgroundColor: tintOf(tone) }]}>
      <Icon glyph={glyph} tone={tone} size={18} />
      <Text variant="small" style={styles.message}>
        {message}
      </Text>
      {action && <Button kind="quiet" compact style={styles.action} {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: TOUCH_SIZE, paddingHorizontal: space.gap, borderRadius: radii.control },
  message: { flex: 1, paddingVertical: 10 },
  action: { maxWidth: '45%', marginRight: -space.gap },
});
