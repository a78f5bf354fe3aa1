import { FEE_ROLES, getBalanceCents, isBillOpen } from '../billing/rules.js';
import { defineCommand } from '../core/command.js';
import { createFieldError } from '../core/errors.js';
import {
  defineArrayField,
  defineBooleanField,
  defineIdField,
  defineIntegerField,
} from '../core/fields.js';
import { findOpenBills, loadByIds } from '../ledger/lookups.js';
import {
  formatNeutralMoney,
  MAX_AMOUNT_CENTS,
  sumCents,
} from '../money/money.js';
import { findPayer } from '../units/payers.js';
import { holdMoney } from './exceptions.js';
import {
  assertNothingHeld,
  defineEscalation,
  describeMoney,
  findRepeat,
  findRepeatedReceiptNo,
  formatTemporaryNumber,
  moneySchema,
} from './queuedMoney.js';
import { assertWithinBalance, postReceipt } from './receipts.js';

const MAX_BILL_COUNT = 1000;
const MAX_DESCRIPTION_LENGTH = 1000;

const receiptSchema = moneySchema.shape({
  // The app sets it when it drops a link to a record that the server does not have.
  isUnlinked: defineBooleanField(),
  unitId: defineIdField().when('isUnlinked', ([isUnlinked], schema) =>
    isUnlinked ? schema : schema.required(),
  ),
  residentId: defineIdField(),
  billIds: defineArrayField(defineIdField().required(), MAX_BILL_COUNT),
  advanceCents: defineIntegerField(0, MAX_AMOUNT_CENTS).test(
    'withinAmount',
    () => ({ code: 'advance_exceeds_amount' }),
    (cents, { parent }) => !(cents > parent.amountCents),
  ),
});

/** The dispatch options of a `recordReceipt` of `money` from `resident` for `bills`. `id` is a random UUID. */
export function planReceipt(id, { unitLabel, resident, bills }, money) {
  const parts = [
    unitLabel,
    resident.name,
    ...bills.map(({ period, item }) => `${period} ${item}`),
  ];
  return {
    recordId: id,
    payload: {
      ...money,
      unitId: resident.unitId,
      residentId: resident.id,
      billIds: bills.map(bill => bill.id),
      temporaryReceiptNo: formatTemporaryNumber(id),
      description: Array.from(parts.filter(Boolean).join('\n'))
        .slice(0, MAX_DESCRIPTION_LENGTH)
        .join(''),
    },
  };
}

/** Returns the payload's `unit`, `chosenBills` and paying `resident`, leaving out those that are unknown or of another unit. */
function* loadAccount(context, paidOn) {
  const { records, payload } = context;
  const { unitId = null, billIds = [] } = payload;
  const unit = yield* records.get('units', unitId);
  const billsById = yield* loadByIds(context, 'bills', billIds);
  const chosenBills = [...new Set(billIds)]
    .map(id => billsById.get(id))
    .filter(bill => bill?.unitId === unitId);
  const residentId = payload.residentId ?? chosenBills[0]?.residentId;
  const resident = residentId
    ? yield* records.get('residents', residentId)
    : unit && (yield* findPayer(context, unitId, paidOn));
  return {
    unit,
    chosenBills,
    resident: resident?.unitId === unitId ? resident : null,
  };
}

function assertAccount({ billIds = [] }, { unit, chosenBills, resident }) {
  const knownIds = new Set(chosenBills.map(({ id }) => id));
  const unknownId = billIds.find(id => !knownIds.has(id));
  const unknownPath =
    (!unit && 'unitId') ||
    (unknownId && 'billIds') ||
    (!resident && 'residentId');
  if (unknownPath) {
    throw createFieldError(
      'reference_not_found',
      unknownPath,
      `${unknownPath} is not in this project or unit`,
      unknownPath === 'billIds' ? { unknownId } : undefined,
    );
  }
  const otherBill = chosenBills.find(bill => bill.residentId !== resident.id);
  if (otherBill) {
    throw createFieldError(
      'bill_of_other_account',
      'billIds',
      `bill ${otherBill.id} is not on the account of resident ${resident.id}`,
    );
  }
}

function* listPayableBills(context, { chosenBills, resident }) {
  return context.payload.billIds
    ? chosenBills.filter(({ residentId }) => residentId === resident.id)
    : yield* findOpenBills(context, resident.id);
}

function refineReason({ isUnlinked }, reason, bill) {
  if (isUnlinked && reason !== 'collector-removed') {
    return 'record-refused';
  }
  return reason === 'exceeds-balance' && bill && !isBillOpen(bill)
    ? `bill-${bill.status}`
    : reason;
}

/** Applies the advance and the shares that fit, and holds the rest. A former collector's money is all held. */
function* holdSurplus(context, money, reason) {
  const { payload, epoch } = context;
  // Only a restore takes away a record that a phone received.
  const isPlausible = payload.isUnlinked || !epoch || epoch.restoredAt;
  if (reason === 'bill-missing' && !isPlausible) {
    return null;
  }
  const account = yield* loadAccount(context, money.paidOn);
  const { resident, chosenBills } = account;
  const canApply = resident && reason !== 'collector-removed';
  const bills = canApply ? yield* listPayableBills(context, account) : [];
  const advanceCents = canApply ? (payload.advanceCents ?? 0) : 0;
  const heldCents =
    money.amountCents - advanceCents - sumCents(bills, getBalanceCents);
  const bill = chosenBills.find(each => !isBillOpen(each)) ?? chosenBills[0];
  const cause = { reason: refineReason(payload, reason, bill), resident, bill };
  // If all of it fits the other bills, the manager decides whether the payer meant those.
  return yield* heldCents > 0
    ? holdMoney(context, money, { ...cause, heldCents, advanceCents, bills })
    : holdMoney(context, money, cause);
}

export const recordReceipt = defineCommand({
  name: 'recordReceipt',
  path: '/receipts',
  entity: 'receipts',
  isResentAfterRestore: true,
  roles: FEE_ROLES,
  schema: receiptSchema,
  *run(context) {
    const { recordId, payload, project } = context;
    const money = describeMoney(context, recordId);
    const repeat = yield* findRepeat(context, money);
    if (repeat) {
      assertNothingHeld(repeat);
      return repeat;
    }
    const account = yield* loadAccount(context, money.paidOn);
    assertAccount(payload, account);
    const bills = yield* listPayableBills(context, account);
    const advanceCents = payload.advanceCents ?? 0;
    assertWithinBalance(bills, money.amountCents - advanceCents, cents =>
      formatNeutralMoney(cents, project.currency),
    );
    const repeatedReceiptNo = yield* findRepeatedReceiptNo(context, money);
    return yield* postReceipt(
      context,
      account.resident,
      { ...money, advanceCents, repeatedReceiptNo },
      bills,
    );
  },
  rejection: defineEscalation(({ recordId }) => recordId, holdSurplus),
  dropLink({ unitId, residentId, billIds = [], ...money }, { id }) {
    const account = [unitId, residentId].includes(id)
      ? { billIds: [] }
      : { unitId, residentId, billIds: billIds.filter(each => each !== id) };
    return { ...money, ...account, isUnlinked: true };
  },
});
