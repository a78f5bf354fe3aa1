import { objectField } from '../core/fields.js';
import { countryField, phoneField } from './phones.js';
import { personNameField } from './signIn.js';

export const profileSchema = objectField({
  name: personNameField().nonNullable(),
  phone: phoneField(),
  // Where `phone` is, if it has no calling code.
  country: countryField(),
});
