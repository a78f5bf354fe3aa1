import { entities } from '@estatecrew/domain/registry.js';
import { startCommit } from './changeSet.js';

/** Changes with the same key cause the same live update. */
function getSignalKey({ entity, record, previous }) {
  const { getAudience } = entities[entity];
  return entity === 'members'
    ? record.id
    : `${entity}:${getAudience(record)}:${previous && getAudience(previous)}`;
}

/**
 * Stores the batches of one write in the transaction `locked`, from `sequence` on. While every batch
 * `isIndependent`, the write reads from `models` and computes its next batch as the last is stored.
 */
export function createBatchWriter({ models, locked, projectId, sequence }) {
  const signalledChanges = new Map();
  let latestCommit = { sequence };
  let isPipelined = null;

  return {
    find: (entity, query) =>
      (isPipelined ? models : locked).find(entity, query),

    async storeBatch(batch) {
      const previousCommit = latestCommit;
      latestCommit = startCommit(locked, projectId, previousCommit.sequence, [
        batch,
      ]);
      // The next batch awaits it, and must be the one to report its failure.
      latestCommit.completion.catch(() => {});
      isPipelined = isPipelined !== false && Boolean(batch.isIndependent);
      for (const change of batch.changes) {
        const key = getSignalKey(change);
        signalledChanges.set(key, signalledChanges.get(key) ?? change);
      }
      await previousCommit.completion;
      if (!isPipelined) {
        await latestCommit.completion;
      }
    },

    /** Resolves once no statement is left that could run after the transaction's end. */
    waitUntilIdle: () => Promise.allSettled([latestCommit.completion]),

    /** One stored change for each live update. */
    listSignalledChanges: () => [...signalledChanges.values()],
  };
}
