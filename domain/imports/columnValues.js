import { foldText } from '../core/text.js';
import {
  formatCell,
  isBlankCell,
  isPlaceholder,
  MAX_CELL_LENGTH,
} from './cells.js';
import { quoteCell } from './layout.js';
import { SKIPPED_VALUE } from './rules.js';

// How a ledger writes zero. Excel's accounting format gives `$ -`.
const DASH_PATTERN = /^(?:\p{Sc}? ?[-–—/]+ ?\p{Sc}?|nil)$/iu;
const MAX_UNKNOWN_VALUE_COUNT = 100;

/** An empty cell is an error only where the row cannot be matched without it. */
const readEmptyCell = ({ isRequired, isKey, isIdentifier }) =>
  isRequired && (isKey || isIdentifier)
    ? { code: 'required' }
    : { value: null };

function readCell(column, parseCell, cell) {
  const { schema, dashValue } = column;
  if (cell?.length > MAX_CELL_LENGTH) {
    return { code: 'too_long', details: { max: MAX_CELL_LENGTH } };
  }
  if (dashValue !== undefined && DASH_PATTERN.test(formatCell(cell))) {
    return { value: dashValue };
  }
  if (isBlankCell(cell) || isPlaceholder(cell)) {
    return readEmptyCell(column);
  }
  const result = parseCell(cell);
  if (result.code || !schema) {
    return result;
  }
  try {
    return {
      value: schema.validateSync(result.value, { disableStackTrace: true }),
    };
  } catch ({ errors: [{ code, ...details }] }) {
    return { code, details };
  }
}

/** Reads the `text` that the manager has given for every row of `column`. */
export const readFixedValue = (column, text, options) =>
  readCell(
    { ...column, isRequired: true, isKey: true },
    column.createParser({ ...options, header: '', cells: [text] }),
    text,
  );

/**
 * Applies `valueMapping`, the manager's meaning by text, to the `results` by cell that are unknown
 * terms. Returns `{ field, text, value }` for each distinct text, without `value` if it has none.
 */
function mapUnknownValues(column, parseCell, results, valueMapping = {}) {
  const meanings = new Map(
    Object.entries(valueMapping).map(([text, value]) => [
      foldText(text),
      value,
    ]),
  );
  const unknownValues = new Map();
  for (const [cell, { code }] of results) {
    const text = code === column.choices.code && quoteCell(cell);
    if (text) {
      const key = foldText(text);
      const value = meanings.get(key);
      if (!unknownValues.has(key)) {
        unknownValues.set(key, { field: column.field, text, value });
      }
      let result = results.get(cell);
      if (value !== undefined) {
        result =
          value === SKIPPED_VALUE
            ? { isSkipped: true }
            : readCell(column, parseCell, value);
      }
      results.set(cell, { ...result, unknownValue: unknownValues.get(key) });
    }
  }
  return [...unknownValues.values()];
}

/**
 * Adds the column's value, or its error, to each of `parsedRows`. Equal cells are parsed once.
 * Returns its unknown terms, each with its `rowCount`.
 */
export function parseColumn(column, table, parsedRows, options) {
  const { field, choices } = column;
  const index = table.indexes.get(field);
  const header = table.headers[index];
  const cells = [...new Set(table.rows.map(row => row.cells[index]))];
  const parseCell = column.createParser({ ...options, header, cells });
  const results = new Map(
    cells.map(cell => [cell, readCell(column, parseCell, cell)]),
  );
  const unknownValues = choices
    ? mapUnknownValues(
        column,
        parseCell,
        results,
        options.valueMapping?.[field],
      )
    : [];
  table.rows.forEach((row, rowIndex) => {
    const cell = row.cells[index];
    const shownCell = row.shownCells?.[index];
    const parsedRow = parsedRows[rowIndex];
    const isShared = column.isAdditive && row.mergedIndexes?.includes(index);
    const {
      value,
      code = isShared && value && 'amount_merged',
      details,
      unknownValue,
      isSkipped,
    } = results.get(cell).code === 'amount_too_precise' &&
    shownCell !== undefined
      ? readCell(column, parseCell, shownCell)
      : results.get(cell);
    if (unknownValue && !parsedRow.isSummary) {
      unknownValue.rowCount = (unknownValue.rowCount ?? 0) + 1;
    }
    if (isSkipped) {
      parsedRow.skipReason ??= 'chosen';
    } else if (code) {
      const text = quoteCell(cell);
      parsedRow.errors.push({ field, columnName: header, code, details, text });
    } else {
      parsedRow.values[field] = value;
    }
    if (
      typeof cell === 'string' &&
      cell !== value &&
      cell &&
      cell.length <= MAX_CELL_LENGTH
    ) {
      parsedRow.spellings = { ...parsedRow.spellings, [field]: cell };
    }
  });
  return unknownValues
    .filter(({ rowCount }) => rowCount)
    .slice(0, MAX_UNKNOWN_VALUE_COUNT);
}
