import { DomainError } from '../core/errors.js';

export const MAX_FILE_MEGABYTES = 10;
export const MAX_UNPACKED_MEGABYTES = 40;
export const MAX_ROW_COUNT = 50_000;
export const MAX_CELL_COUNT = 3_000_000;
export const MEGABYTE = 1024 * 1024;

export const DATE_ORDERS = ['day-first', 'month-first'];

/** What becomes of a row. */
export const OUTCOMES = [
  'created',
  'updated',
  'unchanged',
  'skipped',
  'refused',
];

/** The number of rows of each outcome in one preview. */
export const PREVIEW_ROW_COUNT = 1000;

/** The meaning, in `valueMapping`, that skips the rows with that text. */
export const SKIPPED_VALUE = 'skip';

/** `filledRowCount` counts a sheet's rows that are not empty, of which one is the header. */
export function assertRowCount(filledRowCount) {
  if (filledRowCount > MAX_ROW_COUNT + 1) {
    throw new DomainError(
      'too_many_rows',
      `file has more than ${MAX_ROW_COUNT} rows`,
      { status: 413, details: { max: MAX_ROW_COUNT } },
    );
  }
}

export const createSheetSizeError = () =>
  new DomainError(
    'sheet_too_large',
    `file exceeds ${MAX_UNPACKED_MEGABYTES} MB unpacked or ${MAX_CELL_COUNT} cells`,
    {
      status: 413,
      details: { max: MAX_UNPACKED_MEGABYTES, maxCellCount: MAX_CELL_COUNT },
    },
  );

// Leading apostrophes count, so that adding one and removing one are exact inverses.
const FORMULA_PATTERN = /^['\s]*[=+\-@＝＋－＠]/;

/** Prefixes an apostrophe to CSV text that a spreadsheet program would evaluate. */
export const escapeFormula = text =>
  FORMULA_PATTERN.test(text) ? `'${text}` : text;

/** Reverses `escapeFormula`, and the `="0101"` with which other programs protect text. */
export const unescapeFormula = text =>
  text[0] === "'" && FORMULA_PATTERN.test(text)
    ? text.slice(1)
    : text.replace(/^="([^"]*)"$/, '$1');
