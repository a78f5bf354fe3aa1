import { Pressable, StyleSheet } from 'react-native';
import { blockSecondTap } from './TapShield.js';

const CHOICE_ROLES = ['radio', 'checkbox', 'switch', 'tab'];

/**
 * A button that shows when it is pressed or disabled. The second tap of a double tap has no
 * effect, unless the control `isRepeatable`: one that stays in position and changes no record.
 */
export default function Touchable({
  role = 'button',
  isRepeatable = CHOICE_ROLES.includes(role),
  onPress,
  style,
  ...props
}) {
  function handlePress(event) {
    if (!isRepeatable) {
      blockSecondTap(event);
    }
    return onPress?.(event);
  }

  return (
    <Pressable
      {...props}
      role={role}
      onPress={handlePress}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
