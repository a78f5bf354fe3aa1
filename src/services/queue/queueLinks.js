import { isUuid } from '@estatecrew/domain/core/ids.js';
import { commands } from '@estatecrew/domain/registry.js';
import { findHeldItems, hasFailed } from './queueOrder.js';

/** Collects every UUID in `value`. */
export function collectIds(value) {
  if (value !== null && typeof value === 'object') {
    return Object.values(value).flatMap(collectIds);
  }
  return isUuid(value) ? [value] : [];
}

const listLinkedIds = ({ recordId, referencedIds }) => [
  recordId,
  ...referencedIds,
];

/** The records that `item` names and that other `items` create. A rejection removes them from `records`. */
export const listLinkedRecords = (items, records, item) =>
  items
    .flatMap(({ created }) => created)
    .filter(({ id }) => listLinkedIds(item).includes(id))
    .flatMap(({ entity, id }) => records[entity].get(id) ?? []);

/** Returns `item` without its link to the record `id`, or `item` itself if its command needs that link. */
function dropLink(items, item, id) {
  const record = [
    ...(item.linkedRecords ?? []),
    ...items.map(({ seenRecord }) => seenRecord),
  ].find(each => each?.id === id) ?? { id };
  const payload = commands[item.op].dropLink(item.payload, record);
  return payload
    ? {
        ...item,
        payload,
        referencedIds: collectIds(payload),
        hasRejectedTarget: item.hasRejectedTarget || id === item.recordId,
      }
    : item;
}

function dropRejectedLinks(items, item) {
  const causes = findHeldItems(items);
  return items
    .filter(other => hasFailed(other) || causes.has(other.localId))
    .flatMap(other => (other === item ? [] : other.created))
    .filter(({ id }) => listLinkedIds(item).includes(id))
    .reduce((unlinked, { id }) => dropLink(items, unlinked, id), item);
}

/** Returns `items` with the links dropped through which a failure would hold a command that has `dropLink`. */
export function releaseLinkedItems(items) {
  const causes = findHeldItems(items);
  return items
    .filter(
      ({ localId, op, status }) =>
        status === 'pending' && causes.has(localId) && commands[op].dropLink,
    )
    .reduce((current, item) => {
      const unlinked = dropRejectedLinks(current, item);
      const next = current.map(other => (other === item ? unlinked : other));
      return findHeldItems(next).has(item.localId) ? current : next;
    }, items);
}

/** Extends the queue `edit` with the items that `releaseLinkedItems` changes after it. */
export function planLinkRemoval(items, { save = [], ...edit } = {}) {
  const savedItems = new Map(save.map(item => [item.localId, item]));
  const edited = items.map(item => savedItems.get(item.localId) ?? item);
  releaseLinkedItems(edited)
    .filter((item, index) => item !== edited[index])
    .forEach(item => savedItems.set(item.localId, item));
  return { ...edit, save: [...savedItems.values()] };
}

/**
 * Returns `item` without the link that the server's `error` reports as unknown, or null if it
 * cannot be dropped. For a field that holds several ids, `details.unknownId` names the link.
 */
export function dropUnknownLink(items, item, { code, fields = {}, details }) {
  const id = details?.unknownId ?? item.payload[Object.keys(fields)[0]];
  const unlinked =
    code === 'reference_not_found' &&
    isUuid(id) &&
    commands[item.op].dropLink &&
    dropLink(items, item, id);
  return unlinked && !unlinked.referencedIds.includes(id) ? unlinked : null;
}
