import { defineStringField } from '../core/fields.js';
import { createComparator } from '../core/query.js';
import { hasAnyRole } from '../core/roles.js';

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

/** The part of a payment exception that is neither applied nor refunded. */
export const getUnresolvedCents = exception =>
  exception.amountCents - exception.appliedCents - exception.refundedCents;

export const BILL_AGE_SORT = ['period', 'createdAt', 'id'];

export const compareBillsByAge = createComparator({ sort: BILL_AGE_SORT });

/** Splits `amountCents` over `bills`, oldest first, into `{ bill, amountCents }` shares. */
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
