import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { createStore } from 'zustand/vanilla';
import { useStoreApi } from '../store/context.js';

/**
 * A copy of the store that follows it once a frame, and only while the screen is focused.
 * A covered screen does no work, nor does one that its own action is about to cover.
 */
export function useScreenStore() {
  const store = useStoreApi();
  const isFocused = useIsFocused();
  const [screenStore] = useState(() => createStore(() => store.getState()));
  useLayoutEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    let frameId = null;
    function copyState() {
      frameId = null;
      screenStore.setState(store.getState(), true);
    }
    copyState();
    const unsubscribe = store.subscribe(() => {
      frameId ??= requestAnimationFrame(copyState);
    });
    return () => {
      unsubscribe();
      cancelAnimationFrame(frameId);
    };
  }, [store, screenStore, isFocused]);
  return screenStore;
}
