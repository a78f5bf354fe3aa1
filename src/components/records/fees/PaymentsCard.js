import { useTranslation } from 'react-i18next';
import { openRecord } from '../../../utils/navigate.js';
import { formatDate } from '../../../utils/dates.js';
import { joinParts } from '../../../utils/text.js';
import { formatCharge, formatMethod, formatReceiptNumber } from './feeText.js';
import HistoryCard from '../../lists/HistoryCard.js';
import MoneyRow from './MoneyRow.js';
import PaymentBadge from './PaymentBadge.js';

export default function PaymentsCard({ filter }) {
  const { t } = useTranslation();
  return (
    <HistoryCard
      entity="payments"
      filter={filter}
      sort={['at', 'period', 'id']}
      title={t('fees.payment.listTitle')}
      icon="cash"
      emptyText={t('fees.payment.empty')}
      renderRow={payment => (
        <MoneyRow
          key={payment.id}
          title={filter.billId ? formatMethod(payment) : formatCharge(payment)}
          hint={joinParts(
            formatReceiptNumber(payment),
            formatDate(payment.paidOn),
          )}
          amountCents={payment.amountCents}
          badge={<PaymentBadge payment={payment} />}
          onPress={() => openRecord('payments', payment.id)}
        />
      )}
    />
  );
}
