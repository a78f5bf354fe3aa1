import { bills as billEntity } from '@estatecrew/domain/billing/bills.js';
import { sumCents } from '@estatecrew/domain/money/money.js';
import {
  FINANCE_ROLES,
  getBalanceCents,
  isBillOpen,
} from '@estatecrew/domain/billing/rules.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionSheet from '../../components/sheets/ActionSheet.js';
import Button from '../../components/ui/Button.js';
import EmptyState from '../../components/lists/EmptyState.js';
import ListScreen from '../../components/lists/ListScreen.js';
import { useListHistory } from '../../hooks/lists/useListHistory.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import { useListState } from '../../hooks/lists/useListState.js';
import { useRecords } from '../../hooks/useRecords.js';
import { openRecord, openScreen } from '../../utils/navigate.js';
import { useProject, useRecordMap } from '../../store/context.js';
import { toggleItem } from '../../utils/lists.js';
import { formatAmount } from '../../utils/money.js';
import AssignCollectorSheet from '../../components/records/bills/AssignCollectorSheet.js';
import BillCard from '../../components/records/bills/BillCard.js';
import { useBillFilters } from './hooks/useBillFilters.js';
import { useBillTable } from './hooks/useBillTable.js';

export default function BillsScreen() {
  const { t } = useTranslation();
  const project = useProject();
  const hasUnits = useRecordMap('units').size > 0;
  const isWide = useIsWide();
  const list = useListState({
    entity: billEntity,
    filterNames: ['status', 'period', 'building', 'collectorId'],
  });
  const [selectedIds, setSelectedIds] = useState(null);
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  const { parameters } = list;
  const bills = useRecords('bills', billEntity.buildListQuery(parameters));
  const history = useListHistory('bills', parameters, !isBillOpen(parameters));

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
    <ListScreen
      title={t('screens.Bills')}
      subtitle={t('fees.bills.outstanding', {
        amount: formatAmount(sumCents(bills, getBalanceCents), project),
      })}
      actions={[
        !selectedIds && {
          icon: 'person-add-outline',
          label: t('fees.bills.menus.assign'),
          onPress: () => setSheet(isWide ? 'collector' : 'assign'),
        },
      ]}
      addAction={
        hasUnits &&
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
      list={list}
      filters={useBillFilters()}
      searchPlaceholder={t('fees.bills.search')}
      exportProps={{ entity: 'bills', roles: FINANCE_ROLES }}
      table={useBillTable()}
      data={selectedIds ? bills.filter(isBillOpen) : bills}
      history={selectedIds ? undefined : history}
      empty={
        <EmptyState
          icon="receipt-outline"
          title={t('fees.bills.empty')}
          hint={
            hasUnits ? t('fees.bills.emptyHint') : t('fees.bills.noUnitsHint')
          }
        >
          {!hasUnits && (
            <Button
              icon="add"
              label={t('commands.createUnit')}
              onPress={() => openScreen('UnitForm')}
            />
          )}
        </EmptyState>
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
    >
      {menus[sheet] && (
        <ActionSheet
          title={t(`fees.bills.menus.${sheet}`)}
          actions={menus[sheet]}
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
    </ListScreen>
  );
}
