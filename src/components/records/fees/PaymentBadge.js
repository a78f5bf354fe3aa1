import { useTranslation } from 'react-i18next';
import Badge from '../../ui/Badge.js';

const STATE_TONES = {
  reversal: 'red',
  reversed: 'grey',
  exception: 'amber',
  unsynced: 'amber',
};

/** What sets a payment or payment exception apart from an ordinary payment, or null. */
export function getPaymentState(record) {
  if (record.reversedPaymentId) {
    return 'reversal';
  }
  if (record.reversalId) {
    return 'reversed';
  }
  if ('appliedCents' in record) {
    return 'exception';
  }
  return record.receiptNo ? null : 'unsynced';
}

export default function PaymentBadge({ payment }) {
  const { t } = useTranslation();
  const state = getPaymentState(payment);
  return (
    state && (
      <Badge
        isUpperCase
        tone={STATE_TONES[state]}
        label={t(`fees.receipt.states.${state}`)}
      />
    )
  );
}
