import { StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE } from '../../constants/theme.js';

const SCROLLBAR_WIDTH = 16;
const MIN_COLUMN_COUNT = 2;
const collator = new Intl.Collator(['zh', 'en'], { numeric: true });

const isEmpty = value => (value ?? '') === '';

/** The `aria-sort` of `column`. `sort` is a column's name, after "-" for descending order. */
export function getSortDirection({ name }, sort) {
  if (sort === name) {
    return 'ascending';
  }
  return sort === `-${name}` ? 'descending' : 'none';
}

/** The sort after a click on the heading of `column`: ascending, descending, then the list's own order. */
export const getNextSort = (column, sort) =>
  ({ none: column.name, ascending: `-${column.name}` })[
    getSortDirection(column, sort)
  ];

/** Sorts `records` by their entries in `values`. Empty values come last, and ties keep their order. */
export function sortByValues(records, values, direction) {
  const sign = direction === 'descending' ? -1 : 1;
  function compareValues(first, second) {
    if (isEmpty(first) || isEmpty(second)) {
      return isEmpty(first) - isEmpty(second);
    }
    return (
      sign *
      (typeof first === 'number'
        ? first - second
        : collator.compare(first, second))
    );
  }
  return records
    .map((_record, index) => index)
    .sort((first, second) => compareValues(values[first], values[second]))
    .map(index => records[index]);
}

/** The columns that fit in `tableWidth`. The lowest `priority` is dropped first, and among equals the last. */
export function fitColumns(columns, tableWidth) {
  let remainingWidth = tableWidth - MIN_TARGET_SIZE - SCROLLBAR_WIDTH;
  const visibleColumns = [...columns]
    .sort((first, second) => (second.priority ?? 0) - (first.priority ?? 0))
    .filter(({ width }, index) => {
      remainingWidth -= width;
      return index < MIN_COLUMN_COUNT || remainingWidth >= 0;
    });
  return columns.filter(column => visibleColumns.includes(column));
}

export const getCellStyle = ({ width, grow = 1, isNumeric }) => [
  styles.cell,
  isNumeric && styles.numericCell,
  { flexBasis: width, flexGrow: grow },
];

const styles = StyleSheet.create({
  cell: {
    flexShrink: 1,
    justifyContent: 'center',
    alignItems: 'flex-start',
    paddingHorizontal: 8,
  },
  numericCell: { alignItems: 'flex-end' },
});
