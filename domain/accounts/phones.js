import {
  getCountries,
  getCountryCallingCode,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/min';
import { createFieldError } from '../core/errors.js';
import { defineStringField, defineTextField } from '../core/fields.js';
import { normalizeCode } from './signIn.js';

export const COUNTRIES = getCountries();

export const defineCountryField = () =>
  defineStringField(normalizeCode).oneOf(COUNTRIES);

export const definePhoneField = () => defineTextField(40);

/** Returns `text` in E.164. A number without a calling code is read as one of `country`. */
export function parsePhone(text, country) {
  const number = parsePhoneNumberFromString(
    text.normalize('NFKC'),
    country ?? undefined,
  );
  if (!number?.isPossible()) {
    throw createFieldError(
      'invalid_phone',
      'phone',
      `phone is neither an international number nor one of country ${country}`,
    );
  }
  return number.number;
}

export const formatPhone = phone =>
  phone && (parsePhoneNumberFromString(phone)?.formatInternational() ?? phone);

export const formatCallingCode = country =>
  `+${getCountryCallingCode(country)} (${country})`;
