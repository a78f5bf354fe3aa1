import { FEE_ROLES, FINANCE_ROLES } from '../billing/rules.js';
import { defineEntity } from '../core/entity.js';
import {
  defineDateField,
  defineIdField,
  defineObjectField,
} from '../core/fields.js';
import { getMonthEnd } from '../core/months.js';
import { addDays, getLatest, toLocalDate } from '../core/time.js';

/** The kinds of entry, in the order in which a statement lists those of one instant. */
export const ENTRY_KINDS = [
  'bill',
  'edit',
  'adjustment',
  'proration',
  'receipt',
  'refund',
  'refund-reversal',
  'reversal',
  'void',
  'transfer',
];

/** An immutable movement on a resident's account. A positive `amountCents` is owed. */
export const ledgerEntries = defineEntity({
  name: 'ledgerEntries',
  path: '/ledger-entries',
  isSynced: false,
  readRoles: FINANCE_ROLES,
  getAudience: () => FEE_ROLES,
  listSchema: defineObjectField({
    residentId: defineIdField(),
    from: defineDateField(),
    to: defineDateField(),
  }),
  buildListQuery: ({ residentId, from, to }) => ({
    filter: { residentId, date: { gte: from, lte: to } },
    sort: ['date', 'id'],
  }),
});

/** A date that decides who owes, or from when. It rejects a mistyped year such as 1027. */
export const defineAccountDateField = () =>
  defineDateField().test(
    'year',
    () => ({ code: 'paid_too_early' }),
    date => !/^[12]\d{3}-/.test(date) || date >= '1900',
  );

/** The project's calendar date at the operation's `at`. */
export const getToday = ({ project, at }) => toLocalDate(at, project.timeZone);

/** The latest of `dates` and of the first day after the project's `closedThroughPeriod`. */
export const getEntryDate = ({ project: { closedThroughPeriod } }, ...dates) =>
  dates.reduce(
    getLatest,
    closedThroughPeriod ? addDays(getMonthEnd(closedThroughPeriod), 1) : '',
  );

/** Stores an entry on the account of `residentId`. `fields.date` comes from `getEntryDate`. */
export const postEntry = (context, { residentId, unitId }, fields) =>
  context.records.insert('ledgerEntries', {
    id: fields.id ?? context.createId(),
    residentId,
    unitId,
    billId: null,
    period: null,
    item: null,
    receiptId: null,
    receiptNo: null,
    note: null,
    ...fields,
  });

export const postBillEntry = (context, bill, fields) =>
  postEntry(context, bill, {
    date: bill.postedOn,
    billId: bill.id,
    period: bill.period,
    item: bill.item,
    ...fields,
  });
