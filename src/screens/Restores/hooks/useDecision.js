import { createComparator } from '@estatecrew/domain/core/query.js';
import { MAX_DECISION_COUNT } from '@estatecrew/domain/restores/decisions.js';
import { useWorkspace } from '../../../store/context.js';

const compareTimes = createComparator({ sort: ['collectedAt', 'id'] });

/** Returns `decide(copies, payload)`, which runs `command` on the server for any number of `copies`, oldest first. */
export function useDecision(command) {
  const workspace = useWorkspace();
  return async (copies, payload) => {
    const ids = [...copies].sort(compareTimes).map(({ id }) => id);
    while (ids.length > 0) {
      await workspace.runOnServer(command, {
        payload: { ...payload, ids: ids.splice(0, MAX_DECISION_COUNT) },
      });
    }
  };
}
