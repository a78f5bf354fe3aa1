import { isBlankCell } from './cells.js';
import { parseColumn, readFixedValue } from './columnValues.js';
import { formatColumnLetters } from './headers.js';
import {
  describeLayout,
  listColumnErrors,
  quoteCell,
  quoteRow,
} from './layout.js';
import { createSummaryDetector } from './summaryRows.js';
import { findTable } from './table.js';

const DITTO_PATTERN = /^\s*(?:["〃“”]|''|ditto|-do-|同上)\s*$/i;

/** Returns `table` with each ditto mark replaced by the cell above it. */
function resolveDittoMarks(table) {
  const isDitto = cell => typeof cell === 'string' && DITTO_PATTERN.test(cell);
  let upperCells = [];
  const rows = table.rows.map(row => {
    upperCells = row.cells.some(isDitto)
      ? row.cells.map((cell, index) =>
          isDitto(cell) ? upperCells[index] : cell,
        )
      : row.cells;
    return upperCells === row.cells ? row : { ...row, cells: upperCells };
  });
  return { ...table, rows };
}

/**
 * Returns the table's rows without help text beside it and repeated titles or headers.
 * Totals and notes get a `summaryKind`.
 */
function selectRows(table) {
  const columnIndexes = [...table.indexes.values()];
  const getSummaryKind = createSummaryDetector(table);
  const isCopy = (cells, leadingRow) =>
    columnIndexes.every(
      index => (cells[index] || '') === (leadingRow.cells[index] || ''),
    );
  return table.rows.flatMap((row, rowIndex) => {
    const { cells, summaryKind = getSummaryKind(rowIndex) } = row;
    const isInTable = columnIndexes.some(index => !isBlankCell(cells[index]));
    if (
      isInTable &&
      table.leadingRows.some(leadingRow => isCopy(cells, leadingRow))
    ) {
      return [];
    }
    if (summaryKind === 'unclear') {
      return { ...row, isUnclear: true };
    }
    if (summaryKind) {
      return { ...row, summaryKind };
    }
    return isInTable ? row : [];
  });
}

/** Returns the `values` of the fields in `options.fixedValues`, and the `errors` of invalid ones. */
function parseFixedValues({ columns, headerRow }, options) {
  const fixed = { values: {}, errors: [] };
  for (const column of columns) {
    const { field } = column;
    const text = options.fixedValues?.[field];
    const { value, ...rejection } = text
      ? readFixedValue(column, text, options)
      : {};
    if (rejection.code) {
      fixed.errors.push({
        rowNumber: headerRow.rowNumber,
        field,
        columnName: field,
        text: quoteCell(text),
        ...rejection,
      });
    } else if (text) {
      fixed.values[field] = value;
    }
  }
  return fixed;
}

function parseRows(table, fixedValues, options) {
  const { columns, headers, indexes, rows, finishRow = row => row } = table;
  const width = table.headerRow.cells.length;
  function listRowErrors(cells, isUnclear) {
    if (isUnclear) {
      const index = cells.findIndex(cell => !isBlankCell(cell));
      const text = quoteCell(cells[index]);
      return [{ columnName: headers[index], text, code: 'row_unclear' }];
    }
    // An unquoted delimiter, as in `1,200.00`, pushes a line's last value past the header.
    return isBlankCell(cells[width])
      ? []
      : [{ columnName: formatColumnLetters(width), code: 'row_too_wide' }];
  }
  const parsedRows = rows.map(
    ({ rowNumber, cells, summaryKind, isUnclear }) => ({
      rowNumber,
      values: { ...fixedValues },
      errors: listRowErrors(cells, isUnclear),
      ...(summaryKind && { isSummary: true, skipReason: summaryKind }),
    }),
  );
  const unknownValues = columns
    .filter(({ field }) => indexes.has(field))
    .flatMap(column => parseColumn(column, table, parsedRows, options));
  const labelSkippedRow = (row, rowIndex) =>
    row.skipReason ? { label: quoteRow(rows[rowIndex], headers), ...row } : row;
  return {
    unknownValues,
    rows: parsedRows.flatMap((parsedRow, rowIndex) =>
      [parsedRow.skipReason ? parsedRow : finishRow(parsedRow)]
        .flat()
        .map(row => labelSkippedRow(row, rowIndex)),
    ),
  };
}

/**
 * Parses the table of `importer` in `sheets`, given `project` and the request's options. Returns
 * `{ layout, columnErrors, rows }`. A row is `{ rowNumber, values, errors }`, where `values` lacks the
 * fields of absent columns. It may have `spellings`, the texts that parsing changed, and a
 * `skipReason` with a `label`.
 */
export function parseSheets(importer, sheets, requestOptions) {
  const { adaptTable = table => table } = importer;
  const table = adaptTable(
    resolveDittoMarks(findTable(importer, sheets, requestOptions)),
    requestOptions,
  );
  const { options = requestOptions } = table;
  const fixed = parseFixedValues(table, options);
  const columnErrors = [
    ...listColumnErrors(table, options),
    ...(table.errors ?? []),
    ...fixed.errors,
  ];
  const { rows = [], unknownValues = [] } =
    columnErrors.length > 0
      ? {}
      : parseRows({ ...table, rows: selectRows(table) }, fixed.values, options);
  return {
    layout: { ...describeLayout(importer.columns, table), unknownValues },
    columnErrors,
    rows,
  };
}
