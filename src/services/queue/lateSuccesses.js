import { deriveId } from '@estatecrew/domain/core/ids.js';
import { commands } from '@estatecrew/domain/registry.js';
import { collectIds } from './queueLinks.js';
import { hasFailed } from './queueOrder.js';

/** Whether `serverRecords` hold the record that the item creates, or the entry that it adds to its target. */
function hasOwnEffect(
  serverRecords,
  userId,
  { op, entity, recordId, localId },
) {
  const record = serverRecords[entity].get(recordId);
  // An entry has the first id that the command gets from `createId`.
  return commands[op].hasTarget
    ? collectIds(record).includes(deriveId(userId, localId, 0))
    : Boolean(record);
}

/**
 * A delayed copy of a rejected request can succeed. Returns a function that queues such items
 * again, unchanged, to fetch their stored responses, and resolves to whether there were any.
 */
export function createLateSuccessCheck({ queue, cache, userId }) {
  // An item that is rejected again stays failed.
  const requeuedIds = new Set();
  const isCandidate = item => hasFailed(item) && !requeuedIds.has(item.localId);

  return async function requeueLateSuccesses() {
    const candidates = queue.getItems().filter(isCandidate);
    if (candidates.length === 0) {
      return false;
    }
    await cache.loadEntities(candidates.map(({ entity }) => entity));
    const ids = candidates
      .filter(item => hasOwnEffect(cache.getRecords(), userId, item))
      .map(({ localId }) => localId);
    if (ids.length === 0) {
      return false;
    }
    await queue.edit(items => ({
      save: items
        .filter(item => hasFailed(item) && ids.includes(item.localId))
        .map(item => ({ ...item, status: 'pending', error: undefined })),
    }));
    ids.forEach(id => requeuedIds.add(id));
    return true;
  };
}
