const dueListeners = new Set();

/** Calls the listeners that wait for the next frame. They share one render. */
export function callDueListeners() {
  for (const listener of dueListeners) {
    dueListeners.delete(listener);
    listener();
  }
}

/** Like `store.subscribe`, but `listener` is called once, before the frame that follows the changes. */
export function subscribePerFrame(store, listener) {
  const unsubscribe = store.subscribe(() => {
    if (!dueListeners.has(listener)) {
      dueListeners.add(listener);
      requestAnimationFrame(callDueListeners);
    }
  });
  return () => {
    unsubscribe();
    dueListeners.delete(listener);
  };
}
