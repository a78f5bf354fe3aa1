import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { memo } from 'react';
import { COLORS } from '../constants/theme.js';

function Icon({ size = 20, color = COLORS.detail, ...props }) {
  return <Ionicons aria-hidden size={size} color={color} {...props} />;
}

export default memo(Icon);
