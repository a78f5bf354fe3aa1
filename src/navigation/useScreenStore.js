import { useLayoutEffect, useState } from 'react';
import { createStore } from 'zustand/vanilla';
import { useStoreApi } from '../store/context.js';
import { subscribePerFrame } from '../store/frameSubscription.js';

/**
 * A copy of the store that follows it once a frame, and only while `isActive`. A covered
 * screen does no work, nor does a screen or sheet that its own action is about to close.
 */
export function useScreenStore(isActive) {
  const store = useStoreApi();
  const [screenStore] = useState(() => createStore(() => store.getState()));
  useLayoutEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const copyState = () => screenStore.setState(store.getState(), true);
    copyState();
    return subscribePerFrame(store, copyState);
  }, [store, screenStore, isActive]);
  return screenStore;
}
