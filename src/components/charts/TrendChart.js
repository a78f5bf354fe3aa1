import { LineChart } from 'react-native-chart-kit/v2';
import { TONES } from '../../constants/theme.js';
import ChartFrame from './ChartFrame.js';

const MARGIN_FRACTION = 0.15;
const MAX_DOT_COUNT = 40;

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
  return (
    <ChartFrame
      label={label}
      renderChart={frameProps => (
        <LineChart
          {...frameProps}
          data={points.map(({ value }, index) => ({
            index: String(index),
            value,
          }))}
          xKey="index"
          yKey="value"
          yDomain={getDomain([...points, ...limits].map(({ value }) => value))}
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
      )}
    />
  );
}
