import { FINANCE_ROLES } from '../billing/rules.js';

export default {
  payments: {
    entity: 'receipts',
    roles: FINANCE_ROLES,
    figures: {
      receivedCents: {
        format: 'money',
        getCents: ({ postedCents }) => postedCents,
      },
    },
  },
};
