import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radii } from '@/constants/theme';
import { Icon } from './Icon';

/** Only the box: the row around it is what gets tapped. Round for one choice of several. */
export function CheckMark({ checked, round }: { checked: boolean; round?: boolean }): ReactElement {
  const fill = round ? palette.action : palette.done;
  return (
    <View
      style={[
        styles.box,
        round && styles.round,
        checked && { backgroundColor: fill, borderColor: fill },
      ]}
    >
      {checked && <Icon glyph={Check} tone="onAction" size={16} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 2,
    borderColor: palette.outline,
  },
  round: { borderRadius: radii.pill },
});
