import { FINANCE_ROLES } from '@estatecrew/domain/billing/rules.js';
import { listPortfolioProjects } from '@estatecrew/domain/reports/portfolio.js';

export default {
  screens: [
    {
      name: 'Reports',
      path: 'reports',
      page: { group: 'reports', position: 10 },
      roles: FINANCE_ROLES,
      load: () => import('./ReportsScreen.js'),
    },
    {
      name: 'Portfolio',
      path: 'portfolio',
      page: {
        group: 'reports',
        position: 15,
        isShown: ({ projects }) => listPortfolioProjects(projects).length > 1,
      },
      roles: ['manager'],
      load: () => import('./PortfolioScreen.js'),
    },
    {
      name: 'ReportRecords',
      path: 'reports/:report/:figure',
      roles: FINANCE_ROLES,
      load: () => import('./ReportRecordsScreen.js'),
    },
  ],
  tiles: [
    {
      screen: 'Reports',
      labelKey: 'screens.Reports',
      icon: 'bar-chart',
      tone: 'blue',
      position: 170,
      roles: FINANCE_ROLES,
    },
  ],
};
