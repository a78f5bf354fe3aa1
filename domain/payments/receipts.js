import {
  allocatePayment,
  FEE_ROLES,
  formatUnitLabel,
  getBalanceCents,
  PAYMENT_METHODS,
} from '../billing/rules.js';
import { defineEntity } from '../core/entity.js';
import { createFieldError } from '../core/errors.js';
import {
  defineDateField,
  defineEnumField,
  defineIdField,
  defineObjectField,
  defineTextField,
} from '../core/fields.js';
import { takeSerial } from '../core/sequences.js';
import { buildContainsFilters, foldText } from '../core/text.js';
import { getEntryDate, getToday, postEntry } from '../ledger/entries.js';
import { findOpenBills } from '../ledger/lookups.js';
import { sumCents } from '../money/money.js';
import { addCash, HELD_CASH_FILTER } from './cashBalances.js';
import { addCredit, applyCredit } from './credits.js';
import { insertPayment } from './payments.js';
import { listSearchTerms, SERIAL_DIGIT_COUNT } from './receiptSearch.js';

export const RECEIPT_KINDS = [
  'receipt',
  'reversal',
  'refund',
  'refund-reversal',
];

const SEARCHED_FIELDS = [
  'receiptNo',
  'temporaryReceiptNo',
  'reference',
  'payerName',
  'unitLabel',
];

export const RECEIPT_DEFAULTS = {
  kind: 'receipt',
  receiptNo: null,
  temporaryReceiptNo: null,
  reference: null,
  // The number of an earlier transfer with the same reference.
  repeatedReceiptNo: null,
  postedCents: 0,
  advanceCents: 0,
  heldCents: 0,
  shares: [],
  // For a refund, the `{ creditId, amountCents }` that it used.
  creditUses: [],
  // What the account's bills still lacked after this receipt.
  balanceCents: null,
  exceptionId: null,
  reversedReceiptId: null,
  reversalId: null,
  reason: null,
  handoverId: null,
};

export const getReferenceKey = reference =>
  foldText(reference ?? '').replace(/[ -]/g, '') || null;

/**
 * One sum from or to one payer, with the names of its time. `amountCents` is negative for money out.
 * `postedCents` of it is on the account, as `shares` of bills and `advanceCents`, and `heldCents` is in
 * the payment exception with the same id. One with `exceptionId` settles that exception's money.
 */
export const receipts = defineEntity({
  name: 'receipts',
  path: '/receipts',
  readRoles: FEE_ROLES,
  getAudience: () => FEE_ROLES,
  getClosedAt: ({ createdAt, receivedAt }) => receivedAt ?? createdAt,
  defaults: RECEIPT_DEFAULTS,
  listSchema: defineObjectField({
    unitId: defineIdField(),
    residentId: defineIdField(),
    groupId: defineIdField(),
    handoverId: defineIdField(),
    exceptionId: defineIdField(),
    collectorId: defineIdField(),
    kind: defineEnumField(RECEIPT_KINDS),
    method: defineEnumField(PAYMENT_METHODS),
    cash: defineEnumField(['held']),
    reference: defineTextField(100),
    from: defineDateField(),
    to: defineDateField(),
    search: defineTextField(100),
  }),
  buildListQuery: ({ from, to, cash, reference, search, ...fields }) => ({
    filter: {
      ...fields,
      ...(cash && HELD_CASH_FILTER),
      referenceKey: reference && (getReferenceKey(reference) ?? ''),
      paidOn: { gte: from, lte: to },
      or: search
        ? listSearchTerms(search).flatMap(term =>
            buildContainsFilters(SEARCHED_FIELDS, term),
          )
        : undefined,
    },
    searchTerms: search ? listSearchTerms(search) : undefined,
    sort: ['at', 'id'],
    isDescending: true,
  }),
  *expand(receipt, { records }) {
    const payments = yield* records.find('payments', {
      filter: { receiptId: receipt.id },
      sort: ['at', 'period', 'id'],
    });
    return { ...receipt, payments };
  },
});

/** The money that changed hands. A receipt that moves money between an exception and an account has none. */
export const getMovedCents = ({ exceptionId, postedCents, amountCents }) =>
  exceptionId && postedCents !== 0 ? 0 : amountCents;

/** The kind of `receipt`, or else what sets it apart from an ordinary one. */
export function getReceiptState({ kind, reversalId, heldCents, exceptionId }) {
  if (reversalId) {
    return 'reversed';
  }
  if (heldCents > 0) {
    return 'exception';
  }
  return kind === 'receipt' && exceptionId ? 'applied' : kind;
}

