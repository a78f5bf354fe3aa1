export const TABS = [
  { name: 'Home', icon: 'home' },
  { name: 'Orders', icon: 'clipboard' },
  { name: 'Scan', icon: 'scan' },
  { name: 'Reminders', icon: 'notifications' },
  { name: 'Profile', icon: 'person' },
];

/** The screen that shows a record of each entity, given the parameter `id`. */
export const RECORD_SCREENS = {
  orders: 'OrderDetail',
  members: 'MemberDetail',
  patrolRuns: 'PatrolRun',
  routes: 'RouteEditor',
  devices: 'DeviceDetail',
  checkTasks: 'CheckTask',
  units: 'UnitDetail',
  bills: 'BillDetail',
  payments: 'Receipt',
  paymentExceptions: 'PaymentException',
};

/** The tab screens that show a record beside their list on a wide screen, given the parameter `id`. */
export const DETAIL_PANES = [{ list: 'Orders', detail: 'OrderDetail' }];

export const TILE_SECTIONS = ['work', 'admin'];
