import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/ui/AppText.js';
import Button from '../../../components/ui/Button.js';
import ProgressBar from '../../../components/ui/ProgressBar.js';
import Touchable from '../../../components/ui/Touchable.js';
import {
  COLORS,
  MIN_TARGET_SIZE,
  TEXT_STYLES,
} from '../../../constants/theme.js';
import { useProject } from '../../../store/context.js';
import { listBarFractions } from '../utils/panelRows.js';
import { formatFigure, getFigureLabel } from '../utils/reportText.js';
import { estimateTextWidth } from '../utils/textWidth.js';

const COLLAPSED_ROW_COUNT = 8;
const MIN_LABEL_WIDTH = 120;
const MIN_CELL_WIDTH = 62;
const EXTRA_CELL_WIDTH = 20;
const CELL_PADDING = 4;

/**
 * A row for each group and a button for each figure. Where `width` is short, labels go
 * above. Where even the columns exceed it, each figure takes a line with its own label.
 */
export default function FigureTable({ panel, rows, width, onSelect }) {
  const { t } = useTranslation();
  const project = useProject();
  const [isExpanded, setIsExpanded] = useState(false);
  const fractions = listBarFractions(panel, rows);
  const columns = panel.figures.map(figure => {
    const selection = { report: panel.report, figure };
    const texts = rows.map(row => formatFigure(selection, row, project));
    return {
      figure,
      texts,
      label: getFigureLabel(selection),
      flex: Math.max(
        MIN_CELL_WIDTH,
        estimateTextWidth(texts, TEXT_STYLES.label) + CELL_PADDING,
      ),
    };
  });
  const cellsWidth = columns.reduce((sum, { flex }) => sum + flex, 0);
  const isStacked = width - cellsWidth < MIN_LABEL_WIDTH;
  const hasColumns = cellsWidth <= width;
  const inlineCellsWidth = Math.min(
    cellsWidth + columns.length * EXTRA_CELL_WIDTH,
    width - MIN_LABEL_WIDTH,
  );
  const cellsStyle = [
    styles.cells,
    !isStacked && { width: `${(100 * inlineCellsWidth) / width}%` },
  ];
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <View>
      {hasColumns && (
        <View aria-hidden style={[cellsStyle, styles.header]}>
          {columns.map(({ figure, label, flex }) => (
            <AppText
              key={figure}
              variant="caption"
              style={[styles.cellText, styles.headerText, { flex }]}
            >
              {label}
            </AppText>
          ))}
        </View>
      )}
      {visibleRows.map((row, index) => (
        <View
          key={row.key}
          style={[styles.row, !isStacked && styles.inlineRow]}
        >
          <View style={isStacked ? styles.stackedLabel : styles.inlineLabel}>
            <AppText variant="label">{row.label}</AppText>
            {row.hint && <AppText variant="caption">{row.hint}</AppText>}
            <ProgressBar
              fraction={fractions[index]}
              color={COLORS.brandLight}
              trackColor={COLORS.fill}
            />
          </View>
          <View style={hasColumns && cellsStyle}>
            {columns.map(({ figure, label, texts, flex }) => (
              <Touchable
                key={figure}
                aria-label={`${row.label}, ${label}: ${texts[index]}`}
                onPress={() => onSelect(figure, row)}
                style={[
                  styles.cell,
                  hasColumns ? { flex } : styles.labeledCell,
                ]}
              >
                {!hasColumns && <AppText variant="detail">{label}</AppText>}
                <AppText
                  variant="label"
                  color={row[figure] ? COLORS.action : COLORS.caption}
                  style={styles.cellText}
                >
                  {texts[index]}
                </AppText>
              </Touchable>
            ))}
          </View>
        </View>
      ))}
      {visibleRows.length < rows.length && (
        <Button
          variant="link"
          label={t('common.showMore')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignSelf: 'flex-end', alignItems: 'flex-end', paddingBottom: 6 },
  headerText: { paddingLeft: CELL_PADDING },
  row: { borderTopWidth: 1, borderTopColor: COLORS.fill },
  inlineRow: { flexDirection: 'row', alignItems: 'center' },
  inlineLabel: { flex: 1, gap: 4, paddingVertical: 10 },
  stackedLabel: { gap: 4, paddingTop: 10 },
  cells: { flexDirection: 'row', width: '100%' },
  cell: {
    paddingLeft: CELL_PADDING,
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
  },
  labeledCell: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  cellText: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});
