import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
  BottomSheetTextInput,
} from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/constants/theme';
import { SheetHeading, type SheetProps, sheetStyles } from './SheetFrame';
import { type InputComponent, InputContext } from './TextField';
import { ToastHost } from './toast';

const SHEET_INPUT = { Input: BottomSheetTextInput as InputComponent };

function Scrim(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} opacity={0.6} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

/** In a native modal, so that it covers the tab bar and Android's back button closes it. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <GestureHandlerRootView style={StyleSheet.absoluteFill} onAccessibilityEscape={onClose}>
        <BottomSheet
          enablePanDownToClose
          accessible={false}
          topInset={insets.top + space.wide}
          keyboardBlurBehavior="restore"
          backdropComponent={Scrim}
          backgroundStyle={sheetStyles.surface}
          handleIndicatorStyle={sheetStyles.handle}
          onClose={onClose}
        >
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              sheetStyles.content,
              { paddingBottom: insets.bottom + space.wide },
            ]}
          >
            <SheetHeading title={title} onClose={onClose} />
            <InputContext value={SHEET_INPUT}>{children}</InputContext>
          </BottomSheetScrollView>
        </BottomSheet>
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}
