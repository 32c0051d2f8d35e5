import { type ReactElement, useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import type { DialogLayerProps } from './DialogLayer';

/** Not a modal: iOS won't present one beside an open sheet, and the question would never show. */
export function DialogLayer({ label, onDismiss, children }: DialogLayerProps): ReactElement {
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay>
      <View aria-label={label} style={StyleSheet.absoluteFill} onAccessibilityEscape={onDismiss}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}
