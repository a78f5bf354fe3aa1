import { FINANCE_ROLES } from '../billing/rules.js';
import { AMOUNT } from '../reports/figures.js';

export default {
  // Closing is opening + billed + adjusted − received + refunded.
  balances: {
    entity: 'ledgerEntries',
    roles: FINANCE_ROLES,
    figures: {
      openingCents: AMOUNT,
      billedCents: AMOUNT,
      adjustedCents: AMOUNT,
      receivedCents: { ...AMOUNT, getCents: ({ amountCents }) => -amountCents },
      refundedCents: AMOUNT,
      closingCents: AMOUNT,
    },
  },
};
