import {
  getDecimalSeparator,
  parseMoney,
  parseScaledNumber,
} from '../money/parseMoney.js';
import { formatCell, isDamagedNumber } from './cells.js';

const LOCALES_BY_SEPARATOR = { '.': 'en', ',': 'de' };
// A separator that is followed by other than three digits, or that follows the other one, marks decimals.
const SEPARATOR_EVIDENCE = {
  '.': /\d\.(?:\d\d?|\d{4,})(?![\d.,])|,\d{3}[.,]\d/,
  ',': /\d,(?:\d\d?|\d{4,})(?![\d.,])|\.\d{3}[.,]\d/,
};
const CURRENCY_PREFIX_PATTERN = /^(?:RMB|人民币|[A-Z]{1,2}(?=[$¥]))|RMB$/i;
const MINOR_UNIT_PATTERN = /cents|[(（]分[)）]/i;
const AREA_UNIT_PATTERN = / ?(?:m2|sq\.? ?m|平方米|平米|平方|平)\.?$/i;
const SQUARE_FEET_PATTERN = /sq(?:uare|\.)? ?f(?:ee|oo)?t\.?|ft[2²]/i;
const M2_PER_SQUARE_FOOT = 0.09290304;

// A numeric cell is written with six decimals, which hides binary noise and cannot be read as thousands.
const toNumberText = cell =>
  typeof cell === 'number'
    ? cell.toFixed(6)
    : formatCell(cell).normalize('NFKC').replace(/’/g, "'");

/**
 * Returns a cell parser that calls `parse(text, locale)`. The locale, which decides `1,200`,
 * follows the column's other `cells`, or else the project's country.
 */
function createNumberParser({ cells, project }, parse) {
  const texts = cells
    .filter(cell => typeof cell === 'string')
    .map(toNumberText);
  const separators = Object.keys(SEPARATOR_EVIDENCE).filter(separator =>
    texts.some(text => SEPARATOR_EVIDENCE[separator].test(text)),
  );
  if (separators.length === 0) {
    separators.push(getDecimalSeparator(project.locale));
  }
  return cell => {
    if (isDamagedNumber(cell)) {
      return { code: 'number_damaged' };
    }
    // In a column that mixes both, a value must be readable either way.
    const results = separators.map(separator =>
      parse(toNumberText(cell), LOCALES_BY_SEPARATOR[separator]),
    );
    const isAmbiguous = results.some(({ value }) => value !== results[0].value);
    return (
      results.find(({ code }) => code) ??
      (isAmbiguous ? { code: 'amount_ambiguous' } : results[0])
    );
  };
}

/** Reads minor units. Cells are in major units, unless the header says cents. `options` are those of `parseMoney`. */
export const createAmountParser = (column, options) =>
  createNumberParser(column, (text, locale) =>
    MINOR_UNIT_PATTERN.test(column.header)
      ? parseScaledNumber(text, { decimalCount: 0, locale, ...options })
      : parseMoney(text.replace(CURRENCY_PREFIX_PATTERN, ''), {
          currency: column.project.currency,
          locale,
          ...options,
        }),
  );

/** Reads square metres, and converts square feet. Lists write an unknown area as zero. */
export const createAreaParser = column =>
  createNumberParser(column, (text, locale) => {
    const isInFeet =
      SQUARE_FEET_PATTERN.test(`${column.header} ${text}`) &&
      !AREA_UNIT_PATTERN.test(text);
    const { value, code } = parseScaledNumber(
      text.replace(AREA_UNIT_PATTERN, '').replace(SQUARE_FEET_PATTERN, ''),
      { decimalCount: 2, locale, allowsZero: true },
    );
    return code
      ? { code }
      : {
          value:
            Math.round(value * (isInFeet ? M2_PER_SQUARE_FOOT : 1)) / 100 ||
            null,
        };
  });

/** Reads a number from 0 to `max` with at most `decimalCount` decimals. */
export const createDecimalParser = (column, decimalCount, max) =>
  createNumberParser(column, (text, locale) => {
    const scale = 10 ** decimalCount;
    const { value, code } = parseScaledNumber(text, {
      decimalCount,
      locale,
      max: max * scale,
      allowsZero: true,
    });
    return code ? { code } : { value: value / scale };
  });

/** Reads a whole number of days. Zero is no interval. */
export const createDayCountParser = column =>
  createNumberParser(column, (text, locale) => {
    const { value, code } = parseScaledNumber(
      text.replace(/(?:days?|d|天|日)$/i, ''),
      { decimalCount: 0, locale, allowsZero: true },
    );
    if (code) {
      return { code: code === 'amount_ambiguous' ? code : 'interval_invalid' };
    }
    return { value: value || null };
  });
