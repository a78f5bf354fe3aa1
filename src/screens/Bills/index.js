import { FEE_ROLES, FINANCE_ROLES } from '@estatecrew/domain/billing/rules.js';
import { runQuery } from '@estatecrew/domain/core/query.js';

export default {
  screens: [
    {
      name: 'Bills',
      path: 'bills',
      page: { group: 'fees', position: 20 },
      pane: 'BillDetail',
      roles: FINANCE_ROLES,
      load: () => import('./BillsScreen.js'),
    },
    {
      name: 'BillForm',
      path: 'bills/edit',
      roles: FINANCE_ROLES,
      load: () => import('./BillFormScreen.js'),
    },
    {
      name: 'GenerateBills',
      path: 'bills/generate',
      roles: FINANCE_ROLES,
      load: () => import('./GenerateBillsScreen.js'),
    },
    {
      name: 'BillDetail',
      path: 'bills/:id',
      detailOf: 'bills',
      roles: FEE_ROLES,
      load: () => import('./BillDetailScreen.js'),
    },
  ],
  imports: [
    {
      entity: 'bills',
      listScreen: 'Bills',
      icon: 'receipt',
      roles: FINANCE_ROLES,
      position: 20,
    },
  ],
  tiles: [
    {
      screen: 'Bills',
      labelKey: 'fees.tiles.Bills',
      icon: 'receipt',
      tone: 'blue',
      position: 150,
      roles: FINANCE_ROLES,
    },
  ],
  openWork: [
    {
      labelKey: 'fees.openWork',
      countOpenWork: (records, collectorId) =>
        runQuery(records.bills.values(), {
          filter: { collectorId, closedAt: null },
        }).length,
    },
  ],
};
