import { t } from 'i18next';

export const getFirstNumber = ({ receiptNo, temporaryReceiptNo }) =>
  receiptNo ?? temporaryReceiptNo;

/** The money that accepting `copy` adds to the books: its amount if the backup lacks it, less its reversal and refunds. */
export const getNetCents = ({ isInBackup, amountCents, corrections }) =>
  corrections
    .filter(
      correction => correction.kind !== 'application' && !correction.isInBackup,
    )
    .reduce(
      (cents, correction) => cents - correction.amountCents,
      isInBackup ? 0 : amountCents,
    );

/** Lists `{ label, tone }` for what sets `copy` apart from a plain payment. */
export const listMarks = copy =>
  [
    copy.needsFollowUp && { label: t('restores.followUp'), tone: 'amber' },
    ...Array.from(new Set(copy.corrections.map(({ kind }) => kind)), kind => ({
      label: t(`restores.corrections.${kind}`),
      tone: kind === 'application' ? 'blue' : 'red',
    })),
    copy.handover && { label: t('restores.handedOver'), tone: 'green' },
    copy.isInBackup && { label: t('restores.inBackup'), tone: 'blue' },
  ].filter(Boolean);
