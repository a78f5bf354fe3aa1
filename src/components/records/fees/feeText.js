import {
  formatUnitLabel,
  PAYMENT_METHODS,
} from '@estatecrew/domain/billing/rules.js';
import { t } from 'i18next';
import { formatDate, formatShortMonth } from '../../../utils/dates.js';
import { formatAmount } from '../../../utils/money.js';

export const formatCharge = ({ period, item }) =>
  `${formatShortMonth(period)} ${item}`;

export const formatMethod = ({ method }) => t(`fees.methods.${method}`);

export function findUnitLabel(records, unitId) {
  const unit = records.units.get(unitId);
  return unit && formatUnitLabel(unit);
}

/** The server's number, or else the one that the phone gave. */
export const formatReceiptNumber = ({ receiptNo, temporaryReceiptNo }) =>
  receiptNo ?? temporaryReceiptNo ?? t('fees.receipt.numberPending');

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
