export default {
  screens: [
    {
      name: 'Profile',
      path: 'profile',
      page: { group: 'profile', position: 10 },
      load: () => import('./ProfileScreen.js'),
    },
    {
      name: 'Projects',
      path: 'projects',
      load: () => import('./ProjectsScreen.js'),
    },
    {
      name: 'Privacy',
      path: 'privacy',
      load: () => import('./PrivacyScreen.js'),
    },
  ],
};
