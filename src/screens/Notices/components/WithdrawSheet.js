import { withdrawNotice } from '@estatecrew/domain/notices/notices.js';
import { useTranslation } from 'react-i18next';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet.js';
import { useDispatchEach } from '../../../hooks/forms/useDispatchEach.js';

export default function WithdrawSheet({ records, onDone, onClose }) {
  const { t } = useTranslation();
  const dispatchEach = useDispatchEach();
  return (
    <ConfirmSheet
      isDestructive
      title={t('notices.withdrawTitle', { count: records.length })}
      message={t('notices.withdrawMessage')}
      confirmLabel={t('notices.withdraw')}
      onConfirm={() => dispatchEach(withdrawNotice, records).then(onDone)}
      onClose={onClose}
    />
  );
}
