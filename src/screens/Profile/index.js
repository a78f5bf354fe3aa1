export default {
  screens: [
    {
      name: 'Profile',
      path: 'profile',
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
