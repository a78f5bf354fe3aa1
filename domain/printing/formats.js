import { toLocalDateTime } from '../core/time.js';
import { formatMoney, getDecimalCount } from '../money/money.js';

/** Joins the non-empty `parts` of one line. */
export const joinParts = (...parts) => parts.filter(Boolean).join(' · ');

/**
 * Formats YYYY-MM, YYYY-MM-DD or YYYY-MM-DD HH:mm by the text `dates.<patternKey>`.
 * `getName(listKey, index)` returns an entry of the comma-separated text `dates.<listKey>`.
 */
export function formatLocalText(
  t,
  localText,
  patternKey,
  getName = (listKey, index) => t(`dates.${listKey}`).split(',')[index],
) {
  const [date, time] = localText.split(' ');
  const value = new Date(date);
  return t(`dates.${patternKey}`, {
    year: value.getUTCFullYear(),
    month: getName('months', value.getUTCMonth()),
    monthName: getName('monthNames', value.getUTCMonth()),
    day: value.getUTCDate(),
    weekday: getName('weekdays', value.getUTCDay()),
    weekdayName: getName('weekdayNames', value.getUTCDay()),
    time,
  });
}

/** Formats a price, which has up to two decimals more than `currency`. */
function formatRate(rateCents, currency, locale) {
  const decimalCount = getDecimalCount(currency);
  return (rateCents / 10 ** decimalCount).toLocaleString(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: decimalCount,
    maximumFractionDigits: decimalCount + 2,
  });
}

const numberFormats = {};

const formatNumber = (value, locale) =>
  (numberFormats[locale] ??= new Intl.NumberFormat(locale, {
    maximumFractionDigits: 4,
  })).format(value);

/** The first parameter of a page's template: `t`, `project`, and formats for the BCP 47 `locale`. */
export const createFormats = (t, project, locale) => ({
  t,
  project,
  language: locale.split('-')[0],
  formatAmount: cents =>
    formatMoney(cents, { currency: project.currency, locale }),
  formatRate: cents => formatRate(cents, project.currency, locale),
  formatNumber: value => formatNumber(value, locale),
  formatDate: date => formatLocalText(t, date, 'date'),
  formatMonth: period => formatLocalText(t, period, 'shortMonth'),
  formatDateTime: instant =>
    formatLocalText(t, toLocalDateTime(instant, project.timeZone), 'dateTime'),
});
