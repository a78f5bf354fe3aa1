import moment from 'moment-timezone';
import { defineStringField, defineTextField } from '../core/fields.js';

export const PASSCODE_LENGTH = 6;
export const PASSCODE_LIFETIME_MINUTES = 10;
/** The maximum number of device keys that one device stores. */
export const MAX_DEVICE_KEY_COUNT = 20;

/** Converts `text` to half-width upper case, without spaces or hyphens. */
export const normalizeCode = text =>
  text.normalize('NFKC').replace(/[\s-]/g, '').toUpperCase();

export const defineEmailField = () =>
  defineTextField(254)
    .transform(text =>
      typeof text === 'string' ? text.normalize('NFKC').toLowerCase() : text,
    )
    .email(() => ({ code: 'invalid_email' }));

export const definePasscodeField = () => defineStringField(normalizeCode);

export const definePersonNameField = () => defineTextField(60);

/** The country of `timeZone`. The region of `locale` selects among several. */
export function inferCountry(timeZone, locale = '') {
  const countries = moment.tz.zone(timeZone)?.countries() ?? [];
  const region = locale.match(/-([A-Z]{2})\b/)?.[1];
  return (
    countries.find(code => code === region) ??
    countries.find(code => moment.tz.zonesForCountry(code).length === 1) ??
    countries[0] ??
    region
  );
}
