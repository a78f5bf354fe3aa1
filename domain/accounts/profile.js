import { objectField } from '../core/fields.js';
import { phoneField } from './phones.js';
import { personNameField } from './signIn.js';

export const profileSchema = objectField({
  name: personNameField().nonNullable(),
  phone: phoneField(),
});
