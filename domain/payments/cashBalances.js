import { FEE_ROLES } from '../billing/rules.js';
import { defineEntity } from '../core/entity.js';

/** Matches the receipts whose cash no handover has counted. */
export const HELD_CASH_FILTER = {
  method: 'cash',
  handoverId: null,
  cashCents: { ne: 0 },
};

/** The sum and the count of a collector's receipts that match HELD_CASH_FILTER. Its id is the member's. */
export const cashBalances = defineEntity({
  name: 'cashBalances',
  path: '/cash-balances',
  readRoles: FEE_ROLES,
  getAudience: () => FEE_ROLES,
});

export function* addCash({ records }, { collectorId, cashCents }) {
  if (cashCents === 0) {
    return;
  }
  const balance = yield* records.get('cashBalances', collectorId);
  if (balance) {
    records.update('cashBalances', balance, {
      cashCents: balance.cashCents + cashCents,
      entryCount: balance.entryCount + 1,
    });
  } else {
    records.insert('cashBalances', {
      id: collectorId,
      cashCents,
      entryCount: 1,
    });
  }
}
