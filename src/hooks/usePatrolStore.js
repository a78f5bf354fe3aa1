import { usePlatform, useStoreApi } from '../store/context.js';
import { useStorePerFrame } from '../store/frameSubscription.js';
import { getPatrolStore } from '../store/patrolStore.js';

export const usePatrolStore = selector =>
  useStorePerFrame(getPatrolStore(useStoreApi(), usePlatform()), selector);

/** Whether this device is recording `run`. */
export const useIsTracked = ({ id, originalRunId }) =>
  usePatrolStore(({ trackedRunId }) => trackedRunId === (originalRunId ?? id));
