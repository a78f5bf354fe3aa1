import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, TEXT_STYLES } from '../../constants/theme.js';

const HEIGHT = 190;
const THEME = {
  background: COLORS.surface,
  plotBackground: COLORS.surface,
  grid: COLORS.fill,
  axis: COLORS.border,
  text: COLORS.body,
  mutedText: COLORS.detail,
  series: [COLORS.action],
  typography: { axisLabelSize: TEXT_STYLES.caption.fontSize },
};

/** Gives `renderChart` a chart's size and theme. `label` describes the chart to a screen reader. */
export default function ChartFrame({ label, renderChart }) {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.frame}
    >
      {width > 0 && (
        <View aria-hidden>
          {renderChart({ width, height: HEIGHT, theme: THEME })}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: HEIGHT, overflow: 'hidden' },
});
