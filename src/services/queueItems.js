import { parseInput } from '@estatecrew/domain/core/fields.js';
import { isUuid } from '@estatecrew/domain/core/ids.js';
import { commands } from '@estatecrew/domain/registry.js';
import { createLocalId } from '../utils/localIds.js';
import { replayItems, runLocally } from './localView.js';
import { getChain, hasFailed } from './queueOrder.js';

// Functions that plan an edit of the queue. `scope` is `{ identity, serverRecords, records, now }`,
// where `records` are the server's with the queue replayed.

function collectIds(value) {
  if (value !== null && typeof value === 'object') {
    return Object.values(value).flatMap(collectIds);
  }
  return isUuid(value) ? [value] : [];
}

const getServerVersion = ({ serverRecords }, { entity, recordId }) =>
  serverRecords[entity].get(recordId)?.version;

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

const setsVersion = (item, recordId) =>
  item.recordId === recordId &&
  (item.version !== undefined || !commands[item.op].hasTarget);

/** Validates and runs a new command. Returns its item and its result. */
function buildItem(items, scope, { command, ...options }) {
  const {
    localId = createLocalId(),
    recordId = createLocalId(),
    actionId = localId,
  } = options;
  const item = {
    localId,
    actionId,
    position: Math.max(
      Date.now(),
      (items[items.length - 1]?.position ?? 0) + 1,
    ),
    op: command.name,
    entity: command.entity,
    recordId,
    payload: parseInput(command.schema, options.payload ?? {}),
    occurredAt: options.occurredAt ?? scope.now,
    seenRecord: scope.records[command.entity].get(recordId) ?? null,
    status: 'pending',
    attempts: 0,
  };
  const { result, changes } = runLocally(scope.records, scope.identity, item);
  if (command.checksVersion(item.payload)) {
    const hasPredecessor = items.some(
      other =>
        setsVersion(other, recordId) &&
        (other.status === 'pending' || hasFailed(other)),
    );
    // The predecessor's reply raises the version of the commands that follow it.
    item.version = hasPredecessor
      ? (getServerVersion(scope, item) ?? 1)
      : (options.version ?? item.seenRecord.version);
  }
  item.created = numberDrafts(items, changes);
  item.changedIds = [
    ...new Set([recordId, ...changes.map(({ record }) => record.id)]),
  ];
  item.referencedIds = collectIds(item.payload);
  return { item, result };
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
      { ...scope, records },
      { actionId: add[0]?.actionId, ...request },
    );
    add.push(item);
    results.push(result);
  }
  return { add, results };
}

export function planAcknowledgement(items, item, { status, data }) {
  const successors = items.filter(
    other =>
      setsVersion(item, other.recordId) &&
      other.position > item.position &&
      other.version < data.version &&
      data.id === other.recordId,
  );
  return {
    save: [
      {
        ...item,
        status: status === 202 ? 'escalated' : 'acknowledged',
        result: data,
      },
      ...successors.map(other => ({ ...other, version: data.version })),
    ],
  };
}

/** Queues a failed item's chain again on the record's current version, with its original times. */
export function planResend(items, scope, localId, editedPayload) {
  return {
    save: getChain(items, localId).map(item => {
      const payload =
        editedPayload && item.localId === localId
          ? parseInput(commands[item.op].schema, editedPayload)
          : item.payload;
      return {
        ...item,
        payload,
        referencedIds: collectIds(payload),
        version:
          item.version && (getServerVersion(scope, item) ?? item.version),
        status: 'pending',
        error: undefined,
      };
    }),
  };
}

/** Turns a failed item's chain into notes. Items without text or photos have nothing to keep. */
export function planNotes(items, localId) {
  return {
    save: getChain(items, localId).map(item => {
      const payload = commands[item.op].toNote?.(item.payload);
      if (payload) {
        return {
          ...item,
          payload,
          version: undefined,
          status: 'pending',
          error: undefined,
        };
      }
      // `discarded` items are deleted after the next sync; one write keeps this edit atomic.
      return commands[item.op].toNote
        ? { ...item, status: 'discarded' }
        : {
            error: { code: 'version_conflict' },
            ...item,
            status: hasFailed(item) ? item.status : 'conflict',
          };
    }),
  };
}
