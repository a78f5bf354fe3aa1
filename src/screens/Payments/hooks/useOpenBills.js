import { BILL_AGE_SORT } from '@estatecrew/domain/billing/rules.js';
import { useRecords } from '../../../hooks/useRecords.js';

/** The unit's unpaid and partly paid bills, oldest first. The cache holds all of them. */
export const useOpenBills = unitId =>
  useRecords('bills', {
    filter: { unitId, closedAt: null },
    sort: BILL_AGE_SORT,
  });
