import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../constants/theme.js';
import AppText from '../ui/AppText.js';

const MARKER_SIZE = 24;

/** A numbered dot, centered on `x` and `y` of its parent. */
export default function PlanMarker({ x, y, label, color }) {
  return (
    <View style={[styles.marker, { left: x, top: y, backgroundColor: color }]}>
      <AppText variant="badge" color={COLORS.onBrand} allowFontScaling={false}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    borderRadius: MARKER_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
