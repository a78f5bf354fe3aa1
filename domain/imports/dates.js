import moment from 'moment-timezone';
import { toMonth } from '../core/months.js';
import { addDays, toLocalDate } from '../core/time.js';
import { formatCell } from './cells.js';

const EXCEL_EPOCH = '1899-12-30';
// The serial numbers of 1954 to 2064.
const SERIAL_PATTERN = /^([2-5]\d{4})(?:[.,]\d+)?$/;
const INSTANT_PATTERN = /^\d{4}-\d\d-\d\dT[\d:.]+(?:Z|[+-]\d\d:\d\d)$/;
const TIME_PATTERN = /(?:T|,? (?:at |上午|下午)?)\d\d?:\d\d.*$/;
const WEEKDAY_PATTERN = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|(?:星期|周).$/i;
const YEAR_LAST_PATTERN = /^(\d\d?) (\d\d?) (?:\d\d){1,2}$/;
const MAX_TEXT_LENGTH = 60;

const withShortYears = formats => [
  ...formats,
  ...formats.map(format => format.replace('YYYY', 'YY')),
];

const UNAMBIGUOUS_FORMATS = [
  'YYYY MM DD',
  'YYYYMMDD',
  'YYYY MMM DD',
  ...withShortYears([
    'DD MMM YYYY',
    'DD MMMM YYYY',
    'MMM DD YYYY',
    'MMMM DD YYYY',
  ]),
];
const FORMATS_BY_ORDER = {
  'day-first': withShortYears(['DD MM YYYY']),
  'month-first': withShortYears(['MM DD YYYY']),
};
const ANY_FORMATS = [
  ...UNAMBIGUOUS_FORMATS,
  ...Object.values(FORMATS_BY_ORDER).flat(),
  'DD MM',
  'MM DD',
  'DD MMM',
  'MMM DD',
];
const MONTH_FORMATS = [
  'YYYY MM',
  'YYYYMM',
  'MM YYYY',
  'YYYY MMM',
  'YYYY MMMM',
  ...withShortYears(['MMM YYYY', 'MMMM YYYY']),
];

/** The words and the numbers, of at least two digits, of a date, separated by single spaces. */
const splitParts = text =>
  (
    text
      .slice(0, MAX_TEXT_LENGTH)
      .normalize('NFKC')
      .replace(TIME_PATTERN, '')
      .replace(WEEKDAY_PATTERN, '')
      .replace(/(\d)(?:st|nd|rd|th)\b(?: of)?/i, '$1')
      .replace(/\bsept\b/i, 'sep')
      .match(/\d+|[^\d\s\-–/.,'年月日号份]+/g) ?? []
  )
    .map(part => part.padStart(2, '0'))
    .join(' ');

function formatParts(parts, inputFormats, outputFormat) {
  for (const format of inputFormats) {
    const date = moment.utc(parts, format, true);
    if (date.isValid()) {
      return date.format(outputFormat);
    }
  }
  return null;
}

/** The order that every date in `cells` agrees with, if only one does. */
function inferDateOrder(cells) {
  const pairs = cells
    .map(cell => YEAR_LAST_PATTERN.exec(splitParts(formatCell(cell))))
    .filter(Boolean);
  const isDayFirst = pairs.some(
    ([, first, second]) => first > 12 && second <= 12,
  );
  const isMonthFirst = pairs.some(
    ([, first, second]) => second > 12 && first <= 12,
  );
  if (isDayFirst === isMonthFirst) {
    return null;
  }
  return isDayFirst ? 'day-first' : 'month-first';
}

/** Whether `cell` is a date in either order of day and month, with or without its year. */
export function isDateCell(cell) {
  const text = formatCell(cell);
  return (
    SERIAL_PATTERN.test(text) ||
    formatParts(splitParts(text), ANY_FORMATS, 'YYYY') !== null
  );
}

/** Reads calendar dates. `01/02/2027` takes `dateOrder`, the order that the column's other `cells` prove, or else `defaultDateOrder`. */
export function createDateParser({
  cells,
  dateOrder,
  defaultDateOrder,
  project,
}) {
  const order = dateOrder ?? inferDateOrder(cells) ?? defaultDateOrder;
  return cell => {
    const text = formatCell(cell);
    const [, serial] = SERIAL_PATTERN.exec(text) ?? [];
    if (serial) {
      return { value: addDays(EXCEL_EPOCH, Number(serial)) };
    }
    if (
      INSTANT_PATTERN.test(text) &&
      moment.utc(text, moment.ISO_8601).isValid()
    ) {
      return { value: toLocalDate(text, project.timeZone) };
    }
    const parts = splitParts(text);
    const orderFormats = order
      ? [FORMATS_BY_ORDER[order]]
      : Object.values(FORMATS_BY_ORDER);
    const [value, alternative = value] = (
      YEAR_LAST_PATTERN.test(parts) ? orderFormats : [UNAMBIGUOUS_FORMATS]
    ).flatMap(formats => formatParts(parts, formats, 'YYYY-MM-DD') ?? []);
    if (!value) {
      return { code: 'date_invalid' };
    }
    return value === alternative ? { value } : { code: 'date_order_ambiguous' };
  };
}

/** Reads months. A date stands for its month, since Excel turns a typed month into one. */
export function createPeriodParser(column) {
  const parseDate = createDateParser(column);
  return cell => {
    const text = formatCell(cell);
    // As a number, October's 2027.10 is saved as 2027.1.
    if (/^\d{4}\.1$/.test(text)) {
      return { code: 'period_ambiguous' };
    }
    const month =
      !SERIAL_PATTERN.test(text) &&
      formatParts(splitParts(text), MONTH_FORMATS, 'YYYY-MM');
    const { value, code } = month ? { value: month } : parseDate(cell);
    return code
      ? { code: code.replace('date_invalid', 'period_invalid') }
      : { value: toMonth(value) };
  };
}
