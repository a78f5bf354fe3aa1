import { useTranslation } from 'react-i18next';
import HistoryCard from '../../lists/HistoryCard.js';
import ReceiptRow from './ReceiptRow.js';

/** The receipts with the field values of `filter`, newest first. */
export default function ReceiptsCard({ filter, ...props }) {
  const { t } = useTranslation();
  return (
    <HistoryCard
      entity="receipts"
      filter={filter}
      sort={['at', 'id']}
      title={t('fees.payment.listTitle')}
      icon="cash"
      renderRow={receipt => (
        <ReceiptRow
          key={receipt.id}
          receipt={receipt}
          showsUnit={!filter.unitId}
        />
      )}
      {...props}
    />
  );
}
