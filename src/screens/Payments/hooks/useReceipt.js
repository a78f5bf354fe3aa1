import { sumCents } from '@estatecrew/domain/money/money.js';
import {
  formatUnitLabel,
  getBalanceCents,
} from '@estatecrew/domain/billing/rules.js';
import { useTranslation } from 'react-i18next';
import { useHistoryPages } from '../../../hooks/lists/useHistoryPages.js';
import { useMemberName } from '../../../hooks/useMemberName.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { useProject, useRecord } from '../../../store/context.js';
import { formatDate, formatDateTime } from '../../../utils/dates.js';
import { formatAmount } from '../../../utils/money.js';
import {
  formatCharge,
  formatMethod,
} from '../../../components/records/fees/feeText.js';
import { useOpenBills } from '../../../components/records/fees/useOpenBills.js';

/**
 * The texts of the receipt that holds `record`, for the screen and for print. Its
 * `lines` are the payments and payment exceptions of the record's group.
 */
export function useReceipt(record) {
  const { t } = useTranslation();
  const project = useProject();
  const today = useToday();
  const getMemberName = useMemberName();
  const unit = useRecord('units', record.unitId);
  const balanceCents = sumCents(useOpenBills(record.unitId), getBalanceCents);
  const filter = { groupId: record.groupId };
  // The rest of a group can have left the cache once some of it is handed over.
  useHistoryPages('payments', filter, Boolean(record.handoverId));
  useHistoryPages('paymentExceptions', filter, Boolean(record.handoverId));
  const payments = useRecords('payments', {
    filter,
    sort: ['period', 'item', 'id'],
  });
  const exceptions = useRecords('paymentExceptions', { filter, sort: ['id'] });
  const shares = [...payments, ...exceptions];
  const listNumbers = getNumber =>
    shares.map(getNumber).filter(Boolean).sort().join('\n');

  return {
    title: record.reversedPaymentId
      ? t('fees.receipt.states.reversal')
      : t('screens.Receipt'),
    isTemporary: payments.some(payment => !payment.receiptNo),
    total: formatAmount(sumCents(shares), project),
    lines: shares.map(share => ({
      share,
      label: share.period ? formatCharge(share) : t('fees.receipt.notApplied'),
    })),
    facts: [
      [t('fees.fields.receiptNo'), listNumbers(share => share.receiptNo)],
      [
        t('fees.fields.temporaryReceiptNo'),
        listNumbers(share => !share.receiptNo && share.temporaryReceiptNo),
      ],
      [t('fees.fields.unit'), unit && formatUnitLabel(unit)],
      [t('fees.fields.ownerName'), unit?.ownerName],
      [t('fees.fields.method'), formatMethod(record)],
      [
        t('fees.fields.paidOn'),
        record.method === 'bank-transfer' && formatDate(record.paidOn),
      ],
      [t('fees.fields.reference'), record.reference],
      [t('fees.fields.collector'), getMemberName(record.collectorId)],
      [t('fees.fields.time'), formatDateTime(record.at, project.timeZone)],
      [
        t('fees.fields.reversedBy'),
        record.reversedPaymentId && getMemberName(record.recorderId),
      ],
      [t('fees.fields.reason'), record.reversedPaymentId && record.reason],
    ],
    balance: unit && [
      t('fees.receipt.balanceOn', { date: formatDate(today) }),
      formatAmount(balanceCents, project),
    ],
  };
}
