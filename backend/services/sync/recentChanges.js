import { entities } from '@estatecrew/domain/registry.js';
import { LRUCache } from 'lru-cache';

const MAX_CHANGE_COUNT = 1000;
const MAX_AGE_MS = 15_000;
const MAX_JSON_BYTES = 8 * 1024 * 1024;

export const compareChanges = (first, second) =>
  first.record.changeSeq - second.record.changeSeq;

/** Lists the entities that have a change after `changeSeq` in the project's `sequence`. */
export const listChangedEntities = ({ entitySeqs }, changeSeq) =>
  Object.values(entities).filter(({ name }) => entitySeqs[name] > changeSeq);

/**
 * Lets a project's pulls share one read of its latest changes. A project's window holds each record
 * that changed after `startSeq`, in a version no older than at `endSeq`. A pull extends it to the
 * sequence that its own request has read, so it is never stale, whichever process wrote.
 */
export function createRecentChanges({ models }) {
  const windows = new LRUCache({
    maxSize: MAX_JSON_BYTES,
    sizeCalculation: ({ changes }) =>
      changes.reduce((sum, { size }) => sum + size, 1),
    ttl: MAX_AGE_MS,
    ttlAutopurge: true,
  });

  // Without an upper bound, a record that has changed again since the request began is still found.
  async function readChanges(entity, projectId, changeSeq) {
    const rows = await models.findWithPastAudience(entity.name, {
      filter: { projectId, changeSeq: { gt: changeSeq } },
      sort: ['changeSeq'],
      limit: MAX_CHANGE_COUNT + 1,
    });
    const readTime = performance.now();
    return rows.map(({ record, pastAudience }) => ({
      entity,
      record,
      pastAudience,
      readTime,
      key: `${entity.name}:${record.id}`,
      size: JSON.stringify(record).length,
    }));
  }

  async function extendWindow(window, sequence) {
    const lists = await Promise.all(
      listChangedEntities(sequence, window.endSeq).map(entity =>
        readChanges(entity, sequence.projectId, window.endSeq),
      ),
    );
    const added = lists.flat();
    window.endSeq = sequence.changeSeq;
    if (added.length > MAX_CHANGE_COUNT) {
      Object.assign(window, { startSeq: window.endSeq, changes: [] });
      return;
    }
    const addedKeys = new Set(added.map(({ key }) => key));
    const changes = window.changes
      .filter(({ key }) => !addedKeys.has(key))
      .concat(added)
      .sort(compareChanges);
    const minReadTime = performance.now() - MAX_AGE_MS;
    window.startSeq = Math.max(
      window.startSeq,
      window.endSeq - MAX_CHANGE_COUNT,
      changes.findLast(({ readTime }) => readTime < minReadTime)?.record
        .changeSeq ?? 0,
    );
    window.changes = changes.filter(
      ({ record }) => record.changeSeq > window.startSeq,
    );
  }

  /**
   * Resolves to the shared `{ entity, record, pastAudience }` of each change after
   * `changeSeq` up to `sequence`, in order, or to null if the window starts after `changeSeq`.
   */
  async function findChanges({ epoch, sequence }, changeSeq) {
    if (changeSeq === sequence.changeSeq) {
      return [];
    }
    if (sequence.changeSeq - changeSeq > MAX_CHANGE_COUNT) {
      return null;
    }
    const key = `${epoch.id}:${sequence.projectId}`;
    let window = windows.get(key);
    if (!window || sequence.changeSeq - window.endSeq > MAX_CHANGE_COUNT) {
      window = { startSeq: changeSeq, endSeq: changeSeq, changes: [] };
      windows.set(key, window);
    }
    while (window.startSeq <= changeSeq && window.endSeq < sequence.changeSeq) {
      await (window.extension ??= extendWindow(window, sequence).finally(() => {
        window.extension = null;
        // The cache measures an entry only when its value is new.
        windows.delete(key);
        windows.set(key, window);
      }));
    }
    return window.startSeq <= changeSeq
      ? window.changes.filter(
          ({ record }) =>
            record.changeSeq > changeSeq &&
            record.changeSeq <= sequence.changeSeq,
        )
      : null;
  }

  return { findChanges };
}
