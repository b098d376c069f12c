import { useWindowDimensions } from 'react-native';

const MIN_TWO_COLUMN_WIDTH = 280;

/** Tells whether the system text size leaves no space for two columns of text. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return fontScale > 1 && width / fontScale < MIN_TWO_COLUMN_WIDTH;
}
