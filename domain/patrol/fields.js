import { defineNumberField, defineStringField } from '../core/fields.js';

export const defineLatitudeField = () => defineNumberField(-90, 90);

export const defineLongitudeField = () => defineNumberField(-180, 180);

export const defineAccuracyField = () => defineNumberField(0, 10_000_000);

export const COORDINATE_FIELDS = {
  lat: defineLatitudeField().required(),
  lng: defineLongitudeField().required(),
};

/** A time of day, normalized to HH:mm from forms such as `8:00`, `8.00` and `0800`. */
export const defineTimeOfDayField = () =>
  defineStringField(text =>
    text
      .normalize('NFKC')
      .replace(
        /^(\d{1,2})[:.]?(\d\d)$/,
        (_match, hours, minutes) => `${hours.padStart(2, '0')}:${minutes}`,
      ),
  ).matches(/^([01]\d|2[0-3]):[0-5]\d$/, {
    message: () => ({ code: 'time_of_day_invalid' }),
  });
