import { useCallback, useSyncExternalStore } from 'react';
import { usePlatform, useStoreApi } from '../store/context.js';
import { subscribePerFrame } from '../store/frameSubscription.js';
import { getPatrolStore } from '../store/patrolStore.js';

/** Follows the tracker once a frame, in step with the screen's records. */
export function usePatrolStore(selector) {
  const store = getPatrolStore(useStoreApi(), usePlatform());
  return useSyncExternalStore(
    useCallback(listener => subscribePerFrame(store, listener), [store]),
    () => selector(store.getState()),
  );
}

/** Whether this device is recording `run`. */
export const useIsTracked = ({ id, originalRunId }) =>
  usePatrolStore(({ trackedRunId }) => trackedRunId === (originalRunId ?? id));
