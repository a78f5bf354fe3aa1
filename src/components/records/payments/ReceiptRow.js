import { useTranslation } from 'react-i18next';
import { formatDate } from '../../../utils/dates.js';
import { openRecord } from '../../../utils/navigate.js';
import { joinParts } from '../../../utils/text.js';
import { formatMethod, formatReceiptNumber } from '../fees/feeText.js';
import MoneyRow from '../../lists/MoneyRow.js';
import ReceiptBadge from './ReceiptBadge.js';

export default function ReceiptRow({
  receipt,
  amountCents = receipt.amountCents,
  showsUnit = true,
}) {
  // The method and the date follow the language.
  useTranslation();
  return (
    <MoneyRow
      title={formatReceiptNumber(receipt)}
      hint={[
        joinParts(showsUnit && receipt.unitLabel, receipt.payerName),
        joinParts(formatMethod(receipt), formatDate(receipt.paidOn)),
      ]
        .filter(Boolean)
        .join('\n')}
      amountCents={amountCents}
      badge={<ReceiptBadge receipt={receipt} />}
      onPress={() => openRecord('receipts', receipt.id)}
    />
  );
}
