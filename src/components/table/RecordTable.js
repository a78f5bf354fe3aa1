import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SHADOWS } from '../../constants/theme.js';
import LoadState from '../layout/LoadState.js';
import { getSortDirection, sortByValues } from './columns.js';
import HistoryNote from './HistoryNote.js';
import SelectionBar from './SelectionBar.js';
import TableGrid from './TableGrid.js';
import { useSelection } from './useSelection.js';

/**
 * A virtualized, sortable table of `data` with multiple selection.
 *
 * - `columns` (memoized) are `{ name, label, width, grow, priority, isNumeric }` with these
 *   functions of a record: `getText` or `render`, `getHint`, and `getSortValue`, which
 *   defaults to `getText`. The first column's text names the row.
 * - `bulkActions` are SelectionBar's, and `history` comes from useListHistory or useHistoryPages.
 * - `formatTotal(rows)` is the text that ends the table, for the selected rows or else for all.
 *   Without it or `bulkActions`, rows cannot be selected.
 * - `onOpen(record)` opens a row. `openId` is the one shown beside the table until `onClose`.
 */
export default function RecordTable({
  data,
  history,
  empty,
  bulkActions,
  formatTotal,
  ...gridProps
}) {
  const { columns, sort } = gridProps;
  const sortRows = history?.sortRows;
  const rows = useMemo(() => {
    if (sortRows) {
      return sortRows(data);
    }
    const column = columns.find(
      candidate => getSortDirection(candidate, sort) !== 'none',
    );
    return column
      ? sortByValues(
          data,
          data.map(column.getSortValue ?? column.getText),
          getSortDirection(column, sort),
        )
      : data;
  }, [data, columns, sort, sortRows]);
  const isInServerOrder = rows === data || history?.isSortedByServer;
  const selection = useSelection(
    rows,
    Boolean(formatTotal || bulkActions?.some(Boolean)),
  );
  return (
    <View style={styles.table}>
      {rows.length > 0 ? (
        <TableGrid
          {...gridProps}
          rows={rows}
          selection={selection}
          // Only in the server's order do older records belong at the end.
          onEndReached={
            isInServerOrder && history?.hasMore ? history.loadMore : undefined
          }
        />
      ) : (
        <View style={styles.empty}>
          {history?.isLoading ? <LoadState /> : empty}
        </View>
      )}
      {history && (
        <HistoryNote
          key={sort}
          history={history}
          needsAllPages={!isInServerOrder}
        />
      )}
      <SelectionBar
        rowCount={rows.length}
        total={
          rows.length > 0 &&
          formatTotal?.(
            selection.selectedRows.length > 0 ? selection.selectedRows : rows,
          )
        }
        selection={selection}
        actions={bulkActions}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Its children round their own corners: a rounded clip would mask every scrolled frame.
  table: {
    flex: 1,
    borderRadius: RADII.card,
    backgroundColor: COLORS.surface,
    boxShadow: SHADOWS.card,
  },
  empty: { flex: 1, justifyContent: 'center' },
});
