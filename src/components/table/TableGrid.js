import { useIsFocused } from '@react-navigation/native';
import {
  startTransition,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { COLORS } from '../../constants/theme.js';
import { fitColumns } from './columns.js';
import TableHeader from './TableHeader.js';
import TableRow from './TableRow.js';
import { useRecycledRows } from './useRecycledRows.js';

const ROW_HEIGHT = 52;
const OVERSCAN_ROW_COUNT = 4;
// Rows are replaced in pairs, which halves the number of renders and paints.
const STEP_ROW_COUNT = 2;

/**
 * RecordTable's heading and rows. Only the rows in view are rendered,
 * and the cursor's row, which is the grid's Tab stop and keeps the keyboard focus.
 */
export default function TableGrid({
  label,
  columns,
  rows,
  selection,
  openId,
  onOpen,
  onClose,
  onEndReached,
  ...headerProps
}) {
  const { fontScale, ...windowSize } = useWindowDimensions();
  const isScreenFocused = useIsFocused();
  const scrollView = useRef(null);
  const cursorRow = useRef(null);
  const requestedIndex = useRef(0);
  const [{ width, height }, setSize] = useState(windowSize);
  const [contentWidth, setContentWidth] = useState(width);
  const [topIndex, setTopIndex] = useState(0);
  const [cursor, setCursor] = useState(null);

  const rowHeight = Math.round(ROW_HEIGHT * fontScale);
  const pageSize = Math.ceil(height / rowHeight);
  const visibleColumns = useMemo(
    () => fitColumns(columns, width),
    [columns, width],
  );
  const cursorIndex = useMemo(
    () =>
      Math.max(
        0,
        rows.findIndex(({ id }) => id === cursor?.id),
      ),
    [rows, cursor],
  );
  const clampIndex = index => Math.max(0, Math.min(index, rows.length - 1));
  const firstIndex = Math.max(0, topIndex - OVERSCAN_ROW_COUNT);
  const { slots, reportScroll } = useRecycledRows(rows, [
    ...Array.from(
      { length: pageSize + 2 * OVERSCAN_ROW_COUNT },
      (_value, offset) => clampIndex(firstIndex + offset),
    ),
    cursorIndex,
  ]);
  const selectedCount = selection.selectedRows.length;

  useEffect(() => {
    if (cursor && isScreenFocused) {
      cursorRow.current.focus({ preventScroll: true });
      // Only a browser moves the cursor by keyboard, and only its views have this method.
      cursorRow.current.scrollIntoView?.({ block: 'nearest' });
    }
  }, [cursor, isScreenFocused, openId]);

  // A record that is opened from elsewhere may lie far down its list.
  const openIndex = useMemo(
    () => (openId ? rows.findIndex(({ id }) => id === openId) : -1),
    [rows, openId],
  );
  const revealOpenRow = useEffectEvent(() => {
    if (
      cursor?.id !== openId &&
      (openIndex < topIndex || openIndex >= topIndex + pageSize - 1)
    ) {
      scrollView.current.scrollTo({
        y: (openIndex - Math.floor(pageSize / 3)) * rowHeight,
        animated: false,
      });
    }
  });
  const isOpenRowListed = openIndex >= 0;
  useEffect(() => {
    if (isOpenRowListed) {
      revealOpenRow();
    }
  }, [openId, isOpenRowListed, height]);

  function handleScroll({ nativeEvent: { contentOffset } }) {
    const index =
      Math.round(contentOffset.y / rowHeight / STEP_ROW_COUNT) * STEP_ROW_COUNT;
    if (index !== requestedIndex.current) {
      requestedIndex.current = index;
      // A transition renders in slices, between which frames are drawn.
      startTransition(() => {
        setTopIndex(index);
        reportScroll();
      });
    }
    if (index + pageSize + OVERSCAN_ROW_COUNT >= rows.length) {
      onEndReached?.();
    }
  }

  function moveCursor(fromIndex, toIndex, extendsSelection) {
    setCursor({ id: rows[toIndex].id });
    if (extendsSelection) {
      selection.setRangeSelected(fromIndex, toIndex, true);
    }
  }

  function handleKeyDown(event, index) {
    const { key, shiftKey, ctrlKey, metaKey } = event;
    const step = {
      ArrowUp: -1,
      ArrowDown: 1,
      PageUp: 1 - pageSize,
      PageDown: pageSize - 1,
      Home: -rows.length,
      End: rows.length,
    }[key];
    if (step) {
      moveCursor(index, clampIndex(index + step), shiftKey);
    } else if (key === ' ') {
      selection.toggleRow(index, shiftKey);
    } else if (key.toLowerCase() === 'a' && (ctrlKey || metaKey)) {
      selection.selectOnly(rows);
    } else if (key === 'Escape' && selectedCount > 0) {
      selection.selectOnly([]);
    } else if (key === 'Escape' && openId) {
      onClose();
    } else {
      return;
    }
    event.preventDefault();
  }

  function renderRow({ key, index }) {
    const record = rows[index];
    return (
      <TableRow
        key={key}
        ref={index === cursorIndex ? cursorRow : undefined}
        columns={visibleColumns}
        record={record}
        index={index}
        height={rowHeight}
        isSelected={
          selection.isEnabled ? selection.selectedIds.has(record.id) : undefined
        }
        isOpen={record.id === openId}
        tabIndex={index === cursorIndex ? 0 : -1}
        onKeyDown={event => handleKeyDown(event, index)}
        onPress={({ shiftKey, ctrlKey, metaKey }) => {
          setCursor({ id: record.id });
          if (shiftKey || ctrlKey || metaKey) {
            selection.toggleRow(index, shiftKey);
          } else {
            onOpen(record);
          }
        }}
        onToggle={({ shiftKey }) => {
          setCursor({ id: record.id });
          selection.toggleRow(index, shiftKey);
        }}
      />
    );
  }

  return (
    <View
      role="grid"
      aria-label={label}
      aria-multiselectable={selection.isEnabled}
      aria-rowcount={rows.length + 1}
      style={styles.grid}
    >
      <TableHeader
        {...headerProps}
        columns={visibleColumns}
        isSelectable={selection.isEnabled}
        scrollbarWidth={Math.max(0, width - contentWidth)}
        checked={
          selectedCount === rows.length || (selectedCount > 0 && 'mixed')
        }
        onToggleAll={() =>
          selection.selectOnly(selectedCount === rows.length ? [] : rows)
        }
        onSort={sort => {
          headerProps.onSort(sort);
          setCursor(null);
          scrollView.current.scrollTo({ y: 0, animated: false });
        }}
      />
      <ScrollView
        ref={scrollView}
        role="rowgroup"
        contentContainerStyle={[
          styles.rows,
          { height: rows.length * rowHeight },
        ]}
        scrollEventThrottle={1}
        onScroll={handleScroll}
        // A covered screen has a layout size of zero.
        onLayout={({ nativeEvent: { layout } }) =>
          layout.width > 0 && setSize(layout)
        }
        onContentSizeChange={newWidth =>
          newWidth > 0 && setContentWidth(newWidth)
        }
      >
        {slots.map(renderRow)}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  // On an opaque background, a browser draws all rows into one layer.
  rows: { backgroundColor: COLORS.surface },
});
