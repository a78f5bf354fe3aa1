export default {
  screens: [
    {
      name: 'Orders',
      path: 'orders',
      load: () => import('./OrderListScreen.js'),
    },
    {
      name: 'NewOrder',
      path: 'orders/new',
      load: () => import('./NewOrderScreen.js'),
    },
  ],
  effects: [{ name: 'orderSheets', load: () => import('./OrderSheetHost.js') }],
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
};
