import { useTranslation } from 'react-i18next';
import HistoryCard from '../../../components/lists/HistoryCard.js';
import {
  formatMethod,
  formatReceiptNumber,
} from '../../../components/records/fees/feeText.js';
import MoneyRow from '../../../components/lists/MoneyRow.js';
import { formatDate } from '../../../utils/dates.js';
import { openRecord } from '../../../utils/navigate.js';
import { joinParts } from '../../../utils/text.js';

export default function BillPaymentsCard({ bill }) {
  const { t } = useTranslation();

  function describePayment(payment) {
    if (payment.amountCents < 0) {
      return payment.reversedPaymentId
        ? t('fees.entryKinds.reversal')
        : t('fees.bills.returnedToCredit');
    }
    return payment.isCredit
      ? t('fees.bills.paidFromCredit')
      : formatMethod(payment);
  }

  return (
    <HistoryCard
      entity="payments"
      filter={{ billId: bill.id }}
      sort={['at', 'id']}
      title={t('fees.payment.listTitle')}
      icon="cash"
      emptyText={bill.paidCents === 0 && t('fees.payment.empty')}
      renderRow={payment => (
        <MoneyRow
          key={payment.id}
          title={describePayment(payment)}
          hint={joinParts(
            formatReceiptNumber(payment),
            formatDate(payment.paidOn),
            payment.reversalId && t('fees.receipt.states.reversed'),
          )}
          amountCents={payment.amountCents}
          onPress={() => openRecord('receipts', payment.receiptId)}
        />
      )}
    />
  );
}
