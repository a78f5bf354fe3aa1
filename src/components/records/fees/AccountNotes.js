import { useTranslation } from 'react-i18next';
import { useProject } from '../../../store/context.js';
import { formatAmount } from '../../../utils/money.js';
import { joinParts } from '../../../utils/text.js';
import Note from '../../ui/Note.js';
import { formatVisit } from './feeText.js';

/** The held money, dispute and promise of `account`. */
export default function AccountNotes({ account: { heldCents, resident } }) {
  const { t } = useTranslation();
  const project = useProject();
  const { dispute, promise } = resident;
  return (
    <>
      {heldCents > 0 && (
        <Note
          text={t('fees.payment.awaitsManager', {
            amount: formatAmount(heldCents, project),
          })}
        />
      )}
      {dispute && (
        <Note
          tone="red"
          text={joinParts(formatVisit({ outcome: 'disputed' }), dispute.note)}
        />
      )}
      {promise && (
        <Note
          tone="blue"
          text={joinParts(formatVisit(promise), promise.note)}
        />
      )}
    </>
  );
}
