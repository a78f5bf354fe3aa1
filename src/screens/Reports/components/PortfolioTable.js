import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {
  getNextSort,
  getSortDirection,
  sortByValues,
} from '../../../components/table/columns.js';
import AppText from '../../../components/ui/AppText.js';
import Touchable from '../../../components/ui/Touchable.js';
import {
  COLORS,
  GAP,
  MIN_TARGET_SIZE,
  RADII,
  SHADOWS,
  TEXT_STYLES,
} from '../../../constants/theme.js';
import { describeRow, describeTotal } from '../utils/portfolioCells.js';
import { estimateTextWidth } from '../utils/textWidth.js';
import PortfolioValue from './PortfolioValue.js';

const NAME_WIDTH = 130;
const MIN_CELL_WIDTH = 80;
const CELL_PADDING = 8;
const SORT_MARKS = { none: '', ascending: ' ↑', descending: ' ↓' };

/** Amounts are sorted within each currency. */
function sortRows(rows, { name }, direction) {
  const sorted = sortByValues(
    rows,
    rows.map(row => row[name]),
    direction,
  );
  return name === 'arrearsCents'
    ? sortByValues(
        sorted,
        sorted.map(({ currency }) => currency),
      )
    : sorted;
}

/** Unlike RecordTable it drops no column: it scrolls sideways in a narrow window. */
export default function PortfolioTable({ rows, sort, onSort, onOpen }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const total = describeTotal(rows);
  const columns = [
    { name: 'name', label: t('portfolio.community'), width: NAME_WIDTH },
    ...total.cells.map(({ name, label, text }) => ({
      name,
      label,
      width: Math.max(
        MIN_CELL_WIDTH,
        estimateTextWidth((text || '').split('\n'), TEXT_STYLES.label) +
          CELL_PADDING,
      ),
    })),
  ];
  const cellStyles = columns.map(({ width }, index) => ({
    width: width * fontScale,
    flexGrow: index === 0 ? 4 : 1,
  }));
  const sortColumn = columns.find(
    column => getSortDirection(column, sort) !== 'none',
  );
  const sortedRows = sortColumn
    ? sortRows(rows, sortColumn, getSortDirection(sortColumn, sort))
    : rows;

  function renderRow({ title, hint, cells }, row) {
    const Heading = row ? Touchable : View;
    return (
      <View
        key={row?.projectId}
        role="row"
        style={[styles.row, styles.bodyRow, !row && styles.filledRow]}
      >
        <View role="rowheader" style={cellStyles[0]}>
          <Heading
            {...(row && { onPress: () => onOpen(row) })}
            style={styles.target}
          >
            <AppText variant="label" color={row && COLORS.action}>
              {title}
            </AppText>
            <AppText variant="caption">{hint}</AppText>
          </Heading>
        </View>
        {cells.map((cell, index) => (
          <PortfolioValue
            key={cell.name}
            role="cell"
            cell={cell}
            style={cellStyles[index + 1]}
          />
        ))}
      </View>
    );
  }

  return (
    <ScrollView
      horizontal
      style={styles.card}
      contentContainerStyle={styles.fill}
    >
      <View
        role="table"
        aria-label={t('screens.Portfolio')}
        style={styles.fill}
      >
        <View role="row" style={[styles.row, styles.filledRow]}>
          {columns.map((column, index) => (
            <View
              key={column.name}
              role="columnheader"
              aria-sort={getSortDirection(column, sort)}
              style={cellStyles[index]}
            >
              <Touchable
                aria-label={column.label}
                isRepeatable
                onPress={() => onSort(getNextSort(column, sort))}
                style={styles.target}
              >
                <AppText
                  variant="caption"
                  color={column === sortColumn && COLORS.action}
                  style={[styles.heading, index > 0 && styles.figureHeading]}
                >
                  {column.label + SORT_MARKS[getSortDirection(column, sort)]}
                </AppText>
              </Touchable>
            </View>
          ))}
        </View>
        {sortedRows.map(row => renderRow(describeRow(row), row))}
        {renderRow(total)}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: RADII.card,
    backgroundColor: COLORS.surface,
    boxShadow: SHADOWS.card,
  },
  fill: { flexGrow: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: GAP,
    paddingVertical: 6,
  },
  bodyRow: { borderTopWidth: 1, borderTopColor: COLORS.border },
  filledRow: { backgroundColor: COLORS.lightFill },
  target: { justifyContent: 'center', minHeight: MIN_TARGET_SIZE },
  heading: { fontWeight: '600' },
  figureHeading: { paddingLeft: CELL_PADDING, textAlign: 'right' },
});
