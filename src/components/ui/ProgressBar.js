import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../../constants/theme.js';

/** Decorative: text beside it states the figure. `fraction` is clamped to 0..1. */
export default function ProgressBar({
  fraction,
  color = COLORS.action,
  trackColor = COLORS.border,
}) {
  const width = `${Math.min(1, Math.max(0, fraction)) * 100}%`;
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: trackColor }]}>
      <View style={[styles.bar, { width, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: RADII.pill },
});
