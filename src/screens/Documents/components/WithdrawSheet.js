import { withdrawDocument } from '@estatecrew/domain/documents/commands.js';
import { useTranslation } from 'react-i18next';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet.js';
import { useDispatchEach } from '../../../hooks/forms/useDispatchEach.js';

export default function WithdrawSheet({ records, onDone, onClose }) {
  const { t } = useTranslation();
  const dispatchEach = useDispatchEach();
  return (
    <ConfirmSheet
      isDestructive
      title={t('documents.withdrawTitle', { count: records.length })}
      message={t('documents.withdrawMessage')}
      confirmLabel={t('documents.withdraw')}
      onConfirm={() => dispatchEach(withdrawDocument, records).then(onDone)}
      onClose={onClose}
    />
  );
}
