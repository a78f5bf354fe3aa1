export default {
  screens: [
    {
      name: 'Unsynced',
      path: 'unsynced',
      load: () => import('./UnsyncedScreen.js'),
    },
  ],
};
