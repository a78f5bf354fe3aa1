import { editContractor } from '@estatecrew/domain/contractors/contractors.js';
import { useTranslation } from 'react-i18next';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet.js';
import { useDispatchEach } from '../../../hooks/forms/useDispatchEach.js';

export default function ArchiveSheet({ records, onDone, onClose }) {
  const { t } = useTranslation();
  const dispatchEach = useDispatchEach();
  return (
    <ConfirmSheet
      isDestructive
      title={t('contractors.archiveTitle', { count: records.length })}
      message={t('contractors.archiveMessage')}
      confirmLabel={t('contractors.archive')}
      onConfirm={() =>
        dispatchEach(editContractor, records, { isArchived: true }).then(onDone)
      }
      onClose={onClose}
    />
  );
}
