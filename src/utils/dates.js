import {
  DAY_MS,
  getElapsedMs,
  HOUR_MS,
  MINUTE_MS,
  toLocalDate,
  toLocalDateTime,
} from '@estatecrew/domain/core/time.js';
import { formatLocalText as formatText } from '@estatecrew/domain/printing/formats.js';
import i18next, { t } from 'i18next';

const nameLists = {};

/** The entry at `index` of the comma-separated text `dates.<listKey>`. */
const getName = (listKey, index) =>
  (nameLists[`${i18next.language}.${listKey}`] ??= t(`dates.${listKey}`).split(
    ',',
  ))[index];

const formatLocalText = (localText, patternKey) =>
  formatText(t, localText, patternKey, getName);

/** Formats a calendar date (YYYY-MM-DD). */
export const formatDate = date => formatLocalText(date, 'date');

/** Formats a calendar date without its year. */
export const formatDayAndMonth = date => formatLocalText(date, 'dayAndMonth');

/** Formats the calendar dates `from` through `to`, with a shared year given once. */
export function formatDateRange(from, to) {
  if (from === to) {
    return formatDate(from);
  }
  const year = from.slice(0, 4);
  return to.startsWith(year)
    ? t('dates.rangeInYear', {
        year,
        from: formatDayAndMonth(from),
        to: formatDayAndMonth(to),
      })
    : t('reports.range', { from: formatDate(from), to: formatDate(to) });
}

/** Formats a month (YYYY-MM). */
export const formatMonth = month => formatLocalText(month, 'month');

/** Formats a month (YYYY-MM) with its name abbreviated. */
export const formatShortMonth = month => formatLocalText(month, 'shortMonth');

export const formatTime = (instant, timeZone) =>
  toLocalDateTime(instant, timeZone).split(' ')[1];

export const formatDateTime = (instant, timeZone) =>
  formatLocalText(toLocalDateTime(instant, timeZone), 'dateTime');

export const formatWeekdayDate = (instant, timeZone) =>
  formatLocalText(toLocalDateTime(instant, timeZone), 'weekdayDate');

/** The shortest unambiguous form at `now`: a time, a weekday and time, or a full date. */
export function formatRecentTime(instant, timeZone, now) {
  if (toLocalDate(instant, timeZone) === toLocalDate(now, timeZone)) {
    return formatTime(instant, timeZone);
  }
  return formatLocalText(
    toLocalDateTime(instant, timeZone),
    Math.abs(getElapsedMs(now, instant)) < 6 * DAY_MS
      ? 'weekdayTime'
      : 'dateTime',
  );
}

export function formatDuration(milliseconds) {
  const rounded = Math.max(1, Math.round(milliseconds / MINUTE_MS)) * MINUTE_MS;
  const hours = Math.floor(rounded / HOUR_MS);
  const minutes = (rounded % HOUR_MS) / MINUTE_MS;
  if (hours > 72) {
    return t('durations.days', { days: Math.floor(rounded / DAY_MS) });
  }
  if (hours === 0) {
    return t('durations.minutes', { minutes });
  }
  return hours < 6 && minutes > 0
    ? t('durations.hoursMinutes', { hours, minutes })
    : t('durations.hours', { hours });
}
