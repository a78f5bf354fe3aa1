import { inferCountry } from '@estatecrew/domain/accounts/signIn.js';
import moment from 'moment-timezone';

export function getDeviceRegion() {
  const { timeZone: zoneName, locale } =
    Intl.DateTimeFormat().resolvedOptions();
  // moment's own guess matches by offset, which turns UTC into Africa/Abidjan.
  const timeZone = moment.tz.zone(zoneName)?.name ?? moment.tz.guess();
  return { timeZone, country: inferCountry(timeZone, locale) };
}
