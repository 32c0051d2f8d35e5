import { Image, type ImageSource } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

export interface FillingImageProps {
  source: ImageSource;
  label: string;
  fit: 'cover' | 'contain';
}

/** The image inside a `Picture`. */
export function FillingImage({ source, label, fit }: FillingImageProps): ReactElement {
  return (
    <Image
      source={source}
      recyclingKey={source.uri}
      accessibilityLabel={label}
      accessible={label !== ''}
      contentFit={fit}
      style={StyleSheet.absoluteFill}
    />
  );
}
