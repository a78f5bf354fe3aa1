import { hasAnyRole } from '@estatecrew/domain/core/roles.js';
import { FEE_ROLES, FINANCE_ROLES } from '@estatecrew/domain/billing/rules.js';
import { METER_ROLES } from '@estatecrew/domain/meters/rules.js';
import { useMetersStatus } from './hooks/useMeters.js';
import { QUEUE_DESCRIPTIONS } from './utils/queueDescriptions.js';

export default {
  screens: [
    {
      name: 'Meters',
      path: 'meters',
      page: { group: 'fees', position: 70, roles: FEE_ROLES },
      pane: 'Meter',
      roles: METER_ROLES,
      load: () => import('./MetersScreen.js'),
    },
    // Technicians have no Fees entry in the sidebar.
    {
      name: 'EquipmentMeters',
      path: 'equipment-meters',
      page: {
        group: 'equipment',
        position: 80,
        isShown: ({ member }) =>
          Boolean(member) && !hasAnyRole(member, FEE_ROLES),
      },
      pane: 'Meter',
      roles: ['repair'],
      load: () => import('./MetersScreen.js'),
    },
    {
      name: 'ReadMeters',
      path: 'meters/read',
      roles: METER_ROLES,
      load: () => import('./ReadMetersScreen.js'),
    },
    {
      name: 'MeterForm',
      path: 'meters/edit',
      roles: FINANCE_ROLES,
      load: () => import('./MeterFormScreen.js'),
    },
    {
      name: 'Meter',
      path: 'meters/:id',
      detailOf: 'meters',
      roles: METER_ROLES,
      load: () => import('./MeterScreen.js'),
    },
  ],
  tiles: [
    {
      screen: 'Meters',
      labelKey: 'screens.Meters',
      icon: 'speedometer',
      tone: 'violet',
      position: 95,
      isShown: ({ records }) => records.meters.hasRecords,
      roles: METER_ROLES,
    },
  ],
  imports: [
    ['meters', 'speedometer'],
    ['meterReadings', 'water'],
  ].map(([entity, icon], index) => ({
    entity,
    icon,
    listScreen: 'Meters',
    roles: FINANCE_ROLES,
    position: 26 + index,
  })),
  monthEndSteps: [
    {
      name: 'meters',
      titleKey: 'meters.step.title',
      position: 10,
      load: () => import('./components/MetersStep.js'),
      useStatus: useMetersStatus,
    },
  ],
  queueDescriptions: QUEUE_DESCRIPTIONS,
};
