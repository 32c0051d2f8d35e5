import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '@/constants/theme';

/** One line of filter chips that scrolls sideways, out to the edges of the screen. */
export function ChipBar({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const FOCUS_RING_ROOM = 3;

const styles = StyleSheet.create({
  bar: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -space.gutter,
    marginVertical: -FOCUS_RING_ROOM,
  },
  chips: { gap: space.small, paddingHorizontal: space.gutter, paddingVertical: FOCUS_RING_ROOM },
});
