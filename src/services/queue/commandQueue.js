import { createLocalId } from '../../utils/localIds.js';
import { joinKey } from '../storage/storage.js';

const REVISION_KEY = 'queueRevision';

/**
 * PendingSync: the user's commands, one key each under the project's `storage`. An
 * item holds `localId` (the idempotency key), `op` (the command's name), `entity`,
 * `recordId`, `payload`, `version`, `occurredAt`, `attempts`, `position`, and:
 *
 * - `actionId`: shared by the commands of one user action;
 * - `seenRecord`: the target as the user saw it;
 * - `clockReading`: see serverClock.js;
 * - `created`, `changedIds`, `referencedIds`: the records that order it among others;
 * - `changesStatus`: whether it changes the target's `status`;
 * - `predecessorId`: the unanswered item whose effect on the target it builds on;
 * - `status`: `pending`; `acknowledged` with `result`, until a sync delivers its
 *   effect; `conflict` or `refused` with `error`; `escalated` with `result`, when
 *   the server passed it to a manager, and `isDelivered` after a sync; or
 *   `discarded`, until the next sync.
 */
export function createCommandQueue(storage, coordinator, onChange) {
  const itemStorage = storage.getScope('queue');
  const topic = itemStorage.prefix;
  let items = [];
  let revision;
  let waitingCount = 0;
  // Set while `reserve` holds the lock.
  let releaseLock = null;
  let latestExpiry = null;

  function setItems(unsortedItems, edit) {
    items = unsortedItems.sort(
      (first, second) => first.position - second.position,
    );
    onChange(edit);
  }

  async function readItems(storedRevision) {
    const stored = await itemStorage.readAll();
    revision = storedRevision;
    setItems([...stored.values()], {});
  }

  async function refreshItems() {
    const storedRevision = await storage.read(REVISION_KEY);
    if (storedRevision !== revision) {
      await readItems(storedRevision);
    }
  }

  async function applyEdit(plan) {
    const edit = plan(items);
    const { add, save = [], remove = [], relatedValues } = edit;
    const saved = add ?? save;
    if (saved.length + remove.length === 0) {
      return edit;
    }
    if (saved.length > 0) {
      const values = { ...relatedValues, [REVISION_KEY]: createLocalId() };
      for (const item of saved) {
        values[joinKey('queue', item.localId)] = item;
      }
      await storage.write(values);
      revision = values[REVISION_KEY];
    }
    await itemStorage.remove(remove.map(({ localId }) => localId));
    const editedIds = new Set(
      [...saved, ...remove].map(({ localId }) => localId),
    );
    setItems(
      [...items.filter(({ localId }) => !editedIds.has(localId)), ...saved],
      edit,
    );
    coordinator.notifyOthers(topic);
    return edit;
  }

  /** Releases a reserved lock, after `completion` if given. */
  function endReservation(completion) {
    releaseLock?.(completion);
    releaseLock = null;
  }

  function setExpiry(expiry) {
    latestExpiry = expiry;
    expiry.then(() => expiry === latestExpiry && endReservation());
  }

  function runLocked(work) {
    endReservation();
    waitingCount++;
    return coordinator.runExclusive(topic, () => {
      waitingCount--;
      return work();
    });
  }

  return {
    getItems: () => items,
    /** Calls `listener` when another browser tab has edited the queue. */
    subscribe: listener => coordinator.subscribe(topic, listener),

    load: () =>
      runLocked(async () => {
        const storedRevision = await storage.read(REVISION_KEY);
        // A removal leaves the revision as it is, so that it works on full storage.
        if (
          storedRevision !== revision ||
          (await itemStorage.listKeys()).length !== items.length
        ) {
          await readItems(storedRevision);
        }
      }),

    /**
     * Applies the `{ add, save, remove }` that `plan(items)` returns, to storage
     * first, and returns it. Its `relatedValues` are stored in the same write.
     * Calls are serialized, across tabs too, so a plan sees every earlier write.
     */
    edit(plan) {
      if (!releaseLock) {
        return runLocked(async () => {
          await refreshItems();
          return applyEdit(plan);
        });
      }
      const editing = applyEdit(plan);
      endReservation(Promise.allSettled([editing]));
      return editing;
    },

    /** Takes the lock ahead of an expected `edit`, which then writes at once. It lapses when `expiry` resolves. */
    async reserve(expiry) {
      if (releaseLock) {
        setExpiry(expiry);
        return;
      }
      await runLocked(async () => {
        await refreshItems();
        if (waitingCount === 0) {
          await new Promise(resolve => {
            releaseLock = resolve;
            setExpiry(expiry);
          });
        }
      });
    },
  };
}
