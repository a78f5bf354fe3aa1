import { insertBill } from '../billing/bills.js';
import { cancelBill } from '../billing/corrections.js';
import {
  canVoidBill,
  compareBillsByAge,
  getBalanceCents,
  getGrossCents,
  getUnresolvedCents,
} from '../billing/rules.js';
import { getCompanionId } from '../core/ids.js';
import { addMonths, toMonth } from '../core/months.js';
import { addDays, getLatest } from '../core/time.js';
import { getToday, postBillEntry } from '../ledger/entries.js';
import { findByValues, groupByField, loadByIds } from '../ledger/lookups.js';
import { sumCents } from '../money/money.js';
import { computeCap, computePercentage } from './amounts.js';
import { getDueDate } from './rules.js';

const DEFAULT_NAME = 'Late fee';

/** The fee on `unpaidCents` of `bill`, after its `earlierFees`. A waived fee counts as charged. */
function computeFee({ percent, capPercent }, bill, unpaidCents, earlierFees) {
  return Math.min(
    computePercentage(unpaidCents, percent),
    computeCap(bill.amountCents, capPercent) -
      sumCents(earlierFees, getGrossCents),
  );
}

/** Lists the `{ bill, charge, resident, unpaidCents, amountCents }` of the late fees that `unitIds` owe today. */
export function* planLateFees(context, unitIds, findCharge) {
  const today = getToday(context);
  function isLate(bill) {
    const lateFee = findCharge(bill)?.lateFee;
    return (
      lateFee &&
      addDays(getLatest(bill.dueDate, bill.issuedOn), lateFee.graceDays) < today
    );
  }
  const bills = (yield* findByValues(context, 'bills', 'unitId', unitIds, {
    closedAt: null,
    dueDate: { lt: today },
  })).filter(isLate);
  const residentIds = bills.map(({ residentId }) => residentId);
  const residents = yield* loadByIds(context, 'residents', residentIds);
  const exceptions = groupByField(
    yield* findByValues(
      context,
      'paymentExceptions',
      'residentId',
      residentIds,
      { status: 'open' },
    ),
    'residentId',
  );
  // A transferred balance continues the fees of the seller's bill.
  const listIds = ({ id, sourceBillId }) => [id, sourceBillId].filter(Boolean);
  const feesByBill = groupByField(
    yield* findByValues(
      context,
      'bills',
      'overdueBillId',
      bills.flatMap(listIds),
      { isUndone: false },
    ),
    'overdueBillId',
  );

  const fees = [];
  for (const [residentId, ownBills] of groupByField(bills, 'residentId')) {
    const resident = residents.get(residentId);
    let heldCents = sumCents(
      exceptions.get(residentId) ?? [],
      getUnresolvedCents,
    );
    for (const bill of ownBills.sort(compareBillsByAge)) {
      const unpaidCents = Math.max(0, getBalanceCents(bill) - heldCents);
      heldCents -= getBalanceCents(bill) - unpaidCents;
      const charge = findCharge(bill);
      const earlier = listIds(bill).flatMap(id => feesByBill.get(id) ?? []);
      const amountCents = computeFee(
        charge.lateFee,
        bill,
        unpaidCents,
        earlier,
      );
      const isChargedThisMonth = earlier.some(
        ({ issuedOn }) => toMonth(issuedOn) === toMonth(today),
      );
      if (amountCents > 0 && !isChargedThisMonth && !resident.dispute) {
        fees.push({ bill, charge, resident, unpaidCents, amountCents });
      }
    }
  }
  return fees;
}

/** Bills a result of `planLateFees` in `run`. It is due on its charge's next due day. */
export function insertLateFee(context, id, run, unit, fee) {
  const { bill, charge, resident, unpaidCents, amountCents } = fee;
  const today = getToday(context);
  const period = getLatest(run.period, toMonth(today));
  const dueDate = getDueDate(charge, period);
  const inserted = insertBill(
    context,
    id,
    unit,
    {
      period,
      item: charge.lateFee.name ?? DEFAULT_NAME,
      amountCents,
      resident,
      dueDate:
        dueDate > today ? dueDate : getDueDate(charge, addMonths(period, 1)),
      entryKind: null,
    },
    {
      billingRunId: run.id,
      overdueBillId: bill.id,
      calculation: {
        basis: 'late',
        percent: charge.lateFee.percent,
        unpaidCents,
        period: bill.period,
        item: bill.item,
      },
    },
  );
  postBillEntry(context, inserted, {
    id: getCompanionId(id),
    kind: 'bill',
    amountCents,
    note: `${bill.period} ${bill.item}`,
  });
}

/** Voids the unpaid late fees of `bills`, which were never owed. */
export function* cancelLateFees(context, bills, reason) {
  const ids = bills.map(({ id }) => id);
  const fees = yield* findByValues(context, 'bills', 'overdueBillId', ids);
  for (const fee of fees.filter(canVoidBill)) {
    context.records.update('bills', yield* cancelBill(context, fee, reason), {
      isUndone: true,
    });
  }
}
