import billing from '../billing/reports.js';
import checks from '../checks/reports.js';
import contractors from '../contractors/reports.js';
import ledger from '../ledger/reports.js';
import orders from '../orders/reports.js';
import patrol from '../patrol/reports.js';
import payments from '../payments/reports.js';

/**
 * The entity and the figures of each report; docs/reports.md defines them. A ratio
 * divides two other figures, and its records are those of its `denominator`.
 * `getCents(record)` is a record's share of a money figure. `roles` may read the report besides managers.
 */
export const REPORTS = {
  ...orders,
  ...patrol,
  ...checks,
  ...contractors,
  ...billing,
  ...payments,
  ...ledger,
};

export const getReportRoles = reportName => REPORTS[reportName].roles ?? [];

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
