import { addDays } from '@estatecrew/domain/core/time.js';
import { commands } from '@estatecrew/domain/registry.js';
import {
  affectsCopies,
  createCopyDescriber,
} from '@estatecrew/domain/restores/receiptCopies.js';
import {
  MAX_REPORT_COUNT,
  reportReceipts,
} from '@estatecrew/domain/restores/recoveredReceipts.js';
import { createLocalId } from '../../utils/localIds.js';
import { joinKey } from '../storage/storage.js';

const SCOPE_NAME = 'journal';
const EPOCH_KEY = 'epochId';
const RETENTION_DAYS = 30;

const isJournalled = ({ op }) => commands[op].isResentAfterRestore;

/** The values by key that keep an acknowledged item for a database restore, if its command has `isResentAfterRestore`. */
export const getJournalEntries = (item, now) =>
  isJournalled(item) && {
    [joinKey(SCOPE_NAME, now.slice(0, 10), item.localId)]: item,
  };

/** Builds the queue items of one action that reports `copies`. They precede all other items. */
function buildReportItems(copies, now) {
  const actionId = createLocalId();
  const length = Math.ceil(copies.length / MAX_REPORT_COUNT);
  return Array.from({ length }, (_, index) => {
    const localId = createLocalId();
    const start = index * MAX_REPORT_COUNT;
    return {
      localId,
      actionId,
      position: index,
      op: reportReceipts.name,
      entity: reportReceipts.entity,
      recordId: localId,
      payload: { copies: copies.slice(start, start + MAX_REPORT_COUNT) },
      occurredAt: now,
      seenRecord: null,
      status: 'pending',
      attempts: 0,
      created: [],
      changedIds: [localId],
      referencedIds: [],
    };
  });
}

/**
 * The acknowledged commands that took money, under the project's `storage`. An entry's
 * `copy` keeps the state of its receipt in `cache`, since a sign-out clears the cache.
 */
export function createRestoreJournal({ storage, queue, cache }) {
  const journal = storage.getScope(SCOPE_NAME);
  let syncedEpochId = null;
  let hasStaleCopies = false;

  /** The database epoch of the last sync, or null. Format 1 stored it only in the cache. */
  const getEpochId = async () =>
    (syncedEpochId ??= await storage.read(EPOCH_KEY)) ??
    cache.getState().epochId;

  /** Updates each entry's `copy` from the cache, and returns the entries. */
  async function updateCopies() {
    const entries = await journal.readAll();
    if (entries.size > 0) {
      await cache.loadEntities(['receipts']);
      const describeCopy = createCopyDescriber(cache.getRecords());
      const changes = {};
      for (const [key, item] of entries) {
        const copy = describeCopy(item);
        if (JSON.stringify(copy) !== JSON.stringify(item.copy)) {
          changes[key] = Object.assign(item, { copy });
        }
      }
      if (Object.keys(changes).length > 0) {
        await journal.write(changes);
      }
    }
    hasStaleCopies = false;
    return [...entries.values()];
  }

  return {
    getEpochId,

    /**
     * If the server has lost commits since the last sync, queues a report of the journal, and
     * again the other items that it had acknowledged. Resolves to whether it queued any.
     */
    async requeueItems({ epochId, hasLostCommits, serverTime }) {
      const previousEpochId = await getEpochId();
      if (syncedEpochId === epochId && !hasLostCommits) {
        return false;
      }
      const isStale = item => hasLostCommits || item.epochId !== epochId;
      const entries =
        hasLostCommits || previousEpochId !== epochId
          ? await updateCopies()
          : [];
      const copies = entries.filter(isStale).map(({ copy }) => copy);
      const { save } = await queue.edit(items => ({
        save: [
          ...buildReportItems(copies, serverTime),
          ...items
            .filter(
              item => item.status === 'acknowledged' && !isJournalled(item),
            )
            .filter(isStale)
            .map(item => ({ ...item, status: 'pending', result: undefined })),
        ],
      }));
      syncedEpochId = epochId;
      // After a failed write the next start repeats the report, which the server ignores.
      await storage.write({ [EPOCH_KEY]: epochId }).catch(() => {});
      return save.length > 0;
    },

    /** Called once the cache has applied the sync `page`. */
    async followPage({ changes, hasMore }) {
      hasStaleCopies ||= changes.receipts?.some(affectsCopies);
      if (hasStaleCopies && !hasMore) {
        await updateCopies();
      }
    },

    async removeExpired(now) {
      const oldestDate = addDays(now.slice(0, 10), -RETENTION_DAYS);
      const keys = await journal.listKeys();
      await journal.remove(keys.filter(key => key < oldestDate));
    },
  };
}
