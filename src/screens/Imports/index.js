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
  tiles: [
    {
      screen: 'Import',
      labelKey: 'screens.Import',
      icon: 'cloud-upload',
      tone: 'violet',
      position: 180,
      roles: FINANCE_ROLES,
    },
    {
      screen: 'AuditLog',
      labelKey: 'screens.AuditLog',
      icon: 'shield-checkmark',
      tone: 'amber',
      position: 190,
    },
  ].map(tile => ({ section: 'admin', roles: MANAGERS, ...tile })),
};
