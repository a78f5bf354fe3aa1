import { createFieldError } from '@estatecrew/domain/core/errors.js';
import { formatDecimal, formatMoney } from '@estatecrew/domain/money/money.js';
import {
  getDecimalSeparator,
  parseMoney,
  parseScaledNumber,
} from '@estatecrew/domain/money/parseMoney.js';
import i18next from 'i18next';
import { getDeviceLocale, LANGUAGES } from './i18n.js';

const deviceLocale = getDeviceLocale();
const deviceLanguage =
  LANGUAGES.find(code => deviceLocale.startsWith(code)) ?? 'en';

/** Numbers follow the device's locale, unless the user chose another language. */
export const getNumberLocale = () =>
  i18next.language === deviceLanguage ? deviceLocale : i18next.language;

export const formatAmount = (cents, { currency }) =>
  formatMoney(cents, { currency, locale: getNumberLocale() });

// In a locale string, `{{amount, money}}` localizes the stored text of `formatNeutralMoney`.
i18next.services.formatter.add('money', text => {
  const [currency, decimal] = text.split(' ');
  return formatAmount(Number(decimal.replace('.', '')), { currency });
});

/** Formats a number as the initial text of an input. */
export const formatNumberInput = value =>
  String(value ?? '').replace('.', getDecimalSeparator(getNumberLocale()));

export const formatAmountInput = (cents, { currency }) =>
  formatNumberInput(formatDecimal(cents, currency));

/**
 * Parses the text in `values[name]`, or throws that field's error. `options` are
 * those of `parseMoney` or, without `currency`, of `parseScaledNumber`.
 */
export function parseAmountField(values, name, options) {
  const text = values[name]?.trim();
  const parse = options.currency ? parseMoney : parseScaledNumber;
  const { value, code } = text
    ? parse(text, { ...options, locale: getNumberLocale() })
    : { code: 'required' };
  if (code) {
    throw createFieldError(
      code,
      name,
      `${name} "${text}" is rejected: ${code}`,
    );
  }
  return value;
}

/** Returns the result of `parse()`, or null while it rejects the input. */
export function tryParsing(parse) {
  try {
    return parse();
  } catch (error) {
    if (error.fields) {
      return null;
    }
    throw error;
  }
}
