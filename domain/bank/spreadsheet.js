import { FINANCE_ROLES } from '../billing/rules.js';
import {
  DATE,
  defineEnumColumn,
  MONEY,
  TEXT,
} from '../spreadsheets/exportColumns.js';
import { UNIT } from '../units/spreadsheet.js';
import { listUnitIds } from './entities.js';
import { bankImporter } from './importer.js';

const EXPORT_COLUMNS = {
  date: DATE,
  payerName: TEXT,
  text: TEXT,
  amountCents: MONEY,
  unit: { ...UNIT, getValue: listUnitIds },
  status: defineEnumColumn('bank.statuses'),
  reason: defineEnumColumn('bank.reasons'),
  receipts: {
    ...TEXT,
    getValue: ({ parts }) => parts.map(({ receiptNo }) => receiptNo).join(', '),
  },
};

export default [
  {
    entity: 'bankLines',
    roles: FINANCE_ROLES,
    importer: bankImporter,
    exportColumns: Object.fromEntries(
      Object.entries(EXPORT_COLUMNS).map(([name, column]) => [
        name,
        { ...column, titleKey: `bank.columns.${name}` },
      ]),
    ),
  },
];
