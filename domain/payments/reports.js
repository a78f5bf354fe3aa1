import { FINANCE_ROLES } from '../billing/rules.js';
import { AMOUNT } from '../reports/figures.js';

export default {
  payments: {
    entity: 'payments',
    roles: FINANCE_ROLES,
    figures: { receivedCents: AMOUNT },
  },
};
