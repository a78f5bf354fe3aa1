/**
 * PendingSync: the user's commands, one storage key each. An item holds
 * `localId` (the idempotency key), `op` (the command's name), `entity`, `recordId`,
 * `payload`, `version`, `occurredAt`, `attempts`, `position`, and:
 *
 * - `actionId`: shared by the commands of one user action;
 * - `seenRecord`: the target as the user saw it;
 * - `created`, `changedIds`, `referencedIds`: the records that order it among others;
 * - `status`: `pending`; `acknowledged` with `result`, until a sync delivers its
 *   effect; `conflict` or `refused` with `error`; or `escalated` with `result`,
 *   when the server passed it to a manager.
 */
export function createCommandQueue(storage, coordinator, onChange) {
  let items = [];

  const runExclusive = work => coordinator.runExclusive(storage.prefix, work);

  function setItems(unsortedItems, addedItems) {
    items = unsortedItems.sort(
      (first, second) => first.position - second.position,
    );
    onChange(addedItems);
  }

  return {
    getItems: () => items,

    load: () =>
      runExclusive(async () => {
        const stored = await storage.readAll();
        const isCurrent = item =>
          JSON.stringify(stored.get(item.localId)) === JSON.stringify(item);
        if (stored.size !== items.length || !items.every(isCurrent)) {
          setItems([...stored.values()]);
        }
      }),

    /**
     * Applies the `{ add, save, remove }` that `plan(items)` returns, to storage
     * first, and returns it. Calls take turns, so a plan sees every earlier edit.
     */
    edit: plan =>
      runExclusive(async () => {
        const edit = plan(items);
        const { add, remove = [] } = edit;
        const saved = add ?? edit.save ?? [];
        if (saved.length + remove.length > 0) {
          if (saved.length > 0) {
            await storage.write(
              Object.fromEntries(saved.map(item => [item.localId, item])),
            );
          }
          await storage.remove(remove.map(({ localId }) => localId));
          const editedIds = new Set(
            [...saved, ...remove].map(({ localId }) => localId),
          );
          setItems(
            [
              ...items.filter(({ localId }) => !editedIds.has(localId)),
              ...saved,
            ],
            add,
          );
          coordinator.notifyOthers(storage.prefix);
        }
        return edit;
      }),
  };
}
