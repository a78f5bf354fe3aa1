import { applyDefaults } from '@estatecrew/domain/core/entity.js';
import { commands, entities } from '@estatecrew/domain/registry.js';
import { createLocalId } from '../../utils/localIds.js';
import { joinKey } from '../storage/storage.js';

const REVISION_KEY = 'queueRevision';

/** Gives the records in a stored item the fields that an earlier release lacked. */
function completeRecords(item) {
  const { op, entity, status, seenRecord, result } = item;
  const { resultEntity } =
    status === 'escalated' ? commands[op].rejection : commands[op];
  return {
    ...item,
    seenRecord: seenRecord && applyDefaults(entities[entity], seenRecord),
    ...(resultEntity &&
      result?.changeSeq && {
        result: applyDefaults(entities[resultEntity], result),
      }),
  };
}

/**
 * PendingSync: the user's commands, one key each under the project's `storage`. An
 * item holds `localId` (the idempotency key), `op` (the command's name), `entity`,
 * `recordId`, `payload`, `version`, `occurredAt`, `attempts`, `position`, and:
 *
 * - `actionId`: shared by the commands of one user action;
 * - `seenRecord`: the target as the user saw it;
 * - `clockReading`: see serverClock.js;
 * - `created`, `changedIds`, `referencedIds`: the records that order it among others;
 * - `linkedRecords`: copies of the unsent records that it names, for its command's `dropLink`;
 * - `hasRejectedTarget`: whether it is sent although the creation of its target failed;
 * - `changesStatus`: whether it changes the target's `status`;
 * - `predecessorId`: the unacknowledged item whose effect on the target it builds on;
 * - `status`: `pending`; `acknowledged` with `result`, until a sync delivers its
 *   effect; `conflict` or `refused` with `error`; `escalated` with `result`, when
 *   the server passed it to a manager, and `isDelivered` after a sync; or
 *   `discarded`, until the next sync.
 *
 * `beforeRemove(items)` deletes what they own. If the app is killed meanwhile, it runs again.
 */
export function createCommandQueue(
  storage,
  coordinator,
  onChange,
  beforeRemove,
) {
  const itemStorage = storage.getScope('queue');
  const topic = itemStorage.prefix;
  let items = [];
  let revision;

  function setItems(unsortedItems, edit) {
    items = unsortedItems.sort(
      (first, second) => first.position - second.position,
    );
    onChange(edit);
  }

  async function readItems(storedRevision) {
    const stored = await itemStorage.readAll();
    revision = storedRevision;
    setItems(Array.from(stored.values(), completeRecords), {});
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
    await beforeRemove?.(remove);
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

  const runLocked = work => coordinator.runExclusive(topic, work);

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
    edit: plan =>
      runLocked(async () => {
        await refreshItems();
        return applyEdit(plan);
      }),
  };
}
