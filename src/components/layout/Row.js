import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/theme.js';
import { createStyleLookup } from '../ui/styleLookup.js';

const getGapStyle = createStyleLookup('gap', [4, 6, 8, GAP]);

export default function Row({ gap = 8, isSpread, wraps, style, ...props }) {
  return (
    <View
      {...props}
      style={[
        styles.row,
        getGapStyle(gap),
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
