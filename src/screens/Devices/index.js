import { QUEUE_DESCRIPTIONS } from './utils/queueDescriptions.js';
import {
  SUPERVISION_ACTIONS,
  SUPERVISION_SECTIONS,
} from './utils/supervision.js';
import { SEARCH_SOURCES } from './utils/searchSources.js';

export default {
  screens: [
    {
      name: 'Scan',
      path: 'scan',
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
      position: 40,
    },
  ],
  supervisionSections: SUPERVISION_SECTIONS,
  supervisionActions: SUPERVISION_ACTIONS,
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
  searchSources: SEARCH_SOURCES,
};
