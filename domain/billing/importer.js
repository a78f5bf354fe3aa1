import { isBlankCell, isFigure } from '../imports/cells.js';
import {
  groupByKey,
  loadByField,
  pickChanges,
  rejectRow,
} from '../imports/changes.js';
import {
  addChargeColumns,
  hasCarriedArrears,
} from '../imports/chargeColumns.js';
import { defineColumns } from '../imports/columns.js';
import {
  createDateParser,
  createPeriodParser,
  isDateCell,
} from '../imports/dates.js';
import {
  addDeductionColumns,
  findPaymentRows,
  inferStatusColumn,
} from '../imports/deductions.js';
import {
  computeOutstandingCents,
  LEDGER_AMOUNT,
  PAYMENT_COLUMNS,
} from '../imports/feeLedger.js';
import { formatNeutralMoney } from '../money/money.js';
import { applyCredit, findCredits } from '../payments/credits.js';
import { assertUnitIsActive } from '../units/archiving.js';
import {
  ADDRESS_COLUMNS,
  completeAddress,
  rejectUnknownUnit,
} from '../units/importer.js';
import { loadPeriodOwners } from '../units/residents.js';
import { getMatchKey, loadUnitDirectory } from '../units/unitDirectory.js';
import { unitSchema } from '../units/units.js';
import { billSchema, getBillKey, insertBill, reviseBill } from './bills.js';
import { formatUnitLabel, getBalanceCents, getGrossCents } from './rules.js';

const columns = defineColumns(billSchema.concat(unitSchema), {
  ...ADDRESS_COLUMNS,
  period: {
    aliases:
      'billing period|billing month|bill month|month|账单月份|费用月份|计费月份|计费周期|费用期间|所属期|期间|月份|年月|bill date|billing date|账单日期|计费开始时间|开始时间|date|日期',
    excludedHeader: /paid|received/i,
    createParser: createPeriodParser,
    isKey: true,
  },
  item: {
    aliases:
      'fee item|fee type|fee name|charge item|charge type|费用项目|费用名称|费用类型|费用项|费项|项目|description|fee|charge',
    acceptsCells: (cells, header) =>
      !/^(?:fee|charge)\b(?! ?[a-z])/i.test(header) || !cells.every(isFigure),
    isKey: true,
  },
  amountCents: {
    ...LEDGER_AMOUNT,
    aliases:
      'bill amount|amount billed|billed|charged|invoiced|fee amount|receivable|payable|应收金额|应缴金额|应交金额|账单金额|费用金额|应收|应缴|应交|total|费用|fee|charge|amount due|due',
    excludedHeader: /[万千]元|thousand|paid|received|[实已][收缴交]/i,
    acceptsCells: (cells, header) =>
      !/^(?:fee|charge|due)$/i.test(header) || cells.some(isFigure),
    isKey: true,
  },
  dueDate: {
    titleKey: 'fees.fields.dueDate',
    aliases: 'due on|date due|pay by|截止日期|到期日',
    acceptsCells: cells => cells.length === 0 || cells.some(isDateCell),
    createParser: createDateParser,
  },
  ...PAYMENT_COLUMNS,
});

const AMOUNT_FIELDS = ['amountCents', 'balanceCents'];

/** A row that charges nothing is skipped, whatever its other cells hold. */
const skipEmptyCharge = row =>
  AMOUNT_FIELDS.some(field => row.values[field]) ||
  row.errors.some(({ field }) => !field || AMOUNT_FIELDS.includes(field))
    ? row
    : { ...row, skipReason: 'noAmount' };

function adaptTable(matchedTable, options) {
  const indexes = new Map(matchedTable.indexes);
  const balanceIndex = indexes.get('balanceCents');
  if (
    hasCarriedArrears(matchedTable) ||
    matchedTable.rows.every(({ cells }) => isBlankCell(cells[balanceIndex]))
  ) {
    indexes.delete('balanceCents');
  }
  const table = inferStatusColumn(
    options.columnMapping?.balanceCents
      ? matchedTable
      : { ...matchedTable, indexes },
    options,
  );
  return addDeductionColumns(
    addChargeColumns(table, options) ?? {
      ...table,
      // A list of arrears has only balances.
      columns: columns.map(column =>
        column.field === 'amountCents' && table.indexes.has('balanceCents')
          ? { ...column, isKey: false }
          : column,
      ),
      layout: { chargeColumns: [] },
      finishRow: skipEmptyCharge,
    },
    options,
  );
}

/** A void bill matches only its own amount: the same file does not bill it again, and a corrected one does. */
function chooseBill(bills, { amountCents, outstandingCents, status }) {
  const isVoid = bill => bill.status === 'void';
  const sameBills = bills.filter(bill =>
    [bill.amountCents, getGrossCents(bill)].some(cents =>
      [amountCents, outstandingCents].includes(cents),
    ),
  );
  const validBills = bills.filter(bill => !isVoid(bill));
  if (sameBills.length === 0 && validBills.length > 1) {
    rejectRow('bill_ambiguous', 'item');
  }
  return (
    sameBills.find(bill => isVoid(bill) === (status === 'void')) ??
    sameBills[0] ??
    validBills[0]
  );
}

