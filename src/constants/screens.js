export const TABS = [
  { name: 'Home', icon: 'home' },
  { name: 'Orders', icon: 'clipboard' },
  { name: 'Scan', icon: 'scan' },
  { name: 'Reminders', icon: 'notifications' },
  { name: 'Profile', icon: 'person' },
];

/** The sidebar's entries. A screen joins one as a tab with `page.group`; `profile` and `settings` are in its footer. */
export const SIDEBAR_GROUPS = [
  { name: 'home', icon: 'home' },
  { name: 'orders', icon: 'clipboard' },
  { name: 'supervision', icon: 'eye' },
  { name: 'patrol', icon: 'walk' },
  { name: 'shifts', icon: 'time' },
  { name: 'equipment', icon: 'hardware-chip' },
  { name: 'quality', icon: 'ribbon' },
  { name: 'units', icon: 'business' },
  { name: 'fees', icon: 'wallet' },
  { name: 'reports', icon: 'bar-chart' },
];

export const SETTINGS_GROUP = { name: 'settings', icon: 'settings' };
