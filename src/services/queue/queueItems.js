import { DomainError } from '@estatecrew/domain/core/errors.js';
import { parseInput } from '@estatecrew/domain/core/fields.js';
import { addMilliseconds } from '@estatecrew/domain/core/time.js';
import { commands } from '@estatecrew/domain/registry.js';
import { createLocalId } from '../../utils/localIds.js';
import { replayItems, runNewItem, tryLocally } from '../sync/localView.js';
import {
  collectIds,
  listLinkedRecords,
  releaseLinkedItems,
} from './queueLinks.js';
import { listUnsentItems } from './queueOrder.js';
import { getJournalEntries } from './restoreJournal.js';

// Functions that plan an edit of the queue. `scope` is `{ identity, clock, serverRecords,
// records }`, where `records` are the server's with the queue replayed.

/** The latest version of the item's target that a sync or a response has brought. */
export const getServerVersion = (
  items,
  { serverRecords },
  { entity, recordId },
) =>
  Math.max(
    serverRecords[entity].get(recordId)?.version ?? 1,
    ...items
      .filter(({ result }) => result?.id === recordId)
      .map(({ result }) => result.version ?? 1),
  );

export const getNextPosition = items =>
  Math.max(Date.now(), (items[items.length - 1]?.position ?? 0) + 1);

function numberDrafts(items, changes) {
  const lastNumbers = {};
  for (const { entity, draftNumber } of items.flatMap(
    ({ created }) => created,
  )) {
    lastNumbers[entity] = Math.max(lastNumbers[entity] ?? 0, draftNumber);
  }
  return changes
    .filter(({ previous }) => !previous)
    .map(({ entity, record }) => {
      lastNumbers[entity] = (lastNumbers[entity] ?? 0) + 1;
      return { entity, id: record.id, draftNumber: lastNumbers[entity] };
    });
}

const listNewestFirst = (items, recordId) =>
  listUnsentItems(items)
    .filter(item => item.recordId === recordId)
    .reverse();

/** The last unsent item that sets the version of the record `recordId`. */
export const findVersionedItem = (items, recordId) =>
  listNewestFirst(items, recordId).find(
    ({ op, version }) => version !== undefined || !commands[op].hasTarget,
  );

/**
 * A versioned item builds on the last unsent one that sets its target's version.
 * An append builds on the last change of status before which it would be rejected.
 */
function findPredecessor(items, scope, item, isVersioned) {
  if (isVersioned) {
    return findVersionedItem(items, item.recordId);
  }
  const isRejectedBefore = ({ seenRecord }) =>
    !tryLocally(
      {
        ...scope.records,
        [item.entity]: scope.records[item.entity].withEdits([
          [item.recordId, seenRecord],
        ]),
      },
      scope.identity,
      item,
    );
  // The server keeps a command with `rejection` whatever happened before it.
  return commands[item.op].rejection
    ? undefined
    : listNewestFirst(items, item.recordId).find(
        other => other.changesStatus && isRejectedBefore(other),
      );
}

/** Throws `version_conflict` with `conflict` if `target` is newer than the version that the user saw or reviewed. */
function assertSeenVersion(item, target, { version, reviewedVersion }) {
  const seenVersion = reviewedVersion ?? version ?? item.seenRecord.version;
  if (seenVersion < target.version) {
    throw Object.assign(
      new DomainError(
        'version_conflict',
        `version ${seenVersion} is stale; the cached version is ${target.version}`,
      ),
      { conflict: { item, version: target.version } },
    );
  }
}

