export default {
  screens: [
    {
      name: 'Reports',
      path: 'reports',
      page: { group: 'reports', position: 10 },
      roles: ['manager'],
      load: () => import('./ReportsScreen.js'),
    },
    {
      name: 'ReportRecords',
      path: 'reports/:report/:figure',
      roles: ['manager'],
      load: () => import('./ReportRecordsScreen.js'),
    },
  ],
  tiles: [
    {
      screen: 'Reports',
      labelKey: 'screens.Reports',
      icon: 'bar-chart',
      tone: 'blue',
      section: 'admin',
      position: 170,
      roles: ['manager'],
    },
  ],
};
