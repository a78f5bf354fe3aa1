import { sumCents } from '@estatecrew/domain/money/money.js';
import { acceptRecoveredReceipts } from '@estatecrew/domain/restores/decisions.js';
import { useTranslation } from 'react-i18next';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet.js';
import { useProject } from '../../../store/context.js';
import { formatAmount } from '../../../utils/money.js';
import { useDecision } from '../hooks/useDecision.js';
import { getNetCents } from '../utils/recoveryText.js';

export default function AcceptSheet({ records, onDone, onClose }) {
  const { t } = useTranslation();
  const acceptCopies = useDecision(acceptRecoveredReceipts);
  const amount = formatAmount(sumCents(records, getNetCents), useProject());
  return (
    <ConfirmSheet
      title={t('restores.acceptTitle', { count: records.length })}
      message={t('restores.acceptMessage', { amount })}
      confirmLabel={t('commands.acceptRecoveredReceipts')}
      onConfirm={() => acceptCopies(records).then(onDone)}
      onClose={onClose}
    />
  );
}
