import { getDecimalCount, MAX_AMOUNT_CENTS } from './money.js';

const MAX_TEXT_LENGTH = 40;
const SYMBOL_PATTERN = /^[$£¥₩₫€₱₹฿]|[$£¥₩₫€₱₹฿元円]$/g;
// Groups of three, or the Indian groups of two before the last three.
const GROUPED_PATTERN =
  /^[1-9]\d{0,2}([,. '])(?:(?:\d{3}\1)*|(?:\d\d\1)+)\d{3}$/;
const ONE_GROUP_PATTERN = /^[1-9]\d{0,2}([,.])\d{3}$/;
const SCRIPT_SUBTAG_PATTERN = /-[A-Z][a-z]{3}(?=-)/;

const decimalSeparators = new Map();

/** The decimal separator of `locale`: a point or a comma. */
export function getDecimalSeparator(locale) {
  if (!decimalSeparators.has(locale)) {
    // With a script subtag, as in `es-Latn-MX`, Intl ignores the region.
    const sample = new Intl.NumberFormat(
      locale.replace(SCRIPT_SUBTAG_PATTERN, ''),
    ).format(0.5);
    decimalSeparators.set(locale, sample.includes(',') ? ',' : '.');
  }
  return decimalSeparators.get(locale);
}

/**
 * Parses a typed non-negative number, without floating point, to an integer scaled
 * by 10^`decimalCount`. Returns `{ value }`, or `{ code }` with the cause of the rejection.
 */
export function parseScaledNumber(
  text,
  { decimalCount, locale = 'en', max = MAX_AMOUNT_CENTS, allowsZero = false },
) {
  const spelling = text.normalize('NFKC').replace(/。/g, '.').trim();
  if (/^[-−]\s*[\d.,]/.test(spelling)) {
    return { code: 'amount_not_positive' };
  }
  if (spelling.length > MAX_TEXT_LENGTH || !/\d/.test(spelling)) {
    return { code: 'amount_invalid' };
  }
  // In `1.200` the locale's decimal separator stands where a group separator would.
  const hasThreeDecimals =
    ONE_GROUP_PATTERN.exec(spelling)?.[1] === getDecimalSeparator(locale);
  if (hasThreeDecimals && decimalCount < 3) {
    return { code: 'amount_ambiguous' };
  }
  const [, whole = spelling, fraction = ''] =
    ((hasThreeDecimals || !GROUPED_PATTERN.test(spelling)) &&
      /^(.*)[.,](\d*)$/.exec(spelling)) ||
    [];
  const isWholeValid =
    /^\d*$/.test(whole) ||
    (GROUPED_PATTERN.test(whole) &&
      GROUPED_PATTERN.exec(whole)[1] !== spelling[whole.length]);
  if (!isWholeValid) {
    return { code: 'amount_invalid' };
  }
  if (/[1-9]/.test(fraction.slice(decimalCount))) {
    return { code: 'amount_too_precise' };
  }
  const value = Number(
    whole.replace(/\D/g, '') +
      fraction.slice(0, decimalCount).padEnd(decimalCount, '0'),
  );
  if (value === 0 && !allowsZero) {
    return { code: 'amount_not_positive' };
  }
  return value > max ? { code: 'amount_too_large' } : { value };
}

/**
 * Parses a typed amount of `currency`, with or without its symbol or code. Returns
 * `{ value }` in minor units, or `{ code }`. `options` are those of `parseScaledNumber`.
 */
export const parseMoney = (text, { currency, ...options }) =>
  parseScaledNumber(
    text
      .normalize('NFKC')
      .toUpperCase()
      .trim()
      .replace(new RegExp(`^${currency}|${currency}$`), '')
      .replace(SYMBOL_PATTERN, ''),
    { decimalCount: getDecimalCount(currency), ...options },
  );
