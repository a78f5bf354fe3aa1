import { FEE_ROLES } from '@estatecrew/domain/billing/rules.js';
import { runQuery } from '@estatecrew/domain/core/query.js';
import { t } from 'i18next';
import { findUnitLabel } from '../../components/records/fees/feeText.js';
import CollectionCounter from './components/CollectionCounter.js';
import MonthFeesCard from './components/MonthFeesCard.js';
import PromisesCard from './components/PromisesCard.js';

const listDeadlines = ({ records, member }) =>
  runQuery(records.visits.values(), {
    filter: { collectorId: member.id, remindAt: { ne: null } },
  }).map(({ unitId, remindAt, note }) => ({
    kind: 'payment-promise',
    at: remindAt,
    title: t('reminderKinds.payment-promise', {
      unit: findUnitLabel(records, unitId),
    }),
    body: note ?? '',
    entity: 'units',
    recordId: unitId,
  }));

export default {
  screens: [
    {
      name: 'Collection',
      path: 'collection',
      page: { group: 'fees', position: 10, labelKey: 'fees.tiles.Collection' },
      roles: FEE_ROLES,
      pane: 'Account',
      paneParams: { tab: 'all' },
      load: () => import('./CollectionScreen.js'),
    },
    {
      name: 'Account',
      path: 'accounts/:id',
      detailOf: 'residents',
      roles: FEE_ROLES,
      load: () => import('./AccountScreen.js'),
    },
    {
      name: 'Statement',
      path: 'accounts/:id/statement',
      roles: FEE_ROLES,
      load: () => import('./StatementScreen.js'),
    },
  ],
  tiles: [
    {
      screen: 'Collection',
      labelKey: 'fees.tiles.Collection',
      icon: 'wallet',
      tone: 'green',
      position: 80,
      roles: FEE_ROLES,
    },
  ],
  counters: [
    {
      name: 'collection',
      Component: CollectionCounter,
      roles: FEE_ROLES,
      position: 50,
    },
  ],
  homeCards: [
    {
      name: 'promises',
      Component: PromisesCard,
      roles: FEE_ROLES,
      position: 45,
      column: 'plan',
    },
    {
      name: 'monthFees',
      Component: MonthFeesCard,
      roles: FEE_ROLES,
      position: 70,
      column: 'side',
      leadsColumn: true,
    },
  ],
  homeActions: [
    {
      labelKey: 'desk.home.takePayment',
      icon: 'cash-outline',
      roles: FEE_ROLES,
      load: () => import('./components/TakePaymentSheet.js'),
    },
  ],
  deadlines: [{ listDeadlines, roles: FEE_ROLES }],
};
