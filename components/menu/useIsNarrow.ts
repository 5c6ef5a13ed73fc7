import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 360;

/** True on a small phone, and on a larger one with large text. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WIDTH;
}
