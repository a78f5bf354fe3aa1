import { commands } from '@estatecrew/domain/registry.js';

export const hasFailed = ({ status }) =>
  status === 'conflict' || status === 'refused';

/**
 * Maps the `localId` of each item that a failure holds to that of the failed item.
 * A failure holds the items that build on it, or refer to a record that it creates.
 */
export function findHeldItems(items) {
  const causes = new Map();
  // By the `localId` of each failed or held item, and the id of each record that it creates.
  const causesByDependency = new Map();
  for (const item of items.some(hasFailed) ? items : []) {
    const cause =
      (item.status === 'pending' || hasFailed(item)) &&
      [
        item.predecessorId,
        !item.hasRejectedTarget && item.recordId,
        ...item.referencedIds,
      ]
        .map(id => causesByDependency.get(id))
        .find(Boolean);
    if (cause) {
      causes.set(item.localId, cause);
    }
    if (cause || hasFailed(item)) {
      for (const id of [item.localId, ...item.created.map(each => each.id)]) {
        causesByDependency.set(id, cause || item.localId);
      }
    }
  }
  return causes;
}

/** The failed item `localId`, followed by the items that it holds. */
export function getChain(items, localId) {
  const causes = findHeldItems(items);
  return items.filter(
    item =>
      (item.localId === localId && hasFailed(item)) ||
      causes.get(item.localId) === localId,
  );
}

/** The pending items that no failure holds. */
export function listUnsentItems(items) {
  const causes = findHeldItems(items);
  return items.filter(
    ({ status, localId }) => status === 'pending' && !causes.has(localId),
  );
}

/**
 * The unsent items that follow no other unsent item. A command with `overtakesRetries` passes
 * the items of a record that it names if one of them `isRetried`, unless one creates that record.
 */
export function listSendableItems(items, isRetried) {
  const changedIds = new Set();
  const referencedIds = new Set();
  const createdIds = new Set();
  const retriedIds = new Set();
  return listUnsentItems(items).filter(item => {
    const canOvertake = id =>
      commands[item.op].overtakesRetries &&
      retriedIds.has(id) &&
      !createdIds.has(id);
    const isFirst =
      !referencedIds.has(item.recordId) &&
      ![...item.changedIds, ...item.referencedIds].some(
        id => changedIds.has(id) && !canOvertake(id),
      );
    item.changedIds.forEach(id => changedIds.add(id));
    item.referencedIds.forEach(id => referencedIds.add(id));
    item.created.forEach(({ id }) => createdIds.add(id));
    if (isRetried(item)) {
      item.changedIds.forEach(id => retriedIds.add(id));
    }
    return isFirst;
  });
}

export const countActions = items =>
  new Set(items.map(({ actionId }) => actionId)).size;

/**
 * Groups the items of the unsynced list by action, as `{ id, status, items,
 * causes }`. `causes` are the group's own items; `items` adds those that they hold.
 */
export function groupByAction(items) {
  const causeIds = findHeldItems(items);
  const groups = new Map();
  const groupsByLocalId = new Map();
  for (const item of items) {
    if (causeIds.has(item.localId)) {
      groupsByLocalId.get(causeIds.get(item.localId)).items.push(item);
    } else if (item.status !== 'acknowledged' && item.status !== 'discarded') {
      const id = `${item.actionId}:${item.status}`;
      if (!groups.has(id)) {
        groups.set(id, { id, status: item.status, causes: [], items: [] });
      }
      groups.get(id).causes.push(item);
      groups.get(id).items.push(item);
      groupsByLocalId.set(item.localId, groups.get(id));
    }
  }
  return [...groups.values()];
}
