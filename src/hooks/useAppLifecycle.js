import { useEffect } from 'react';
import { AppState } from 'react-native';
import { usePlatform, useStoreApi } from '../store/context.js';

/** Starts the store, and syncs when the app returns to the foreground or the network returns. */
export function useAppLifecycle() {
  const { network } = usePlatform();
  const store = useStoreApi();

  useEffect(() => {
    const { start, synchronize } = store.getState();
    start().then(synchronize);
    const subscription = AppState.addEventListener(
      'change',
      state => state === 'active' && synchronize(),
    );
    // The network state is only a hint, so a sync attempt determines whether the server is reachable.
    const unsubscribe = network.subscribe(
      () => store.getState().isStarted && synchronize(),
    );
    return () => {
      subscription.remove();
      unsubscribe();
    };
  }, [store, network]);
}
