import { FINANCE_ROLES } from '../billing/rules.js';
import {
  DATE,
  defineEnumColumn,
  defineReference,
  MEMBER,
  NUMBER,
  TEXT,
} from '../spreadsheets/exportColumns.js';
import { UNIT_ADDRESS } from '../units/spreadsheet.js';
import { meterImporter } from './meterImporter.js';
import { readingImporter } from './readingImporter.js';

const defineSheet = (entity, importer, columns) => ({
  entity,
  roles: FINANCE_ROLES,
  importer,
  exportColumns: {
    ...UNIT_ADDRESS,
    ...Object.fromEntries(
      Object.entries(columns).map(([name, column]) => [
        name,
        { titleKey: `meters.fields.${name}`, ...column },
      ]),
    ),
  },
});

const CHARGE = {
  ...defineReference('charges', ({ name }) => name),
  getValue: ({ chargeId }) => chargeId,
};

export default [
  defineSheet('meters', meterImporter, {
    charge: CHARGE,
    serialNo: TEXT,
    initialValue: NUMBER,
    lastValue: NUMBER,
    lastReadAt: DATE,
    // Filled in, this column makes the export a file of readings.
    value: { ...NUMBER, getValue: () => null },
  }),
  defineSheet('meterReadings', readingImporter, {
    charge: CHARGE,
    serialNo: TEXT,
    date: { ...DATE, getValue: ({ at }) => at },
    previousValue: NUMBER,
    value: NUMBER,
    use: NUMBER,
    status: defineEnumColumn('meters.statuses'),
    readerId: MEMBER,
    nextSerialNo: TEXT,
    nextValue: NUMBER,
  }),
];
