import moment from 'moment-timezone';
import { defineStringField, defineTextField } from '../core/fields.js';

export const PASSCODE_LENGTH = 6;
export const PASSCODE_LIFETIME_MINUTES = 10;
/** How many accounts a shared phone remembers having signed in. */
export const MAX_DEVICE_KEY_COUNT = 20;

/** Undoes what keyboards and messages add to a code: full-width forms, spaces, hyphens and lower case. */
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

/** Where a device is: the country of `timeZone`, with `locale` deciding among several. */
export function guessCountry(timeZone, locale = '') {
  const countries = moment.tz.zone(timeZone)?.countries() ?? [];
  const region = locale.match(/-([A-Z]{2})\b/)?.[1];
  return (
    countries.find(code => code === region) ??
    countries.find(code => moment.tz.zonesForCountry(code).length === 1) ??
    countries[0] ??
    region
  );
}
