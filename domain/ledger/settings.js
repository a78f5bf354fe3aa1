import { FINANCE_ROLES } from '../billing/rules.js';
import { addAuditEntry } from '../core/audit.js';
import { defineCommand } from '../core/command.js';
import { createFieldError } from '../core/errors.js';
import { defineObjectField, defineTextField } from '../core/fields.js';

/** Sets the text on how to pay that bills, notices and statements print. */
export const setPaymentInstructions = defineCommand({
  name: 'setPaymentInstructions',
  path: '/projects/:id/payment-instructions',
  entity: 'projects',
  roles: FINANCE_ROLES,
  checksVersion: () => true,
  schema: defineObjectField({
    paymentInstructions: defineTextField(1000).defined(),
  }),
  *run(context) {
    const { records, target, payload } = context;
    if (payload.paymentInstructions !== target.paymentInstructions) {
      addAuditEntry(context, 'paymentInstructionsChanged', {
        text: payload.paymentInstructions ?? '—',
      });
    }
    return records.revise('projects', target, payload);
  },
});

export const lockCurrency = {
  entity: 'projects',
  *run({ records }, { currency }, previous) {
    if (!previous || currency === previous.currency) {
      return;
    }
    for (const entity of ['bills', 'receipts', 'bankLines']) {
      if ((yield* records.find(entity, { limit: 1 })).length > 0) {
        throw createFieldError(
          'currency_in_use',
          'currency',
          `currency cannot change to ${currency}: ${entity} exist in ${previous.currency}`,
        );
      }
    }
  },
};
