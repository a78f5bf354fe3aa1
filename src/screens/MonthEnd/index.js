import { FINANCE_ROLES } from '@estatecrew/domain/billing/rules.js';
import MonthEndCard from './components/MonthEndCard.js';
import { useBillingStatus, useClosingStatus } from './hooks/useStepStatuses.js';

export default {
  screens: [
    {
      name: 'MonthEnd',
      path: 'month-end',
      page: { group: 'fees', position: 50 },
      roles: FINANCE_ROLES,
      load: () => import('./MonthEndScreen.js'),
    },
    {
      name: 'Balances',
      path: 'balances',
      page: { group: 'reports', position: 20 },
      roles: FINANCE_ROLES,
      load: () => import('./BalancesScreen.js'),
    },
  ],
  homeCards: [
    {
      name: 'monthEnd',
      roles: FINANCE_ROLES,
      position: 48,
      column: 'plan',
      Component: MonthEndCard,
    },
  ],
  monthEndSteps: [
    {
      name: 'billing',
      titleKey: 'monthEnd.billing.title',
      position: 30,
      load: () => import('./components/BillingStep.js'),
      useStatus: useBillingStatus,
    },
    {
      name: 'closing',
      titleKey: 'monthEnd.closing.title',
      position: 40,
      load: () => import('./components/ClosingStep.js'),
      useStatus: useClosingStatus,
    },
  ],
};
