import { useWindowDimensions } from 'react-native';

const COMPACT_WIDTH = 380;
const NARROW_WIDTH = 310;

/** Whether the screen is narrower than `minWidth`, scaled by the size of its text. */
export function useIsCompact(minWidth = COMPACT_WIDTH) {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}

/** Whether a row has no space for decoration, as on a small phone with large text. */
export const useIsNarrow = () => useIsCompact(NARROW_WIDTH);
