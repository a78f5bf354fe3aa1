import { runQuery } from '@estatecrew/domain/core/query.js';
import { hasAnyRole } from '@estatecrew/domain/core/roles.js';
import { buildViewQuery } from '@estatecrew/domain/orders/views.js';
import { useMember } from '../../store/context.js';
import { listDeadlines } from './utils/deadlines.js';
import { LaterTodayCard, NextJobCard } from './cards/DayCards.js';
import { TodaysVisitsCard, WaitingCard } from './cards/OfficeCards.js';
import OrderCounter from './cards/OrderCounter.js';
import { QUEUE_DESCRIPTIONS } from './utils/queueDescriptions.js';
import { FirstStepCard, StepCountsCard } from './cards/StepCards.js';
import {
  SUPERVISION_ACTIONS,
  SUPERVISION_SECTIONS,
} from './utils/supervision.js';
import { useOrderCount } from './hooks/useOrderView.js';
import { SEARCH_SOURCES } from './utils/searchSources.js';

function useBadgeCount() {
  const unassignedCount = useOrderCount('unassigned');
  return hasAnyRole(useMember(), ['service', 'repair']) ? unassignedCount : 0;
}

const countOpenWork = (records, userId) =>
  runQuery(
    records.orders.values(),
    buildViewQuery('mine', { member: { id: userId } }),
  ).length;

export default {
  screens: [
    {
      name: 'Orders',
      path: 'orders',
      page: { group: 'orders', position: 10 },
      pane: 'OrderDetail',
      paneParams: { tab: 'all' },
      useBadgeCount,
      load: () => import('./OrderListScreen.js'),
    },
    {
      name: 'Visits',
      path: 'orders/visits',
      roles: ['service'],
      page: { group: 'orders', position: 20 },
      pane: 'OrderDetail',
      load: () => import('./VisitsScreen.js'),
    },
    {
      name: 'CallBacks',
      path: 'orders/call-backs',
      roles: ['service'],
      page: { group: 'orders', position: 30 },
      pane: 'OrderDetail',
      load: () => import('./CallBacksScreen.js'),
    },
    {
      name: 'MyDay',
      path: 'orders/my-day',
      pane: 'OrderDetail',
      load: () => import('./MyDayScreen.js'),
    },
    {
      name: 'NewOrder',
      path: 'orders/new',
      load: () => import('./NewOrderScreen.js'),
    },
    {
      name: 'OrderView',
      path: 'orders/views/:view',
      pane: 'OrderDetail',
      load: () => import('./OrderViewScreen.js'),
    },
    {
      name: 'OrderDetail',
      path: 'orders/:id',
      detailOf: 'orders',
      load: () => import('./OrderDetailScreen.js'),
    },
    {
      name: 'EditOrder',
      path: 'orders/:id/edit',
      load: () => import('./EditOrderScreen.js'),
    },
  ],
  tiles: [
    {
      screen: 'Orders',
      labelKey: 'screens.Orders',
      icon: 'construct',
      tone: 'blue',
      position: 10,
    },
  ],
  counters: [
    {
      name: 'myOrders',
      position: 10,
      Component: () => <OrderCounter view="mine" />,
    },
    {
      name: 'overdueOrders',
      position: 20,
      Component: () => <OrderCounter view="overdue" isWarning />,
    },
  ],
  homeCards: [
    { name: 'nextJob', position: 12, Component: NextJobCard },
    { name: 'laterToday', position: 13, Component: LaterTodayCard },
    { name: 'firstStep', position: 46, Component: FirstStepCard },
    {
      name: 'stepCounts',
      position: 47,
      column: 'plan',
      Component: StepCountsCard,
    },
    {
      name: 'todaysVisits',
      position: 96,
      column: 'plan',
      leadsColumn: true,
      roles: ['service'],
      Component: TodaysVisitsCard,
    },
    {
      name: 'waitingOrders',
      position: 97,
      column: 'plan',
      leadsColumn: true,
      roles: ['service'],
      Component: WaitingCard,
    },
  ],
  supervisionSections: SUPERVISION_SECTIONS,
  supervisionActions: SUPERVISION_ACTIONS,
  effects: [
    {
      name: 'orderNumber',
      load: () => import('./components/OrderNumberBanner.js'),
    },
    {
      name: 'orderSheets',
      load: () => import('./sheets/OrderSheetHost.js'),
    },
  ],
  queueDescriptions: QUEUE_DESCRIPTIONS,
  deadlines: [{ listDeadlines }],
  openWork: [{ labelKey: 'orders.openWork', countOpenWork }],
  searchSources: SEARCH_SOURCES,
};
