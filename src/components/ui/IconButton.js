import { StyleSheet } from 'react-native';
import {
  COLORS,
  MIN_TARGET_SIZE,
  RADII,
  SHADOWS,
} from '../../constants/theme.js';
import Icon from './Icon.js';
import { memoWithHandlers } from './memoWithHandlers.js';
import Touchable from './Touchable.js';

/** `variant`: plain, outlined, header (on the gradient) or add (the floating button). */
function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  style,
  ...props
}) {
  const isOnBrand = variant === 'header' || variant === 'add';
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[styles.button, styles[variant], style]}
    >
      <Icon
        name={icon}
        size={variant === 'add' ? 32 : 22}
        color={color ?? (isOnBrand ? COLORS.onBrand : COLORS.detail)}
      />
    </Touchable>
  );
}

export default memoWithHandlers(IconButton, ['onPress']);

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: {
    backgroundColor: COLORS.lightFill,
    borderWidth: 1,
    borderColor: COLORS.border,
  },
  header: { backgroundColor: COLORS.onBrandFill },
  add: {
    width: 60,
    height: 60,
    backgroundColor: COLORS.action,
    boxShadow: SHADOWS.raised,
  },
});
