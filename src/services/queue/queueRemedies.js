import { parseInput } from '@estatecrew/domain/core/fields.js';
import { deriveId } from '@estatecrew/domain/core/ids.js';
import { commands } from '@estatecrew/domain/registry.js';
import { replayItems, runLocally, tryLocally } from '../sync/localView.js';
import {
  findVersionedItem,
  getNextPosition,
  getServerVersion,
} from './queueItems.js';
import { collectIds } from './queueLinks.js';
import { getChain, hasFailed } from './queueOrder.js';

// Functions that plan the resolution of a failed item. `scope` is that of queueItems.js.

const getTarget = ({ records }, { entity, recordId }) =>
  records[entity].get(recordId);

/** Whether the item's target is already in the state that the item would give it. */
function isSatisfied(scope, item) {
  const target = getTarget(scope, item);
  const actor = scope.records.members.get(scope.identity.userId);
  return Boolean(
    target && commands[item.op].isSatisfied?.(item.payload, target, actor),
  );
}

// A `discarded` item is deleted after the next sync, so one write stores the whole edit.
const discardItem = item => ({ ...item, status: 'discarded' });

/** The pending notes that keep the text and photos of `item`, or the discarded item if it has none. */
function convertToNotes(scope, item, describeFields) {
  const { toNote, noteCommandName = item.op } = commands[item.op];
  const payloads = [
    toNote?.(item.payload, {
      target: getTarget(scope, item),
      describeFields,
    }) ?? [],
  ].flat();
  return payloads.length === 0
    ? [discardItem(item)]
    : payloads.map((payload, index) => ({
        ...item,
        localId: index === 0 ? item.localId : deriveId(item.localId, index),
        op: noteCommandName,
        payload,
        referencedIds: collectIds(payload),
        version: undefined,
        predecessorId: undefined,
        changesStatus: false,
        status: 'pending',
        error: undefined,
      }));
}

/** Orders `chain` after `items`, whose effects it was checked against. */
const moveToEnd = (items, chain) => {
  const position = getNextPosition(items);
  return chain.map((item, index) => ({ ...item, position: position + index }));
};

/** Whether the first step of the failed item's chain that is not yet satisfied is allowed on the current records. */
export function canReapply(items, scope, localId) {
  const item = getChain(items, localId).find(step => !isSatisfied(scope, step));
  return !item || tryLocally(scope.records, scope.identity, item) !== null;
}

function editPayload(scope, item, editedPayload) {
  const payload = parseInput(commands[item.op].schema, editedPayload);
  const edited = { ...item, payload, referencedIds: collectIds(payload) };
  runLocally(scope.records, scope.identity, edited);
  return edited;
}

/**
 * Queues a failed item's chain again on the record's current version, with its original
 * times. A step that is already satisfied is skipped.
 */
export function planResend(items, scope, localId, editedPayload) {
  const chain = getChain(items, localId);
  const otherItems = items.filter(item => !chain.includes(item));
  const save = [];
  let { records } = scope;
  for (const item of chain) {
    const edited =
      editedPayload && item.localId === localId
        ? editPayload(scope, item, editedPayload)
        : item;
    if (isSatisfied({ ...scope, records }, edited)) {
      save.push(...convertToNotes({ ...scope, records }, edited));
      continue;
    }
    const resent = { ...edited, status: 'pending', error: undefined };
    if (item.version) {
      resent.version = getServerVersion(items, scope, item);
      resent.predecessorId = findVersionedItem(
        [...otherItems, ...save],
        item.recordId,
      )?.localId;
    }
    save.push(resent);
    records = replayItems(records, scope.identity, [resent]);
  }
  return { save: moveToEnd(items, save) };
}

/**
 * Turns a failed item's chain into notes, and discards its versioned steps that give no note. An
 * append that gives none stays failed, as does an item whose command has no `toNote`.
 * `describeFields(fields)` returns the lines of text for an edit's fields.
 */
export function planNotes(items, scope, localId, describeFields) {
  const chain = getChain(items, localId).flatMap(item => {
    const notes = convertToNotes(scope, item, describeFields);
    const isConverted =
      notes[0].status === 'pending' ||
      (item.version && commands[item.op].toNote);
    return isConverted
      ? notes
      : {
          ...item,
          error: item.error ?? { code: 'version_conflict' },
          status: hasFailed(item) ? item.status : 'conflict',
        };
  });
  return { save: moveToEnd(items, chain) };
}
