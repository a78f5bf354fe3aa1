import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { COLORS, TEXT_STYLES, TONES } from '../constants/theme.js';

const HEIGHT = 190;
const MARGIN_FRACTION = 0.15;
const MAX_DOT_COUNT = 40;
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

const formatTick = value => String(Number(value.toPrecision(12)));

function getDomain(values) {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const margin = (max - min || Math.abs(max) || 1) * MARGIN_FRACTION;
  return {
    min: min >= 0 ? Math.max(0, min - margin) : min - margin,
    max: max + margin,
    nice: true,
  };
}

/**
 * A line through `points`, with a dashed line at each of `limits`; both are
 * `{ label, value }`. `label` describes the chart to a screen reader.
 */
export default function TrendChart({
  label,
  points,
  limits = [],
  formatValue = formatTick,
}) {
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
          <LineChart
            width={width}
            height={HEIGHT}
            theme={THEME}
            data={points.map(({ value }, index) => ({
              index: String(index),
              value,
            }))}
            xKey="index"
            yKey="value"
            yDomain={getDomain(
              [...points, ...limits].map(({ value }) => value),
            )}
            formatXLabel={index => points[index].label}
            formatYLabel={formatValue}
            labelStrategy="skip"
            labelMinGap={28}
            showHorizontalGridLines
            showDots={points.length <= MAX_DOT_COUNT}
            referenceLines={limits.map(limit => ({
              y: limit.value,
              label: limit.label,
              color: TONES.red.text,
              labelColor: TONES.red.text,
              labelPosition: 'start',
              strokeDasharray: [5, 4],
            }))}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: HEIGHT, overflow: 'hidden' },
});
