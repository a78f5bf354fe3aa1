// Parsers for the cells of a bank's file.
import {
  createTermParser,
  formatCell,
  MAX_CELL_LENGTH,
  toWordKey,
} from '../../imports/cells.js';
import { createDateParser } from '../../imports/dates.js';
import { createAmountParser } from '../../imports/numbers.js';
import { LANGUAGES } from '../../locales/translators.js';
import { CURRENCIES } from '../../projects/settings.js';

const DATE_PATTERN =
  /^'?(?:[a-z]{3,9},? )?(?:20\d\d[01]\d[0-3]\d(?:\d{6})?|\d{1,4}([-/. ])\d\d?\1\d{1,4}\.?|\d{4}年\d\d?月\d\d?日|\d\d?[-/. ]?[a-z]{3,9}[-/., ]{0,2}\d{2,4}|[a-z]{3,9}\.? \d\d?,? \d{4})(?:(?:T|,? )[\d:.+\- ]+[a-z]{0,3})?$/i;
const COMPACT_TIME_PATTERN = /^'?(\d{8})(?: ?\d{6}|\.0)$/;
const SHORT_DATE_PATTERN = /^(\d\d)[-/.]\d\d?[-/.](\d\d?)(?!\d)/;
const CURRENCY_PATTERN = /[A-Z]{0,2}\p{Sc}|[A-Z]{3}|人民币|[元円]/u;
const MINUS_PATTERN = /^[-−–]|[-−]$|^\(|\)$|^DR|D[RB]?\.?$/g;
const PLUS_PATTERN = /^\+|\+$|^CR|CR?\.?$/g;

const CURRENCY_ALIASES = {
  CNY: 'RMB|人民币元|Renminbi|Yuan|156',
  HKD: '港币|港幣|HK$',
  USD: '美金|US$',
  GBP: 'Sterling|Pound sterling',
};

const DIRECTION_ALIASES = {
  in: 'Credit|Cr|C|CRDT|In|Inflow|Incoming|Income|Deposit|Received|Receipt|Bij|Haben|Gutschrift|Eingang|Crédit|Crédito|Abono|贷|贷方|贷 Cr|收|收入|存入|转入|入账|来账',
  out: 'Debit|Dr|D|DBIT|Out|Outflow|Outgoing|Expense|Withdrawal|Sent|Af|Soll|Lastschrift|Ausgang|Débit|Débito|Debet|Cargo|借|借方|借 Dr|支|支出|支取|转出|出账|往账|不计收支',
};

const parseDirectionTerm = createTermParser(
  'bank.directions',
  DIRECTION_ALIASES,
  'direction_unknown',
);

export const parseDirection = cell =>
  formatCell(cell) === '+' ? { value: 'in' } : parseDirectionTerm(cell);

let currenciesByName;

const formatCurrency = (currency, locale, currencyDisplay) =>
  new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    currencyDisplay,
    maximumFractionDigits: 0,
  })
    .format(1)
    .replace('1', '')
    .trim();

const indexCurrencies = () =>
  new Map(
    CURRENCIES.flatMap(code =>
      [
        code,
        ...LANGUAGES.map(language => formatCurrency(code, language, 'name')),
        ...(CURRENCY_ALIASES[code]?.split('|') ?? []),
      ].map(name => [toWordKey(name), code]),
    ),
  );

/** The ISO 4217 code that `cell` names, if any. */
export const findCurrency = cell =>
  (currenciesByName ??= indexCurrencies()).get(toWordKey(formatCell(cell)));

/** Returns `getForeignCurrency(text)`: the code or symbol in `text` if it is not that of `currency`. */
export function createCurrencyCheck(currency) {
  const symbol = formatCurrency(currency, 'en', 'narrowSymbol');
  return text => {
    const name = findCurrency(text) ?? text;
    const isOwnSymbol =
      !findCurrency(text) && (text.endsWith(symbol) || /^[元円]$/.test(text));
    return name === currency || isOwnSymbol ? undefined : name;
  };
}

export const formatShortCell = cell =>
  cell?.length > MAX_CELL_LENGTH ? '' : formatCell(cell).normalize('NFKC');

export const resemblesDate = cell => DATE_PATTERN.test(formatShortCell(cell));

/** Splits `-€1.200,50` or `1,200.50 CR` into `digits`, `sign` (-1, 1, or 0 for none) and `currency`. */
function splitAmount(cell) {
  if (typeof cell === 'number') {
    return { digits: Math.abs(cell), sign: cell < 0 ? -1 : 0 };
  }
  const text = formatShortCell(cell).toUpperCase().replace(/^'/, '');
  const signed = text.replace(CURRENCY_PATTERN, '').trim();
  const unsigned = signed.replace(MINUS_PATTERN, '');
  const digits = unsigned.replace(PLUS_PATTERN, '');
  return {
    digits: digits.trim(),
    sign: unsigned === signed ? Number(digits !== signed) : -1,
    currency: CURRENCY_PATTERN.exec(text)?.[0],
  };
}

export function resemblesAmount(cell) {
  const { digits, currency = '' } = splitAmount(cell);
  return (
    /^[.,]?\d[\d.,' ]*$/.test(digits) &&
    (!/^[A-Z]{3}$/.test(currency) || Boolean(findCurrency(currency))) &&
    !resemblesDate(cell)
  );
}

/** Reads `{ cents, sign, currency }`, where `cents` is not negative. */
export function createSignedAmountParser(column) {
  const parseDigits = createAmountParser(
    { ...column, cells: column.cells.map(cell => splitAmount(cell).digits) },
    { allowsZero: true },
  );
  return cell => {
    const { digits, sign, currency } = splitAmount(cell);
    const { value: cents, code } = parseDigits(digits);
    return code ? { code } : { value: { cents, sign, currency } };
  };
}

/** A statement spans at most two years, so in `24-01-05` the part that varies more is not the year. */
function isYearFirst(texts) {
  const matches = texts
    .map(text => SHORT_DATE_PATTERN.exec(text))
    .filter(Boolean);
  const getSpread = index => {
    const parts = [...new Set(matches.map(match => Number(match[index])))];
    return Math.max(...parts) - Math.min(...parts);
  };
  return getSpread(1) <= 1 && getSpread(2) > 1;
}

export function createBankDateParser(column) {
  const removeTime = cell =>
    formatCell(cell).replace(COMPACT_TIME_PATTERN, '$1');
  const century = isYearFirst(column.cells.map(removeTime)) ? '20' : '';
  const toText = cell =>
    removeTime(cell).replace(SHORT_DATE_PATTERN, `${century}$&`);
  const parseDate = createDateParser({
    ...column,
    cells: column.cells.map(toText),
  });
  return cell => parseDate(toText(cell));
}
