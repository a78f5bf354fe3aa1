import { editDevice } from '@estatecrew/domain/checks/deviceCommands.js';
import { useTranslation } from 'react-i18next';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet.js';
import { useWorkspace } from '../../../store/context.js';

export default function RetireSheet({ device, onClose }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  return (
    <ConfirmSheet
      isDestructive
      title={t('devices.retireTitle', { code: device.code })}
      message={t('devices.retireMessage')}
      confirmLabel={t('devices.actions.retire')}
      onConfirm={() =>
        workspace.dispatch(editDevice, {
          recordId: device.id,
          payload: { status: 'retired' },
        })
      }
      onClose={onClose}
    />
  );
}
