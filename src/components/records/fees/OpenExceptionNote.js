import { sumCents } from '@estatecrew/domain/money/money.js';
import { getUnresolvedCents } from '@estatecrew/domain/billing/rules.js';
import { useTranslation } from 'react-i18next';
import Note from '../../ui/Note.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { useProject } from '../../../store/context.js';
import { formatAmount } from '../../../utils/money.js';

/** Warns of money that the unit has paid but its balance does not include, so that it is not collected twice. */
export default function OpenExceptionNote({ unitId }) {
  const { t } = useTranslation();
  const project = useProject();
  const amountCents = sumCents(
    useRecords('paymentExceptions', { filter: { unitId, status: 'open' } }),
    getUnresolvedCents,
  );
  return (
    amountCents > 0 && (
      <Note
        text={t('fees.payment.awaitsManager', {
          amount: formatAmount(amountCents, project),
        })}
      />
    )
  );
}
