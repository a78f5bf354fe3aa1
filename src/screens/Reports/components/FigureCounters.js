import { StyleSheet, View } from 'react-native';
import Row from '../../../components/layout/Row.js';
import AppText from '../../../components/ui/AppText.js';
import Card from '../../../components/ui/Card.js';
import {
  COLORS,
  GAP,
  PAGE_PADDING,
  TEXT_STYLES,
  TONES,
} from '../../../constants/theme.js';
import { useProject } from '../../../store/context.js';
import { openFigure } from '../utils/openFigure.js';
import {
  formatFigure,
  formatPreviousFigure,
  getFigureLabel,
} from '../utils/reportText.js';
import { estimateTextWidth } from '../utils/textWidth.js';

const MIN_CONTENT_WIDTH = 104;

/** The most columns, with the largest text that fits each of `texts` on one line. At most one cell stays empty. */
function chooseLayout(texts, width) {
  const layouts = [4, 3, 2, 1]
    .filter(columnCount => (texts.length + 1) % columnCount <= 1)
    .flatMap(columnCount =>
      ['figure', 'header', 'heading', 'strong'].map(variant => ({
        columnCount,
        variant,
      })),
    );
  return (
    layouts.find(
      ({ columnCount, variant }) =>
        (width + GAP) / columnCount - GAP - 2 * PAGE_PADDING >=
        Math.max(
          MIN_CONTENT_WIDTH,
          estimateTextWidth(texts, TEXT_STYLES[variant]),
        ),
    ) ?? layouts[layouts.length - 1]
  );
}

/** A card for each of `counters`, with its figure above the previous period's. */
export default function FigureCounters({ counters, reports, width }) {
  const project = useProject();
  const texts = counters.map(counter =>
    formatFigure(counter, reports[counter.report].total, project),
  );
  const { columnCount, variant } = chooseLayout(texts, width);

  function renderCounter(index) {
    const counter = counters[index];
    const report = reports[counter.report];
    const isWarning = counter.isWarning && report.total[counter.figure] > 0;
    return (
      <Card onPress={() => openFigure(counter, report)} style={styles.card}>
        <AppText variant="overline">{getFigureLabel(counter)}</AppText>
        <View style={styles.values}>
          <AppText
            variant={variant}
            color={isWarning ? TONES.red.text : COLORS.title}
          >
            {texts[index]}
          </AppText>
          <AppText variant="caption">
            {formatPreviousFigure(counter, report, project)}
          </AppText>
        </View>
      </Card>
    );
  }

  return Array.from(
    { length: Math.ceil(counters.length / columnCount) },
    (_row, rowIndex) => (
      <Row key={rowIndex} gap={GAP}>
        {Array.from({ length: columnCount }, (_cell, columnIndex) => {
          const index = rowIndex * columnCount + columnIndex;
          return (
            <View key={index} style={styles.cell}>
              {index < counters.length && renderCounter(index)}
            </View>
          );
        })}
      </Row>
    ),
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, alignSelf: 'stretch' },
  card: { flexGrow: 1 },
  values: { gap: 2, marginTop: 'auto' },
});
