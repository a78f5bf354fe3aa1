import { toLocalDate } from '@estatecrew/domain/core/time.js';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/ui/Card.js';
import InfoRow from '../../../components/ui/InfoRow.js';
import { useMemberName } from '../../../hooks/useMemberName.js';
import { useRecords } from '../../../hooks/useRecords.js';
import FactList from '../../../components/lists/FactList.js';
import { formatPlace } from '../../../components/records/checks/checkText.js';
import { useProject, useRecord } from '../../../store/context.js';
import { formatDate } from '../../../utils/dates.js';
import { openRecord } from '../../../utils/navigate.js';
import { joinParts } from '../../../utils/text.js';
import TaskRow from '../../../components/records/checks/TaskRow.js';
import DeviceBadges from './DeviceBadges.js';
import NextMaintenance from './NextMaintenance.js';

/** The device's facts, and its open tasks. */
export default function DeviceSummary({ device }) {
  const { t } = useTranslation();
  const { timeZone } = useProject();
  const getMemberName = useMemberName();
  const { maintIntervalDays, maintAssigneeId, lastMaintAt } = device;
  const areaName = useRecord('areas', device.areaId)?.name;
  const openTasks = useRecords('checkTasks', {
    filter: { deviceId: device.id, closedAt: null },
    sort: ['dueDate', 'id'],
  });
  return (
    <>
      <Card>
        <DeviceBadges device={device} />
        <InfoRow
          icon="location-outline"
          text={formatPlace({ ...device, areaName })}
        />
        <InfoRow
          icon="repeat"
          text={
            maintIntervalDays
              ? joinParts(
                  t('devices.interval', { count: maintIntervalDays }),
                  maintAssigneeId && getMemberName(maintAssigneeId),
                )
              : t('devices.noInterval')
          }
        />
        <InfoRow
          icon="time-outline"
          text={
            lastMaintAt &&
            t('devices.lastMaintenance', {
              date: formatDate(toLocalDate(lastMaintAt, timeZone)),
            })
          }
        />
        <NextMaintenance device={device} />
        <InfoRow
          icon="construct-outline"
          text={useRecord('contractors', device.contractorId)?.name}
          onPress={() => openRecord('contractors', device.contractorId)}
        />
        <FactList
          facts={[
            ...['make', 'model', 'serialNo'].map(name => [
              t(`devices.fields.${name}`),
              device[name],
            ]),
            [
              t('devices.fields.warrantyEndsOn'),
              device.warrantyEndsOn && formatDate(device.warrantyEndsOn),
            ],
          ]}
        />
      </Card>
      {openTasks.length > 0 && (
        <Card title={t('devices.openTasks')} icon="checkbox">
          {openTasks.map(task => (
            <TaskRow key={task.id} task={task} />
          ))}
        </Card>
      )}
    </>
  );
}
