import { startPatrolRun } from '@estatecrew/domain/patrol/runCommands.js';
import { createStore } from 'zustand/vanilla';
import { createPatrolTracker } from '../services/patrol/patrolTracker.js';
import { removeRecordings } from '../services/patrol/trackRecording.js';
import { selectOwnRun } from './patrolSelectors.js';

const NO_TRACKER = {
  tracker: null,
  isLoaded: false,
  trackedRunId: null,
  fix: null,
  steps: null,
  interruption: null,
  locationError: null,
  storageError: null,
};

const storesByAppStore = new WeakMap();

const selectOpenWorkspace = ({ workspace, isRemoved }) =>
  isRemoved ? null : workspace;

function createPatrolStore(appStore, platform) {
  const store = createStore(() => NO_TRACKER);

  function replaceTracker(workspace) {
    store.getState().tracker?.close();
    const tracker =
      workspace &&
      createPatrolTracker({
        platform,
        workspace,
        getRun: runId => selectOwnRun(appStore.getState(), runId),
        isStartQueued: runId =>
          appStore
            .getState()
            .queueItems.some(
              ({ op, recordId, status }) =>
                op === startPatrolRun.name &&
                recordId === runId &&
                status === 'pending',
            ),
        onChange: store.setState,
      });
    store.setState({ ...NO_TRACKER, tracker });
    tracker?.refresh();
  }

  replaceTracker(selectOpenWorkspace(appStore.getState()));
  appStore.subscribe((state, previous) => {
    if (selectOpenWorkspace(state) !== selectOpenWorkspace(previous)) {
      replaceTracker(selectOpenWorkspace(state));
      if (state.isRemoved) {
        removeRecordings(previous.workspace).catch(storageError =>
          store.setState({ storageError }),
        );
      }
    } else if (state.records.patrolRuns !== previous.records.patrolRuns) {
      store.getState().tracker?.refresh();
    }
  });
  return store;
}

/**
 * The tracker of the open project, and what it reports. It follows `appStore` rather
 * than the screens, which Android may destroy during a run.
 */
export function getPatrolStore(appStore, platform) {
  if (!storesByAppStore.has(appStore)) {
    storesByAppStore.set(appStore, createPatrolStore(appStore, platform));
  }
  return storesByAppStore.get(appStore);
}
