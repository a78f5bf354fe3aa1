import { FINANCE_ROLES } from '../billing/rules.js';
import {
  DATE,
  defineEnumColumn,
  defineReference,
  MONEY,
  TEXT,
} from '../spreadsheets/exportColumns.js';
import { UNIT_ADDRESS } from '../units/spreadsheet.js';

const defineAccountColumn = (field, titleKey) => ({
  ...defineReference('residents', resident => resident[field]),
  getValue: ({ residentId }) => residentId,
  titleKey,
});

export default [
  {
    entity: 'ledgerEntries',
    roles: FINANCE_ROLES,
    exportColumns: {
      date: { ...DATE, titleKey: 'fees.fields.date' },
      ...UNIT_ADDRESS,
      payer: defineAccountColumn('name', 'fees.fields.payer'),
      account: defineAccountColumn(
        'paymentReference',
        'fees.fields.paymentReference',
      ),
      kind: {
        ...defineEnumColumn('fees.entryKinds'),
        titleKey: 'fees.fields.entry',
      },
      period: TEXT,
      item: TEXT,
      receiptNo: TEXT,
      amountCents: MONEY,
      note: { ...TEXT, titleKey: 'fees.fields.note' },
    },
  },
];
