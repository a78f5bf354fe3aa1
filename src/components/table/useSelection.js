import { useMemo, useRef, useState } from 'react';

/** The selection among `rows`. A record that is not among them is never part of `selectedRows`, and none is unless it `isEnabled`. */
export function useSelection(rows, isEnabled) {
  const [selectedIds, setSelectedIds] = useState(() => new Set());
  const anchorId = useRef(null);
  const selectedRows = useMemo(
    () => (isEnabled ? rows.filter(({ id }) => selectedIds.has(id)) : []),
    [rows, selectedIds, isEnabled],
  );

  function setRangeSelected(fromIndex, toIndex, isSelected) {
    const ids = new Set(selectedIds);
    rows
      .slice(Math.min(fromIndex, toIndex), Math.max(fromIndex, toIndex) + 1)
      .forEach(({ id }) => (isSelected ? ids.add(id) : ids.delete(id)));
    anchorId.current = rows[toIndex].id;
    setSelectedIds(ids);
  }

  return {
    isEnabled,
    selectedIds,
    selectedRows,
    setRangeSelected,
    selectOnly: records => setSelectedIds(new Set(records.map(({ id }) => id))),
    /** With `isRange`, the rows from the last toggled one follow the row at `index`. */
    toggleRow(index, isRange) {
      const anchorIndex = isRange
        ? rows.findIndex(({ id }) => id === anchorId.current)
        : -1;
      setRangeSelected(
        anchorIndex < 0 ? index : anchorIndex,
        index,
        !selectedIds.has(rows[index].id),
      );
    },
  };
}
