import { numberField, stringField } from '../core/fields.js';

export const latitudeField = () => numberField(-90, 90);

export const longitudeField = () => numberField(-180, 180);

export const accuracyField = () => numberField(0, 10_000_000);

export const COORDINATE_FIELDS = {
  lat: latitudeField().required(),
  lng: longitudeField().required(),
};

/** A time of day, normalized to HH:mm from forms such as `8:00`, `8.00` and `0800`. */
export const timeOfDayField = () =>
  stringField(text =>
    text
      .normalize('NFKC')
      .replace(
        /^(\d{1,2})[:.]?(\d\d)$/,
        (_match, hours, minutes) => `${hours.padStart(2, '0')}:${minutes}`,
      ),
  ).matches(/^([01]\d|2[0-3]):[0-5]\d$/, {
    message: () => ({ code: 'time_of_day_invalid' }),
  });
