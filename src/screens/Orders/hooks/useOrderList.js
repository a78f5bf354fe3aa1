import {
  addMilliseconds,
  DAY_MS,
  WORKING_SET_MS,
} from '@estatecrew/domain/core/time.js';
import { orders } from '@estatecrew/domain/orders/entity.js';
import { ORDER_TYPES } from '@estatecrew/domain/orders/rules.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listDateFilters } from '../../../components/sheets/FilterSheet.js';
import { useAreaOptions } from '../../../hooks/forms/useAreaOptions.js';
import { useListHistory } from '../../../hooks/lists/useListHistory.js';
import { useListState } from '../../../hooks/lists/useListState.js';
import { useStaffFilterOptions } from '../../../hooks/lists/useStaffFilterOptions.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { useMember, useProject, useWorkspace } from '../../../store/context.js';

const TABS = ['pending', 'in-progress', 'done', 'all'];

/** The Work Order List's tab, search and filters, and the orders that they select. */
export function useOrderList() {
  const { t } = useTranslation();
  const member = useMember();
  const project = useProject();
  const workspace = useWorkspace();
  const colleagueOptions = useStaffFilterOptions().filter(
    ({ value }) => value !== member.id,
  );
  const list = useListState({
    entity: orders,
    filterNames: ['assigneeId', 'type', 'areaId', 'from', 'to'],
    tabs: TABS,
  });
  const { filterValues } = list;
  // A search covers every tab, and choosing another tab ends it.
  const tab = list.parameters.search ? 'all' : list.tab;
  // The cache holds every order created since then, so history pages start there.
  const [createdBefore] = useState(() =>
    addMilliseconds(workspace.getNow(), DAY_MS - WORKING_SET_MS),
  );
  const parameters = {
    ...list.parameters,
    statusGroup: tab === 'all' ? undefined : tab,
  };
  const buildQuery = overrides =>
    orders.buildListQuery({ ...parameters, ...overrides }, { member, project });
  const pendingCount = useRecords(
    'orders',
    buildQuery({ statusGroup: 'pending' }),
  ).length;
  return {
    ...list,
    tab,
    setTab(value) {
      list.setTab(value);
      if (value !== 'all' && list.search) {
        list.setSearch('');
      }
    },
    parameters,
    orders: useRecords('orders', buildQuery()),
    history: useListHistory(
      'orders',
      { ...parameters, createdBefore },
      tab === 'done' || tab === 'all',
    ),
    tabs: TABS.map(value => ({
      value,
      label: [t(`orders.tabs.${value}`), value === 'pending' && pendingCount]
        .filter(Boolean)
        .join(' '),
    })),
    filters: [
      {
        name: 'assigneeId',
        label: t('orders.fields.assignee'),
        options: [
          { value: member.id, label: t('orders.mine') },
          ...colleagueOptions,
        ],
      },
      {
        name: 'type',
        label: t('orders.fields.type'),
        options: ORDER_TYPES.map(value => ({
          value,
          label: t(`orders.types.${value}`),
        })),
      },
      {
        name: 'areaId',
        label: t('orders.fields.areaId'),
        options: useAreaOptions(filterValues.areaId),
      },
      ...listDateFilters(),
    ],
  };
}
