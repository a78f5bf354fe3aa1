import { QUEUE_DESCRIPTIONS } from './utils/queueDescriptions.js';

export default {
  screens: [
    { name: 'Scan', path: 'scan', load: () => import('./ScanScreen.js') },
    {
      name: 'Devices',
      path: 'devices',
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
      load: () => import('./DeviceDetailScreen.js'),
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
