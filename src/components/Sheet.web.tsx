import type { ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, palette, space } from '@/constants/theme';
import { SheetHeading, type SheetProps, sheetStyles } from './SheetFrame';

/** A modal traps focus and closes on Escape, and keeps Reanimated out of the first load. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      <View
        style={styles.scrim}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <View style={[sheetStyles.surface, styles.sheet, { paddingBottom: insets.bottom }]}>
        <View style={[sheetStyles.handle, styles.handle]} />
        <View style={sheetStyles.content}>
          <SheetHeading title={title} onClose={onClose} />
        </View>
        <ScrollView tabIndex={0} contentContainerStyle={[sheetStyles.content, styles.content]}>
          {children}
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: palette.scrim },
  sheet: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    maxHeight: '90%',
    marginTop: 'auto',
    alignSelf: 'center',
  },
  handle: { alignSelf: 'center', marginTop: space.small, marginBottom: space.tight },
  content: { paddingTop: space.small, paddingBottom: space.wide },
});
