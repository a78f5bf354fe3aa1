export default {
  screens: [{ name: 'Home', path: '', load: () => import('./HomeScreen.js') }],
};
