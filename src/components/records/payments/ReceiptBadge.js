import { getReceiptState } from '@estatecrew/domain/payments/receipts.js';
import { useTranslation } from 'react-i18next';
import Badge from '../../ui/Badge.js';

const STATE_TONES = {
  reversal: 'red',
  refund: 'violet',
  'refund-reversal': 'violet',
  reversed: 'grey',
  exception: 'amber',
  applied: 'cyan',
  unsynced: 'amber',
};

/** Renders nothing for an ordinary, synced receipt. */
export default function ReceiptBadge({ receipt }) {
  const { t } = useTranslation();
  const storedState = getReceiptState(receipt);
  const state =
    storedState === 'receipt' && !receipt.receiptNo ? 'unsynced' : storedState;
  return (
    state in STATE_TONES && (
      <Badge
        isUpperCase
        tone={STATE_TONES[state]}
        label={t(`fees.receipt.states.${state}`)}
      />
    )
  );
}
