import { dismissRecoveredReceipts } from '@estatecrew/domain/restores/decisions.js';
import { useTranslation } from 'react-i18next';
import ServerReasonSheet from '../../../components/sheets/ServerReasonSheet.js';
import { useDecision } from '../hooks/useDecision.js';

export default function DismissSheet({ records, onDone, onClose }) {
  const { t } = useTranslation();
  const dismissCopies = useDecision(dismissRecoveredReceipts);
  return (
    <ServerReasonSheet
      title={t('restores.dismissTitle', { count: records.length })}
      message={t('restores.dismissMessage')}
      submitLabel={t('commands.dismissRecoveredReceipts')}
      onSubmit={reason => dismissCopies(records, { reason }).then(onDone)}
      onClose={onClose}
    />
  );
}
