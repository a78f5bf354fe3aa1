const MANAGERS = ['manager'];

export default {
  screens: [
    {
      name: 'Import',
      path: 'import',
      roles: MANAGERS,
      load: () => import('./ImportScreen.js'),
    },
    {
      name: 'AuditLog',
      path: 'audit-log',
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
