import { defineObjectField } from '../core/fields.js';
import { defineCountryField, definePhoneField } from './phones.js';
import { definePersonNameField } from './signIn.js';

export const profileSchema = defineObjectField({
  name: definePersonNameField().nonNullable(),
  phone: definePhoneField(),
  // The country of `phone`, if it has no calling code.
  country: defineCountryField(),
});
