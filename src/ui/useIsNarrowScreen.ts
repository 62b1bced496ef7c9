import { useWindowDimensions } from 'react-native';

const NARROW_SCREEN_WIDTH = 340;

/** True on a small phone or at a large text size, where fewer controls fit in a row. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_SCREEN_WIDTH;
}
