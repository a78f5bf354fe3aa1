import { isManager } from '@estatecrew/domain/core/roles.js';
import { listCollectionTasks } from '@estatecrew/domain/fees/collectionTasks.js';
import { formatUnitLabel } from '@estatecrew/domain/fees/rules.js';
import { units as unitEntity } from '@estatecrew/domain/fees/units.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Badge from '../../components/Badge.js';
import Card from '../../components/Card.js';
import InfoRow from '../../components/InfoRow.js';
import EmptyState from '../../components/EmptyState.js';
import ListScreen from '../../components/ListScreen.js';
import { useListState } from '../../hooks/useListState.js';
import { useRecords } from '../../hooks/useRecords.js';
import { openRecord, openScreen } from '../../navigation/navigate.js';
import { useMember, useProject, useRecordMap } from '../../store/context.js';
import { formatAmount } from '../../utils/money.js';
import { joinParts } from '../../utils/text.js';
import AmountRow from './AmountRow.js';
import { useBuildingOptions } from './useBuildingOptions.js';
import { useUnitTable } from './useUnitTable.js';

export default function UnitsScreen() {
  const { t } = useTranslation();
  const member = useMember();
  const project = useProject();
  const list = useListState({ entity: unitEntity, filterNames: ['building'] });
  const units = useRecords(
    'units',
    unitEntity.buildListQuery(list.parameters, { member }),
  );
  const bills = useRecordMap('bills');
  const balances = useMemo(
    () =>
      new Map(
        listCollectionTasks(units, bills.values(), []).map(task => [
          task.id,
          task.balanceCents,
        ]),
      ),
    [units, bills],
  );
  return (
    <ListScreen
      title={t('screens.Units')}
      subtitle={t('fees.units.count', { count: units.length })}
      addAction={
        isManager(member) && {
          label: t('commands.createUnit'),
          onPress: () => openScreen('UnitForm'),
        }
      }
      list={list}
      filters={[
        {
          name: 'building',
          label: t('fees.fields.building'),
          options: useBuildingOptions(),
        },
      ]}
      searchPlaceholder={t('fees.units.search')}
      exportProps={{ entity: 'units' }}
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
    />
  );
}
