import { defineCommand } from '../core/command.js';
import { createFieldError, DomainError } from '../core/errors.js';
import {
  defineDateField,
  defineEnumField,
  defineIdField,
  defineObjectField,
  defineTextField,
} from '../core/fields.js';
import { deriveId } from '../core/ids.js';
import {
  DAY_MS,
  getEarliest,
  getElapsedMs,
  toLocalDate,
} from '../core/time.js';
import { insertException } from './exceptions.js';
import { defineAmountField } from '../money/money.js';
import { insertPayment } from './payments.js';
import {
  allocatePayment,
  canCollect,
  FEE_ROLES,
  PAYMENT_METHODS,
} from '../billing/rules.js';

const FORMER_ROLE_GRACE_MS = 30 * DAY_MS;

// The exception's `reason` for each rejection after which the money is still real.
const EXCEPTION_REASONS = {
  amount_exceeds_balance: 'exceeds-balance',
  bill_paid: 'bill-paid',
  bill_void: 'bill-void',
  member_removed: 'collector-removed',
  member_pending: 'collector-removed',
  forbidden: 'collector-removed',
  not_found: 'bill-missing',
};

/** The id of the payment or exception that a request without `id` creates under `temporaryReceiptNo`. */
const derivePaymentId = temporaryReceiptNo =>
  deriveId('payment', temporaryReceiptNo);

/**
 * Splits one amount over `bills` into `recordPayment` options, one for each bill
 * that gets a share. Their temporary numbers follow from the random UUID `groupId`.
 */
export function planPayments(bills, groupId, { amountCents, ...fields }) {
  const blocks = groupId.slice(-12).toUpperCase().match(/.{4}/g);
  const number = ['T', ...blocks].join('-');
  return allocatePayment(bills, amountCents).map((share, index, shares) => ({
    recordId: share.bill.id,
    payload: {
      ...fields,
      amountCents: share.amountCents,
      groupId,
      temporaryReceiptNo: shares.length > 1 ? `${number}-${index + 1}` : number,
    },
  }));
}

/** The fields that describe the money, whether it becomes a payment or an exception. */
function describeMoney({ payload, project, actor, at, createId }) {
  const {
    amountCents,
    method,
    reference = null,
    temporaryReceiptNo = null,
  } = payload;
  const id =
    payload.id ??
    (temporaryReceiptNo ? derivePaymentId(temporaryReceiptNo) : createId());
  const today = toLocalDate(at, project.timeZone);
  return {
    id,
    groupId: payload.groupId ?? id,
    amountCents,
    method,
    reference,
    temporaryReceiptNo,
    collectorId: actor.id,
    paidOn: getEarliest(payload.paidOn ?? today, today),
  };
}

/** Returns the `entity` record that already holds `money`. Throws if other money has its id or number. */
function* findRepeat(
  { records, recordId, payload, receivedAt },
  entity,
  money,
) {
  const { id, temporaryReceiptNo } = money;
  if (!payload.id && !temporaryReceiptNo) {
    return null;
  }
  // The app's ids follow from its numbers, so it need not scan its cache for the number.
  const [existing] =
    temporaryReceiptNo && receivedAt
      ? yield* records.find(entity, {
          filter: { or: [{ id }, { temporaryReceiptNo }] },
        })
      : [yield* records.get(entity, id)];
  if (
    existing &&
    ((existing.billId ?? recordId) !== recordId ||
      existing.amountCents !== money.amountCents ||
      existing.collectorId !== money.collectorId)
  ) {
    throw new DomainError(
      'receipt_number_taken',
      `id ${id} or temporaryReceiptNo ${temporaryReceiptNo} belongs to another payment`,
    );
  }
  return existing;
}

const mayCauseException = ({ actor, at, receivedAt }) =>
  canCollect(actor) ||
  FEE_ROLES.some(
    role =>
      actor.formerRoles[role] &&
      getElapsedMs(actor.formerRoles[role], receivedAt ?? at) <=
        FORMER_ROLE_GRACE_MS,
  );

function* escalatePayment(context, error) {
  const { records, recordId, payload, epoch } = context;
  if (!payload.temporaryReceiptNo || !mayCauseException(context)) {
    throw error;
  }
  const money = describeMoney(context);
  const exception = yield* findRepeat(context, 'paymentExceptions', money);
  if (exception) {
    return exception;
  }
  const reason = EXCEPTION_REASONS[error.code];
  const bill = yield* records.get('bills', recordId);
  // Only a restore can take away a bill that a phone has seen.
  const isBillPlausible = Boolean(bill || epoch?.restoredAt);
  if (
    !reason ||
    !isBillPlausible ||
    (yield* findRepeat(context, 'payments', money))
  ) {
    throw error;
  }
  return yield* insertException(context, bill, { ...money, reason });
}

function omitUnusedDate(payload) {
  if (payload?.paidOn === undefined || payload.method === 'bank-transfer') {
    return payload;
  }
  const { paidOn, ...otherFields } = payload;
  return otherFields;
}

export const recordPayment = defineCommand({
  name: 'recordPayment',
  path: '/bills/:id/payments',
  entity: 'bills',
  resultEntity: 'payments',
  isResentAfterRestore: true,
  roles: FEE_ROLES,
  schema: defineObjectField({
    id: defineIdField(),
    groupId: defineIdField(),
    amountCents: defineAmountField().required(),
    method: defineEnumField(PAYMENT_METHODS).required(),
    reference: defineTextField(100),
    temporaryReceiptNo: defineTextField(100),
    // The date on which a bank transfer arrived.
    paidOn: defineDateField(),
  }).transform(omitUnusedDate),
  *run(context) {
    const { target, payload, receivedAt } = context;
    const money = describeMoney(context);
    const payment = yield* findRepeat(context, 'payments', money);
    if (payment) {
      return payment;
    }
    if (yield* findRepeat(context, 'paymentExceptions', money)) {
      throw new DomainError(
        'payment_escalated',
        `payment ${money.id} is already a payment exception`,
      );
    }
    // A queued payment passed this check by the phone's clock, so the server only clamps its date.
    const wasQueued = receivedAt && money.temporaryReceiptNo;
    if (payload.paidOn > money.paidOn && !wasQueued) {
      throw createFieldError(
        'paid_in_future',
        'paidOn',
        `paidOn ${payload.paidOn} is after ${money.paidOn}`,
      );
    }
    return yield* insertPayment(context, target, money);
  },
  rejection: { resultEntity: 'paymentExceptions', run: escalatePayment },
});
