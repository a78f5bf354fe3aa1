import LoadingScreen from './LoadingScreen.js';
import SignInScreen from './SignInScreen.js';

export default {
  screens: [
    {
      name: 'AddProject',
      path: 'projects/new',
      load: () => import('./AddProjectScreen.js'),
    },
  ],
  // The lazy stages follow a response of the server, so their code can be downloaded too.
  stages: [
    { name: 'loading', Component: LoadingScreen },
    { name: 'signIn', Component: SignInScreen },
    { name: 'name', load: () => import('./NameScreen.js') },
    { name: 'addProject', load: () => import('./FirstProjectScreen.js') },
    { name: 'waiting', load: () => import('./WaitingScreen.js') },
    { name: 'removed', load: () => import('./RemovedScreen.js') },
  ],
};
