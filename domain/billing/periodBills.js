import { getUnitCopy } from './bills.js';

/**
 * Finds the bills of `period` for a non-empty batch of `units` in the order of their `sortKey`. Without
 * the range, PostgreSQL would scan all bills of a period that its statistics do not have yet.
 */
export const findPeriodBills = ({ records }, units, period) =>
  records.find('bills', {
    filter: {
      period,
      sortKey: {
        gte: getUnitCopy(units[0], period).sortKey,
        lte: getUnitCopy(units[units.length - 1], period).sortKey,
      },
      unitId: { in: units.map(({ id }) => id) },
    },
  });
