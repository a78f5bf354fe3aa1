import { FEE_ROLES, getPeriodEnd } from '../billing/rules.js';
import { defineEntity } from '../core/entity.js';
import { addDays, getLatest, toLocalDate } from '../core/time.js';

/** The kinds of entry, in the order in which a statement lists those of one instant. */
export const ENTRY_KINDS = [
  'bill',
  'edit',
  'adjustment',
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
  isSynced: false,
  getAudience: () => FEE_ROLES,
});

/** The project's calendar date at the operation's `at`. */
export const getToday = ({ project, at }) => toLocalDate(at, project.timeZone);

/** The latest of `dates` and of the first day after the project's `closedThroughPeriod`. */
export const getEntryDate = ({ project: { closedThroughPeriod } }, ...dates) =>
  dates.reduce(
    getLatest,
    closedThroughPeriod ? addDays(getPeriodEnd(closedThroughPeriod), 1) : '',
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
