import { addAuditEntry } from '../core/audit.js';
import { defineCommand } from '../core/command.js';
import { defineEntity } from '../core/entity.js';
import { createFieldError, DomainError } from '../core/errors.js';
import {
  defineEnumField,
  defineIdField,
  defineObjectField,
  defineTextField,
} from '../core/fields.js';
import { foldText } from '../core/text.js';
import { getLatest } from '../core/time.js';
import { assertCollector } from './collectors.js';
import { defineAmountField, formatNeutralMoney } from '../money/money.js';
import {
  BILL_STATUSES,
  FEE_ROLES,
  FINANCE_ROLES,
  formatUnitLabel,
  isBillOpen,
  definePeriodField,
} from './rules.js';
import { assertUnitIsActive } from '../units/archiving.js';
import { buildLabelFilter } from '../units/unitSearch.js';

export const billSchema = defineObjectField({
  unitId: defineIdField().required(),
  period: definePeriodField().required(),
  item: defineTextField(100).required(),
  amountCents: defineAmountField().required(),
  collectorId: defineIdField(),
});

export const reasonSchema = defineObjectField({
  reason: defineTextField(500).required(),
});

export const bills = defineEntity({
  name: 'bills',
  path: '/bills',
  readRoles: FEE_ROLES,
  getAudience: () => FEE_ROLES,
  // A settled bill stays in the working set until its month is over, so that month's totals are complete.
  getClosedAt: bill =>
    isBillOpen(bill)
      ? null
      : getLatest(bill.updatedAt, `${bill.period}-05T00:00:00.000Z`),
  listSchema: defineObjectField({
    status: defineEnumField([...BILL_STATUSES, 'open']),
    unitId: defineIdField(),
    building: defineTextField(60),
    period: definePeriodField(),
    collectorId: defineIdField(),
    search: defineTextField(100),
  }),
  buildListQuery: ({ status, search, ...fields }) => ({
    filter: {
      ...fields,
      ...(status === 'open' ? { closedAt: null } : { status }),
      or: search
        ? [buildLabelFilter(search), { item: { contains: search } }]
        : undefined,
    },
    sort: ['sortKey', 'id'],
  }),
  *expand(bill, { records }) {
    const payments = yield* records.find('payments', {
      filter: { billId: bill.id },
      sort: ['at', 'receiptNo'],
    });
    return { ...bill, payments };
  },
});

/** The fields that a bill takes from its unit. `sortKey` orders by newest period, then by unit. */
export const getUnitCopy = ({ building, labelWords, sortKey }, period) => ({
  building,
  labelWords,
  sortKey: `${999999 - Number(period.replace('-', ''))} ${sortKey}`,
});

/** Identifies a charge. Bulk billing skips a key that a bill other than a void one has. */
export const getBillKey = ({ unitId, period, item }) =>
  `${unitId} ${period} ${foldText(item)}`;

/** Creates a bill of `unit` from parsed `fields`. It reads nothing. */
export const insertBill = (
  { records },
  id,
  unit,
  { period, item, amountCents, collectorId = unit.collectorId },
) =>
  records.insert('bills', {
    id,
    unitId: unit.id,
    period,
    item,
    amountCents,
    paidCents: 0,
    status: 'unpaid',
    collectorId,
    voidReason: null,
    ...getUnitCopy(unit, period),
  });

function assertUnpaid({ id, status, paidCents }) {
  if (status !== 'unpaid') {
    throw new DomainError(
      status === 'void' ? 'bill_void' : 'bill_has_payments',
      `bill ${id} has status ${status} and paidCents ${paidCents}`,
    );
  }
}

const describeBill = ({ project }, unit, { period, item, amountCents }) => ({
  unit: formatUnitLabel(unit),
  period,
  item,
  amount: formatNeutralMoney(amountCents, project.currency),
});

/** Applies parsed `fields` to an unpaid `bill` of `unit`, and audits a new amount. It reads nothing. */
export function reviseBill(context, bill, unit, fields) {
  assertUnpaid(bill);
  const revised = context.records.revise('bills', bill, {
    ...fields,
    ...getUnitCopy(unit, fields.period ?? bill.period),
  });
  if (revised.amountCents !== bill.amountCents) {
    addAuditEntry(context, 'billAmountChanged', {
      ...describeBill(context, unit, revised),
      previousAmount: formatNeutralMoney(
        bill.amountCents,
        context.project.currency,
      ),
    });
  }
  return revised;
}

export const createBill = defineCommand({
  name: 'createBill',
  path: '/bills',
  entity: 'bills',
  roles: FINANCE_ROLES,
  schema: billSchema,
  *run(context) {
    const { records, recordId, payload } = context;
    const unit = yield* records.getReferenced(
      'units',
      payload.unitId,
      'unitId',
    );
    assertUnitIsActive(unit, 'unitId');
    yield* assertCollector(context, payload.collectorId);
    return insertBill(context, recordId, unit, payload);
  },
});

export const editBill = defineCommand({
  name: 'editBill',
  method: 'patch',
  path: '/bills/:id',
  entity: 'bills',
  roles: FINANCE_ROLES,
  schema: billSchema.omit(['unitId']).partial(),
  *run(context) {
    const { records, target, payload } = context;
    const unit = yield* records.getReferenced('units', target.unitId, 'unitId');
    yield* assertCollector(context, payload.collectorId);
    return reviseBill(context, target, unit, payload);
  },
});

export const voidBill = defineCommand({
  name: 'voidBill',
  path: '/bills/:id/void',
  entity: 'bills',
  roles: FINANCE_ROLES,
  schema: reasonSchema,
  checksVersion: () => true,
  *run(context) {
    const { records, target, payload } = context;
    assertUnpaid(target);
    const unit = yield* records.getReferenced('units', target.unitId, 'unitId');
    addAuditEntry(context, 'billVoided', {
      ...describeBill(context, unit, target),
      reason: payload.reason,
    });
    return records.revise('bills', target, {
      status: 'void',
      voidReason: payload.reason,
    });
  },
});

export const lockCurrency = {
  entity: 'projects',
  *run({ records }, { currency }, previous) {
    if (
      previous &&
      currency !== previous.currency &&
      (yield* records.find('bills', { limit: 1 })).length > 0
    ) {
      throw createFieldError(
        'currency_in_use',
        'currency',
        `currency cannot change to ${currency}: bills exist in ${previous.currency}`,
      );
    }
  },
};
