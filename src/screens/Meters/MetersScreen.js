import {
  canManageFees,
  FINANCE_ROLES,
} from '@estatecrew/domain/billing/rules.js';
import { meters as meterEntity } from '@estatecrew/domain/meters/entities.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/lists/EmptyState.js';
import ListScreen from '../../components/lists/ListScreen.js';
import { useBuildingOptions } from '../../components/records/units/useBuildingOptions.js';
import Button from '../../components/ui/Button.js';
import { useListState } from '../../hooks/lists/useListState.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import { useMember, useRecordMap } from '../../store/context.js';
import { openScreen } from '../../utils/navigate.js';
import MeterCard from './components/MeterCard.js';
import { useMeters } from './hooks/useMeters.js';
import { useMeterTable } from './hooks/useMeterTable.js';

const TABS = ['all', 'unread', 'doubtful', 'archived'];

function useChargeOptions() {
  const meters = useRecordMap('meters');
  return useMemo(
    () =>
      Array.from(
        new Map(
          Array.from(meters.values(), ({ chargeId, name }) => [chargeId, name]),
        ),
        ([value, label]) => ({ value, label }),
      ),
    [meters],
  );
}

export default function MetersScreen() {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const canManage = canManageFees(useMember());
  const list = useListState({
    entity: meterEntity,
    filterNames: ['building', 'chargeId'],
    tabs: TABS,
  });
  const { tab, parameters } = list;
  const { meters, getState, isRead } = useMeters({
    ...parameters,
    status: tab === 'archived' ? tab : undefined,
  });
  const data = useMemo(
    () =>
      meters.filter(meter =>
        tab === 'unread'
          ? !isRead(meter)
          : tab === 'all' || getState(meter) === tab,
      ),
    [meters, tab, getState, isRead],
  );
  const readAction = tab !== 'archived' &&
    meters.length > 0 && {
      icon: 'speedometer-outline',
      label: t('screens.ReadMeters'),
      onPress: () => openScreen('ReadMeters', parameters),
    };
  return (
    <ListScreen
      title={t('screens.Meters')}
      subtitle={
        readAction &&
        t('meters.progress', {
          readCount: meters.filter(isRead).length,
          total: meters.length,
        })
      }
      list={list}
      tabs={TABS.map(value => ({
        value,
        label: value === 'all' ? t('common.all') : t(`meters.states.${value}`),
      }))}
      filters={[
        {
          name: 'building',
          label: t('fees.fields.building'),
          options: useBuildingOptions(),
        },
        {
          name: 'chargeId',
          label: t('meters.fields.charge'),
          options: useChargeOptions(),
        },
      ]}
      searchPlaceholder={t('meters.search')}
      exportProps={
        tab === 'doubtful'
          ? undefined
          : {
              entity: 'meters',
              roles: FINANCE_ROLES,
              parameters: {
                ...parameters,
                status: tab === 'all' ? undefined : tab,
              },
            }
      }
      data={data}
      renderItem={({ item }) => (
        <MeterCard meter={item} state={getState(item)} />
      )}
      table={useMeterTable(getState)}
      empty={
        <EmptyState
          icon="speedometer-outline"
          title={tab === 'all' ? t('meters.empty') : t('meters.emptyTab')}
          hint={tab === 'all' && t('meters.emptyHint')}
        />
      }
      actions={[
        isWide && readAction,
        isWide &&
          canManage && {
            icon: 'cloud-upload-outline',
            label: t('screens.Import'),
            onPress: () =>
              openScreen('Import', {
                entity: readAction ? 'meterReadings' : 'meters',
              }),
          },
      ]}
      footer={!isWide && readAction && <Button grow {...readAction} />}
      addAction={
        canManage && {
          label: t('commands.createMeter'),
          onPress: () => openScreen('MeterForm'),
        }
      }
    />
  );
}
