export const MAX_FILE_MEGABYTES = 10;
export const MAX_UNPACKED_MEGABYTES = 40;
export const MAX_ROW_COUNT = 50_000;
export const MEGABYTE = 1024 * 1024;

/** The header is looked for among this many rows that are not empty. */
export const MAX_HEADER_INDEX = 30;

export const IMPORT_ENTITIES = ['units', 'bills', 'devices', 'members'];
export const DATE_ORDERS = ['day-first', 'month-first'];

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
