import { editDevice } from '@estatecrew/domain/checks/deviceCommands.js';
import { useTranslation } from 'react-i18next';
import ActionSheet from '../../../components/sheets/ActionSheet.js';
import { useAction } from '../../../hooks/forms/useAction.js';
import { openScreen } from '../../../utils/navigate.js';
import { useWorkspace } from '../../../store/context.js';
import { formatDevice } from '../../../components/records/checks/checkText.js';
import { usePrintLabels } from '../hooks/usePrintLabels.js';

export default function DeviceMenuSheet({ device, onRetire, onClose }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const printLabels = usePrintLabels();
  const isRetired = device.status === 'retired';
  const restoreDevice = useAction(() =>
    workspace.dispatch(editDevice, {
      recordId: device.id,
      payload: { status: 'normal' },
    }),
  );
  const actions = [
    {
      name: 'edit',
      icon: 'create',
      tone: 'blue',
      onPress: () => openScreen('DeviceForm', { id: device.id }),
    },
    !isRetired && {
      name: 'newCheck',
      icon: 'checkbox',
      tone: 'amber',
      onPress: () => openScreen('NewCheck', { deviceId: device.id }),
    },
    {
      name: 'addDocument',
      icon: 'document-attach',
      tone: 'violet',
      onPress: () => openScreen('DocumentForm', { deviceId: device.id }),
    },
    {
      name: 'printLabel',
      icon: 'qr-code',
      tone: 'cyan',
      onPress: () => printLabels([device]),
    },
    isRetired
      ? {
          name: 'restore',
          icon: 'arrow-undo',
          tone: 'green',
          onPress: restoreDevice,
        }
      : { name: 'retire', icon: 'archive', tone: 'red', onPress: onRetire },
  ];
  return (
    <ActionSheet
      subtitle={formatDevice(device)}
      actions={actions.filter(Boolean).map(({ name, ...action }) => ({
        ...action,
        title: t(`devices.actions.${name}`),
        hint: t(`devices.actionHints.${name}`),
      }))}
      onClose={onClose}
    />
  );
}
