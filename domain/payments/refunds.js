import { reasonSchema } from '../billing/bills.js';
import { assertCollector } from '../billing/collectors.js';
import { PAYMENT_METHODS } from '../billing/rules.js';
import { addAuditEntry } from '../core/audit.js';
import { defineCommand } from '../core/command.js';
import { createFieldError } from '../core/errors.js';
import { defineEnumField, defineIdField } from '../core/fields.js';
import { defineAmountField, formatNeutralMoney } from '../money/money.js';
import { findCredits, sumCredit } from './credits.js';
import { describePayer, insertReceipt } from './receipts.js';

/** Takes `amountCents` from `credits` in order, and lists the `{ creditId, amountCents }` taken. */
function consumeCredit({ records }, credits, amountCents) {
  let missingCents = amountCents;
  return credits.flatMap(credit => {
    const cents = Math.min(missingCents, credit.remainingCents);
    if (cents === 0) {
      return [];
    }
    missingCents -= cents;
    records.update('credits', credit, {
      remainingCents: credit.remainingCents - cents,
    });
    return { creditId: credit.id, amountCents: cents };
  });
}

/** Pays unused credit back. `paidById` is the member who pays it out, by default the actor. */
export const refundCredit = defineCommand({
  name: 'refundCredit',
  path: '/residents/:id/refunds',
  entity: 'residents',
  resultEntity: 'receipts',
  roles: ['manager'],
  schema: reasonSchema.shape({
    amountCents: defineAmountField().required(),
    method: defineEnumField(PAYMENT_METHODS).required(),
    paidById: defineIdField(),
  }),
  *run(context) {
    const { target, payload, project, actor, createId } = context;
    const { amountCents, method, reason, paidById } = payload;
    yield* assertCollector(context, paidById, 'paidById');
    const credits = yield* findCredits(context, [target.id]);
    const creditCents = sumCredit(credits);
    if (amountCents > creditCents) {
      throw createFieldError(
        'refund_exceeds_credit',
        'amountCents',
        `amountCents ${amountCents} exceeds the unused credit of ${creditCents}`,
        { amount: formatNeutralMoney(creditCents, project.currency) },
      );
    }
    const creditUses = consumeCredit(context, credits, amountCents);
    const refund = yield* insertReceipt(context, {
      id: createId(),
      ...(yield* describePayer(context, target)),
      kind: 'refund',
      amountCents: -amountCents,
      postedCents: -amountCents,
      method,
      reason,
      creditUses,
      collectorId: paidById ?? actor.id,
      earliestDate: credits[creditUses.length - 1].paidOn,
    });
    addAuditEntry(context, 'creditRefunded', {
      unit: refund.unitLabel,
      name: target.name ?? '—',
      amount: formatNeutralMoney(amountCents, project.currency),
      reason,
    });
    return refund;
  },
});
