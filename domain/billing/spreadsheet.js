import {
  DATE,
  defineEnumColumn,
  MEMBER,
  MONEY,
  TEXT,
} from '../spreadsheets/exportColumns.js';
import { UNIT_ADDRESS } from '../units/spreadsheet.js';
import { billImporter } from './importer.js';
import { FINANCE_ROLES, getBalanceCents } from './rules.js';

export default [
  {
    entity: 'bills',
    roles: FINANCE_ROLES,
    importer: billImporter,
    exportColumns: {
      ...UNIT_ADDRESS,
      period: TEXT,
      item: TEXT,
      amountCents: MONEY,
      paidCents: MONEY,
      balanceCents: { ...MONEY, getValue: getBalanceCents },
      status: defineEnumColumn('fees.statuses'),
      collectorId: MEMBER,
      voidReason: TEXT,
      debtorName: { ...TEXT, titleKey: 'columns.payerName' },
      dueDate: { ...DATE, titleKey: 'fees.fields.dueDate' },
    },
  },
];
