import { runQuery } from '@estatecrew/domain/core/query.js';
import { buildViewQuery } from '@estatecrew/domain/orders/views.js';
import { listDeadlines } from './utils/deadlines.js';
import { LaterTodayCard, NextJobCard } from './cards/DayCards.js';
import { TodaysVisitsCard, WaitingCard } from './cards/OfficeCards.js';
import OrderCounter from './cards/OrderCounter.js';
import { QUEUE_DESCRIPTIONS } from './utils/queueDescriptions.js';
import LowScoreCard from './cards/LowScoreCard.js';
import WaitingOrderCard from './cards/WaitingOrderCard.js';
import PendingStepsCard from './cards/PendingStepsCard.js';
import { useLowScores } from './hooks/useLowScores.js';
import { useWaitingOrders } from './hooks/useWaitingOrders.js';
import { useOrderCount } from './hooks/useOrderView.js';

const useBadgeCount = () => useOrderCount('unassigned');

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
      section: 'work',
      position: 10,
    },
  ],
  counters: [
    {
      name: 'myOrders',
      position: 10,
      Component: () => <OrderCounter view="mine" icon="clipboard-outline" />,
    },
    {
      name: 'overdueOrders',
      position: 20,
      Component: () => (
        <OrderCounter view="overdue" icon="alarm-outline" tone="red" />
      ),
    },
  ],
  homeCards: [
    { name: 'nextJob', position: 12, Component: NextJobCard },
    { name: 'laterToday', position: 13, Component: LaterTodayCard },
    { name: 'pendingOrders', position: 90, Component: PendingStepsCard },
    {
      name: 'todaysVisits',
      position: 96,
      roles: ['service'],
      Component: TodaysVisitsCard,
    },
    {
      name: 'waitingOrders',
      position: 97,
      roles: ['service'],
      Component: WaitingCard,
    },
  ],
  supervisionSections: [
    {
      name: 'lowScores',
      position: 80,
      titleKey: 'orders.lowScores',
      useItems: useLowScores,
      Component: LowScoreCard,
    },
    {
      name: 'waitingOrders',
      position: 200,
      titleKey: 'orders.waitingOrders',
      isInformational: true,
      useItems: useWaitingOrders,
      Component: WaitingOrderCard,
    },
  ],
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
};
