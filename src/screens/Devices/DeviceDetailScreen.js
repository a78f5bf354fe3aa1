import { hasAnyRole, isManager } from '@estatecrew/domain/core/roles.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.js';
import RecordLoader from '../../components/RecordLoader.js';
import Screen from '../../components/Screen.js';
import { openRecord, openScreen } from '../../navigation/navigate.js';
import { useMember } from '../../store/context.js';
import { useTasksToDo } from '../Checks/useTasksToDo.js';
import DeviceHistory from './DeviceHistory.js';
import DeviceMenuSheet from './DeviceMenuSheet.js';
import DeviceReadings from './DeviceReadings.js';
import DeviceSummary from './DeviceSummary.js';
import InspectSheet from './InspectSheet.js';
import RetireSheet from './RetireSheet.js';

const openFaultReport = ({ id, locationText }) =>
  openScreen('NewOrder', {
    type: 'equipment-repair',
    deviceId: id,
    ...(locationText && { locationText }),
  });

function DeviceDetail({ device }) {
  const { t } = useTranslation();
  const member = useMember();
  const tasksToDo = useTasksToDo({ deviceId: device.id });
  const [openSheet, setOpenSheet] = useState(null);
  const canInspect =
    tasksToDo.length > 0 || hasAnyRole(member, ['repair', 'quality']);
  const sheetProps = { device, onClose: () => setOpenSheet(null) };
  const inspectDevice = () =>
    tasksToDo.length === 1 && tasksToDo[0].kind !== 'maintenance'
      ? openRecord('checkTasks', tasksToDo[0].id)
      : setOpenSheet('inspect');

  return (
    <Screen
      title={device.name}
      subtitle={device.code}
      actions={[
        isManager(member) && {
          icon: 'ellipsis-vertical',
          label: t('common.moreActions'),
          onPress: () => setOpenSheet('menu'),
        },
      ]}
      footer={
        device.status !== 'retired' && (
          <>
            <Button
              grow
              variant={canInspect ? 'secondary' : 'primary'}
              icon="warning-outline"
              label={t('devices.reportFault')}
              onPress={() => openFaultReport(device)}
            />
            {canInspect && (
              <Button
                grow={2}
                icon="checkbox-outline"
                label={t('devices.inspect')}
                onPress={inspectDevice}
              />
            )}
          </>
        )
      }
    >
      <DeviceSummary device={device} />
      <DeviceReadings deviceId={device.id} />
      <DeviceHistory deviceId={device.id} />
      {openSheet === 'inspect' && (
        <InspectSheet {...sheetProps} openTasks={tasksToDo} />
      )}
      {openSheet === 'menu' && (
        <DeviceMenuSheet
          {...sheetProps}
          onRetire={() => setOpenSheet('retire')}
        />
      )}
      {openSheet === 'retire' && <RetireSheet {...sheetProps} />}
    </Screen>
  );
}

export default function DeviceDetailScreen({ route: { params } }) {
  const { t } = useTranslation();
  return (
    <RecordLoader
      entity="devices"
      id={params.id}
      title={t('screens.DeviceDetail')}
    >
      {device => <DeviceDetail device={device} />}
    </RecordLoader>
  );
}
