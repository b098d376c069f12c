import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** Tells whether a small phone or a large font leaves no space for decorative icons beside text. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
