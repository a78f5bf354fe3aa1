export default {
  screens: [
    { name: 'Search', path: 'search', load: () => import('./SearchScreen.js') },
  ],
  effects: [
    {
      name: 'searchDialog',
      load: () => import('./components/SearchDialog.js'),
    },
  ],
};
