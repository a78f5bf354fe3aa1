// What the imports of meters and of readings share.
import { foldText } from '../core/text.js';
import { parseIdentifier } from '../imports/cells.js';
import { rejectRow } from '../imports/changes.js';
import { createDecimalParser } from '../imports/numbers.js';
import { loadUnitDirectory } from '../units/unitDirectory.js';
import { MAX_VALUE, VALUE_DECIMAL_COUNT } from './rules.js';

export const METER_COLUMNS = {
  name: {
    titleKey: 'meters.fields.charge',
    aliases:
      'charge name|meter type|utility|item|type|费用项目|表类型|表类别|类型|类别',
  },
  serialNo: {
    titleKey: 'meters.fields.serialNo',
    aliases:
      'meter no|meter number|meter id|meter serial|serial number|serial|表号|表编号|水表号|电表号|水表编号|电表编号',
    createParser: () => parseIdentifier,
  },
};

export const createValueParser = column =>
  createDecimalParser(column, VALUE_DECIMAL_COUNT, MAX_VALUE);

/** Reads the units and the active metered charges, as an importer's `loadState`. */
export function* loadImportState(context) {
  const charges = yield* context.records.find('charges', {
    filter: { basis: 'meter', archivedAt: null },
  });
  return {
    directory: yield* loadUnitDirectory(context),

    /** Lists the charge that a row names, or else all of them. */
    listCharges({ name }) {
      const matches = charges.filter(
        charge => !name || foldText(charge.name) === foldText(name),
      );
      if (matches.length === 0) {
        rejectRow('charge_not_metered', 'name');
      }
      return matches;
    },
  };
}
