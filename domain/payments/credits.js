import {
  allocatePayment,
  FEE_ROLES,
  getBalanceCents,
} from '../billing/rules.js';
import { defineEntity } from '../core/entity.js';
import { defineIdField, defineObjectField } from '../core/fields.js';
import { createComparator } from '../core/query.js';
import { findByValues, groupByField } from '../ledger/lookups.js';
import { sumCents } from '../money/money.js';
import { describeFund, findNetShares, insertPayment } from './payments.js';

/** The part of one fund that is on an account and in no bill. Its id is the `fundId`. */
export const credits = defineEntity({
  name: 'credits',
  path: '/credits',
  readRoles: FEE_ROLES,
  getAudience: () => FEE_ROLES,
  getClosedAt: ({ remainingCents, updatedAt }) =>
    remainingCents > 0 ? null : updatedAt,
  listSchema: defineObjectField({
    unitId: defineIdField(),
    residentId: defineIdField(),
  }),
  buildListQuery: fields => ({
    filter: { ...fields, closedAt: null },
    sort: ['paidOn', 'id'],
  }),
});

const compareByAge = createComparator({
  sort: ['paidOn', 'createdAt', 'receiptNo', 'id'],
});

export const sumCredit = accountCredits =>
  sumCents(accountCredits, ({ remainingCents }) => remainingCents);

/** Lists the unused credit of the accounts `residentIds`, oldest first. */
export function* findCredits(context, residentIds) {
  const found = yield* findByValues(
    context,
    'credits',
    'residentId',
    residentIds,
    { closedAt: null },
  );
  return [...found].sort(compareByAge);
}

/** Adds `amountCents` to the credit of the fund of `source`, which is a receipt or a payment. */
export function* addCredit({ records }, source, amountCents) {
  const id = source.fundId ?? source.id;
  const credit = yield* records.get('credits', id);
  return credit
    ? records.update('credits', credit, {
        remainingCents: credit.remainingCents + amountCents,
      })
    : records.insert('credits', {
        id,
        ...describeFund(source),
        remainingCents: amountCents,
      });
}

/** Pays, from each credit of `residentIds`, its account's open bills that were issued since its `paidOn`. */
export function* applyCredit(context, residentIds) {
  const { records } = context;
  const openCredits = yield* findCredits(context, residentIds);
  const billsByAccount = groupByField(
    yield* findByValues(
      context,
      'bills',
      'residentId',
      openCredits.map(({ residentId }) => residentId),
      { closedAt: null },
    ),
    'residentId',
  );
  for (const credit of openCredits) {
    const bills = (billsByAccount.get(credit.residentId) ?? [])
      .filter(({ issuedOn }) => issuedOn >= credit.paidOn)
      .map(bill => records.getChange('bills', bill.id)?.record ?? bill);
    const shares = allocatePayment(bills, credit.remainingCents);
    for (const { bill, amountCents } of shares) {
      insertPayment(context, bill, credit, { amountCents, isCredit: true });
    }
    if (shares.length > 0) {
      records.update('credits', credit, {
        remainingCents: credit.remainingCents - sumCents(shares),
      });
    }
  }
}

/**
 * Turns `amountCents` of what was paid on `bill` into credit: first what credit paid, then the latest
 * payments. Returns the bill. Reduce or void it in the same write, or the credit may pay it again.
 */
export function* releaseToCredit(context, bill, amountCents) {
  if (amountCents === 0) {
    return bill;
  }
  const shares = (yield* findNetShares(context, { billId: bill.id })).reverse();
  let remainingCents = amountCents;
  for (const { payment, amountCents: paidCents } of [
    ...shares.filter(share => share.payment.isCredit),
    ...shares.filter(share => !share.payment.isCredit),
  ]) {
    const cents = Math.min(remainingCents, paidCents);
    if (cents > 0) {
      remainingCents -= cents;
      insertPayment(context, bill, payment, {
        amountCents: -cents,
        isCredit: payment.isCredit,
      });
      yield* addCredit(context, payment, cents);
    }
  }
  return yield* context.records.get('bills', bill.id);
}

const defineCreditTrigger = (entity, getCents) => ({
  entity,
  runBatch: (context, changes) =>
    applyCredit(
      context,
      changes
        .filter(
          ({ record, previous }) =>
            getCents(record) >
            (previous?.residentId === record.residentId
              ? getCents(previous)
              : 0),
        )
        .map(({ record }) => record.residentId),
    ),
});

/** They apply credit in every write that raises an account's debt or its credit. */
export const creditTriggers = [
  defineCreditTrigger('bills', getBalanceCents),
  defineCreditTrigger('credits', ({ remainingCents }) => remainingCents),
];
