import HomeScreen from './HomeScreen.js';
import SetupCard from './components/SetupCard.js';

export default {
  screens: [
    {
      name: 'Home',
      path: '',
      page: { group: 'home', position: 10 },
      Component: HomeScreen,
    },
    { name: 'Menu', path: 'menu', load: () => import('./MenuScreen.js') },
    { name: 'NotFound', path: '*', load: () => import('./NotFoundScreen.js') },
  ],
  homeCards: [
    { name: 'setup', position: 21, roles: ['manager'], Component: SetupCard },
  ],
};
