import { FINANCE_ROLES } from '../billing/rules.js';
import {
  DATE,
  defineEnumColumn,
  MEMBER,
  MONEY,
  TEXT,
  TIME,
} from '../spreadsheets/exportColumns.js';
import { UNIT_ADDRESS } from '../units/spreadsheet.js';

export default [
  {
    entity: 'payments',
    roles: FINANCE_ROLES,
    exportColumns: {
      receiptNo: TEXT,
      at: TIME,
      paidOn: DATE,
      ...UNIT_ADDRESS,
      period: TEXT,
      item: TEXT,
      amountCents: MONEY,
      method: defineEnumColumn('fees.methods'),
      reference: TEXT,
      collectorId: MEMBER,
      temporaryReceiptNo: TEXT,
      reason: TEXT,
    },
  },
];
