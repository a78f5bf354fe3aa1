// Finds the table in a file. A sheet is `{ name, rows }`, and a row `{ rowNumber, cells }`.
// Sheets hold no blank rows.
import { DomainError } from '../core/errors.js';
import { formatCell, isBlankCell, toWordKey } from './cells.js';

const MAX_HEADER_INDEX = 30;
const MAX_COLUMN_COUNT = 256;
const MAX_HEADER_LENGTH = 100;
const NOTE_PATTERN = /[([（【].*/;
const HAN_PATTERN = /\p{Script=Han}/gu;

/** A column's letters, as a spreadsheet shows them. */
export const formatColumnLetters = index =>
  (index >= 26 ? formatColumnLetters(Math.floor(index / 26) - 1) : '') +
  String.fromCharCode(65 + (index % 26));

/** Names each column by its header. An empty or repeated one also gets its letters. */
function nameColumns(cells) {
  const headers = cells
    .slice(0, MAX_COLUMN_COUNT)
    .map(cell => formatCell(cell).slice(0, MAX_HEADER_LENGTH));
  return headers.map((header, index) =>
    header && headers.indexOf(header) === index
      ? header
      : `${header} [${formatColumnLetters(index)}]`.trim(),
  );
}

/** The keys of a header: whole, without a note in brackets, and in each of its two languages. */
function listHeaderKeys(header) {
  const key = toWordKey(header.replace(NOTE_PATTERN, ''));
  return [
    toWordKey(header),
    key,
    key.replace(HAN_PATTERN, ''),
    key.match(HAN_PATTERN)?.join(''),
  ];
}

function findHeaderIndex(headers, header) {
  const text = formatCell(header);
  return headers.includes(text)
    ? headers.indexOf(text)
    : headers.findIndex(each => toWordKey(each) === toWordKey(text));
}

/** Returns the index in `headers` by field: as `columnMapping` says, and otherwise by the best alias. */
function matchColumns(columns, headers, columnMapping) {
  const indexes = new Map();
  for (const [field, header] of Object.entries(columnMapping)) {
    const index = header ? findHeaderIndex(headers, header) : -1;
    if (index >= 0) {
      indexes.set(field, index);
    }
  }
  const keysByIndex = headers.map(listHeaderKeys);
  const candidates = columns
    .filter(({ field }) => columnMapping[field] === undefined)
    .flatMap(({ field, headerKeys, excludedHeader, isKey }) =>
      keysByIndex.flatMap((keys, index) => {
        const rank = headerKeys.findIndex(key => keys.includes(key));
        return rank < 0 || excludedHeader?.test(headers[index])
          ? []
          : { field, index, rank, priority: isKey ? 0 : 1 };
      }),
    )
    .sort(
      (first, second) =>
        first.priority - second.priority || first.rank - second.rank,
    );
  for (const { field, index } of candidates) {
    if (!indexes.has(field) && ![...indexes.values()].includes(index)) {
      indexes.set(field, index);
    }
  }
  return indexes;
}

/**
 * Chooses the sheet and the header row that match the most columns, and of equals the
 * first. Returns `{ sheet, headerRow, headers, indexes, leadingRows, rows }`.
 */
export function findTable(columns, sheets, columnMapping = {}) {
  let bestHeaderMatch;
  for (const sheet of sheets) {
    sheet.rows.slice(0, MAX_HEADER_INDEX).forEach(({ cells }, rowIndex) => {
      const { size } = matchColumns(columns, nameColumns(cells), columnMapping);
      // Without any match, a row with several cells is a likelier header than a title.
      const isWide = cells.filter(cell => !isBlankCell(cell)).length > 1;
      const hasData = rowIndex < sheet.rows.length - 1;
      const score = size * 4 + Number(isWide) * 2 + Number(hasData);
      if (!bestHeaderMatch || score > bestHeaderMatch.score) {
        bestHeaderMatch = { sheet, rowIndex, score };
      }
    });
  }
  if (!bestHeaderMatch) {
    throw new DomainError('file_empty', 'file has no cell with a value');
  }
  const { sheet, rowIndex } = bestHeaderMatch;
  const headerRow = sheet.rows[rowIndex];
  const headers = nameColumns(headerRow.cells);
  return {
    sheet,
    headerRow,
    headers,
    indexes: matchColumns(columns, headers, columnMapping),
    leadingRows: sheet.rows.slice(0, rowIndex + 1),
    rows: sheet.rows.slice(rowIndex + 1),
  };
}