export const toShare = ({ billId, period, item, amountCents }) => ({
  billId,
  period,
  item,
  amountCents,
});

function getExcessCode(bills) {
  if (bills.length === 0 || sumCents(bills, getBalanceCents) > 0) {
    return 'amount_exceeds_balance';
  }
  return bills[0].status === 'void' ? 'bill_void' : 'bill_paid';
}

/** Rejects more than the balance of `bills`. `formatCents` formats the error's `balance`. */
export function assertWithinBalance(bills, amountCents, formatCents) {
  const balanceCents = sumCents(bills, getBalanceCents);
  if (amountCents > balanceCents) {
    throw createFieldError(
      getExcessCode(bills),
      'amountCents',
      `amountCents ${amountCents} exceeds the balance of ${balanceCents}`,
      { balanceCents, balance: formatCents(balanceCents) },
    );
  }
}

/** The fields that name the payer on a receipt. `resident` is null for money without a known account. */
export function* describePayer({ records }, resident) {
  const unit = resident && (yield* records.get('units', resident.unitId));
  return {
    residentId: resident?.id ?? null,
    unitId: resident?.unitId ?? null,
    payerName: resident?.name ?? null,
    unitLabel: unit && formatUnitLabel(unit),
  };
}

/**
 * Stores a receipt of any kind with its number, its entry and its effect on the collector's cash. Only
 * one with `postedCents` gets a number and an entry, which is dated no earlier than `earliestDate`.
 */
export function* insertReceipt(context, { earliestDate = '', ...fields }) {
  const { records, actor, at, receivedAt } = context;
  const { collectorId = actor.id, paidOn = getToday(context) } = fields;
  const collector =
    collectorId === actor.id
      ? actor
      : yield* records.get('members', collectorId);
  const serial =
    fields.postedCents !== 0 &&
    (yield* takeSerial(context, 'receipt', SERIAL_DIGIT_COUNT));
  const receipt = records.insert('receipts', {
    receiptNo: serial ? `R${serial}` : null,
    groupId: fields.id,
    collectorName: collector?.name ?? null,
    recorderId: actor.id,
    at,
    receivedAt,
    ...fields,
    collectorId,
    paidOn,
    postedOn: getEntryDate(context, paidOn, earliestDate),
    referenceKey: getReferenceKey(fields.reference),
    cashCents: fields.method === 'cash' ? getMovedCents(fields) : 0,
  });
  if (receipt.postedCents !== 0) {
    postEntry(context, receipt, {
      kind: receipt.kind,
      date: receipt.postedOn,
      amountCents: -receipt.postedCents,
      receiptId: receipt.id,
      receiptNo: receipt.receiptNo,
      note: receipt.reason,
    });
  }
  yield* addCash(context, receipt);
  return receipt;
}

/**
 * Records `money` from `resident`, and returns its receipt. `money` is `{ id, amountCents, method }`
 * with any other fields of a receipt, such as `paidOn` and `reference`. All but its `advanceCents` and
 * `heldCents` settles `bills`, by default the account's open ones, by due date. Any surplus becomes credit.
 */
export function* postReceipt(context, resident, money, bills) {
  const { amountCents, advanceCents = 0, heldCents = 0 } = money;
  const postedCents = amountCents - heldCents;
  const openBills = yield* findOpenBills(context, resident.id);
  const shares = allocatePayment(
    bills ?? openBills,
    postedCents - advanceCents,
  );
  const receipt = yield* insertReceipt(context, {
    postedCents,
    ...(yield* describePayer(context, resident)),
    ...money,
    advanceCents: postedCents - sumCents(shares),
    balanceCents: sumCents(openBills, getBalanceCents) - sumCents(shares),
    shares: shares.map(share =>
      toShare({ ...share.bill, ...share, billId: share.bill.id }),
    ),
  });
  shares.forEach(share =>
    insertPayment(context, share.bill, receipt, {
      id: shares.length === 1 ? receipt.id : undefined,
      amountCents: share.amountCents,
      groupId: receipt.groupId,
      temporaryReceiptNo: receipt.temporaryReceiptNo,
      reference: receipt.reference,
      exceptionId: receipt.exceptionId,
    }),
  );
  if (receipt.advanceCents === 0) {
    return receipt;
  }
  yield* addCredit(context, receipt, receipt.advanceCents);
  yield* applyCredit(context, [resident.id]);
  return context.records.update('receipts', receipt, {
    balanceCents: sumCents(
      yield* findOpenBills(context, resident.id),
      getBalanceCents,
    ),
  });
}
