export default {
  screens: [
    {
      name: 'Supervision',
      path: 'supervision',
      roles: ['manager'],
      load: () => import('./SupervisionScreen.js'),
    },
  ],
  tiles: [
    {
      screen: 'Supervision',
      labelKey: 'screens.Supervision',
      icon: 'eye',
      tone: 'red',
      section: 'work',
      position: 20,
      roles: ['manager'],
    },
  ],
};
