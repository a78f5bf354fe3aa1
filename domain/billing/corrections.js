import { addAuditEntry } from '../core/audit.js';
import { defineCommand } from '../core/command.js';
import { createFieldError, DomainError } from '../core/errors.js';
import { defineIntegerField } from '../core/fields.js';
import { getEntryDate, getToday, postBillEntry } from '../ledger/entries.js';
import { formatNeutralMoney, MAX_AMOUNT_CENTS } from '../money/money.js';
import { releaseToCredit } from '../payments/credits.js';
import { assertUnpaid, describeBill, reasonSchema } from './bills.js';
import { canVoidBill, FINANCE_ROLES, getBillStatus } from './rules.js';

function assertAdjustable({ project }, bill, amountCents) {
  const { id, status, paidCents } = bill;
  if (status === 'void') {
    throw new DomainError('bill_void', `bill ${id} is void`);
  }
  if (amountCents < paidCents || amountCents > MAX_AMOUNT_CENTS) {
    throw createFieldError(
      amountCents < paidCents ? 'adjustment_too_large' : 'amount_too_large',
      'amountCents',
      `amountCents of bill ${id} cannot become ${amountCents}; paidCents is ${paidCents}`,
      {
        amount: formatNeutralMoney(
          bill.amountCents - paidCents,
          project.currency,
        ),
      },
    );
  }
}

/**
 * Adds the signed `changeCents` to the amount of `bill`, with an entry of `kind`. An amount of
 * zero voids it, and one below `paidCents` throws. It reads and audits nothing.
 */
export function changeBillAmount(
  context,
  bill,
  changeCents,
  { kind = 'adjustment', reason = null },
) {
  const amountCents = bill.amountCents + changeCents;
  assertAdjustable(context, bill, amountCents);
  const date = getEntryDate(context, getToday(context), bill.postedOn);
  const actorId = context.actor.id;
  const adjusted = context.records.revise('bills', bill, {
    amountCents,
    status: getBillStatus(amountCents, bill.paidCents),
    voidReason: amountCents === 0 ? reason : null,
    postedOn: date,
    adjustments: [
      ...bill.adjustments,
      { kind, amountCents: changeCents, reason, date, actorId },
    ],
  });
  postBillEntry(context, adjusted, {
    kind,
    amountCents: changeCents,
    note: reason,
  });
  return adjusted;
}

/** Voids `bill`, and returns what credit paid of it to credit. Throws unless `canVoidBill(bill)`. It audits nothing. */
export function* cancelBill(context, bill, reason) {
  if (!canVoidBill(bill)) {
    assertUnpaid(bill);
  }
  yield* releaseToCredit(context, bill, bill.creditCents);
  const voided = context.records.revise('bills', bill, {
    status: 'void',
    voidReason: reason,
    // The app's cache may lack the payments that `releaseToCredit` reads.
    paidCents: 0,
    creditCents: 0,
    postedOn: getEntryDate(context, getToday(context), bill.postedOn),
  });
  postBillEntry(context, voided, {
    kind: 'void',
    amountCents: -bill.amountCents,
    note: reason,
  });
  return voided;
}

export const voidBill = defineCommand({
  name: 'voidBill',
  path: '/bills/:id/void',
  entity: 'bills',
  roles: FINANCE_ROLES,
  schema: reasonSchema,
  checksVersion: () => true,
  *run(context) {
    const { records, target, payload } = context;
    const unit = yield* records.getReferenced('units', target.unitId, 'unitId');
    addAuditEntry(context, 'billVoided', {
      ...describeBill(context, unit, target),
      reason: payload.reason,
    });
    return yield* cancelBill(context, target, payload.reason);
  },
});

export const adjustBill = defineCommand({
  name: 'adjustBill',
  path: '/bills/:id/adjustments',
  entity: 'bills',
  roles: FINANCE_ROLES,
  schema: reasonSchema.shape({
    amountCents: defineIntegerField(-MAX_AMOUNT_CENTS, MAX_AMOUNT_CENTS)
      .required()
      .test('nonzero', cents => cents !== 0),
  }),
  checksVersion: () => true,
  *run(context) {
    const { records, target, payload } = context;
    const { amountCents, reason } = payload;
    const unit = yield* records.getReferenced('units', target.unitId, 'unitId');
    addAuditEntry(context, 'billAdjusted', {
      ...describeBill(context, unit, { ...target, amountCents }),
      reason,
    });
    return changeBillAmount(context, target, amountCents, { reason });
  },
});
