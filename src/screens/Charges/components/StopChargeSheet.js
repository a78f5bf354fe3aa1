import { editCharge } from '@estatecrew/domain/charges/charges.js';
import { useTranslation } from 'react-i18next';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet.js';
import { useDispatchEach } from '../../../hooks/forms/useDispatchEach.js';
import { formatList } from '../../../utils/text.js';

export default function StopChargeSheet({ records, onDone, onClose }) {
  const { t } = useTranslation();
  const dispatchEach = useDispatchEach();
  return (
    <ConfirmSheet
      isDestructive
      title={t('charges.stopTitle', {
        names: formatList(records.map(({ name }) => name)),
      })}
      message={t('charges.stopMessage')}
      confirmLabel={t('charges.stop')}
      onConfirm={() =>
        dispatchEach(editCharge, records, { isArchived: true }).then(onDone)
      }
      onClose={onClose}
    />
  );
}
