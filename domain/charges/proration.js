// Corrects billed periods after a change of payer. A group is the bills that share one amount.
import { insertBill } from '../billing/bills.js';
import { changeBillAmount } from '../billing/corrections.js';
import { createIdSequence, deriveId } from '../core/ids.js';
import { addMonths } from '../core/months.js';
import { getEarliest, getLatest } from '../core/time.js';
import { findByValues, groupByField } from '../ledger/lookups.js';
import { sumCents } from '../money/money.js';
import { releaseToCredit } from '../payments/credits.js';
import { loadResidentsByUnit } from '../units/payers.js';
import { splitInteger } from './amounts.js';
import { cancelLateFees } from './lateFees.js';
import { countsAsBilled } from './rules.js';
import { describeShare, splitByPayer } from './shares.js';

const kind = 'proration';
const UNBOUNDED_DATE = '1900-01-01';

const getGroupKey = ({ unitId, chargeId, period }) =>
  `${unitId} ${chargeId} ${period}`;

/** The amount of `bill`, with any part that a transfer of arrears has moved to another bill. */
const getNetCents = bill =>
  bill
    ? bill.amountCents -
      sumCents(bill.adjustments.filter(each => each.kind === 'transfer'))
    : 0;

/** Pairs each of `shares` with its payer's bill, if any, and each other bill with a share of zero. */
function pairShares(shares, bills) {
  const pairs = shares.map(share => ({
    ...share,
    bill: bills.find(bill => bill.payerShare.payerId === share.resident.id),
  }));
  return pairs.concat(
    bills
      .filter(bill => !pairs.some(pair => pair.bill === bill))
      .map(bill => ({ bill, weight: 0, cents: 0 })),
  );
}

/** Lists the signed change of each pair's bill. Adjustments are shared in proportion, and a waived bill stays void. */
function listChanges(pairs) {
  const isWaived = ({ bill }) => bill?.status === 'void';
  const amounts = pairs.map(pair =>
    isWaived(pair) ? 0 : getNetCents(pair.bill),
  );
  const differences = splitInteger(
    sumCents(amounts, Number),
    pairs.map(pair => (isWaived(pair) ? 0 : pair.cents)),
  ).map((targetCents, index) => targetCents - amounts[index]);
  const reductions = differences.map((cents, index) =>
    cents < 0 ? Math.min(-cents, pairs[index].bill.amountCents) : 0,
  );
  return splitInteger(
    sumCents(reductions, Number),
    differences.map(cents => Math.max(0, cents)),
  ).map((cents, index) => cents - reductions[index]);
}

function* applyChange(context, first, pair, changeCents) {
  const { records, createId } = context;
  const { bill, weight, cents } = pair;
  if (bill) {
    const payerShare = { ...bill.payerShare, weight, cents };
    const updated = records.update('bills', bill, { payerShare });
    const overpaidCents = bill.paidCents - bill.amountCents - changeCents;
    if (changeCents !== 0) {
      changeBillAmount(
        context,
        yield* releaseToCredit(context, updated, Math.max(0, overpaidCents)),
        changeCents,
        { kind },
      );
    }
    if (cents === 0) {
      yield* cancelLateFees(context, [bill], null);
    }
  } else if (changeCents > 0) {
    const { period, item, chargeId, billingRunId, calculation } = first;
    insertBill(
      context,
      createId(),
      yield* records.get('units', first.unitId),
      {
        period,
        item,
        amountCents: changeCents,
        resident: pair.resident,
        dueDate: getLatest(first.dueDate, pair.fromDate),
        entryKind: kind,
      },
      {
        chargeId,
        billingRunId,
        calculation,
        payerShare: describeShare(first.payerShare, pair),
      },
    );
  }
}

function* prorateGroup(context, bills, residents) {
  const first = bills.reduce((earliest, bill) =>
    bill.dueDate < earliest.dueDate ? bill : earliest,
  );
  const { payerShare, createdAt } = first;
  // The app's cache, or an undone run, can leave a group incomplete.
  if (
    sumCents(bills, bill => bill.payerShare.cents) !== payerShare.totalCents
  ) {
    return;
  }
  // A tenant without `fromDate` takes over nothing that was billed before they were recorded.
  const payers = residents.filter(
    each => each.isPrimary || each.fromDate || each.createdAt <= createdAt,
  );
  const pairs = pairShares(splitByPayer(payerShare, payers), bills);
  if (
    bills.every(({ status }) => status === 'void') ||
    pairs.every(({ bill, cents }) => cents === bill?.payerShare.cents)
  ) {
    return;
  }
  const changes = listChanges(pairs);
  const isOverpaid = pairs.some(
    ({ bill }, index) => bill?.paidCents > bill?.amountCents + changes[index],
  );
  // Only the server has every payment that `releaseToCredit` reads.
  if (isOverpaid && !context.receivedAt) {
    return;
  }
  // Ids of its own keep the operation's later ones equal in the app and on the server.
  const createId = createIdSequence(
    deriveId(
      context.operationId,
      ...bills.map(({ id, version }) => id + version).sort(),
    ),
  );
  for (const [index, pair] of pairs.entries()) {
    yield* applyChange({ ...context, createId }, first, pair, changes[index]);
  }
}

/** Splits again, among today's payers, what runs have billed `unitIds` for `fromDate` or later. */
export function* prorateBills(context, unitIds, fromDate) {
  const bills = (yield* findByValues(context, 'bills', 'unitId', unitIds, {
    chargeId: { ne: null },
    // A yearly bill covers the eleven months after its period.
    period: { gte: addMonths(fromDate, -11) },
  })).filter(countsAsBilled);
  const residentsByUnit = yield* loadResidentsByUnit(
    context,
    bills.map(({ unitId }) => unitId),
  );
  const groups = groupByField(
    bills.map(bill => ({ bill, key: getGroupKey(bill) })),
    'key',
  );
  for (const group of groups.values()) {
    yield* prorateGroup(
      context,
      group.map(({ bill }) => bill),
      residentsByUnit.get(group[0].bill.unitId),
    );
  }
}

/** The dates from which the change of a resident can give their unit another payer. */
function listAffectedDates({ record, previous }) {
  const states = [record, previous].filter(Boolean);
  if (!states.some(({ isPrimary, role }) => isPrimary || role === 'tenant')) {
    return [];
  }
  if (!previous) {
    return record.fromDate ? [record.fromDate] : [];
  }
  if (record.role !== previous.role || record.fromDate !== previous.fromDate) {
    return states.map(({ fromDate }) => fromDate ?? UNBOUNDED_DATE);
  }
  return record.toDate === previous.toDate
    ? []
    : states.flatMap(({ toDate }) => toDate ?? []);
}

export const followPayerChanges = {
  entity: 'residents',
  *runBatch(context, changes) {
    const moves = changes.filter(change => listAffectedDates(change).length);
    if (moves.length > 0) {
      yield* prorateBills(
        context,
        moves.map(({ record }) => record.unitId),
        moves.flatMap(listAffectedDates).reduce(getEarliest),
      );
    }
  },
};
