import bank from '../bank/spreadsheet.js';
import billing from '../billing/spreadsheet.js';
import checks from '../checks/spreadsheet.js';
import ledger from '../ledger/spreadsheet.js';
import meters from '../meters/spreadsheet.js';
import logbook from '../logbook/spreadsheet.js';
import orders from '../orders/spreadsheet.js';
import patrol from '../patrol/spreadsheet.js';
import payments from '../payments/spreadsheet.js';
import projects from '../projects/spreadsheet.js';
import units from '../units/spreadsheet.js';

/**
 * A module's spreadsheet.js lists `{ entity, roles?, exportColumns?, importer? }`. The sheet's
 * name is the text `sheets.<entity>`, and `roles` may use it besides managers. An optional
 * `*completeRecords(context, records)` returns an export's page with further fields.
 *
 * An importer turns the `values` of parsed rows into records. Its functions reject a
 * row by throwing a field error, before they write.
 *
 * - `columns`: see imports/columns.js. `keyField` is the column reported for a repeated row.
 * - `*loadOptions(context)`, optional: stored options for the parser. `selectSheets(sheets)`,
 *   optional: those that may hold the table.
 * - `adaptTable(table, options)`, optional: changes the result of `findTable`. It may add `options`, `errors`,
 *   `layout` fields, and `finishRow(row)`, which returns the row or rows to import for a parsed one.
 * - `completeValues(values)`, optional; `formatLabel(values)` names a row in the preview, which
 *   shows the saved record's `previewFields` and the text `imports.notes.<getNote(values, record, change)>`,
 *   where `change` is `{ previous, options, rowNumber }`.
 * - `*loadState(context, parsed, options)`, optional: does the reads that all batches share.
 * - `*loadMatcher(context, rows, state)`: does a batch's reads, and returns a function from a row to
 *   its match: `{ key, record, label?, skipReason? }`, where `record` is the stored one, if any.
 * - `createRecord(context, values, match)`: returns the new record.
 * - `listChanges(context, values, match)`: the fields that differ from the record's. `values`
 *   lacks those of empty cells, unless they are to be cleared.
 * - `*updateRecord(context, changes, match)`; `*finishBatch(context)`, optional.
 */
const modules = [
  projects,
  orders,
  patrol,
  logbook,
  checks,
  units,
  billing,
  payments,
  bank,
  meters,
  ledger,
];

/** The sheets by entity name. The app does not import them. */
export const entitySheets = Object.fromEntries(
  modules.flat().map(sheet => [sheet.entity, { roles: ['manager'], ...sheet }]),
);
