import { addDays } from '@estatecrew/domain/core/time.js';
import { commands } from '@estatecrew/domain/registry.js';
import { joinKey } from '../storage/storage.js';

const SCOPE_NAME = 'journal';
const RETENTION_DAYS = 30;

/** The values by key that keep an acknowledged item for a database restore, if its command has `isResentAfterRestore`. */
export const getJournalEntries = (item, now) =>
  commands[item.op].isResentAfterRestore && {
    [joinKey(SCOPE_NAME, now.slice(0, 10), item.localId)]: item,
  };

/** Acknowledged commands that a restored database may lack, under the project's `storage`. */
export function createRestoreJournal(storage, queue) {
  const journal = storage.getScope(SCOPE_NAME);
  return {
    /** Queues again, with their own idempotency keys, the items that another epoch acknowledged. */
    async requeueItems(epochId) {
      const isStale = item => item.epochId !== epochId;
      const entries = [...(await journal.readAll())].filter(([, item]) =>
        isStale(item),
      );
      await queue.edit(items => ({
        save: [
          ...entries.map(([, item]) => item),
          ...items.filter(
            item => item.status === 'acknowledged' && isStale(item),
          ),
        ].map(item => ({ ...item, status: 'pending', result: undefined })),
      }));
      await journal.remove(entries.map(([key]) => key));
    },

    async removeExpired(now) {
      const oldestDate = addDays(now.slice(0, 10), -RETENTION_DAYS);
      const keys = await journal.listKeys();
      await journal.remove(keys.filter(key => key < oldestDate));
    },
  };
}
