// A cell is a string, a number, a boolean, a Date in UTC, or null. A cell parser takes one
// that is not blank, and returns `{ value }`, or `{ code }` with the cause of its rejection.
import { listTranslations } from '../locales/translators.js';

const INVISIBLE_PATTERN =
  /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;
const PLACEHOLDER_PATTERN =
  /^(?:n\/a|n\.a\.|null|none|nil|unknown|never|tbd|无|暂无|[-–—/\\?]+)$/i;
const FORMULA_ERROR_PATTERN =
  /^#(?:N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!|##+)$/;
const EXPONENT_PATTERN = /^\d(?:[.,]\d+)?E\+\d+$/i;
// What Excel makes of a typed `1-2`.
const CONVERTED_DATE_PATTERN =
  /^(?:\d\d?-(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)|\d\d?月\d\d?日)$/;
// China's resident identity number, and the United States' social security number.
const NATIONAL_ID_PATTERN =
  /(?:^|\D)(?:[1-8]\d{5} ?(?:19|20)\d\d(?:0[1-9]|1[0-2])[0-3]\d ?\d{3}[\dX]|\d{3}-\d\d-\d{4})(?!\d)/i;
// A spreadsheet keeps 15 significant digits.
const MAX_EXACT_NUMBER = 1e15 - 1;
// A number with a currency or a unit of measure, such as `$1,200`, `2 devices` or `110㎡`.
const FIGURE_PATTERN =
  /^(?:[A-Z]{3} |[A-Z]{0,2}\p{Sc} ?)?[-+(]?\d[\d.,' ]*\)?(?: ?(?:\p{Sc}|[A-Z]{3}|m2|sq ?(?:m|ft)|[元户套间台件人]|平方米)| [a-z]+s)?$/u;

// Longer than any field. It bounds the work on one cell.
export const MAX_CELL_LENGTH = 1000;

export const isBlankCell = cell =>
  cell === null ||
  cell === undefined ||
  (typeof cell === 'string' && !cell.trim());

/** A cell's text, without invisible characters and stray spaces. */
export function formatCell(cell) {
  if (cell instanceof Date) {
    return cell.toJSON()?.slice(0, 10) ?? '####';
  }
  if (typeof cell === 'number') {
    return String(Number(cell.toPrecision(15)));
  }
  return String(cell ?? '')
    .replace(INVISIBLE_PATTERN, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Whether `cell` says that there is no value, as `N/A` does. */
export const isPlaceholder = cell =>
  PLACEHOLDER_PATTERN.test(formatCell(cell) || '-');

export const isFigure = cell =>
  typeof cell === 'number' ||
  (typeof cell === 'string' &&
    cell.length <= MAX_CELL_LENGTH &&
    FIGURE_PATTERN.test(formatCell(cell).normalize('NFKC')));

export const hasNationalId = text =>
  NATIONAL_ID_PATTERN.test(text.normalize('NFKC'));

/** Replaces the digits of each national id in `text`. */
export const maskNationalIds = text =>
  hasNationalId(text)
    ? text
        .normalize('NFKC')
        .replace(new RegExp(NATIONAL_ID_PATTERN, 'gi'), id =>
          id.replace(/\d|X$/gi, '*'),
        )
    : text;

export const isDamagedNumber = cell =>
  typeof cell === 'number'
    ? Math.abs(cell) > MAX_EXACT_NUMBER
    : EXPONENT_PATTERN.test(formatCell(cell));

/** Reduces a header or a word to what identifies it: no case, width, spaces or punctuation. */
export const toWordKey = text =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');

export function parseText(cell) {
  if (cell instanceof Date) {
    return { code: 'text_became_date' };
  }
  if (isDamagedNumber(cell)) {
    return { code: 'number_damaged' };
  }
  // An apostrophe before digits marks them as text, and some programs write 1001 as 1001.0.
  const value = formatCell(cell).replace(/^'?(\d+)(?:\.0)?$/, '$1');
  return FORMULA_ERROR_PATTERN.test(value)
    ? { code: 'formula_error' }
    : { value };
}

/** A building, a room or a code. */
export const parseIdentifier = cell =>
  CONVERTED_DATE_PATTERN.test(formatCell(cell))
    ? { code: 'text_became_date' }
    : parseText(cell);

/** People's names or phones, of which a cell may hold one on each line. */
export function parsePersonalText(cell) {
  const result = parseText(
    typeof cell === 'string'
      ? cell
          .split('\n')
          .map(line => line.trim().replace(/[,;，；、]$/, ''))
          .filter(Boolean)
          .join(', ')
      : cell,
  );
  return result.value && hasNationalId(result.value)
    ? { code: 'national_id' }
    : result;
}

/** Returns a cell parser for the keys of `aliases`. It reads a key, its text `<labelPrefix>.<key>`, or an alias between `|`. */
export function createTermParser(labelPrefix, aliases, code) {
  const values = new Map(
    Object.entries(aliases).flatMap(([value, aliasText]) =>
      [
        value,
        ...listTranslations(`${labelPrefix}.${value}`),
        ...aliasText.split('|'),
      ].map(spelling => [toWordKey(spelling), value]),
    ),
  );
  return cell => {
    const value = values.get(toWordKey(formatCell(cell)) || null);
    return value ? { value } : { code };
  };
}
