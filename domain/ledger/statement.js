import { createFieldError } from '../core/errors.js';
import { defineDateField, defineObjectField } from '../core/fields.js';
import { createComparator } from '../core/query.js';
import { sumCents } from '../money/money.js';
import { ENTRY_KINDS } from './entries.js';

export const statementSchema = defineObjectField({
  from: defineDateField(),
  to: defineDateField(),
});

const compareTimes = createComparator({ sort: ['date', 'createdAt'] });
const compareLabels = createComparator({ sort: ['receiptNo', 'item', 'id'] });

const compareEntries = (first, second) =>
  compareTimes(first, second) ||
  ENTRY_KINDS.indexOf(first.kind) - ENTRY_KINDS.indexOf(second.kind) ||
  compareLabels(first, second);

/**
 * Returns `{ from, to, openingCents, lines, closingCents }` for the account `residentId`.
 * Both dates are included, and an absent one is unbounded. Each line has its running `balanceCents`.
 */
export function* readStatement({ records }, residentId, period = {}) {
  const { from = null, to = null } = period;
  if (from && to && to < from) {
    throw createFieldError(
      'period_reversed',
      'to',
      `to ${to} is before from ${from}`,
    );
  }
  const entries = yield* records.find('ledgerEntries', {
    filter: { residentId },
  });
  const openingCents = sumCents(
    entries.filter(({ date }) => from && date < from),
  );
  let balanceCents = openingCents;
  const lines = entries
    .filter(({ date }) => date >= (from ?? date) && date <= (to ?? date))
    .sort(compareEntries)
    .map(entry => ({
      id: entry.id,
      date: entry.date,
      kind: entry.kind,
      amountCents: entry.amountCents,
      balanceCents: (balanceCents += entry.amountCents),
      billId: entry.billId,
      period: entry.period,
      item: entry.item,
      receiptId: entry.receiptId,
      receiptNo: entry.receiptNo,
      note: entry.note,
    }));
  return { from, to, openingCents, lines, closingCents: balanceCents };
}
