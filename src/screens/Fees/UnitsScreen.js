import { isManager } from '@estatecrew/domain/core/roles.js';
import { listCollectionTasks } from '@estatecrew/domain/fees/collectionTasks.js';
import { formatUnitLabel } from '@estatecrew/domain/fees/rules.js';
import { units as unitEntity } from '@estatecrew/domain/fees/units.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Badge from '../../components/Badge.js';
import Card from '../../components/Card.js';
import InfoRow from '../../components/InfoRow.js';
import RecordList from '../../components/RecordList.js';
import Screen from '../../components/Screen.js';
import SearchBar from '../../components/SearchBar.js';
import { useRecords } from '../../hooks/useRecords.js';
import { openRecord, openScreen } from '../../navigation/navigate.js';
import { useMember, useProject, useRecordMap } from '../../store/context.js';
import { formatAmount } from '../../utils/money.js';
import AmountRow from './AmountRow.js';
import EmptyList from './EmptyList.js';
import { joinFacts } from './wording.js';

export default function UnitsScreen() {
  const { t } = useTranslation();
  const member = useMember();
  const project = useProject();
  const [search, setSearch] = useState('');
  const units = useRecords(
    'units',
    unitEntity.buildListQuery({ search: search.trim() }, { member }),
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
    <Screen
      scrolls={false}
      title={t('screens.Units')}
      subtitle={t('fees.units.count', { count: units.length })}
      addAction={
        isManager(member) && {
          label: t('fees.commands.createUnit'),
          onPress: () => openScreen('UnitForm'),
        }
      }
    >
      <RecordList
        data={units}
        header={
          <SearchBar
            value={search}
            onChange={setSearch}
            placeholder={t('fees.units.search')}
          />
        }
        empty={
          <EmptyList
            isFiltered={Boolean(search)}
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
              text={joinFacts(item.ownerName, item.ownerPhone)}
            />
          </Card>
        )}
      />
    </Screen>
  );
}
