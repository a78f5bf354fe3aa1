import { reviewMaintenance } from '@estatecrew/domain/checks/maintenance.js';
import { t } from 'i18next';
import { formatDevice } from '../../../components/records/checks/checkText.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { joinParts } from '../../../utils/text.js';
import { openFaultReport } from './openFaultReport.js';

export const SUPERVISION_SECTIONS = [
  {
    name: 'failedMaintenance',
    titleKey: 'devices.failedMaintenance',
    icon: 'build-outline',
    tone: 'red',
    position: 41,
    useItems: () =>
      useRecords('devices', {
        filter: { failedMaintTaskId: { ne: null }, status: { ne: 'retired' } },
        sort: ['codeKey'],
      }),
    describeItem(device, { records }) {
      const task = records.checkTasks.get(device.failedMaintTaskId);
      return {
        title: formatDevice(device),
        hint: joinParts(t('devices.failedMaintenance'), device.locationText),
        since: task?.doneAt,
        memberIds: [task?.doneById],
        entity: 'checkTasks',
        recordId: device.failedMaintTaskId,
      };
    },
  },
];

export const SUPERVISION_ACTIONS = [
  {
    sections: ['failedMaintenance'],
    scopes: ['row'],
    labelKey: 'devices.reportFault',
    run: ([device]) => openFaultReport(device),
  },
  {
    sections: ['failedMaintenance'],
    scopes: ['card', 'selection'],
    labelKey: 'devices.markReviewed',
    async run(devices, workspace) {
      for (const { id } of devices) {
        await workspace.dispatch(reviewMaintenance, { recordId: id });
      }
    },
  },
];
