import moment from 'moment-timezone';
import { AMOUNT, COUNT, defineRatio } from '../reports/figures.js';
import { FINANCE_ROLES, getBalanceCents } from './rules.js';

const BALANCE = { format: 'money', getCents: getBalanceCents };

/** The age groups of arrears, each with the months by which its bills are at most overdue. */
export const ARREARS_AGES = {
  current: 0,
  upTo3Months: 3,
  upTo6Months: 6,
  upTo12Months: 12,
  over12Months: Infinity,
};

/** The earliest due date of each bounded group of ARREARS_AGES on `today`, in ascending order. */
export const listAgeThresholds = today =>
  Object.values(ARREARS_AGES)
    .filter(Number.isFinite)
    .reverse()
    .map(monthCount =>
      moment.utc(today).subtract(monthCount, 'months').format('YYYY-MM-DD'),
    );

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
