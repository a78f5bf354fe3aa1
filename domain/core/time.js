import moment from 'moment-timezone';

// Instants are UTC ISO 8601 strings with milliseconds, so they compare as text.
export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** How long a closed record stays in a member's cache. */
export const WORKING_SET_MS = 30 * DAY_MS;

/** The `closedAt` of a record that no cache keeps. Screens page it from the server. */
export const UNCACHED_CLOSED_AT = '2000-01-01T00:00:00.000Z';

export const toInstant = value => new Date(value).toISOString();

export const addMilliseconds = (instant, milliseconds) =>
  toInstant(Date.parse(instant) + milliseconds);

export const getElapsedMs = (from, to) => Date.parse(to) - Date.parse(from);

export const getLatest = (first, second) => (first > second ? first : second);

export const getEarliest = (first, second) => (first < second ? first : second);

/** The date and time (YYYY-MM-DD HH:mm) of `instant` in `timeZone`. */
export function toLocalDateTime(instant, timeZone) {
  const timestamp = Date.parse(instant);
  const offsetMinutes = moment.tz.zone(timeZone).utcOffset(timestamp);
  return toInstant(timestamp - offsetMinutes * MINUTE_MS)
    .slice(0, 16)
    .replace('T', ' ');
}

/** The calendar date (YYYY-MM-DD) of `instant` in `timeZone`. */
export const toLocalDate = (instant, timeZone) =>
  toLocalDateTime(instant, timeZone).slice(0, 10);

export const addDays = (date, dayCount) =>
  addMilliseconds(date, dayCount * DAY_MS).slice(0, 10);

/** The instant of `time` (HH:mm) on the calendar `date` in `timeZone`. */
export const fromLocalTime = (date, time, timeZone) =>
  moment.tz(`${date}T${time}`, timeZone).toISOString();

export const getDayStart = (date, timeZone) =>
  fromLocalTime(date, '00:00', timeZone);

/** The exclusive end of the calendar `date` in `timeZone`. */
export const getDayEnd = (date, timeZone) =>
  getDayStart(addDays(date, 1), timeZone);

/** Whether an action reached the server late enough to show both times. */
export const wasReceivedLate = (at, receivedAt) =>
  Boolean(receivedAt) && getElapsedMs(at, receivedAt) > 5 * MINUTE_MS;
