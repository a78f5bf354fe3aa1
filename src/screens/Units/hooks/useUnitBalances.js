import { getBalanceCents } from '@estatecrew/domain/billing/rules.js';
import { hasMovedOut } from '@estatecrew/domain/units/payers.js';
import { useMemo } from 'react';
import { useToday } from '../../../hooks/useToday.js';
import { useRecordMap } from '../../../store/context.js';

/** A Map by unit id of the cents that its current residents owe. It omits the units that owe nothing. */
export function useUnitBalances() {
  const bills = useRecordMap('bills');
  const residents = useRecordMap('residents');
  const today = useToday();
  return useMemo(() => {
    const balances = new Map();
    const formerIds = new Set();
    residents.forEach(
      resident => hasMovedOut(resident, today) && formerIds.add(resident.id),
    );
    for (const bill of bills.values()) {
      const cents = getBalanceCents(bill);
      if (cents > 0 && !formerIds.has(bill.residentId)) {
        balances.set(bill.unitId, (balances.get(bill.unitId) ?? 0) + cents);
      }
    }
    return balances;
  }, [bills, residents, today]);
}
