import { getStartState } from '@estatecrew/domain/patrol/rules.js';
import { useAction } from '../../../hooks/forms/useAction.js';
import { usePatrolStore } from '../../../hooks/usePatrolStore.js';
import { usePermissionGate } from '../../../hooks/usePermissionGate.js';
import { openRecord } from '../../../utils/navigate.js';
import { useAppStore } from '../../../store/context.js';
import { selectActiveRun } from '../../../store/patrolSelectors.js';

/**
 * `startRun(run, earlierRequests)` asks for the permissions, queues `earlierRequests` and the
 * start as one action, calls `onStarted` and opens the run. Render `permissionSheet`.
 */
export function useStartRun(onStarted) {
  const tracker = usePatrolStore(state => state.tracker);
  const location = usePermissionGate('location');
  const steps = usePermissionGate('steps');
  const startRun = useAction(async (run, earlierRequests) => {
    if (await location.ensurePermission()) {
      await steps.ensurePermission();
      await tracker.startRun(run, earlierRequests);
      onStarted?.();
      openRecord('patrolRuns', run.id);
    }
  });
  return {
    startRun,
    permissionSheet: location.permissionSheet || steps.permissionSheet,
  };
}

/** Whether the user may start `run` at `now`. They walk one run at a time. */
export function useCanStartRun(run, now) {
  const isWalking = useAppStore(state => Boolean(selectActiveRun(state)));
  return (
    !isWalking &&
    run.status === 'scheduled' &&
    getStartState(run, now) === 'open'
  );
}
