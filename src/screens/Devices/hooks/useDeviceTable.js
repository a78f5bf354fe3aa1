import { editDevice } from '@estatecrew/domain/checks/deviceCommands.js';
import {
  DEVICE_STATUSES,
  isMaintenanceDue,
} from '@estatecrew/domain/checks/rules.js';
import { isManager } from '@estatecrew/domain/core/roles.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet.js';
import OptionFormSheet from '../../../components/sheets/OptionFormSheet.js';
import { useContractorOptions } from '../../../components/records/checks/useContractorOptions.js';
import { useAreaOptions } from '../../../hooks/forms/useAreaOptions.js';
import { useDispatchEach } from '../../../hooks/forms/useDispatchEach.js';
import { useToday } from '../../../hooks/useToday.js';
import { useMember } from '../../../store/context.js';
import { showToast } from '../../../store/toasts.js';
import { formatDate } from '../../../utils/dates.js';
import { formatDueDate } from '../../../components/records/checks/checkText.js';
import DeviceBadges from '../components/DeviceBadges.js';
import { MAX_LABEL_COUNT, usePrintLabels } from './usePrintLabels.js';

export const isInService = ({ status }) => status !== 'retired';

function useDeviceColumns() {
  const { t } = useTranslation();
  const today = useToday();
  return useMemo(() => {
    const createColumn = (name, width, options) => ({
      name,
      width,
      label: t(`devices.fields.${name}`),
      getText: device => device[name],
      ...options,
    });
    return [
      createColumn('code', 110, { priority: 3 }),
      createColumn('name', 170, { priority: 3, grow: 4 }),
      createColumn('category', 130),
      createColumn('locationText', 170, { priority: 1, grow: 4 }),
      createColumn('status', 130, {
        priority: 2,
        getSortValue: ({ status }) => DEVICE_STATUSES.indexOf(status),
        render: ({ status }) => <DeviceBadges device={{ status }} />,
        getHint: device =>
          device.failedMaintTaskId && t('devices.failedMaintenance'),
      }),
      {
        name: 'nextMaintenance',
        label: t('desk.devices.nextMaintenance'),
        width: 180,
        priority: 2,
        getText: ({ nextMaintDate }) =>
          nextMaintDate && formatDate(nextMaintDate),
        getHint: device =>
          isMaintenanceDue(device, today) &&
          formatDueDate(device.nextMaintDate, today),
        getSortValue: device => device.nextMaintDate,
      },
    ];
  }, [t, today]);
}

/** The device list's RecordTable props. */
export function useDeviceTable() {
  const { t } = useTranslation();
  const printLabels = usePrintLabels();
  const dispatchEach = useDispatchEach();

  async function retireDevices(devices) {
    await dispatchEach(editDevice, devices, { status: 'retired' });
    showToast(t('desk.devices.retired', { count: devices.length }));
  }

  const editActions = [
    { field: 'areaId', icon: 'location-outline', options: useAreaOptions() },
    {
      field: 'contractorId',
      icon: 'construct-outline',
      options: useContractorOptions(),
    },
  ]
    .filter(({ options }) => options.length > 0)
    .map(({ field, icon, options }) => ({
      label: t(`devices.setField.${field}`),
      icon,
      tone: 'blue',
      renderSheet: ({ records, onDone, onClose }) => (
        <OptionFormSheet
          title={t(`devices.setField.${field}`)}
          subtitle={t('devices.count', { count: records.length })}
          options={options}
          onSubmit={value =>
            dispatchEach(editDevice, records, { [field]: value }).then(onDone)
          }
          onClose={onClose}
        />
      ),
    }));
  const bulkActions = [
    ...editActions,
    {
      label: t('desk.devices.printLabels'),
      icon: 'qr-code-outline',
      tone: 'blue',
      maxCount: MAX_LABEL_COUNT,
      run: printLabels,
    },
    {
      label: t('devices.actions.retire'),
      icon: 'archive-outline',
      tone: 'red',
      renderSheet: ({ records, onDone, onClose }) => (
        <ConfirmSheet
          isDestructive
          title={t('desk.devices.retireTitle', { count: records.length })}
          message={t('desk.devices.retireMessage')}
          confirmLabel={t('devices.actions.retire')}
          onConfirm={() => retireDevices(records).then(onDone)}
          onClose={onClose}
        />
      ),
    },
  ].map(action => ({
    ...action,
    isAllowed: isInService,
    requirement: t('desk.devices.requirement'),
  }));
  return {
    label: t('screens.Devices'),
    columns: useDeviceColumns(),
    bulkActions: isManager(useMember()) ? bulkActions : [],
  };
}
