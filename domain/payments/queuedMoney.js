// What recordReceipt and recordPayment share: their fields, repeats, and money that cannot be applied.
import { canCollect, FEE_ROLES, PAYMENT_METHODS } from '../billing/rules.js';
import { createFieldError, DomainError } from '../core/errors.js';
import {
  defineDateField,
  defineEnumField,
  defineObjectField,
  defineTextField,
} from '../core/fields.js';
import { DAY_MS, getElapsedMs } from '../core/time.js';
import { getToday } from '../ledger/entries.js';
import { defineAmountField } from '../money/money.js';
import { getReferenceKey } from './receipts.js';

export const EARLIEST_PAID_ON = '2000-01-01';
const FORMER_ROLE_GRACE_MS = 30 * DAY_MS;

/** The exception's `reason` for each rejection after which the money is still real. */
export const EXCEPTION_REASONS = {
  amount_exceeds_balance: 'exceeds-balance',
  bill_paid: 'bill-paid',
  bill_void: 'bill-void',
  bill_of_other_account: 'payer-changed',
  member_removed: 'collector-removed',
  member_pending: 'collector-removed',
  forbidden: 'collector-removed',
  not_found: 'bill-missing',
  reference_not_found: 'bill-missing',
};

export const moneySchema = defineObjectField({
  amountCents: defineAmountField().required(),
  method: defineEnumField(PAYMENT_METHODS).required(),
  reference: defineTextField(100),
  temporaryReceiptNo: defineTextField(100),
  paidOn: defineDateField(),
  // The unit, payer and items as the app showed them. An exception keeps it.
  description: defineTextField(1000),
});

/** The temporary number that follows from the random UUID `id`. */
export const formatTemporaryNumber = id =>
  ['T', ...id.slice(-12).toUpperCase().match(/.{4}/g)].join('-');

function resolvePaidOn(context) {
  const { payload, receivedAt } = context;
  const today = getToday(context);
  const paidOn = payload.paidOn ?? today;
  if (paidOn >= EARLIEST_PAID_ON && paidOn <= today) {
    return paidOn;
  }
  // The server keeps queued money whatever the phone's clock showed. Format 1, which sends no `unitId`, accepted any year.
  if (
    receivedAt &&
    payload.temporaryReceiptNo &&
    (paidOn > today || !payload.unitId)
  ) {
    return today;
  }
  throw createFieldError(
    paidOn > today ? 'paid_in_future' : 'paid_too_early',
    'paidOn',
    `paidOn ${paidOn} is not between ${EARLIEST_PAID_ON} and ${today}`,
  );
}

/** The fields of the payload's money, whether it becomes a receipt or an exception. */
export const describeMoney = (context, id) => ({
  id,
  groupId: context.payload.groupId ?? id,
  amountCents: context.payload.amountCents,
  method: context.payload.method,
  reference: context.payload.reference ?? null,
  temporaryReceiptNo: context.payload.temporaryReceiptNo ?? null,
  collectorId: context.actor.id,
  paidOn: resolvePaidOn(context),
});

/** Matches the unreversed transfers with `reference`. */
export const buildReferenceFilter = reference => ({
  referenceKey: getReferenceKey(reference) ?? '',
  method: 'bank-transfer',
  kind: 'receipt',
  reversalId: null,
});

/** Returns the number of an earlier transfer with the reference of `money`, or null. */
export function* findRepeatedReceiptNo({ records }, money) {
  if (money.method !== 'bank-transfer' || !money.reference) {
    return null;
  }
  const [earlier] = yield* records.find('receipts', {
    filter: {
      ...buildReferenceFilter(money.reference),
      groupId: { ne: money.groupId },
    },
    limit: 1,
  });
  return earlier?.receiptNo ?? earlier?.temporaryReceiptNo ?? null;
}

export const createNumberTakenError = ({ id, temporaryReceiptNo }) =>
  new DomainError(
    'receipt_number_taken',
    `id ${id} or temporaryReceiptNo ${temporaryReceiptNo} belongs to another receipt`,
  );

/** Returns the receipt that already holds `money`, if any. Throws if other money has its id or number. */
export function* findRepeat({ records, payload, receivedAt }, money) {
  const { id, temporaryReceiptNo } = money;
  let receipt = yield* records.get('receipts', id);
  // The app's numbers and ids determine each other, so it need not scan its cache for the number.
  if (!receipt && temporaryReceiptNo && receivedAt) {
    [receipt] = yield* records.find('receipts', {
      filter: { temporaryReceiptNo },
    });
  }
  if (
    receipt &&
    (receipt.amountCents !== money.amountCents ||
      receipt.collectorId !== money.collectorId ||
      (receipt.unitId && payload.unitId && receipt.unitId !== payload.unitId))
  ) {
    throw createNumberTakenError(money);
  }
  return receipt;
}

/** Sends the repeat of a `receipt` with held money to its command's `rejection`, which responds with the exception. */
export function assertNothingHeld(receipt) {
  if (receipt.heldCents > 0) {
    throw new DomainError(
      'payment_escalated',
      `receipt ${receipt.id} already has a payment exception`,
    );
  }
}

export const mayCauseException = ({ actor, at, receivedAt }) =>
  canCollect(actor) ||
  FEE_ROLES.some(
    role =>
      actor.formerRoles[role] &&
      getElapsedMs(actor.formerRoles[role], receivedAt ?? at) <=
        FORMER_ROLE_GRACE_MS,
  );

/**
 * Defines the `rejection` of a command that takes money. `*holdMoney(context, money, reason)`
 * returns the exception that it stores, or null to keep the rejection.
 */
export const defineEscalation = (getMoneyId, holdMoney) => ({
  resultEntity: 'paymentExceptions',
  *run(context, error) {
    if (!context.payload.temporaryReceiptNo || !mayCauseException(context)) {
      throw error;
    }
    const money = describeMoney(context, getMoneyId(context));
    const repeat = yield* findRepeat(context, money);
    const reason = EXCEPTION_REASONS[error.code];
    const exception = repeat
      ? yield* context.records.get('paymentExceptions', repeat.id)
      : reason && (yield* holdMoney(context, money, reason));
    if (!exception || error.code === 'receipt_number_taken') {
      throw error;
    }
    return exception;
  },
});
