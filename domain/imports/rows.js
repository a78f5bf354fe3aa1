import {
  formatCell,
  hasNationalId,
  isBlankCell,
  isPlaceholder,
  toWordKey,
} from './cells.js';
import { findTable, formatColumnLetters } from './table.js';

const TOTAL_PATTERN = /^(?:(?:grand|sub)?totals?|sum|合计|总计|小计)$/;
const NATIONAL_ID_HEADER_PATTERN =
  /身份证|证件号|护照|nationalid|idcard|identity|passport|socialsecurity|^ssn$/;
const MAX_SHOWN_LENGTH = 60;
// Longer than any field. It bounds the work on one cell.
const MAX_CELL_LENGTH = 1000;
const MAX_SAMPLED_ROW_COUNT = 50;

const isNationalIdHeader = header =>
  NATIONAL_ID_HEADER_PATTERN.test(toWordKey(header));

/** The start of a cell's text for the preview, or null if it holds a national id. */
function quoteCell(cell) {
  const text = formatCell(
    typeof cell === 'string' ? cell.slice(0, MAX_CELL_LENGTH) : cell,
  );
  return hasNationalId(text) ? null : text.slice(0, MAX_SHOWN_LENGTH);
}

function listColumnErrors(
  columns,
  { headerRow, headers, indexes },
  columnMapping,
) {
  return columns.flatMap(({ field, isKey }) => {
    const error = { rowNumber: headerRow.rowNumber, field };
    const header = headers[indexes.get(field)];
    if (header) {
      return isNationalIdHeader(header)
        ? { ...error, columnName: header, code: 'national_id' }
        : [];
    }
    return isKey || columnMapping[field]
      ? {
          ...error,
          columnName: columnMapping[field] || field,
          code: 'column_missing',
        }
      : [];
  });
}

/** Leaves out rows that hold only help text beside the table, a repeated title or header, or a total. */
function selectDataRows({ rows, leadingRows, indexes }, requiredIndexes) {
  const columnIndexes = [...indexes.values()];
  const isCopy = (cells, leadingRow) =>
    columnIndexes.every(
      index => (cells[index] || '') === (leadingRow.cells[index] || ''),
    );
  const isTotalLabel = cell =>
    typeof cell === 'string' &&
    cell.length < 20 &&
    TOTAL_PATTERN.test(toWordKey(cell));
  const isTotal = cells =>
    (requiredIndexes.length === 1 ||
      requiredIndexes.some(index => isBlankCell(cells[index]))) &&
    isTotalLabel(cells.find(cell => !isBlankCell(cell)));
  return rows.filter(
    ({ cells }) =>
      columnIndexes.some(index => !isBlankCell(cells[index])) &&
      !leadingRows.some(leadingRow => isCopy(cells, leadingRow)) &&
      !isTotal(cells),
  );
}

function readCell({ schema, isRequired }, parseCell, cell) {
  if (cell?.length > MAX_CELL_LENGTH) {
    return { code: 'too_long', details: { max: MAX_CELL_LENGTH } };
  }
  if (isBlankCell(cell) || isPlaceholder(cell)) {
    return isRequired ? { code: 'required' } : { value: null };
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

/** Adds the column's value, or its error, to each of `parsedRows`. Equal cells are parsed once. */
function parseColumn(column, { index, header }, rows, parsedRows, options) {
  const { field } = column;
  const cells = [...new Set(rows.map(row => row.cells[index]))];
  const parseCell = column.createParser({ ...options, header, cells });
  const results = new Map(
    cells.map(cell => [cell, readCell(column, parseCell, cell)]),
  );
  rows.forEach((row, rowIndex) => {
    const cell = row.cells[index];
    const parsedRow = parsedRows[rowIndex];
    const { value, code, details } = results.get(cell);
    if (code) {
      parsedRow.errors.push({ field, code, details, text: quoteCell(cell) });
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
}

function parseRows(columns, table, options) {
  const { headers, headerRow, indexes } = table;
  const requiredIndexes = columns
    .filter(({ field, isRequired }) => isRequired && indexes.has(field))
    .map(({ field }) => indexes.get(field));
  const rows = selectDataRows(table, requiredIndexes);
  const width = headerRow.cells.length;
  const parsedRows = rows.map(({ rowNumber, cells }) => ({
    rowNumber,
    values: {},
    // An unquoted delimiter, as in `1,200.00`, pushes a line's last value past the header.
    errors: isBlankCell(cells[width])
      ? []
      : [{ columnName: formatColumnLetters(width), code: 'row_too_wide' }],
  }));
  for (const column of columns.filter(({ field }) => indexes.has(field))) {
    const index = indexes.get(column.field);
    parseColumn(
      column,
      { index, header: headers[index] },
      rows,
      parsedRows,
      options,
    );
  }
  return parsedRows;
}

/** What the manager needs to check and correct the match of columns. */
function describeLayout(columns, { sheet, headerRow, headers, indexes, rows }) {
  const sampledRows = rows.slice(0, MAX_SAMPLED_ROW_COUNT);
  return {
    sheetName: sheet.name,
    headerRowNumber: headerRow.rowNumber,
    headers: headers.flatMap((name, index) => {
      const cell = sampledRows.find(({ cells }) => !isBlankCell(cells[index]))
        ?.cells[index];
      return isBlankCell(cell) && isBlankCell(headerRow.cells[index])
        ? []
        : { name, sample: isNationalIdHeader(name) ? null : quoteCell(cell) };
    }),
    fields: columns.map(({ field, isRequired }) => ({
      field,
      isRequired,
      header: headers[indexes.get(field)] ?? null,
    })),
  };
}

/**
 * Parses the table of `importer` in `sheets`, given `{ project, columnMapping, dateOrder }`.
 * Returns `{ layout, columnErrors, rows }`. A row is `{ rowNumber, values, errors, spellings? }`:
 * `values` lacks the fields of absent columns, and `spellings` holds texts that parsing changed.
 */
export function parseSheets(
  { columns },
  sheets,
  { columnMapping = {}, ...options },
) {
  const table = findTable(columns, sheets, columnMapping);
  const columnErrors = listColumnErrors(columns, table, columnMapping);
  return {
    layout: describeLayout(columns, table),
    columnErrors,
    rows: columnErrors.length > 0 ? [] : parseRows(columns, table, options),
  };
}