/** Validates and runs a new command. Returns its item and its result. */
function buildItem(items, scope, { command, ...options }) {
  const {
    localId = createLocalId(),
    recordId = createLocalId(),
    actionId = localId,
  } = options;
  const target = scope.records[command.entity].get(recordId);
  const item = {
    localId,
    actionId,
    position: getNextPosition(items),
    op: command.name,
    entity: command.entity,
    recordId,
    payload: parseInput(command.schema, options.payload ?? {}),
    occurredAt: options.occurredAt ?? scope.clock.getNow(),
    clockReading: scope.clock.getReading(),
    seenRecord: target ? { ...target, ...options.seenFields } : null,
    status: 'pending',
    attempts: 0,
  };
  const isVersioned = command.checksVersion(item.payload);
  if (isVersioned && target) {
    assertSeenVersion(item, target, options);
  }
  if (options.reviewedVersion) {
    item.seenRecord = target;
  }
  const { result, changes } = runNewItem(scope.records, scope.identity, item);
  item.predecessorId = findPredecessor(
    items,
    scope,
    item,
    isVersioned,
  )?.localId;
  if (isVersioned) {
    // The predecessor's response raises this version.
    item.version = item.predecessorId
      ? getServerVersion(items, scope, item)
      : (options.reviewedVersion ?? options.version ?? item.seenRecord.version);
  }
  item.created = numberDrafts(items, changes);
  item.changedIds = [
    ...new Set([
      recordId,
      // The server may apply it to a substitute, whose own commands must then follow it.
      command.getSubstituteId?.(recordId, scope.identity.userId) ?? recordId,
      ...changes.map(({ record }) => record.id),
    ]),
  ];
  item.referencedIds = collectIds(item.payload);
  if (command.dropLink) {
    item.linkedRecords = listLinkedRecords(items, scope.records, item);
  }
  item.changesStatus = changes.some(
    ({ record, previous }) =>
      record.id === recordId && record.status !== previous?.status,
  );
  return { item, result };
}

/** Returns `records` with the request's `targetCopy`, for work on a record that has left the cache. */
function addTargetCopy(records, { command: { entity }, targetCopy }) {
  return targetCopy && !records[entity].has(targetCopy.id)
    ? { ...records, [entity]: records[entity].withRecords([targetCopy]) }
    : records;
}

/** Adds the commands of one user action. Each runs on the effects of those before it. */
export function planDispatch(items, scope, requests) {
  const add = [];
  const results = [];
  let { records } = scope;
  for (const request of requests) {
    records = replayItems(records, scope.identity, add.slice(-1));
    const { item, result } = buildItem(
      [...items, ...add],
      { ...scope, records: addTargetCopy(records, request) },
      { actionId: add[0]?.actionId, ...request },
    );
    add.push(item);
    results.push(result);
  }
  const { id, name, timeZone, currency } = records.projects.get(
    scope.identity.projectId,
  );
  // `project` outlives the cache, so that a removed member can see the list of unsent items.
  return {
    add: releaseLinkedItems([...items, ...add]).slice(items.length),
    results,
    relatedValues: { project: { id, name, timeZone, currency } },
  };
}

export function planAcknowledgement(items, item, response, now) {
  const { status, data, epochId } = response;
  const acknowledged = {
    ...item,
    status: status === 202 ? 'escalated' : 'acknowledged',
    result: data,
    epochId,
  };
  const successors = items
    .filter(({ predecessorId }) => predecessorId === item.localId)
    .map(successor => ({
      ...successor,
      predecessorId: undefined,
      version:
        successor.version && Math.max(successor.version, data.version ?? 1),
    }));
  return {
    save: [acknowledged, ...successors],
    relatedValues: getJournalEntries(acknowledged, now),
    isConfirmation: acknowledged.status === 'acknowledged',
  };
}

/** Combines the edits that store responses. Items that are sent concurrently share no successor. */
export const mergeEdits = edits => ({
  save: edits.flatMap(({ save }) => save),
  relatedValues: Object.assign({}, ...edits.map(edit => edit.relatedValues)),
  isConfirmation: edits.every(edit => edit.isConfirmation),
});

/** Shifts every `at` property in `value`, such as those of track points. */
function shiftTimes(value, shiftMs) {
  return JSON.parse(JSON.stringify(value), (key, child) =>
    key === 'at' && child ? addMilliseconds(child, shiftMs) : child,
  );
}

/** Corrects the times of the items that were queued after the device's clock was set. */
export const planTimeCorrection = (items, clock) => ({
  save: items.flatMap(item => {
    const shiftMs =
      item.status === 'pending' && item.clockReading
        ? clock.getCorrectionMs(item.clockReading)
        : 0;
    return shiftMs === 0
      ? []
      : {
          ...item,
          occurredAt: addMilliseconds(item.occurredAt, shiftMs),
          payload: shiftTimes(item.payload, shiftMs),
          clockReading: null,
        };
  }),
});
