import { Image, type ImageSource } from 'expo-image';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { palette, radii } from '@/constants/theme';

interface Props {
  source: string | ImageSource | null | undefined;
  /** Leave it out where the text beside the picture names it. */
  label?: string;
  /** A square of this side; otherwise `style` gives the size. */
  size?: number;
  fit?: 'cover' | 'contain';
  style?: StyleProp<ViewStyle>;
}

export function Picture({ source, label = '', size, fit = 'cover', style }: Props): ReactElement {
  return (
    <View style={[styles.frame, size !== undefined && { width: size, height: size }, style]}>
      {!!source && (
        <Image
          source={source}
          recyclingKey={typeof source === 'string' ? source : source.uri}
          accessibilityLabel={label}
          accessible={label !== ''}
          contentFit={fit}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radii.control, backgroundColor: palette.inset },
});
