import { useWindowDimensions } from 'react-native';

const COMPACT_WIDTH = 380;

/** Whether the screen is narrow for the size of its text. */
export function useIsCompact() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < COMPACT_WIDTH;
}
