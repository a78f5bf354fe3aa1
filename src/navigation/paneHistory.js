import { CommonActions } from '@react-navigation/native';
import { findScreen } from '../utils/screenRegistry.js';

const showsPane = ({ name, params }) =>
  Boolean(params?.id && findScreen(name)?.pane);

const hasOpenPane = ({ routes, index }) => showsPane(routes[index]);

/** Extends the tab `router`, so that opening a record beside its list is one step that Back undoes. */
export const addTabPaneHistory = router => ({
  getStateForAction(state, action, options) {
    const nextState = router.getStateForAction(state, action, options);
    if (
      action.type !== 'SET_PARAMS' ||
      !nextState ||
      hasOpenPane(state) === hasOpenPane(nextState)
    ) {
      return nextState;
    }
    const entry = nextState.history.at(-1);
    if (hasOpenPane(nextState)) {
      return { ...nextState, history: [...state.history, entry] };
    }
    return state.history.at(-2)?.key === entry.key
      ? { ...nextState, history: [...state.history.slice(0, -2), entry] }
      : nextState;
  },
});

const listPaneKeys = ({ history = [] }) =>
  history.filter(({ type }) => type === 'pane').map(({ key }) => key);

/**
 * Gives a stack's `state` a `history` entry for each route, and another for the open pane of
 * each route in `paneKeys`. The browser's history follows its length, or else that of `routes`.
 */
function setStackHistory(state, paneKeys) {
  const history = state.routes.flatMap(route => [
    { type: 'route', key: route.key },
    ...(paneKeys.includes(route.key) && showsPane(route)
      ? [{ type: 'pane', key: route.key }]
      : []),
  ]);
  const hasPanes = history.length > state.routes.length;
  return hasPanes || state.history
    ? { ...state, history: hasPanes ? history : undefined }
    : state;
}

/** Does for the stack `router` what addTabPaneHistory does for the tabs. */
export const addStackPaneHistory = router => ({
  getStateForAction(state, action, options) {
    const paneKeys = listPaneKeys(state);
    const { key } = state.routes[state.index];
    const closesPane = action.type === 'GO_BACK' && paneKeys.includes(key);
    const nextState = router.getStateForAction(
      state,
      closesPane
        ? CommonActions.setParams({ id: undefined, entity: undefined })
        : action,
      options,
    );
    if (!nextState || nextState === state || action.type === 'RESET') {
      return nextState;
    }
    const mayOpenPane = action.type === 'SET_PARAMS' && !hasOpenPane(state);
    return setStackHistory(
      nextState,
      mayOpenPane ? [...paneKeys, key] : paneKeys,
    );
  },

  getStateForRouteFocus(state, key) {
    const nextState = router.getStateForRouteFocus(state, key);
    return nextState === state
      ? state
      : setStackHistory(nextState, listPaneKeys(state));
  },

  getStateForRouteNamesChange: (state, options) =>
    setStackHistory(
      router.getStateForRouteNamesChange(state, options),
      listPaneKeys(state),
    ),
});
