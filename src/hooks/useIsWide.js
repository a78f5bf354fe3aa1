import { useWindowDimensions } from 'react-native';
import { WIDE_LAYOUT_WIDTH } from '../constants/theme.js';

export const useIsWide = () => useWindowDimensions().width >= WIDE_LAYOUT_WIDTH;
