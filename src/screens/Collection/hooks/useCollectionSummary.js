import {
  canManageFees,
  getBalanceCents,
  isBillOverdue,
} from '@estatecrew/domain/billing/rules.js';
import { toMonth } from '@estatecrew/domain/core/months.js';
import { createCollectablePredicate } from '@estatecrew/domain/payments/collectionTasks.js';
import { useMemo } from 'react';
import { useToday } from '../../../hooks/useToday.js';
import { useMember, useRecordMap } from '../../../store/context.js';

/** A clerk without accounts of their own counts those that have no collector. */
function summarizeBills(bills, member, today) {
  const period = toMonth(today);
  const isCollectable = createCollectablePredicate(today);
  const countsAll = canManageFees(member);
  const ownIds = new Set();
  const unassignedIds = new Set();
  const totals = { period, billedCents: 0, paidCents: 0, overdueCents: 0 };
  for (const bill of bills.values()) {
    if (isCollectable(bill)) {
      if (countsAll || bill.collectorId === member.id) {
        ownIds.add(bill.residentId);
      } else if (!bill.collectorId) {
        unassignedIds.add(bill.residentId);
      }
    }
    if (isBillOverdue(bill, today)) {
      totals.overdueCents += getBalanceCents(bill);
    }
    if (bill.period === period && bill.status !== 'void') {
      totals.billedCents += bill.amountCents;
      totals.paidCents += bill.paidCents;
    }
  }
  return ownIds.size === 0 && unassignedIds.size > 0
    ? { ...totals, taskCount: unassignedIds.size, tab: 'unassigned' }
    : { ...totals, taskCount: ownIds.size };
}

/** Home's figures: the member's `taskCount` and its `tab`, this `period`'s totals, and all that is overdue. */
export function useCollectionSummary() {
  const member = useMember();
  const bills = useRecordMap('bills');
  const today = useToday();
  return useMemo(
    () => summarizeBills(bills, member, today),
    [bills, member, today],
  );
}
