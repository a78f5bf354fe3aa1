import i18next from 'i18next';
import moment from 'moment-timezone';
// The exemplar cities of Unicode CLDR 48 (see LICENSE there), with some capitals added.
import ALIASES from '../constants/timeZones/aliases.json';
import CITIES from '../constants/timeZones/cities.json';

export const TIME_ZONES = ['UTC', ...Object.keys(CITIES)];

/** The current id of `timeZone`, which a device may report under a former one. */
export const resolveZoneAlias = timeZone => ALIASES[timeZone] ?? timeZone;

export const getOffsetMinutes = timeZone =>
  -moment.tz.zone(timeZone).utcOffset(Date.now());

/** Formats `timeZone` as its cities and current offset, such as "Beijing, Shanghai (UTC+08:00)". */
export function formatTimeZone(timeZone) {
  const offset = `UTC${moment.tz(timeZone).format('Z')}`;
  const cities = CITIES[resolveZoneAlias(timeZone)]?.[i18next.language];
  return cities ? `${cities} (${offset})` : offset;
}

/** The id of `timeZone` and its cities in every language. */
export const getZoneSearchText = timeZone =>
  [timeZone, ...Object.values(CITIES[resolveZoneAlias(timeZone)] ?? {})].join(
    ' ',
  );
