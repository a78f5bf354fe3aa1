import { devices as deviceEntity } from '@estatecrew/domain/checks/entities.js';
import { DEVICE_STATUSES } from '@estatecrew/domain/checks/rules.js';
import { isManager } from '@estatecrew/domain/core/roles.js';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/lists/EmptyState.js';
import ListScreen from '../../components/lists/ListScreen.js';
import { useAreaOptions } from '../../hooks/forms/useAreaOptions.js';
import { useListState } from '../../hooks/lists/useListState.js';
import { useNow } from '../../hooks/useNow.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import { openScreen, pushScreen } from '../../utils/navigate.js';
import { useMember, useProject } from '../../store/context.js';
import DeviceCard from './components/DeviceCard.js';
import { useCategoryOptions } from '../../components/records/checks/deviceOptions.js';
import { isInService, useDeviceTable } from './hooks/useDeviceTable.js';
import { usePrintLabels } from './hooks/usePrintLabels.js';

const renderDevice = ({ item }) => <DeviceCard device={item} />;

function useDeviceFilters() {
  const { t } = useTranslation();
  return [
    {
      name: 'category',
      label: t('devices.fields.category'),
      options: useCategoryOptions(),
    },
    {
      name: 'areaId',
      label: t('devices.fields.areaId'),
      options: useAreaOptions(),
    },
    {
      name: 'status',
      label: t('devices.fields.status'),
      options: DEVICE_STATUSES.map(value => ({
        value,
        label: t(`devices.statuses.${value}`),
      })),
    },
    {
      name: 'maintenance',
      label: t('checks.kinds.maintenance'),
      options: [{ value: 'due', label: t('devices.maintenanceDue') }],
    },
  ];
}

export default function DeviceListScreen() {
  const { t } = useTranslation();
  const canManage = isManager(useMember());
  const isWide = useIsWide();
  const printLabels = usePrintLabels();
  const list = useListState({
    entity: deviceEntity,
    filterNames: ['category', 'areaId', 'status', 'maintenance'],
  });
  const devices = useRecords(
    'devices',
    deviceEntity.buildListQuery(list.parameters, {
      project: useProject(),
      now: useNow(),
    }),
  );
  const devicesInService = devices.filter(isInService);
  return (
    <ListScreen
      title={t('screens.Devices')}
      subtitle={t('devices.count', { count: devices.length })}
      list={list}
      filters={useDeviceFilters()}
      searchPlaceholder={t('devices.search')}
      exportProps={{ entity: 'devices' }}
      data={devices}
      renderItem={renderDevice}
      table={useDeviceTable()}
      empty={
        <EmptyState
          icon="hardware-chip-outline"
          title={t('devices.empty')}
          hint={
            canManage ? t('devices.emptyHint') : t('devices.emptyStaffHint')
          }
        />
      }
      actions={[
        isWide && {
          icon: 'scan',
          label: t('screens.Scan'),
          onPress: () => pushScreen('Scan'),
        },
        canManage &&
          devicesInService.length > 0 && {
            icon: 'qr-code-outline',
            label: t('devices.printLabels'),
            onPress: () => printLabels(devicesInService),
          },
      ]}
      addAction={
        canManage && {
          label: t('devices.new'),
          onPress: () => openScreen('DeviceForm'),
        }
      }
    />
  );
}
