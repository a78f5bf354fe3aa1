import { useWorkspace } from '../../store/context.js';
import { createLocalId } from '../../utils/localIds.js';

/**
 * Returns `dispatchEach(command, records, payload)`, which queues `command` for all of
 * `records` or none, each with the version that the user saw. Each is an action of its
 * own, so that a conflict on one record is shown and resolved alone.
 */
export function useDispatchEach() {
  const workspace = useWorkspace();
  return async (command, records, payload) =>
    records.length > 0 &&
    workspace.dispatchAll(
      records.map(({ id, version }) => ({
        command,
        recordId: id,
        version,
        payload,
        actionId: createLocalId(),
      })),
    );
}
