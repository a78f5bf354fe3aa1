import { bills as billEntity } from '@estatecrew/domain/fees/bills.js';
import { sumCents } from '@estatecrew/domain/fees/money.js';
import { getBalanceCents, isBillOpen } from '@estatecrew/domain/fees/rules.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionSheet from '../../components/ActionSheet.js';
import Button from '../../components/Button.js';
import FilterSheet, { listFilterLabels } from '../../components/FilterSheet.js';
import RecordList from '../../components/RecordList.js';
import Screen from '../../components/Screen.js';
import SearchBar from '../../components/SearchBar.js';
import { useHistoryPages } from '../../hooks/useHistoryPages.js';
import { useRecords } from '../../hooks/useRecords.js';
import { openRecord, openScreen } from '../../navigation/navigate.js';
import { useProject } from '../../store/context.js';
import { toggleItem } from '../../utils/lists.js';
import { formatAmount } from '../../utils/money.js';
import AssignCollectorSheet from './AssignCollectorSheet.js';
import BillCard from './BillCard.js';
import EmptyList from './EmptyList.js';
import { useBillFilters } from './useBillFilters.js';
import { joinFacts } from './wording.js';

export default function BillsScreen() {
  const { t } = useTranslation();
  const project = useProject();
  const [search, setSearch] = useState('');
  const [filterValues, setFilterValues] = useState({});
  const [selectedIds, setSelectedIds] = useState(null);
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  const filters = useBillFilters();
  const parameters = { ...filterValues, search: search.trim() || undefined };
  const bills = useRecords('bills', billEntity.buildListQuery(parameters));
  const history = useHistoryPages('bills', parameters, !isBillOpen(parameters));
  const filterText = joinFacts(...listFilterLabels(filters, filterValues));

  const createAction = (name, icon, tone, onPress) => ({
    icon,
    tone,
    onPress,
    title: t(`fees.bills.actions.${name}`),
    hint: t(`fees.bills.actionHints.${name}`),
  });
  const menus = {
    add: [
      createAction('generate', 'layers', 'blue', () =>
        openScreen('GenerateBills'),
      ),
      createAction('addOne', 'receipt', 'green', () => openScreen('BillForm')),
    ],
    assign: [
      createAction('byBuilding', 'business', 'cyan', () =>
        setSheet('collector'),
      ),
      createAction('bySelection', 'checkbox', 'violet', () =>
        setSelectedIds([]),
      ),
    ],
  };

  return (
    <Screen
      scrolls={false}
      title={t('screens.Bills')}
      subtitle={joinFacts(
        filterText,
        t('fees.bills.outstanding', {
          amount: formatAmount(sumCents(bills, getBalanceCents), project),
        }),
      )}
      actions={[
        !selectedIds && {
          icon: 'person-add-outline',
          label: t('fees.bills.menus.assign'),
          onPress: () => setSheet('assign'),
        },
        {
          icon: 'filter',
          label: t('common.filters'),
          onPress: () => setSheet('filters'),
        },
      ]}
      addAction={
        !selectedIds && {
          label: t('fees.bills.menus.add'),
          onPress: () => setSheet('add'),
        }
      }
      footer={
        selectedIds && (
          <>
            <Button
              grow
              variant="secondary"
              label={t('common.cancel')}
              onPress={() => setSelectedIds(null)}
            />
            <Button
              grow={2}
              label={t('fees.bills.assignCount', { count: selectedIds.length })}
              disabled={selectedIds.length === 0}
              onPress={() => setSheet('collector')}
            />
          </>
        )
      }
    >
      <RecordList
        data={selectedIds ? bills.filter(isBillOpen) : bills}
        history={selectedIds ? undefined : history}
        header={
          <SearchBar
            value={search}
            onChange={setSearch}
            placeholder={t('fees.bills.search')}
          />
        }
        empty={
          <EmptyList
            isFiltered={Boolean(search || filterText || selectedIds)}
            icon="receipt-outline"
            title={t('fees.bills.empty')}
            hint={t('fees.bills.emptyHint')}
          />
        }
        renderItem={({ item }) => (
          <BillCard
            bill={item}
            isSelected={selectedIds?.includes(item.id)}
            onPress={() =>
              selectedIds
                ? setSelectedIds(toggleItem(selectedIds, item.id))
                : openRecord('bills', item.id)
            }
          />
        )}
      />
      {menus[sheet] && (
        <ActionSheet
          title={t(`fees.bills.menus.${sheet}`)}
          actions={menus[sheet]}
          onClose={closeSheet}
        />
      )}
      {sheet === 'filters' && (
        <FilterSheet
          filters={filters}
          values={filterValues}
          onChange={setFilterValues}
          onClose={closeSheet}
        />
      )}
      {sheet === 'collector' && (
        <AssignCollectorSheet
          billIds={selectedIds ?? undefined}
          onAssigned={() => setSelectedIds(null)}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
