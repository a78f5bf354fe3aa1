export default {
  screens: [
    {
      name: 'Supervision',
      path: 'supervision',
      roles: ['manager'],
      load: () => import('./SupervisionScreen.js'),
    },
  ],
  homeCards: [
    {
      name: 'supervision',
      position: 95,
      roles: ['manager'],
      load: () => import('./components/SupervisionCard.js'),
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
