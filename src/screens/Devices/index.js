import { useRecords } from '../../hooks/useRecords.js';
import { QUEUE_DESCRIPTIONS } from './utils/queueDescriptions.js';

const useFailedMaintenance = () =>
  useRecords('devices', {
    filter: { failedMaintTaskId: { ne: null }, status: { ne: 'retired' } },
    sort: ['codeKey'],
  });

export default {
  screens: [
    {
      name: 'Scan',
      path: 'scan',
      page: { group: 'equipment', position: 90 },
      load: () => import('./ScanScreen.js'),
    },
    {
      name: 'Devices',
      path: 'devices',
      page: { group: 'equipment', position: 10 },
      pane: 'DeviceDetail',
      load: () => import('./DeviceListScreen.js'),
    },
    {
      name: 'DeviceForm',
      path: 'devices/edit',
      roles: ['manager'],
      load: () => import('./DeviceFormScreen.js'),
    },
    {
      name: 'DeviceDetail',
      path: 'devices/:id',
      detailOf: 'devices',
      load: () => import('./DeviceDetailScreen.js'),
    },
  ],
  imports: [
    {
      entity: 'devices',
      listScreen: 'Devices',
      icon: 'hardware-chip',
      roles: ['manager'],
      position: 30,
    },
  ],
  tiles: [
    {
      screen: 'Devices',
      labelKey: 'screens.Devices',
      roles: ['repair', 'quality'],
      icon: 'hardware-chip',
      tone: 'cyan',
      section: 'work',
      position: 40,
    },
  ],
  supervisionSections: [
    {
      name: 'failedMaintenance',
      titleKey: 'devices.failedMaintenance',
      position: 41,
      useItems: useFailedMaintenance,
      load: () => import('./components/FailedMaintenanceCard.js'),
    },
  ],
  orderFields: [
    {
      name: 'device',
      load: () => import('../../components/records/checks/DeviceField.js'),
    },
  ],
  orderLinks: [
    {
      name: 'device',
      position: 10,
      load: () => import('./components/OrderDeviceLink.js'),
    },
  ],
  queueDescriptions: QUEUE_DESCRIPTIONS,
};
