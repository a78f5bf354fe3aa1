import { editMeter } from '@estatecrew/domain/meters/meterCommands.js';
import { useTranslation } from 'react-i18next';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet.js';
import { useDispatchEach } from '../../../hooks/forms/useDispatchEach.js';

export default function RemoveMetersSheet({ records, onDone, onClose }) {
  const { t } = useTranslation();
  const dispatchEach = useDispatchEach();
  return (
    <ConfirmSheet
      isDestructive
      title={t('meters.removeTitle', { count: records.length })}
      message={t('meters.removeMessage')}
      confirmLabel={t('meters.remove')}
      onConfirm={() =>
        dispatchEach(editMeter, records, { isArchived: true }).then(onDone)
      }
      onClose={onClose}
    />
  );
}
