const MANAGERS = ['manager'];

export default {
  screens: [
    {
      name: 'Import',
      path: 'import',
      page: { group: 'settings', position: 40 },
      roles: MANAGERS,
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
    },
    {
      screen: 'AuditLog',
      labelKey: 'screens.AuditLog',
      icon: 'shield-checkmark',
      tone: 'amber',
      position: 190,
    },
  ].map(tile => ({ ...tile, section: 'admin', roles: MANAGERS })),
};
