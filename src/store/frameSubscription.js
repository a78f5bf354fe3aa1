import { useCallback, useSyncExternalStore } from 'react';

const dueListeners = new Set();

// Listeners that are called together share one render.
function callDueListeners() {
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

/** Like zustand's `useStore`, but it renders in step with the screens' records. */
export const useStorePerFrame = (store, selector) =>
  useSyncExternalStore(
    useCallback(listener => subscribePerFrame(store, listener), [store]),
    () => selector(store.getState()),
  );
