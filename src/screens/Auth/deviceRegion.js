import { guessCountry } from '@estatecrew/domain/accounts/signIn.js';
import moment from 'moment-timezone';
import { getDeviceLocale } from '../../locales/index.js';

export function getDeviceRegion() {
  const timeZone = moment.tz.guess();
  return { timeZone, country: guessCountry(timeZone, getDeviceLocale()) };
}
