import { runQuery } from '@estatecrew/domain/core/query.js';
import { buildViewQuery } from '@estatecrew/domain/orders/views.js';
import { listDeadlines } from './utils/deadlines.js';
import OrderCounter from './components/OrderCounter.js';
import { QUEUE_DESCRIPTIONS } from './utils/queueDescriptions.js';
import WaitingOrdersCard from './components/WaitingOrdersCard.js';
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
      name: 'NewOrder',
      path: 'orders/new',
      load: () => import('./NewOrderScreen.js'),
    },
    {
      name: 'OrderView',
      path: 'orders/views/:view',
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
    { name: 'waitingOrders', position: 90, Component: WaitingOrdersCard },
  ],
  effects: [
    {
      name: 'orderSheets',
      load: () => import('./components/OrderSheetHost.js'),
    },
  ],
  queueDescriptions: QUEUE_DESCRIPTIONS,
  deadlines: [{ listDeadlines }],
  openWork: [{ labelKey: 'orders.openWork', countOpenWork }],
};
