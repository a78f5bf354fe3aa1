import {
  countActions,
  findHeldItems,
  hasFailed,
  listUnsentItems,
} from '../services/queueOrder.js';

export {
  countActions,
  groupByAction,
  hasFailed,
} from '../services/queueOrder.js';

export const selectProject = ({ records, projectId }) =>
  records.projects.get(projectId);

export const selectMember = ({ records, session }) =>
  records.members.get(session?.user.id);

export const selectUnsyncedCount = ({ queueItems }) =>
  countActions(listUnsentItems(queueItems));

export function selectNotSentCount({ queueItems }) {
  const heldItems = findHeldItems(queueItems);
  return countActions(
    queueItems.filter(item => hasFailed(item) && !heldItems.has(item.localId)),
  );
}

export const selectEscalatedCount = ({ queueItems }) =>
  countActions(queueItems.filter(({ status }) => status === 'escalated'));
