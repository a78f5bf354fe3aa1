import { billImporter } from './bills.js';
import { deviceImporter } from './devices.js';
import { memberImporter } from './members.js';
import { unitImporter } from './units.js';

/**
 * An importer turns the `values` of parsed rows into records. Its functions reject a
 * row by throwing a field error, before they write.
 *
 * - `columns`: see columns.js. `keyField` is the column blamed for a repeated row.
 * - `completeValues(values)`, optional; `formatLabel(values)` names a row in the preview.
 * - `*loadMatcher(context, rows)`: does a batch's reads, and returns a function from
 *   a row to its match: `{ key, record }`, where `record` is the stored one, if any.
 * - `createRecord(context, values, match)`
 * - `listChanges(context, values, match)`: the fields that differ from the record's.
 * - `*updateRecord(context, changes, match)`; `*finishBatch(context)`, optional.
 */
export const importers = {
  units: unitImporter,
  bills: billImporter,
  devices: deviceImporter,
  members: memberImporter,
};
