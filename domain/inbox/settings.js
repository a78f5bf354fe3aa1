import { addAuditEntry } from '../core/audit.js';
import { defineCommand } from '../core/command.js';
import {
  defineBooleanField,
  defineEnumField,
  defineObjectField,
  defineTextField,
} from '../core/fields.js';
import { extractDigits } from '../core/text.js';

export const MAIL_LANGUAGES = ['en', 'zh'];

export const getMailLanguage = ({ mailLanguage, country }) =>
  mailLanguage ?? (country === 'CN' ? 'zh' : 'en');

/** Sets what residents' pages and mail take from the project. */
export const setResidentSettings = defineCommand({
  name: 'setResidentSettings',
  path: '/projects/:id/resident-settings',
  entity: 'projects',
  roles: ['manager'],
  checksVersion: () => true,
  schema: defineObjectField({
    officePhone: defineTextField(60).test(
      'phone',
      text => !text || extractDigits(text).length >= 3,
    ),
    mailLanguage: defineEnumField(MAIL_LANGUAGES),
    mailsOrderUpdates: defineBooleanField(),
  }),
  *run(context) {
    addAuditEntry(context, 'residentSettingsChanged', {});
    return context.records.revise('projects', context.target, context.payload);
  },
});
