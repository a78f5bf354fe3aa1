import { AMOUNT, COUNT, defineRatio } from '../reports/figures.js';
import { FINANCE_ROLES, getBalanceCents } from './rules.js';

const BALANCE = { format: 'money', getCents: getBalanceCents };

/** The age groups of arrears, each with its least age in months. */
export const ARREARS_AGES = {
  current: 0,
  upTo3Months: 1,
  upTo6Months: 4,
  upTo12Months: 7,
  over12Months: 13,
};

export default {
  bills: {
    entity: 'bills',
    roles: FINANCE_ROLES,
    figures: {
      billedCents: AMOUNT,
      collectedCents: { format: 'money', getCents: bill => bill.paidCents },
      outstandingCents: BALANCE,
      collectionRate: defineRatio('rate', 'collectedCents', 'billedCents'),
    },
  },
  arrears: {
    entity: 'bills',
    roles: FINANCE_ROLES,
    figures: { unpaid: COUNT, arrearsCents: BALANCE },
  },
};
