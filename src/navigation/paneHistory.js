const hasOpenPane = ({ routes, index }) => Boolean(routes[index].params?.id);

/** Extends the tab `router`, so that opening a record beside its list is one step that Back undoes. */
export const addPaneHistory = router => ({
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
