import { StyleSheet, View } from 'react-native';
import { GAP } from '../constants/theme.js';

export default function Row({ gap = 8, isSpread, wraps, style, ...props }) {
  return (
    <View
      {...props}
      style={[
        styles.row,
        gapStyles[gap] ?? { gap },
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

const gapStyles = StyleSheet.create(
  Object.fromEntries([4, 6, 8, GAP].map(gap => [gap, { gap }])),
);
