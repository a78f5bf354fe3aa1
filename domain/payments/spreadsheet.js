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
import { getMovedCents, getReceiptState } from './receipts.js';

const defineAmountColumn = getCents => ({
  ...MONEY,
  getValue: receipt => getCents(receipt) || null,
});

export default [
  {
    entity: 'receipts',
    roles: FINANCE_ROLES,
    exportColumns: {
      receiptNo: TEXT,
      at: TIME,
      paidOn: DATE,
      ...UNIT_ADDRESS,
      payerName: TEXT,
      status: {
        ...defineEnumColumn('fees.receipt.states'),
        getValue: getReceiptState,
      },
      amountCents: defineAmountColumn(getMovedCents),
      advanceCents: defineAmountColumn(receipt => receipt.advanceCents),
      heldCents: defineAmountColumn(receipt => receipt.heldCents),
      releasedCents: defineAmountColumn(
        receipt => receipt.amountCents - getMovedCents(receipt),
      ),
      item: {
        ...TEXT,
        getValue: ({ shares }) =>
          shares.map(({ period, item }) => `${period} ${item}`).join('; ') ||
          null,
      },
      method: defineEnumColumn('fees.methods'),
      reference: TEXT,
      collectorName: { ...TEXT, titleKey: 'columns.collectorId' },
      temporaryReceiptNo: TEXT,
      reason: { ...TEXT, titleKey: 'fees.fields.reason' },
    },
  },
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
