// What the manager needs to check and correct how a file was read. It never echoes a national id.
import {
  formatCell,
  hasNationalId,
  isBlankCell,
  MAX_CELL_LENGTH,
  toWordKey,
} from './cells.js';
import { MAX_HEADER_INDEX } from './table.js';

const NATIONAL_ID_HEADER_PATTERN =
  /身份证|证件号|护照|nationalid|idcard|identity|passport|socialsecurity|^ssn$/;
const MAX_SHOWN_LENGTH = 60;
const MAX_SAMPLED_ROW_COUNT = 50;
const MAX_QUOTED_CELL_COUNT = 6;

const isNationalIdHeader = header =>
  NATIONAL_ID_HEADER_PATTERN.test(toWordKey(header));

/** The start of a cell's text, or null if it holds a national id. */
export function quoteCell(cell) {
  const text = formatCell(
    typeof cell === 'string' ? cell.slice(0, MAX_CELL_LENGTH) : cell,
  );
  return hasNationalId(text) ? null : text.slice(0, MAX_SHOWN_LENGTH);
}

/** The first filled cells of a row of the table that has `headers`. */
export const quoteRow = ({ cells }, headers) =>
  cells
    .filter(
      (cell, index) =>
        !isBlankCell(cell) && !isNationalIdHeader(headers[index] ?? ''),
    )
    .slice(0, MAX_QUOTED_CELL_COUNT)
    .map(quoteCell)
    .filter(Boolean)
    .join(' · ');

/** The errors that keep every row of `table` from being read. */
export function listColumnErrors(
  { columns, headerRow, headers, indexes },
  { columnMapping = {}, fixedValues = {} },
) {
  return columns.flatMap(({ field, isKey }) => {
    const error = { rowNumber: headerRow.rowNumber, field };
    const header = headers[indexes.get(field)];
    if (header) {
      return isNationalIdHeader(header)
        ? { ...error, columnName: header, code: 'national_id' }
        : [];
    }
    return (isKey || columnMapping[field]) && !fixedValues[field]
      ? {
          ...error,
          columnName: columnMapping[field] || field,
          code: 'column_missing',
        }
      : [];
  });
}

export function describeLayout(columns, table) {
  const { sheet, headerRow, headers, indexes, rows } = table;
  const sampledRows = rows.slice(0, MAX_SAMPLED_ROW_COUNT);
  return {
    sheetName: sheet.name,
    headerRowNumber: headerRow.rowNumber,
    firstRows: sheet.rows.slice(0, MAX_HEADER_INDEX).map(row => ({
      rowNumber: row.rowNumber,
      text: quoteRow(row, headers),
    })),
    headers: headers.flatMap((name, index) => {
      const cell = sampledRows.find(({ cells }) => !isBlankCell(cells[index]))
        ?.cells[index];
      return isBlankCell(cell) && isBlankCell(headerRow.cells[index])
        ? []
        : { name, sample: isNationalIdHeader(name) ? null : quoteCell(cell) };
    }),
    fields: columns.map(({ field, titleKey, isRequired, choices }) => ({
      field,
      titleKey,
      isRequired,
      choices,
      header: headers[indexes.get(field)] ?? null,
    })),
    ...table.layout,
  };
}
