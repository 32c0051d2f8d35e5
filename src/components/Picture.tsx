import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { palette, radii } from '@/constants/theme';
import { FillingImage, type FillingImageProps } from './FillingImage';
import { type Glyph, Icon } from './Icon';

interface Props {
  source: string | FillingImageProps['source'] | null | undefined;
  /** Leave it out where the text beside the picture names it. */
  label?: string;
  /** A square of this side; otherwise `style` gives the size. */
  size?: number;
  /** Shown where there is no source. */
  blank?: Glyph;
  fit?: 'cover' | 'contain';
  style?: StyleProp<ViewStyle>;
}

export function Picture({
  source,
  label = '',
  size,
  blank,
  fit = 'cover',
  style,
}: Props): ReactElement {
  return (
    <View style={[styles.frame, size !== undefined && { width: size, height: size }, style]}>
      {!source && blank && <Icon glyph={blank} tone="faint" size={28} />}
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
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: palette.inset,
  },
});
