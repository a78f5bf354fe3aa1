import SetupCard from './SetupCard.js';

export default {
  screens: [
    { name: 'Home', path: '', load: () => import('./HomeScreen.js') },
    { name: 'NotFound', path: '*', load: () => import('./NotFoundScreen.js') },
  ],
  homeCards: [
    { name: 'setup', position: 10, roles: ['manager'], Component: SetupCard },
  ],
};
