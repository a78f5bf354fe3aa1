import { FEE_ROLES, getBillStatus, PAYMENT_METHODS } from '../billing/rules.js';
import { defineEntity } from '../core/entity.js';
import {
  defineDateField,
  defineEnumField,
  defineIdField,
  defineObjectField,
  defineTextField,
} from '../core/fields.js';
import { createComparator } from '../core/query.js';
import { buildContainsFilters } from '../core/text.js';
import { DAY_MS, UNCACHED_CLOSED_AT } from '../core/time.js';
import { getFirstOwnerId } from '../units/residents.js';

/**
 * An immutable share of a receipt in one bill. A negative one takes a share back. `fundId` is
 * the id of the receipt, or of the transferred credit, whose money it is.
 */
export const payments = defineEntity({
  name: 'payments',
  path: '/payments',
  readRoles: FEE_ROLES,
  getAudience: () => FEE_ROLES,
  // A receipt repeats its shares, so a cache keeps only a receipt's sole share, which has its id.
  getClosedAt: ({ id, receiptId, createdAt }) =>
    id === receiptId ? createdAt : UNCACHED_CLOSED_AT,
  workingSetMs: 3 * DAY_MS,
  defaults: ({ id, unitId, reversedPaymentId }) => ({
    receiptId: id,
    fundId: reversedPaymentId ?? id,
    residentId: getFirstOwnerId(unitId),
    isCredit: false,
  }),
  listSchema: defineObjectField({
    billId: defineIdField(),
    unitId: defineIdField(),
    receiptId: defineIdField(),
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
        ? buildContainsFilters(
            ['receiptNo', 'temporaryReceiptNo', 'reference'],
            search,
          )
        : undefined,
    },
    searchTerms: search ? [search] : undefined,
    sort: ['at', 'id'],
    isDescending: true,
  }),
});

/** The fields that a payment or a credit copies from the `source` of its money. */
export const describeFund = source => ({
  residentId: source.residentId,
  unitId: source.unitId,
  receiptId: source.receiptId ?? source.id,
  receiptNo: source.receiptNo,
  method: source.method,
  collectorId: source.collectorId,
  paidOn: source.paidOn,
});

/**
 * Stores a payment of the signed `fields.amountCents` from `source`, which is a receipt, a credit or
 * an earlier payment, and adds it to `bill`. The caller keeps it within the bill. It reads nothing.
 */
export function insertPayment(context, bill, source, fields) {
  const { records, actor, at, receivedAt, createId } = context;
  const { amountCents, isCredit = false } = fields;
  const current = records.getChange('bills', bill.id)?.record ?? bill;
  const paidCents = current.paidCents + amountCents;
  records.update('bills', current, {
    paidCents,
    creditCents: current.creditCents + (isCredit ? amountCents : 0),
    status: getBillStatus(current.amountCents, paidCents),
  });
  const id = fields.id ?? createId();
  return records.insert('payments', {
    fundId: source.fundId ?? source.id,
    ...describeFund(source),
    isCredit,
    billId: bill.id,
    period: bill.period,
    item: bill.item,
    groupId: id,
    temporaryReceiptNo: null,
    reference: null,
    recorderId: actor.id,
    at,
    receivedAt,
    exceptionId: null,
    reversedPaymentId: null,
    reason: null,
    reversalId: null,
    handoverId: null,
    ...fields,
    id,
  });
}

const compareTimes = createComparator({ sort: ['at', 'receiptNo', 'id'] });

/**
 * Nets the payments that match `filter` by bill, fund and `isCredit`. Lists `{ payment, amountCents }`
 * for each positive sum, with its first positive payment, oldest first.
 */
export function* findNetShares({ records }, filter) {
  const shares = new Map();
  const found = yield* records.find('payments', { filter });
  for (const payment of [...found].sort(compareTimes)) {
    const key = `${payment.billId} ${payment.fundId} ${payment.isCredit}`;
    const share = shares.get(key) ?? { amountCents: 0 };
    share.amountCents += payment.amountCents;
    share.payment ??= payment.amountCents > 0 ? payment : undefined;
    shares.set(key, share);
  }
  return [...shares.values()].filter(({ amountCents }) => amountCents > 0);
}
