import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
} from '@react-navigation/native';
import { DETAIL_PANES } from '../constants/screens.js';
import { isTabScreen } from '../utils/navigate.js';

const getPaths = screens =>
  Object.fromEntries(screens.map(({ name, path }) => [name, path]));

const createState = route => ({
  routes: [
    isTabScreen(route.name)
      ? { name: 'Tabs', state: { routes: [route] } }
      : route,
  ],
});

/** Maps `screens` to URLs. A record has one URL, whether it is shown alone or beside its list. */
export const buildLinking = (screens, isWide) => ({
  prefixes: ['estatecrew://'],
  config: {
    path: 'app',
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: getPaths(screens.filter(({ name }) => isTabScreen(name))),
      },
      ...getPaths(screens.filter(({ name }) => !isTabScreen(name))),
    },
  },

  getStateFromPath(path, config) {
    const state = getStateFromPath(path, config);
    const route = state && findFocusedRoute(state);
    // The parsed route would keep its `path`, which lacks the trailing slash.
    if (route?.name === 'Home') {
      return createState({ name: 'Home' });
    }
    const pane =
      isWide && DETAIL_PANES.find(({ detail }) => detail === route?.name);
    return pane
      ? createState({ name: pane.list, params: route.params })
      : state;
  },

  getPathFromState(state, config) {
    const { name, params } = findFocusedRoute(state);
    const pane = params?.id && DETAIL_PANES.find(({ list }) => list === name);
    const path = getPathFromState(
      pane ? createState({ name: pane.detail, params }) : state,
      config,
    );
    // Without its trailing slash, Home would lie outside the service worker's scope.
    return path.replace(/^\/app(?=\?|$)/, '/app/');
  },
});
