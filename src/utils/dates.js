import { DAY_MS, HOUR_MS, MINUTE_MS } from '@estatecrew/domain/core/time.js';
import { t } from 'i18next';
import moment from 'moment-timezone';

function formatMoment(value, patternKey) {
  return t(`dates.${patternKey}`, {
    year: value.year(),
    month: t('dates.months').split(',')[value.month()],
    monthName: t('dates.monthNames').split(',')[value.month()],
    day: value.date(),
    weekday: t('dates.weekdays').split(',')[value.day()],
    weekdayName: t('dates.weekdayNames').split(',')[value.day()],
    time: value.format('HH:mm'),
  });
}

/** Formats a calendar date (YYYY-MM-DD). */
export const formatDate = date => formatMoment(moment.utc(date), 'date');

/** Formats a calendar date without its year. */
export const formatDayAndMonth = date =>
  formatMoment(moment.utc(date), 'dayAndMonth');

/** Formats a month (YYYY-MM). */
export const formatMonth = month => formatMoment(moment.utc(month), 'month');

/** Formats a month (YYYY-MM) with its name abbreviated. */
export const formatShortMonth = month =>
  formatMoment(moment.utc(month), 'shortMonth');

export const formatTime = (instant, timeZone) =>
  moment.tz(Date.parse(instant), timeZone).format('HH:mm');

export const formatDateTime = (instant, timeZone) =>
  formatMoment(moment.tz(Date.parse(instant), timeZone), 'dateTime');

export const formatWeekdayDate = (instant, timeZone) =>
  formatMoment(moment.tz(Date.parse(instant), timeZone), 'weekdayDate');

/** The shortest unambiguous form at `now`: a time, a weekday and time, or a full date. */
export function formatRecentTime(instant, timeZone, now) {
  const value = moment.tz(Date.parse(instant), timeZone);
  if (value.isSame(Date.parse(now), 'day')) {
    return value.format('HH:mm');
  }
  return formatMoment(
    value,
    Math.abs(value.diff(Date.parse(now))) < 6 * DAY_MS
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
