import { useWindowDimensions } from 'react-native';

const NARROW_BREAKPOINT = 360;

/** True on a small phone or with large text, where a card omits its decorative picture. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_BREAKPOINT;
}
