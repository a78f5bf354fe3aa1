import { devices as deviceEntity } from '@estatecrew/domain/checks/entities.js';
import { DEVICE_STATUSES } from '@estatecrew/domain/checks/rules.js';
import { isManager } from '@estatecrew/domain/core/roles.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState.js';
import FilterSheet, { listFilterLabels } from '../../components/FilterSheet.js';
import NoMatches from '../../components/NoMatches.js';
import RecordList from '../../components/RecordList.js';
import Screen from '../../components/Screen.js';
import SearchBar from '../../components/SearchBar.js';
import { useNow } from '../../hooks/useNow.js';
import { useRecords } from '../../hooks/useRecords.js';
import { openScreen } from '../../navigation/navigate.js';
import { useMember, useProject } from '../../store/context.js';
import { joinParts } from '../Checks/checkText.js';
import DeviceCard from './DeviceCard.js';
import { useCategoryOptions } from './deviceOptions.js';
import { usePrintLabels } from './usePrintLabels.js';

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
  const printLabels = usePrintLabels();
  const filters = useDeviceFilters();
  const [search, setSearch] = useState('');
  const [filterValues, setFilterValues] = useState({});
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const filterLabels = listFilterLabels(filters, filterValues);
  const devices = useRecords(
    'devices',
    deviceEntity.buildListQuery(
      { ...filterValues, search: search.trim() || undefined },
      { project: useProject(), now: useNow() },
    ),
  );
  const devicesInService = devices.filter(({ status }) => status !== 'retired');
  return (
    <Screen
      scrolls={false}
      title={t('screens.Devices')}
      subtitle={joinParts(
        t('devices.count', { count: devices.length }),
        ...filterLabels,
      )}
      actions={[
        canManage &&
          devicesInService.length > 0 && {
            icon: 'qr-code-outline',
            label: t('devices.printLabels'),
            onPress: () => printLabels(devicesInService),
          },
        {
          icon: 'filter',
          label: t('common.filters'),
          onPress: () => setIsFilterOpen(true),
        },
      ]}
      addAction={
        canManage && {
          label: t('devices.new'),
          onPress: () => openScreen('DeviceForm'),
        }
      }
    >
      <RecordList
        data={devices}
        renderItem={renderDevice}
        header={
          <SearchBar
            value={search}
            onChange={setSearch}
            placeholder={t('devices.search')}
          />
        }
        empty={
          search || filterLabels.length > 0 ? (
            <NoMatches />
          ) : (
            <EmptyState
              icon="hardware-chip-outline"
              title={t('devices.empty')}
              hint={
                canManage ? t('devices.emptyHint') : t('devices.emptyStaffHint')
              }
            />
          )
        }
      />
      {isFilterOpen && (
        <FilterSheet
          filters={filters}
          values={filterValues}
          onChange={setFilterValues}
          onClose={() => setIsFilterOpen(false)}
        />
      )}
    </Screen>
  );
}
