import { FINANCE_ROLES } from '@estatecrew/domain/billing/rules.js';
import { useBankStatus } from './hooks/useBankStatus.js';

export default {
  screens: [
    {
      name: 'BankLine',
      path: 'bank-lines/:id',
      detailOf: 'bankLines',
      getGroup: () => 'fees',
      roles: FINANCE_ROLES,
      load: () => import('./BankLineScreen.js'),
    },
  ],
  imports: [
    {
      entity: 'bankLines',
      listScreen: 'MonthEnd',
      listParams: { step: 'bank' },
      icon: 'card',
      roles: FINANCE_ROLES,
      position: 25,
    },
  ],
  monthEndSteps: [
    {
      name: 'bank',
      titleKey: 'screens.Bank',
      position: 20,
      roles: FINANCE_ROLES,
      load: () => import('./components/BankStep.js'),
      useStatus: useBankStatus,
    },
  ],
};
