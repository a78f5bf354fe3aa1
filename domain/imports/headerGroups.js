// A header of two rows, in which a group such as `Amount` spans `Billed`, `Paid` and `Balance`.
import { formatCell, isFigure } from './cells.js';
import { matchColumns, MAX_COLUMN_COUNT } from './headers.js';

const BARE_AMOUNT_PATTERN = /^(?:amount|金额)$/i;
const BILLED_PATTERN = /^(?:due|billed|charged?|应[收缴交](?:金额)?)$/i;

const listTexts = ({ cells }) =>
  Array.from(cells.slice(0, MAX_COLUMN_COUNT), formatCell);

function nameGroupedColumn(columns, group, text, isRepeated) {
  const isBilled = BILLED_PATTERN.test(text);
  if (BARE_AMOUNT_PATTERN.test(text) || (isBilled && isRepeated)) {
    return group;
  }
  const name = `${group} ${text}`;
  return isRepeated || (!isBilled && matchColumns(columns, [name], {}).size > 0)
    ? name
    : text;
}

/** Returns the cells of the one header that `upperRow` and `lowerRow` form, or null if they form none. */
export function joinHeaderRows(columns, upperRow, lowerRow) {
  if (!upperRow || !lowerRow || lowerRow.cells.some(isFigure)) {
    return null;
  }
  const [upper, lower] = [upperRow, lowerRow].map(listTexts);
  const groups = [];
  lower.forEach((text, index) => {
    if (text && upper[index] && !upper[index + 1] && lower[index + 1]) {
      groups[index] = upper[index];
    } else if (text && !upper[index]) {
      groups[index] = groups[index - 1];
    }
  });
  const plainIndexes = [...upper.keys()].filter(
    index => upper[index] && !groups[index],
  );
  if (
    !groups.some(Boolean) ||
    plainIndexes.length === 0 ||
    plainIndexes.some(index => lower[index] && lower[index] !== upper[index])
  ) {
    return null;
  }
  const length = Math.max(upper.length, lower.length);
  return Array.from({ length }, (_value, index) =>
    groups[index]
      ? nameGroupedColumn(
          columns,
          groups[index],
          lower[index],
          lower.indexOf(lower[index]) !== lower.lastIndexOf(lower[index]),
        )
      : upper[index] || lower[index] || null,
  );
}
