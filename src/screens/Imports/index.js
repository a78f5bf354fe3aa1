import { FINANCE_ROLES } from '@estatecrew/domain/billing/rules.js';

const MANAGERS = ['manager'];

export default {
  screens: [
    {
      name: 'Import',
      path: 'import',
      page: { group: 'settings', position: 40 },
      roles: FINANCE_ROLES,
      load: () => import('./ImportScreen.js'),
    },
    {
      name: 'AuditLog',
      path: 'audit-log',
      page: { group: 'settings', position: 50 },
      roles: MANAGERS,
      load: () => import('./AuditLogScreen.js'),
    },
  ],
};
