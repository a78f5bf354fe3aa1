import { Pressable, StyleSheet } from 'react-native';

/** A button that shows when it is pressed or disabled. */
export default function Touchable({ style, ...props }) {
  return (
    <Pressable
      role="button"
      {...props}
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
