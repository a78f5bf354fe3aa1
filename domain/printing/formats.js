import { toLocalDateTime } from '../core/time.js';
import { formatMoney } from '../money/money.js';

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

/** The first parameter of a page's template: `t`, `project`, and formats for the BCP 47 `locale`. */
export const createFormats = (t, project, locale) => ({
  t,
  project,
  language: locale.split('-')[0],
  formatAmount: cents =>
    formatMoney(cents, { currency: project.currency, locale }),
  formatDate: date => formatLocalText(t, date, 'date'),
  formatMonth: period => formatLocalText(t, period, 'shortMonth'),
  formatDateTime: instant =>
    formatLocalText(t, toLocalDateTime(instant, project.timeZone), 'dateTime'),
});
