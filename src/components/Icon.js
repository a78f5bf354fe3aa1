import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { COLORS } from '../constants/theme.js';

export default function Icon({ size = 20, color = COLORS.detail, ...props }) {
  return <Ionicons aria-hidden size={size} color={color} {...props} />;
}
