import { defineStringField } from '../core/fields.js';
import { createComparator } from '../core/query.js';
import { hasAnyRole } from '../core/roles.js';
import { sumCents } from '../money/money.js';

/** The roles that read owners, bills and payments, and collect. */
export const FEE_ROLES = ['manager', 'service', 'finance'];
/** The roles that change units, residents and bills, and import, export and report them. */
export const FINANCE_ROLES = ['manager', 'finance'];
export const BILL_STATUSES = ['unpaid', 'partial', 'paid', 'void'];
export const PAYMENT_METHODS = ['cash', 'bank-transfer', 'other'];
export const VISIT_OUTCOMES = ['not-home', 'promised', 'disputed'];

export const canReadFees = member => hasAnyRole(member, FEE_ROLES);

export const canManageFees = member => hasAnyRole(member, FINANCE_ROLES);

export const canCollect = member =>
  member.status === 'active' && canReadFees(member);

export const formatUnitLabel = ({ building, entrance, room }) =>
  [building, entrance, room].filter(Boolean).join(' · ');

export const isBillOpen = ({ status }) =>
  status === 'unpaid' || status === 'partial';

export const getBalanceCents = bill =>
  isBillOpen(bill) ? bill.amountCents - bill.paidCents : 0;

export function getBillStatus(amountCents, paidCents) {
  if (paidCents === 0) {
    return amountCents === 0 ? 'void' : 'unpaid';
  }
  return paidCents === amountCents ? 'paid' : 'partial';
}

/** Whether nothing but credit has paid `bill`, and it is not void yet. */
export const canVoidBill = ({ status, paidCents, creditCents }) =>
  status !== 'void' && paidCents === creditCents;

/** The amount of `bill` before its adjustments. */
export const getGrossCents = ({ amountCents, adjustments }) =>
  amountCents - sumCents(adjustments);

export const isBillOverdue = (bill, today) =>
  isBillOpen(bill) && bill.dueDate < today;

/** The part of a payment exception that is still held. */
export const getUnresolvedCents = exception =>
  exception.amountCents -
  exception.appliedCents -
  exception.refundedCents -
  exception.reversedCents;

export const BILL_AGE_SORT = ['dueDate', 'period', 'createdAt', 'item', 'id'];

export const compareBillsByAge = createComparator({ sort: BILL_AGE_SORT });

/** Splits `amountCents` over `bills`, by due date, into `{ bill, amountCents }` shares. */
export function allocatePayment(bills, amountCents) {
  let remainingCents = amountCents;
  return [...bills].sort(compareBillsByAge).flatMap(bill => {
    const shareCents = Math.min(remainingCents, getBalanceCents(bill));
    remainingCents -= shareCents;
    return shareCents > 0 ? { bill, amountCents: shareCents } : [];
  });
}

function normalizePeriod(text) {
  const match = /^(\d{4})(?:\s*[-/.年]\s*(\d\d?)\s*月?|(\d\d))$/.exec(
    text.normalize('NFKC'),
  );
  return match
    ? `${match[1]}-${(match[2] ?? match[3]).padStart(2, '0')}`
    : text;
}

/** A month, YYYY-MM. It also reads `2027-1`, `2027/1`, `202701` and `2027年1月`. */
export const definePeriodField = () =>
  defineStringField(normalizePeriod).test(
    'period',
    () => ({ code: 'period_invalid' }),
    text => !text || /^[12]\d{3}-(0[1-9]|1[0-2])$/.test(text),
  );
