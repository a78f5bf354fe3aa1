import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import AppText from '../../../components/ui/AppText.js';
import ChartFrame from '../../../components/charts/ChartFrame.js';
import Row from '../../../components/layout/Row.js';
import { GAP } from '../../../constants/theme.js';
import { useProject } from '../../../store/context.js';
import { getAxisDivisor } from '../utils/panelRows.js';
import {
  formatNumber,
  getFigureLabel,
  getPanelTitle,
} from '../utils/reportText.js';

const formatAxisValue = value =>
  Number.isInteger(value) ? formatNumber(value) : '';

/** A stacked bar for each of `rows`. A tap on a segment calls `onSelect(figure, row)`. */
export default function FigureChart({ panel, rows, onSelect }) {
  const { report, figures, colors } = panel;
  const divisor = getAxisDivisor(panel, useProject());
  const series = figures.map((figure, index) => ({
    yKey: figure,
    label: getFigureLabel({ report, figure }),
    color: colors[index],
  }));
  const data = rows.map((row, index) => ({
    index: String(index),
    ...Object.fromEntries(
      figures.map(figure => [figure, row[figure] / divisor]),
    ),
  }));
  return (
    <>
      <ChartFrame
        label={getPanelTitle(panel)}
        renderChart={frameProps => (
          <BarChart
            {...frameProps}
            mode="stacked"
            data={data}
            xKey="index"
            series={series}
            legend={false}
            barRadius={2}
            showHorizontalGridLines
            formatXLabel={index => rows[index].tick}
            formatYLabel={formatAxisValue}
            interaction={{
              mode: 'tap',
              onSelect: ({ seriesKey, dataIndex }) =>
                onSelect(seriesKey, rows[dataIndex]),
            }}
          />
        )}
      />
      {series.length > 1 && (
        <Row wraps gap={GAP}>
          {series.map(({ yKey, label, color }) => (
            <Row key={yKey} gap={6}>
              <View style={[styles.swatch, { backgroundColor: color }]} />
              <AppText variant="caption">{label}</AppText>
            </Row>
          ))}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
