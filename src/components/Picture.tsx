import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { palette, radii } from '@/constants/theme';
import { FillingImage, type FillingImageProps } from './FillingImage';

interface Props {
  source: string | FillingImageProps['source'] | null | undefined;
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
        <FillingImage
          source={typeof source === 'string' ? { uri: source } : source}
          label={label}
          fit={fit}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radii.control, backgroundColor: palette.inset },
});
