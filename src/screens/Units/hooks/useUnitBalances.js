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
    for (const bill of bills.values()) {
      const cents = getBalanceCents(bill);
      const resident = cents > 0 && residents.get(bill.residentId);
      if (resident && !hasMovedOut(resident, today)) {
        balances.set(bill.unitId, (balances.get(bill.unitId) ?? 0) + cents);
      }
    }
    return balances;
  }, [bills, residents, today]);
}
