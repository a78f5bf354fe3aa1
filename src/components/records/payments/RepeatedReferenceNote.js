import { buildReferenceFilter } from '@estatecrew/domain/payments/queuedMoney.js';
import { useTranslation } from 'react-i18next';
import { useHistoryPages } from '../../../hooks/lists/useHistoryPages.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { joinParts } from '../../../utils/text.js';
import Note from '../../ui/Note.js';
import { formatReceiptNumber } from '../fees/feeText.js';

/** Warns if a transfer other than `receiptId` has `reference`. Offline it checks only the cached receipts. */
export default function RepeatedReferenceNote({ reference, receiptId }) {
  const { t } = useTranslation();
  useHistoryPages('receipts', { reference, method: 'bank-transfer' });
  const [earlier] = useRecords('receipts', {
    filter: { ...buildReferenceFilter(reference), id: { ne: receiptId } },
  });
  return earlier ? (
    <Note
      role="alert"
      text={t('fees.payment.repeatedReference', {
        receipt: joinParts(formatReceiptNumber(earlier), earlier.unitLabel),
      })}
    />
  ) : null;
}
