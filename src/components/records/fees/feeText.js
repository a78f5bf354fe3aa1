import {
  formatUnitLabel,
  isBillOverdue,
  PAYMENT_METHODS,
} from '@estatecrew/domain/billing/rules.js';
import {
  describeCharge,
  describeStoredCharges,
} from '@estatecrew/domain/ledger/descriptions.js';
import { hasMovedOut } from '@estatecrew/domain/units/payers.js';
import { t } from 'i18next';
import { formatDate, formatShortMonth } from '../../../utils/dates.js';
import { formatAmount } from '../../../utils/money.js';
import { joinParts } from '../../../utils/text.js';

export const formatCharge = bill =>
  describeCharge({ t, formatMonth: formatShortMonth }, bill);

export const formatStoredCharges = text =>
  describeStoredCharges({ formatMonth: formatShortMonth }, text);

export const formatMethod = ({ method }) => t(`fees.methods.${method}`);

export function findUnitLabel(records, unitId) {
  const unit = records.units.get(unitId);
  return unit && formatUnitLabel(unit);
}

/** The server's number, or else the temporary one. An exception's refund has that as its `reference`. */
export const formatReceiptNumber = ({
  receiptNo,
  temporaryReceiptNo,
  postedCents,
  reference,
}) =>
  receiptNo ??
  temporaryReceiptNo ??
  (postedCents === 0 ? reference : t('fees.receipt.numberPending'));

export const formatVisit = ({ outcome, promisedOn }) =>
  promisedOn
    ? t('fees.visit.promisedFor', { date: formatDate(promisedOn) })
    : t(`fees.visit.outcomes.${outcome}`);

export const listMethodOptions = () =>
  PAYMENT_METHODS.map(method => ({
    value: method,
    label: formatMethod({ method }),
  }));

/** The `label` and `tone` of counted cash minus recorded cash. */
export function describeDifference(differenceCents, project) {
  if (differenceCents === 0) {
    return { label: t('fees.handover.balanced'), tone: 'green' };
  }
  const amount = formatAmount(Math.abs(differenceCents), project);
  return differenceCents < 0
    ? { label: t('fees.handover.short', { amount }), tone: 'red' }
    : { label: t('fees.handover.over', { amount }), tone: 'amber' };
}

export const formatDueDate = (bill, today) =>
  t(isBillOverdue(bill, today) ? 'fees.bills.wasDue' : 'fees.bills.dueOn', {
    date: formatDate(bill.dueDate),
  });

/** The resident's role on `today`, as in "Former owner". */
export function formatResidentRole(resident, today) {
  const role =
    resident.role === 'owner' && !resident.isPrimary
      ? 'coOwner'
      : resident.role;
  return hasMovedOut(resident, today)
    ? t(`unitResidents.formerRoles.${resident.role}`)
    : t(`unitResidents.roles.${role}`);
}

export const formatResident = (resident, today) =>
  joinParts(resident.name, formatResidentRole(resident, today));
