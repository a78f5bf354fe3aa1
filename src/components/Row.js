import { StyleSheet, View } from 'react-native';

export default function Row({ gap = 8, isSpread, wraps, style, ...props }) {
  return (
    <View
      {...props}
      style={[
        styles.row,
        { gap },
        isSpread && styles.spread,
        wraps && styles.wrapping,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap', flexShrink: 1 },
});
