import { reasonSchema } from '../billing/bills.js';
import { addAuditEntry } from '../core/audit.js';
import { defineCommand } from '../core/command.js';
import {
  defineArrayField,
  defineIdField,
  defineObjectField,
} from '../core/fields.js';
import { formatNeutralMoney } from '../money/money.js';
import { needsFollowUp, repostCopies } from './reposting.js';

export const MAX_DECISION_COUNT = 100;

const selectionSchema = defineObjectField({
  ids: defineArrayField(
    defineIdField().required(),
    MAX_DECISION_COUNT,
  ).required(),
});

/**
 * Defines a command that gives `status` to the waiting recovered receipts among `ids`. It runs the
 * generator `applyCopies(context, copies)`, and stores the result of `getFields(context, copy)` in each.
 */
const defineDecision = ({
  status,
  auditAction,
  applyCopies,
  getFields,
  ...definition
}) =>
  defineCommand({
    entity: 'recoveredReceipts',
    resultEntity: null,
    roles: ['manager'],
    schema: selectionSchema,
    ...definition,
    *run(context) {
      const { records, payload, project, at } = context;
      const copies = yield* records.find('recoveredReceipts', {
        filter: { id: { in: payload.ids }, status: 'waiting' },
        sort: ['collectedAt', 'id'],
      });
      yield* applyCopies?.(context, copies) ?? [];
      for (const copy of copies) {
        const fields = yield* getFields(context, copy);
        records.revise('recoveredReceipts', copy, {
          ...fields,
          status,
          decidedAt: at,
        });
        addAuditEntry(context, auditAction, {
          receiptNo: copy.receiptNo ?? copy.temporaryReceiptNo,
          amount: formatNeutralMoney(copy.amountCents, project.currency),
          reason: payload.reason,
        });
      }
      return { decidedCount: copies.length };
    },
  });

export const acceptRecoveredReceipts = defineDecision({
  name: 'acceptRecoveredReceipts',
  path: '/recovered-receipts/accept',
  status: 'accepted',
  auditAction: 'recoveredReceiptAccepted',
  applyCopies: repostCopies,
  *getFields(context, copy) {
    return { needsFollowUp: yield* needsFollowUp(context, copy) };
  },
});

export const dismissRecoveredReceipts = defineDecision({
  name: 'dismissRecoveredReceipts',
  path: '/recovered-receipts/dismiss',
  status: 'dismissed',
  auditAction: 'recoveredReceiptDismissed',
  schema: selectionSchema.concat(reasonSchema),
  *getFields({ payload }) {
    return { dismissalReason: payload.reason };
  },
});
