import { useWindowDimensions } from 'react-native';

const ROOMY_WIDTH = 340;

/** True where large text, zoom or a very narrow phone leaves too few letters to a line. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_WIDTH;
}
