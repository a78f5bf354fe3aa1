import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { MIN_TARGET_SIZE } from '../../constants/theme.js';
import { fitColumns } from './columns.js';
import TableHeader from './TableHeader.js';
import TableRow from './TableRow.js';

const ROW_HEIGHT = 52;
const OVERSCAN_ROW_COUNT = 8;
const STICKY_INDICES = [0];
// Keeps a row that is scrolled into view below the sticky heading.
const GRID_STYLE = { scrollPaddingTop: MIN_TARGET_SIZE };

/**
 * RecordTable's heading and rows. Only the rows in view are rendered, in their order,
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
  const [{ width, height }, setSize] = useState(windowSize);
  const [topIndex, setTopIndex] = useState(0);
  const [cursor, setCursor] = useState(null);

  const rowHeight = Math.round(ROW_HEIGHT * fontScale);
  const pageSize = Math.ceil((height - MIN_TARGET_SIZE) / rowHeight);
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
  const indices = new Set(
    Array.from(
      { length: pageSize + 2 * OVERSCAN_ROW_COUNT },
      (_value, offset) => clampIndex(topIndex - OVERSCAN_ROW_COUNT + offset),
    )
      .concat(cursorIndex)
      .sort((first, second) => first - second),
  );
  const selectedCount = selection.selectedRows.length;

  useEffect(() => {
    if (cursor && isScreenFocused) {
      cursorRow.current.focus({ preventScroll: true });
      // Only a browser moves the cursor by keyboard, and only its views have this method.
      cursorRow.current.scrollIntoView?.({ block: 'nearest' });
    }
  }, [cursor, isScreenFocused, openId]);

  function handleScroll({ nativeEvent: { contentOffset } }) {
    const index = Math.floor(contentOffset.y / rowHeight);
    setTopIndex(index);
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

  function renderRow(index) {
    const record = rows[index];
    return (
      <TableRow
        key={record.id}
        ref={index === cursorIndex ? cursorRow : undefined}
        columns={visibleColumns}
        record={record}
        index={index}
        height={rowHeight}
        isSelected={selection.selectedIds.has(record.id)}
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
    <ScrollView
      ref={scrollView}
      role="grid"
      style={GRID_STYLE}
      aria-label={label}
      aria-multiselectable
      aria-rowcount={rows.length + 1}
      stickyHeaderIndices={STICKY_INDICES}
      scrollEventThrottle={16}
      onScroll={handleScroll}
      // A screen under another one measures zero.
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setSize(layout)
      }
    >
      <TableHeader
        {...headerProps}
        columns={visibleColumns}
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
      <View style={{ height: rows.length * rowHeight }}>
        {[...indices].map(renderRow)}
      </View>
    </ScrollView>
  );
}
