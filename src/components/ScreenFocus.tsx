import type { RefObject } from 'react';
import type { View } from 'react-native';

export interface ScreenFocusProps {
  screen: RefObject<View | null>;
}

/** A phone's navigator moves the focus itself, and has no page title. */
export const ScreenFocus: (props: ScreenFocusProps) => null = () => null;
