import { getBalanceCents } from '../billing/rules.js';

const COUNT = { format: 'count' };
const DURATION = { format: 'duration' };
const AMOUNT = { format: 'money', getCents: record => record.amountCents };
const BALANCE = { format: 'money', getCents: getBalanceCents };

const defineRatio = (format, numerator, denominator) => ({
  format,
  numerator,
  denominator,
});

/** The age groups of arrears, each with its least age in months. */
export const ARREARS_AGES = {
  current: 0,
  upTo3Months: 1,
  upTo6Months: 4,
  upTo12Months: 7,
  over12Months: 13,
};

/**
 * The entity and the figures of each report; docs/reports.md defines them. A ratio
 * divides two other figures, and its records are those of its `denominator`.
 * `getCents(record)` is a record's share of a money figure.
 */
export const REPORTS = {
  orders: {
    entity: 'orders',
    figures: {
      created: COUNT,
      open: COUNT,
      accepted: COUNT,
      completed: COUNT,
      cancelled: COUNT,
      onTime: COUNT,
      late: COUNT,
      rated: COUNT,
      rejections: COUNT,
      faults: COUNT,
      totalAcceptMs: DURATION,
      totalCompleteMs: DURATION,
      onTimeRate: defineRatio('rate', 'onTime', 'rated'),
      meanAcceptMs: defineRatio('duration', 'totalAcceptMs', 'accepted'),
      meanCompleteMs: defineRatio('duration', 'totalCompleteMs', 'completed'),
    },
  },
  patrols: {
    entity: 'patrolRuns',
    figures: {
      ended: COUNT,
      done: COUNT,
      missed: COUNT,
      flagged: COUNT,
      incomplete: COUNT,
      doneRate: defineRatio('rate', 'done', 'ended'),
    },
  },
  checks: {
    entity: 'checkTasks',
    figures: {
      due: COUNT,
      done: COUNT,
      onTime: COUNT,
      late: COUNT,
      pending: COUNT,
      rated: COUNT,
      failed: COUNT,
      passedItems: COUNT,
      gradedItems: COUNT,
      onTimeRate: defineRatio('rate', 'onTime', 'rated'),
      passRate: defineRatio('rate', 'passedItems', 'gradedItems'),
    },
  },
  bills: {
    entity: 'bills',
    figures: {
      billedCents: AMOUNT,
      collectedCents: { format: 'money', getCents: bill => bill.paidCents },
      outstandingCents: BALANCE,
      collectionRate: defineRatio('rate', 'collectedCents', 'billedCents'),
    },
  },
  payments: { entity: 'payments', figures: { receivedCents: AMOUNT } },
  arrears: {
    entity: 'bills',
    figures: { unpaid: COUNT, arrearsCents: BALANCE },
  },
};

/** The name of the figure whose condition selects the records behind `figure`. */
export const getBaseFigure = (reportName, figure) =>
  REPORTS[reportName].figures[figure].denominator ?? figure;

/** Returns `row` with each ratio whose parts it has. A ratio over zero is null. */
export function addRatios(reportName, row) {
  const ratios = Object.entries(REPORTS[reportName].figures)
    .filter(([, { denominator }]) => denominator in row)
    .map(([name, { numerator, denominator }]) => [
      name,
      row[denominator] === 0 ? null : row[numerator] / row[denominator],
    ]);
  return { ...row, ...Object.fromEntries(ratios) };
}
