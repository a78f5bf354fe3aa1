import { billSchema, getBillKey, insertBill, reviseBill } from './bills.js';
import { formatUnitLabel } from './rules.js';
import { getLabelWords, getUnitKey } from '../units/unitSearch.js';
import { unitSchema } from '../units/units.js';
import { createTermParser } from '../imports/cells.js';
import {
  groupByKey,
  loadByField,
  pickChanges,
  rejectRow,
} from '../imports/changes.js';
import { defineColumns } from '../imports/columns.js';
import { createPeriodParser } from '../imports/dates.js';
import { createAmountParser } from '../imports/numbers.js';
import { ADDRESS_COLUMNS, completeAddress } from '../units/importer.js';

const STATUS_ALIASES = {
  unpaid:
    'Open|Due|Overdue|Outstanding|Pending|欠费|未缴费|待缴|待缴费|未交|未收',
  partial: 'Partly paid|Partially paid|部分缴费',
  paid: 'Settled|已缴|已缴费|已交|已收|已结清',
  void: 'Cancelled|Canceled|作废',
};

/** Returns the units that each of `rows` may name: the exact one, or else those such as `1栋 101` for `1 0101`. */
function* loadCandidateUnits(context, rows) {
  const keys = rows.map(getUnitKey);
  const exactUnits = yield* loadByField(context, 'units', 'sortKey', keys);
  const otherLabels = rows
    .filter((_row, index) => !exactUnits.has(keys[index]))
    .map(getLabelWords);
  const similarUnits = groupByKey(
    otherLabels.length > 0
      ? yield* context.records.find('units', {
          filter: { labelWords: { in: otherLabels } },
        })
      : [],
    unit => unit.labelWords,
  );
  return new Map(
    rows.map((row, index) => [
      row,
      exactUnits.has(keys[index])
        ? [exactUnits.get(keys[index])]
        : (similarUnits.get(getLabelWords(row)) ?? []),
    ]),
  );
}

/** A void bill matches only its own amount: the same file does not bill it again, and a corrected one does. */
function chooseBill(bills, { amountCents }) {
  const sameBill = bills.find(bill => bill.amountCents === amountCents);
  const validBills = bills.filter(({ status }) => status !== 'void');
  if (!sameBill && validBills.length > 1) {
    rejectRow('bill_ambiguous', 'item');
  }
  return sameBill ?? validBills[0];
}

const listDistinct = values => [...new Set(values)];

export const billImporter = {
  columns: defineColumns(billSchema.concat(unitSchema), {
    ...ADDRESS_COLUMNS,
    period: {
      aliases:
        'billing period|billing month|bill month|month|账单月份|费用月份|计费月份|计费周期|费用期间|所属期|期间|月份|年月|bill date|billing date|账单日期|计费开始时间|开始时间|date|日期',
      createParser: createPeriodParser,
      isKey: true,
    },
    item: {
      aliases:
        'fee item|fee type|fee name|charge item|charge type|费用项目|费用名称|费用类型|费用项|费项|项目|description|fee|charge',
      isKey: true,
    },
    amountCents: {
      aliases:
        'bill amount|billed|amount due|fee amount|应收金额|应缴金额|账单金额|费用金额|应收|total|费用|fee|charge',
      excludedHeader: /[万千]元|thousand/i,
      createParser: createAmountParser,
      isKey: true,
    },
    status: {
      aliases: 'payment status|缴费状态',
      createParser: () =>
        createTermParser(
          'fees.statuses',
          STATUS_ALIASES,
          'bill_status_unknown',
        ),
    },
  }),
  keyField: 'item',
  completeValues: completeAddress,
  formatLabel: formatUnitLabel,

  *loadMatcher(context, parsedRows) {
    const rows = parsedRows.map(({ values }) => values);
    const unitsByRow = yield* loadCandidateUnits(context, rows);
    const bills = yield* context.records.find('bills', {
      filter: {
        unitId: {
          in: listDistinct([...unitsByRow.values()].flat().map(({ id }) => id)),
        },
        period: { in: listDistinct(rows.map(({ period }) => period)) },
      },
    });
    const payments = yield* loadByField(
      context,
      'payments',
      'billId',
      bills.map(({ id }) => id),
    );
    const billsByKey = groupByKey(bills, getBillKey);
    return ({ values }) => {
      const [unit, otherUnit] = unitsByRow.get(values);
      if (!unit || otherUnit) {
        rejectRow(unit ? 'unit_ambiguous' : 'unit_not_found', 'room', {
          label: formatUnitLabel(values),
        });
      }
      const key = getBillKey({ ...values, unitId: unit.id });
      const record = chooseBill(billsByKey.get(key) ?? [], values);
      return {
        // An export lists a void bill beside its replacement.
        key: record?.status === 'void' ? record.id : key,
        record,
        unit,
        hasPayments: payments.has(record?.id),
      };
    };
  },
  createRecord(context, values, { unit }) {
    // Billing it as unpaid would ask the owner for the money again.
    if (values.status && values.status !== 'unpaid') {
      rejectRow('bill_not_unpaid', 'status');
    }
    insertBill(context, context.createId(), unit, values);
  },
  listChanges: (_context, values, { record }) =>
    pickChanges(record, values, ['amountCents']),
  *updateRecord(context, changes, { record, unit, hasPayments }) {
    if (hasPayments) {
      rejectRow('bill_has_payments', 'amountCents');
    }
    reviseBill(context, record, unit, changes);
  },
};
