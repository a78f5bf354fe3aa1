import { createComparator } from '../../core/query.js';
import { addDays, DAY_MS, getElapsedMs } from '../../core/time.js';
import { findByValues, groupByField } from '../../ledger/lookups.js';
import { sumCents } from '../../money/money.js';

const MAX_DAY_COUNT = 5;

/** Lists the unreversed transfers near `payments`, in date order, that no bank line has. */
function* findFreeReceipts(context, payments) {
  const receipts = yield* findByValues(
    context,
    'receipts',
    'residentId',
    payments.map(({ residentId }) => residentId),
    {
      kind: 'receipt',
      method: 'bank-transfer',
      reversalId: null,
      exceptionId: null,
      paidOn: {
        gte: addDays(payments[0].date, -MAX_DAY_COUNT),
        lte: addDays(payments.at(-1).date, MAX_DAY_COUNT),
      },
    },
  );
  if (receipts.length === 0) {
    return [];
  }
  const lines = yield* context.records.find('bankLines', {
    filter: { receiptIds: { overlaps: receipts.map(({ id }) => id) } },
  });
  const takenIds = new Set(lines.flatMap(({ receiptIds }) => receiptIds));
  return receipts
    .filter(({ id }) => !takenIds.has(id))
    .sort(createComparator({ sort: ['paidOn', 'at', 'id'] }));
}

/**
 * Pairs `payments`, each `{ residentId, amountCents, date }`, one to one with the transfers that were
 * entered by hand. Returns a Map from a payment to its receipts: one, or those printed together.
 */
export function* findEnteredTransfers(context, payments) {
  const links = new Map();
  if (payments.length === 0) {
    return links;
  }
  const sorted = [...payments].sort(createComparator({ sort: ['date'] }));
  const receiptsByAccount = groupByField(
    yield* findFreeReceipts(context, sorted),
    'residentId',
  );
  // After the pairs of one day, taking the earliest transfer leaves the most for later payments.
  for (const dayCount of [0, MAX_DAY_COUNT]) {
    for (const payment of sorted.filter(each => !links.has(each))) {
      const free = receiptsByAccount.get(payment.residentId) ?? [];
      const near = free.filter(
        ({ paidOn }) =>
          Math.abs(getElapsedMs(paidOn, payment.date)) <= dayCount * DAY_MS,
      );
      const receipts = [
        ...groupByField(near, 'groupId').values(),
        ...near.map(receipt => [receipt]),
      ].find(group => sumCents(group) === payment.amountCents);
      if (receipts) {
        links.set(payment, receipts);
        receiptsByAccount.set(
          payment.residentId,
          free.filter(receipt => !receipts.includes(receipt)),
        );
      }
    }
  }
  return links;
}
