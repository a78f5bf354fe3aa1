import { createAccountReader } from '@estatecrew/domain/ledger/accounts.js';
import {
  compareTenures,
  hasMovedOut,
} from '@estatecrew/domain/units/payers.js';
import { useMemo } from 'react';
import { useRecords } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';

/** The accounts of the unit `unitId`, as `createAccountReader` gives them: the owner's first, and former residents' last. */
export function useUnitAccounts(unitId) {
  const query = { filter: { unitId: unitId ?? null } };
  const residents = useRecords('residents', query);
  const bills = useRecords('bills', query);
  const credits = useRecords('credits', query);
  const paymentExceptions = useRecords('paymentExceptions', query);
  const today = useToday();
  return useMemo(
    () =>
      [...residents]
        .sort(
          (first, second) =>
            hasMovedOut(first, today) - hasMovedOut(second, today) ||
            second.isPrimary - first.isPrimary ||
            compareTenures(first, second),
        )
        .map(createAccountReader({ bills, credits, paymentExceptions }, today)),
    [residents, bills, credits, paymentExceptions, today],
  );
}
