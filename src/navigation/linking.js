import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
} from '@react-navigation/native';
import { isTabScreen } from '../utils/navigate.js';
import { findScreen } from '../utils/screenRegistry.js';

const getPaths = screens =>
  Object.fromEntries(screens.map(({ name, path }) => [name, path]));

const createState = route => ({
  routes: [
    isTabScreen(route.name)
      ? { name: 'Tabs', state: { routes: [route] } }
      : route,
  ],
});

/** Whether the URL of the record in the pane of `list` lies below the list's own, and `list` is a sidebar page. */
const ownsPaneUrl = list =>
  Boolean(list?.page) && findScreen(list.pane)?.path === `${list.path}/:id`;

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
    const list =
      isWide &&
      screens.find(
        screen => screen.pane === route?.name && ownsPaneUrl(screen),
      );
    return list
      ? createState({ name: list.name, params: route.params })
      : state;
  },

  getPathFromState(state, config) {
    const { name, params } = findFocusedRoute(state);
    const list = findScreen(name);
    const pane = params?.id && ownsPaneUrl(list) && list.pane;
    const path = getPathFromState(
      pane ? createState({ name: pane, params }) : state,
      config,
    );
    // Without its trailing slash, Home would lie outside the service worker's scope.
    return path.replace(/^\/app(?=\?|$)/, '/app/');
  },
});
