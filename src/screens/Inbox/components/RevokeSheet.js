import { revokeReportLink } from '@estatecrew/domain/inbox/reportLinks.js';
import { useTranslation } from 'react-i18next';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet.js';
import { useDispatchEach } from '../../../hooks/forms/useDispatchEach.js';

export default function RevokeSheet({ records, onDone, onClose }) {
  const { t } = useTranslation();
  const dispatchEach = useDispatchEach();
  return (
    <ConfirmSheet
      isDestructive
      title={t('posters.revokeTitle', { count: records.length })}
      message={t('posters.revokeMessage')}
      confirmLabel={t('posters.revoke')}
      onConfirm={() => dispatchEach(revokeReportLink, records).then(onDone)}
      onClose={onClose}
    />
  );
}
