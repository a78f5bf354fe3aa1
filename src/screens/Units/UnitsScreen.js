import {
  canManageFees,
  FINANCE_ROLES,
  formatUnitLabel,
} from '@estatecrew/domain/billing/rules.js';
import { sortByLabelMatch } from '@estatecrew/domain/units/unitSearch.js';
import { units as unitEntity } from '@estatecrew/domain/units/units.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Badge from '../../components/ui/Badge.js';
import Card from '../../components/ui/Card.js';
import InfoRow from '../../components/ui/InfoRow.js';
import EmptyState from '../../components/lists/EmptyState.js';
import ListScreen from '../../components/lists/ListScreen.js';
import { useExport } from '../../hooks/lists/useExport.js';
import { useListState } from '../../hooks/lists/useListState.js';
import { useRecords } from '../../hooks/useRecords.js';
import { openRecord, openScreen } from '../../utils/navigate.js';
import { useMember, useProject } from '../../store/context.js';
import { formatAmount } from '../../utils/money.js';
import { joinParts } from '../../utils/text.js';
import AmountRow from '../../components/lists/AmountRow.js';
import { useBuildingOptions } from '../../components/records/units/useBuildingOptions.js';
import { useUnitBalances } from './hooks/useUnitBalances.js';
import { useUnitTable } from './hooks/useUnitTable.js';

export default function UnitsScreen() {
  const { t } = useTranslation();
  const member = useMember();
  const project = useProject();
  const list = useListState({
    entity: unitEntity,
    filterNames: ['building', 'status'],
  });
  const matches = useRecords(
    'units',
    unitEntity.buildListQuery(list.parameters, { member }),
  );
  const { search } = list.parameters;
  const units = useMemo(
    () => (search ? sortByLabelMatch(matches, search) : matches),
    [matches, search],
  );
  const { exportAction, exportSheet } = useExport({
    entity: 'residents',
    parameters: {},
    roles: FINANCE_ROLES,
  });
  const balances = useUnitBalances();
  return (
    <ListScreen
      title={t('screens.Units')}
      subtitle={t('fees.units.count', { count: units.length })}
      addAction={
        canManageFees(member) && {
          label: t('commands.createUnit'),
          onPress: () => openScreen('UnitForm'),
        }
      }
      actions={[
        exportAction && {
          ...exportAction,
          icon: 'people-outline',
          label: t('unitResidents.export'),
        },
      ]}
      list={list}
      filters={[
        {
          name: 'building',
          label: t('fees.fields.building'),
          options: useBuildingOptions(),
        },
        {
          name: 'status',
          label: t('columns.status'),
          options: [{ value: 'archived', label: t('unitArchive.archived') }],
        },
      ]}
      searchPlaceholder={t('fees.units.search')}
      exportProps={{ entity: 'units', roles: FINANCE_ROLES }}
      data={units}
      table={useUnitTable(balances)}
      empty={
        <EmptyState
          icon="business-outline"
          title={t('fees.units.empty')}
          hint={t('fees.units.emptyHint')}
        />
      }
      renderItem={({ item }) => (
        <Card onPress={() => openRecord('units', item.id)}>
          <AmountRow
            isHeading
            label={formatUnitLabel(item)}
            value={
              balances.has(item.id) &&
              formatAmount(balances.get(item.id), project)
            }
          >
            {!balances.has(item.id) && (
              <Badge
                isUpperCase
                tone="green"
                label={t('fees.units.nothingDue')}
              />
            )}
          </AmountRow>
          <InfoRow
            icon="person-outline"
            text={joinParts(item.ownerName, item.ownerPhone)}
          />
        </Card>
      )}
    >
      {exportSheet}
    </ListScreen>
  );
}
