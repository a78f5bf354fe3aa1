import { FINANCE_ROLES } from '@estatecrew/domain/billing/rules.js';
import { QUEUE_DESCRIPTIONS } from './utils/queueDescriptions.js';

export default {
  screens: [
    {
      name: 'Charges',
      path: 'charges',
      page: { group: 'fees', position: 60 },
      pane: 'Charge',
      roles: FINANCE_ROLES,
      load: () => import('./ChargesScreen.js'),
    },
    {
      name: 'ChargeForm',
      path: 'charges/edit',
      roles: FINANCE_ROLES,
      load: () => import('./ChargeFormScreen.js'),
    },
    {
      name: 'OverrideForm',
      path: 'charges/override',
      roles: FINANCE_ROLES,
      load: () => import('./OverrideFormScreen.js'),
    },
    {
      name: 'Charge',
      path: 'charges/:id',
      detailOf: 'charges',
      roles: FINANCE_ROLES,
      load: () => import('./ChargeScreen.js'),
    },
  ],
  queueDescriptions: QUEUE_DESCRIPTIONS,
};
