import billing from './billing.js';
import checks from './checks.js';
import contractors from './contractors.js';
import ledger from './ledger.js';
import orders from './orders.js';
import patrol from './patrol.js';
import payments from './payments.js';

/**
 * The SQL of each report in domain/reports/catalog.js. Totals and record lists are
 * both compiled from it. `$name` stands for a value of parameters.js.
 *
 * - `scope`: the rows of `table` that belong to the period.
 * - `filters`: functions from the request to a filter of domain/core/query.js, also used as `$name`.
 * - `figures`: each counts the rows that meet its `condition`, or sums their `value`.
 * - `dimensions`: each groups by `key` the rows that meet its `condition`. With `join`
 *   a row can be in several groups. `ranking` keeps the groups with the most of one figure.
 *   `labels` names a group that is not a record, as its latest row does.
 */
export const DEFINITIONS = {
  ...orders,
  ...patrol,
  ...checks,
  ...contractors,
  ...billing,
  ...payments,
  ...ledger,
};
