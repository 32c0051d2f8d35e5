import { type ReactElement, useEffect, useState } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, palette, space } from '@/constants/theme';
import { SheetHeading, type SheetProps, sheetStyles } from './SheetFrame';

/** The modal's own return of the focus fails when a field in it has `autoFocus`. */
function useFocusReturn(): void {
  const [opener] = useState(() => document.activeElement);
  useEffect(
    () => () => {
      if (document.activeElement === document.body && opener instanceof HTMLElement) opener.focus();
    },
    [opener],
  );
}

/** A modal traps focus and closes on Escape, and keeps Reanimated out of the first load. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  useFocusReturn();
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