/** The field in which a row says what is paid of its charge, if it does. */
function findPaymentField(values, bill) {
  const { outstandingCents, status } = values;
  if (values.hasBalance || outstandingCents === 0) {
    return (
      ['balanceCents', 'paidCents', 'paidOn', 'status'].find(
        field => (values[field] ?? null) !== null,
      ) ?? 'amountCents'
    );
  }
  return status && bill.status === 'paid' ? 'status' : undefined;
}

/** A sheet that still has an adjusted bill's gross amount must not undo the adjustment. */
function listAmountChanges(bill, values) {
  if (values.amountCents === getGrossCents(bill)) {
    return {};
  }
  if (bill.adjustments.length > 0 && values.amountCents !== bill.amountCents) {
    rejectRow('bill_adjusted', 'amountCents');
  }
  return pickChanges(bill, values, ['amountCents']);
}

/** Applies credit before the batch's rows are described. A preview stores no batch, so `creditCentsById` carries what is left. */
function* applyBatchCredit(context, { creditCentsById }) {
  const { records } = context;
  const residentIds = records
    .listChanges()
    .flatMap(({ entity, record }) =>
      entity === 'bills' ? record.residentId : [],
    );
  const credits = yield* findCredits(context, residentIds);
  for (const credit of credits.filter(({ id }) => creditCentsById.has(id))) {
    records.update('credits', credit, {
      remainingCents: creditCentsById.get(credit.id),
    });
  }
  yield* applyCredit(
    context,
    credits.map(({ residentId }) => residentId),
  );
  for (const credit of credits) {
    const { record = credit } = records.getChange('credits', credit.id) ?? {};
    creditCentsById.set(credit.id, record.remainingCents);
  }
}

const listDistinct = values => [...new Set(values)];

export const billImporter = {
  columns,
  keyField: 'item',
  previewFields: ['period', 'item', 'amountCents', 'status'],
  adaptTable,
  completeValues: values => ({
    ...completeAddress(values),
    outstandingCents: computeOutstandingCents(values),
    hasBalance: ['paidCents', 'balanceCents', 'deductedCents'].some(
      field => field in values,
    ),
  }),
  formatLabel: formatUnitLabel,
  getNote: ({ amountCents, outstandingCents }, bill) =>
    amountCents > outstandingCents && bill.amountCents === outstandingCents
      ? 'outstandingOnly'
      : undefined,

  *loadState(context, { rows }) {
    return {
      directory: yield* loadUnitDirectory(context),
      paymentRows: findPaymentRows(rows),
      creditCentsById: new Map(),
    };
  },
  *loadMatcher(context, rows, { directory, paymentRows }) {
    const billedRows = rows.filter(({ isSummary }) => !isSummary);
    const bills = yield* context.records.find('bills', {
      filter: {
        unitId: {
          in: listDistinct(
            billedRows.flatMap(directory.listUnits).map(({ id }) => id),
          ),
        },
        period: {
          in: listDistinct(billedRows.map(({ values }) => values.period)),
        },
      },
    });
    const payments = yield* loadByField(
      context,
      'payments',
      'billId',
      bills.map(({ id }) => id),
    );
    const getOwner = yield* loadPeriodOwners(
      context,
      billedRows.flatMap(directory.listUnits),
    );
    const billsByKey = groupByKey(bills, getBillKey);
    return row => {
      if (row.isSummary) {
        return {};
      }
      const { values } = row;
      const isSettled = values.outstandingCents === 0;
      const unit = directory.findUnit(row);
      if (!unit && !isSettled) {
        rejectUnknownUnit(values);
      }
      const paymentRowNumber =
        paymentRows.size > 0 && paymentRows.get(getMatchKey(values));
      if (paymentRowNumber && !isSettled) {
        rejectRow('payment_on_own_row', 'amountCents', { paymentRowNumber });
      }
      const unitId = unit?.id ?? getMatchKey(values);
      const key = getBillKey({ ...values, unitId });
      const record = chooseBill(billsByKey.get(key) ?? [], values);
      const settledReason = values.status === 'void' ? 'void' : 'settled';
      return {
        key: record?.id ?? key,
        record,
        unit,
        getOwner,
        label: formatUnitLabel(unit ?? values),
        skipReason: isSettled && !record ? settledReason : undefined,
        hasPayments: payments.has(record?.id),
      };
    };
  },
  createRecord(
    context,
    { period, item, dueDate, outstandingCents },
    { unit, getOwner },
  ) {
    assertUnitIsActive(unit, 'room');
    const fields = {
      period,
      item,
      dueDate,
      amountCents: outstandingCents,
      resident: getOwner(unit, period),
    };
    return insertBill(context, context.createId(), unit, fields);
  },
  listChanges({ project }, values, { record }) {
    if (record.status === 'void') {
      return {};
    }
    const paymentField = findPaymentField(values, record);
    if (!paymentField) {
      return listAmountChanges(record, values);
    }
    // An import records no payment, so it cannot make the two balances agree.
    if (values.outstandingCents !== getBalanceCents(record)) {
      rejectRow('bill_balance_differs', paymentField, {
        balance: formatNeutralMoney(getBalanceCents(record), project.currency),
      });
    }
    return {};
  },
  *updateRecord(context, changes, { record, unit, hasPayments }) {
    if (hasPayments) {
      rejectRow('bill_has_payments', 'amountCents');
    }
    reviseBill(context, record, unit, changes);
  },
  finishBatch: applyBatchCredit,
};
