import { formatUnitLabel } from '../billing/rules.js';
import { createIdSequence } from '../core/ids.js';
import { foldText } from '../core/text.js';
import { pickChanges, rejectRow } from '../imports/changes.js';
import { defineColumns } from '../imports/columns.js';
import { findByValues, groupByField } from '../ledger/lookups.js';
import { assertUnitIsActive } from '../units/archiving.js';
import {
  ADDRESS_COLUMNS,
  completeAddress,
  rejectUnknownUnit,
} from '../units/importer.js';
import { unitSchema } from '../units/units.js';
import {
  createValueParser,
  loadImportState,
  METER_COLUMNS,
} from './importColumns.js';
import { hasSerialNo, insertMeter, meterSchema } from './meterCommands.js';
import { loadChain } from './readingChain.js';

export const meterImporter = {
  columns: defineColumns(unitSchema.concat(meterSchema), {
    ...ADDRESS_COLUMNS,
    ...METER_COLUMNS,
    serialNo: { ...METER_COLUMNS.serialNo, isKey: true },
    initialValue: {
      titleKey: 'meters.fields.initialValue',
      aliases:
        'initial reading|opening reading|start reading|初始读数|底数|起数|last reading|previous reading|上期读数|上月读数|reading|value|读数',
      createParser: createValueParser,
      isKey: true,
    },
  }),
  keyField: 'serialNo',
  previewFields: ['name', 'serialNo', 'initialValue'],
  completeValues: completeAddress,
  formatLabel: formatUnitLabel,

  loadState: loadImportState,
  *loadMatcher(context, rows, { directory, listCharges }) {
    const unitIds = rows
      .filter(({ isSummary }) => !isSummary)
      .flatMap(directory.listUnits)
      .map(({ id }) => id);
    const meters = yield* findByValues(context, 'meters', 'unitId', unitIds);
    const metersByUnit = groupByField(meters, 'unitId');
    const replacements = groupByField(
      yield* findByValues(
        context,
        'meterReadings',
        'meterId',
        meters.map(({ id }) => id),
        { nextSerialNo: { ne: null } },
      ),
      'meterId',
    );
    const createMeterId = createIdSequence(context.createId());
    return row => {
      if (row.isSummary) {
        return {};
      }
      const { values } = row;
      const serialNo = values.serialNo ?? rejectRow('required', 'serialNo');
      const unit = directory.findUnit(row) ?? rejectUnknownUnit(values);
      const [charge, otherCharge] = listCharges(values);
      if (otherCharge) {
        rejectRow('charge_ambiguous', 'name');
      }
      // A list from before a replacement has the former serial number.
      const record = metersByUnit
        .get(unit.id)
        ?.find(
          meter =>
            meter.chargeId === charge.id &&
            [meter, ...(replacements.get(meter.id) ?? [])].some(each =>
              hasSerialNo(each, serialNo),
            ),
        );
      return {
        key: record?.id ?? `${unit.id} ${charge.id} ${foldText(serialNo)}`,
        id: createMeterId(),
        label: formatUnitLabel(unit),
        record,
        unit,
        charge,
      };
    };
  },
  createRecord(context, values, match) {
    assertUnitIsActive(match.unit, 'room');
    return insertMeter(context, match.id, match, values);
  },
  listChanges: (_context, values, { record }) =>
    pickChanges(record, values, ['initialValue']),
  *updateRecord(context, changes, { record }) {
    (yield* loadChain(context, record)).setInitialValue(changes.initialValue);
    context.records.revise('meters', record, changes);
  },
};
