import { addAuditEntry } from '../core/audit.js';
import { defineCommand } from '../core/command.js';
import { defineEntity } from '../core/entity.js';
import { DomainError } from '../core/errors.js';
import {
  defineEnumField,
  defineIdField,
  defineObjectField,
  defineTextField,
} from '../core/fields.js';
import { getCompanionId } from '../core/ids.js';
import { getMonthEnd, toMonth } from '../core/months.js';
import { foldText } from '../core/text.js';
import { addMilliseconds, DAY_MS, getLatest } from '../core/time.js';
import {
  defineAccountDateField,
  getEntryDate,
  getToday,
  postBillEntry,
} from '../ledger/entries.js';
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
import { getFirstOwnerId, getUnitResident } from '../units/residents.js';
import { buildLabelFilter } from '../units/unitSearch.js';

export const billSchema = defineObjectField({
  unitId: defineIdField().required(),
  period: definePeriodField().required(),
  item: defineTextField(100).required(),
  amountCents: defineAmountField().required(),
  collectorId: defineIdField(),
  residentId: defineIdField(),
  dueDate: defineAccountDateField(),
});

export const reasonSchema = defineObjectField({
  reason: defineTextField(500).required(),
});

const BILL_DEFAULTS = {
  // The part of `paidCents` that came from credit.
  creditCents: 0,
  adjustments: [],
  // The seller's partly paid bill whose balance this one took over.
  sourceBillId: null,
  // The reversed receipt whose refunded or transferred money this one recovers.
  sourceReceiptId: null,
  // The chargeable order that raised it.
  orderId: null,
  // For a bill of a run: its charge or, for a late fee, the overdue bill.
  billingRunId: null,
  chargeId: null,
  overdueBillId: null,
  // The terms behind its amount, and its part of a split by payer (charges/shares.js).
  calculation: null,
  payerShare: null,
  // Whether undoing its run voided it.
  isUndone: false,
};

const getFormat1Defaults = ({ unitId, period, createdAt }) => ({
  ...BILL_DEFAULTS,
  residentId: getFirstOwnerId(unitId),
  debtorName: null,
  dueDate: getMonthEnd(period),
  issuedOn: createdAt.slice(0, 10),
  postedOn: createdAt.slice(0, 10),
});

/** A debt on the account `residentId`. `postedOn` is the date of its latest entry. */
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
  // One of an ended month leaves after 14 days, so a cache holds the bills of at most two monthly runs.
  buildWorkingSetFilter: now => ({
    or: [
      { closedAt: { gte: addMilliseconds(now, -14 * DAY_MS) } },
      { period: { gte: toMonth(addMilliseconds(now, -DAY_MS)) } },
    ],
  }),
  defaults: bill =>
    bill.residentId ? BILL_DEFAULTS : getFormat1Defaults(bill),
  listSchema: defineObjectField({
    status: defineEnumField([...BILL_STATUSES, 'open']),
    unitId: defineIdField(),
    residentId: defineIdField(),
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

/**
 * Creates a bill of `unit` from parsed `fields`, with its entry, on the account of `resident` or else of the
 * current owner. `extraFields` are stored with it. It reads nothing: a trigger then applies the account's credit.
 */
export function insertBill(context, id, unit, fields, extraFields) {
  const { period, item, amountCents, resident } = fields;
  const { collectorId = unit.collectorId, entryKind = 'bill' } = fields;
  const { issuedOn = getToday(context) } = fields;
  const bill = context.records.insert('bills', {
    id,
    unitId: unit.id,
    residentId: resident ? resident.id : unit.ownerId,
    debtorName: resident ? resident.name : unit.ownerName,
    period,
    item,
    amountCents,
    paidCents: 0,
    status: 'unpaid',
    dueDate: fields.dueDate ?? getMonthEnd(period),
    issuedOn,
    postedOn: getEntryDate(context, issuedOn, `${period}-01`),
    collectorId,
    voidReason: null,
    ...BILL_DEFAULTS,
    ...getUnitCopy(unit, period),
    ...extraFields,
  });
  if (entryKind) {
    postBillEntry(context, bill, {
      id: getCompanionId(id),
      kind: entryKind,
      amountCents,
    });
  }
  return bill;
}

export function assertUnpaid({ id, status, paidCents }) {
  if (status !== 'unpaid') {
    throw new DomainError(
      status === 'void' ? 'bill_void' : 'bill_has_payments',
      `bill ${id} has status ${status} and paidCents ${paidCents}`,
    );
  }
}

export const describeBill = (
  { project },
  unit,
  { period, item, amountCents },
) => ({
  unit: formatUnitLabel(unit),
  period,
  item,
  amount: formatNeutralMoney(amountCents, project.currency),
});

/** Posts the entries that turn `bill` into `edited`, and returns the date of the last. */
function postEdit(context, bill, edited) {
  const today = getToday(context);
  const date = getEntryDate(context, today, bill.postedOn);
  const kind = 'edit';
  if (edited.period !== bill.period) {
    const newDate = getEntryDate(
      context,
      today,
      bill.issuedOn,
      `${edited.period}-01`,
    );
    postBillEntry(context, bill, {
      kind,
      date,
      amountCents: -bill.amountCents,
    });
    postBillEntry(context, edited, {
      kind,
      date: newDate,
      amountCents: edited.amountCents,
    });
    return newDate;
  }
  const amountCents = edited.amountCents - bill.amountCents;
  if (amountCents === 0) {
    return bill.postedOn;
  }
  postBillEntry(context, edited, { kind, date, amountCents });
  return date;
}

/** Applies parsed `fields` to an unpaid `bill` of `unit`, and audits a new amount. It reads nothing. */
export function reviseBill(context, bill, unit, fields) {
  assertUnpaid(bill);
  const edited = { ...bill, ...fields };
  // A due date that was the period's last day follows the period.
  const hasDefaultDueDate =
    !edited.dueDate ||
    (edited.dueDate === bill.dueDate &&
      bill.dueDate === getMonthEnd(bill.period));
  const revised = context.records.revise('bills', bill, {
    ...fields,
    dueDate: hasDefaultDueDate ? getMonthEnd(edited.period) : edited.dueDate,
    postedOn: postEdit(context, bill, edited),
    ...getUnitCopy(unit, edited.period),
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
    const resident = yield* getUnitResident(context, unit, payload.residentId);
    return insertBill(context, recordId, unit, { ...payload, resident });
  },
});

export const editBill = defineCommand({
  name: 'editBill',
  method: 'patch',
  path: '/bills/:id',
  entity: 'bills',
  roles: FINANCE_ROLES,
  schema: billSchema.omit(['unitId', 'residentId']).partial(),
  *run(context) {
    const { records, target, payload } = context;
    const unit = yield* records.getReferenced('units', target.unitId, 'unitId');
    yield* assertCollector(context, payload.collectorId);
    return reviseBill(context, target, unit, payload);
  },
});
