import { useWindowDimensions } from 'react-native';

const COMPACT_WIDTH = 380;

/** Whether the screen is narrower than `minWidth`, scaled by the size of its text. */
export function useIsCompact(minWidth = COMPACT_WIDTH) {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}
