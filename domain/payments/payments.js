import { addAuditEntry } from '../core/audit.js';
import { defineCommand } from '../core/command.js';
import { defineEntity } from '../core/entity.js';
import { createFieldError, DomainError } from '../core/errors.js';
import {
  defineDateField,
  defineEnumField,
  defineIdField,
  defineObjectField,
  defineTextField,
} from '../core/fields.js';
import { takeSerial } from '../core/sequences.js';
import { getLatest, toLocalDate } from '../core/time.js';
import { reasonSchema } from '../billing/bills.js';
import { formatNeutralMoney, sumCents } from '../money/money.js';
import {
  FEE_ROLES,
  getBalanceCents,
  PAYMENT_METHODS,
} from '../billing/rules.js';

const REJECTION_CODES = { void: 'bill_void', paid: 'bill_paid' };

export const payments = defineEntity({
  name: 'payments',
  path: '/payments',
  readRoles: FEE_ROLES,
  getAudience: () => FEE_ROLES,
  // A payment is open until it is handed over, so a cache holds all that a handover counts.
  getClosedAt: ({ handoverId, exceptionId, updatedAt }) =>
    handoverId || exceptionId ? updatedAt : null,
  listSchema: defineObjectField({
    billId: defineIdField(),
    unitId: defineIdField(),
    groupId: defineIdField(),
    handoverId: defineIdField(),
    exceptionId: defineIdField(),
    collectorId: defineIdField(),
    method: defineEnumField(PAYMENT_METHODS),
    from: defineDateField(),
    to: defineDateField(),
    search: defineTextField(100),
  }),
  buildListQuery: ({ from, to, search, ...fields }) => ({
    filter: {
      ...fields,
      paidOn: { gte: from, lte: to },
      or: search
        ? ['receiptNo', 'temporaryReceiptNo', 'reference'].map(field => ({
            [field]: { contains: search },
          }))
        : undefined,
    },
    searchTerms: search ? [search] : undefined,
    sort: ['at', 'id'],
    isDescending: true,
  }),
});

function getBillStatus({ amountCents }, paidCents) {
  if (paidCents === 0) {
    return 'unpaid';
  }
  return paidCents === amountCents ? 'paid' : 'partial';
}

/** Rejects more than the balance of `bills`. The error's `balance` is worded by `formatCents`. */
export function assertWithinBalance(bills, amountCents, formatCents) {
  const balanceCents = sumCents(bills, getBalanceCents);
  if (amountCents > balanceCents) {
    throw createFieldError(
      REJECTION_CODES[bills[0]?.status] ?? 'amount_exceeds_balance',
      'amountCents',
      `amountCents ${amountCents} exceeds the balance of ${balanceCents}`,
      { balanceCents, balance: formatCents(balanceCents) },
    );
  }
}

function addPaidCents({ records }, bill, amountCents) {
  const paidCents = bill.paidCents + amountCents;
  records.update('bills', bill, {
    paidCents,
    status: getBillStatus(bill, paidCents),
  });
}

function* insertReceipt(context, { unitId, period, item }, fields) {
  const { records, project, actor, at, receivedAt } = context;
  const serial = yield* takeSerial(context, 'receipt', 6);
  return records.insert('payments', {
    unitId,
    period,
    item,
    receiptNo: serial && `R${serial}`,
    temporaryReceiptNo: null,
    // The payments of one group share a printed receipt.
    groupId: fields.id,
    reference: null,
    recorderId: actor.id,
    at,
    receivedAt,
    paidOn: toLocalDate(at, project.timeZone),
    exceptionId: null,
    reversedPaymentId: null,
    reason: null,
    reversalId: null,
    handoverId: null,
    ...fields,
  });
}

/** Stores a payment of `bill`, or rejects an amount above its balance. */
export function* insertPayment(context, bill, fields) {
  assertWithinBalance([bill], fields.amountCents, cents =>
    formatNeutralMoney(cents, context.project.currency),
  );
  addPaidCents(context, bill, fields.amountCents);
  return yield* insertReceipt(context, bill, { ...fields, billId: bill.id });
}

export const canReverse = payment =>
  payment.amountCents > 0 && !payment.reversalId;

export const reversePayment = defineCommand({
  name: 'reversePayment',
  path: '/payments/:id/reverse',
  entity: 'payments',
  roles: ['manager'],
  schema: reasonSchema,
  *run(context) {
    const { records, target, payload, project, at, createId } = context;
    if (!canReverse(target)) {
      throw new DomainError(
        'payment_not_reversible',
        `payment ${target.id} is a reversal or has one`,
      );
    }
    // A phone's cache may have dropped a bill that was paid long ago.
    const bill = yield* records.get('bills', target.billId);
    if (bill) {
      addPaidCents(context, bill, -target.amountCents);
    }
    const reversal = yield* insertReceipt(context, target, {
      id: createId(),
      billId: target.billId,
      amountCents: -target.amountCents,
      method: target.method,
      reference: target.receiptNo,
      collectorId: target.collectorId,
      at: getLatest(at, target.at),
      reversedPaymentId: target.id,
      reason: payload.reason,
    });
    records.update('payments', target, { reversalId: reversal.id });
    addAuditEntry(context, 'paymentReversed', {
      receiptNo: target.receiptNo,
      amount: formatNeutralMoney(target.amountCents, project.currency),
      reason: payload.reason,
    });
    return reversal;
  },
});
