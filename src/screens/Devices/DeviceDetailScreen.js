import { hasAnyRole, isManager } from '@estatecrew/domain/core/roles.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/ui/Button.js';
import RecordLoader from '../../components/layout/RecordLoader.js';
import Screen from '../../components/layout/Screen.js';
import { useToday } from '../../hooks/useToday.js';
import { openRecord } from '../../utils/navigate.js';
import { useMember } from '../../store/context.js';
import { useTasksToDo } from '../../components/records/checks/useTasksToDo.js';
import DocumentsCard from '../../components/records/documents/DocumentsCard.js';
import DeviceHistory from './components/DeviceHistory.js';
import DeviceMenuSheet from './components/DeviceMenuSheet.js';
import DeviceReadings from './components/DeviceReadings.js';
import DeviceSummary from './components/DeviceSummary.js';
import InspectSheet from './components/InspectSheet.js';
import RetireSheet from './components/RetireSheet.js';
import { openFaultReport } from './utils/openFaultReport.js';

function DeviceDetail({ device }) {
  const { t } = useTranslation();
  const member = useMember();
  const tasksToDo = useTasksToDo({ deviceId: device.id });
  const [openSheet, setOpenSheet] = useState(null);
  const canInspect =
    tasksToDo.length > 0 || hasAnyRole(member, ['repair', 'quality']);
  const sheetProps = { device, onClose: () => setOpenSheet(null) };
  const today = useToday();
  // A task that is booked for a later day opens only when it is chosen.
  const dueTasks = tasksToDo.filter(
    ({ origin, dueDate }) => origin !== 'manual' || dueDate <= today,
  );
  const inspectDevice = () =>
    dueTasks.length === 1 && dueTasks[0].kind !== 'maintenance'
      ? openRecord('checkTasks', dueTasks[0].id)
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
      <DocumentsCard deviceId={device.id} />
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
