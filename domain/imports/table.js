// Finds the table in a file. A sheet is `{ name, rows }`, and holds no blank rows. A row is
// `{ rowNumber, cells, shownCells?, mergedIndexes? }`: `shownCells` has the numbers that their format
// rounds, and `mergedIndexes` the columns whose cell it shares with another row.
import { DomainError } from '../core/errors.js';
import { formatCell, isBlankCell, isPlaceholder } from './cells.js';
import { joinHeaderRows } from './headerGroups.js';
import { matchColumns, nameColumns } from './headers.js';

export const MAX_HEADER_INDEX = 30;
const MAX_SAMPLED_CELL_COUNT = 200;
// The column that identifies records outweighs the labels of a title such as `Period, May`.
const IDENTIFIER_WEIGHT = 10;
const LABEL_PATTERN = /[:：]\s*$/;

/** Returns the criteria of a header, most significant first. */
function scoreHeaderRow(columns, { cells }, nextRow, options) {
  const texts = cells.filter(cell => !isBlankCell(cell)).map(formatCell);
  const labelCount = texts.filter(text => LABEL_PATTERN.test(text)).length;
  const hasLabelledValues = labelCount > 0 && labelCount * 2 === texts.length;
  const indexes = matchColumns(columns, nameColumns(cells), options);
  const weight = columns
    .filter(({ field }) => indexes.has(field))
    .reduce(
      (total, { isKey, isIdentifier }) =>
        total + (isKey && isIdentifier ? IDENTIFIER_WEIGHT : 1),
      0,
    );
  const wordCount = texts.filter(text => /\p{L}/u.test(text)).length;
  return [
    hasLabelledValues ? weight / 2 : weight,
    Math.min(wordCount, (nextRow?.cells ?? cells).length),
    Number(Boolean(nextRow)),
  ];
}

const isHigherScore = (score, otherScore) =>
  score.map((value, index) => value - otherScore[index]).find(Boolean) > 0;

/** Chooses the sheet and the header row that match the most columns, and of equals the first. */
export function findHeaderRow({ columns }, sheets, options) {
  const { headerRowNumber } = options;
  let bestHeaderMatch;
  for (const sheet of sheets) {
    const { rows } = sheet;
    const candidates = headerRowNumber
      ? rows.filter(({ rowNumber }) => rowNumber === headerRowNumber)
      : rows.slice(0, MAX_HEADER_INDEX);
    for (const row of candidates) {
      const rowIndex = rows.indexOf(row);
      const score = scoreHeaderRow(columns, row, rows[rowIndex + 1], options);
      if (!bestHeaderMatch || isHigherScore(score, bestHeaderMatch.score)) {
        bestHeaderMatch = { sheet, rowIndex, score };
      }
    }
  }
  if (!bestHeaderMatch) {
    throw headerRowNumber
      ? new DomainError(
          'header_row_empty',
          `headerRowNumber ${headerRowNumber} names an empty row`,
        )
      : new DomainError('file_empty', 'file has no cell with a value');
  }
  return bestHeaderMatch;
}

/** The first cells of the column `index` that hold a value. */
export function sampleCells(rows, index) {
  const cells = [];
  for (const row of rows) {
    const cell = row.cells[index];
    if (
      !isBlankCell(cell) &&
      !isPlaceholder(cell) &&
      cells.push(cell) === MAX_SAMPLED_CELL_COUNT
    ) {
      break;
    }
  }
  return cells;
}

const createBlankHeaderRow = rows => ({
  rowNumber: 0,
  cells: Array(
    rows.reduce((width, { cells }) => Math.max(width, cells.length), 0),
  ).fill(null),
});

/** Returns the header at `rowIndex` of `rows`, joined with any second row, and the `leadingCount` of rows up to its end. */
function readHeader(columns, rows, rowIndex) {
  const row = rows[rowIndex];
  const withNext = joinHeaderRows(columns, row, rows[rowIndex + 1]);
  // A cell that is merged over both rows tells an upper header from a title.
  const upperRow = rows[rowIndex - 1];
  const withPrevious =
    upperRow?.cells.some((cell, index) => cell && cell === row.cells[index]) &&
    joinHeaderRows(columns, upperRow, row);
  return {
    headerRow: { ...row, cells: withNext || withPrevious || row.cells },
    leadingCount: rowIndex + (withNext ? 2 : 1),
  };
}

/**
 * Returns `{ sheet, columns, headerRow, headers, indexes, leadingRows, rows }`, where `indexes`
 * maps a field to its column. A `headerRowNumber` of 0 in `options` says that there is no header.
 */
export function findTable(importer, sheets, options) {
  const { columns } = importer;
  const { sheet, rowIndex } = findHeaderRow(importer, sheets, options);
  const { headerRow, leadingCount } =
    options.headerRowNumber === 0
      ? { headerRow: createBlankHeaderRow(sheet.rows), leadingCount: 0 }
      : readHeader(columns, sheet.rows, rowIndex);
  const leadingRows = sheet.rows.slice(0, leadingCount);
  const rows = sheet.rows.slice(leadingCount);
  const headers = nameColumns(headerRow.cells);
  const indexes = matchColumns(columns, headers, options, index =>
    sampleCells(rows, index),
  );
  return { sheet, columns, headerRow, headers, indexes, leadingRows, rows };
}
