import { defineIntegerField } from '../core/fields.js';

/** The largest amount, in minor units. A sum of 90,000 of them is still a safe integer. */
export const MAX_AMOUNT_CENTS = 1e11;

// ISO 4217 exponents other than 2. Intl's differ between engines, which would change stored amounts.
const CURRENCIES_BY_DECIMAL_COUNT = {
  0: 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF',
  3: 'BHD IQD JOD KWD LYD OMR TND',
};

const formats = new Map();

export const defineAmountField = () => defineIntegerField(1, MAX_AMOUNT_CENTS);

export const getDecimalCount = currency =>
  [0, 3].find(count => CURRENCIES_BY_DECIMAL_COUNT[count].includes(currency)) ??
  2;

export const sumCents = (items, getCents = item => item.amountCents) =>
  items.reduce((total, item) => total + getCents(item), 0);

/** Formats minor units without symbol or grouping, as in `1200.50`. */
export function formatDecimal(cents, currency) {
  const decimalCount = getDecimalCount(currency);
  const digits = String(Math.abs(cents)).padStart(decimalCount + 1, '0');
  const pointIndex = digits.length - decimalCount;
  const fraction = decimalCount > 0 ? `.${digits.slice(pointIndex)}` : '';
  return `${cents < 0 ? '-' : ''}${digits.slice(0, pointIndex)}${fraction}`;
}

/** Formats minor units for text that is stored and read in any language, as in `USD 1200.50`. */
export const formatNeutralMoney = (cents, currency) =>
  `${currency} ${formatDecimal(cents, currency)}`;

/** Formats minor units for a reader of `locale`, as in `$1,200.50`. */
export function formatMoney(cents, { currency, locale }) {
  const decimalCount = getDecimalCount(currency);
  const key = `${locale}:${currency}`;
  if (!formats.has(key)) {
    formats.set(
      key,
      new Intl.NumberFormat(locale, {
        style: 'currency',
        currency,
        minimumFractionDigits: decimalCount,
        maximumFractionDigits: decimalCount,
      }),
    );
  }
  return formats.get(key).format(cents / 10 ** decimalCount || 0);
}
