import { DomainError } from '@estatecrew/domain/core/errors.js';
import {
  executeCommand,
  executeOperation,
} from '@estatecrew/domain/core/execute.js';
import { createPredicate, runQuery } from '@estatecrew/domain/core/query.js';
import { commands } from '@estatecrew/domain/registry.js';
import { shallow } from 'zustand/vanilla/shallow';
import { listUnsentItems } from '../queue/queueOrder.js';
import { isPendingRead } from '../storage/recordMap.js';

// By queue item: the `reads` of its last run, and the `changes` and `writes` that followed from them.
const lastReplays = new WeakMap();

function resolveRead(records, { entity, id, query }) {
  if (!query) {
    return records[entity].get(id);
  }
  const { filter, ...order } = query;
  return runQuery(records[entity].filter(createPredicate(filter)), order);
}

function resolveReads(generator, readRecords) {
  let step = generator.next();
  while (!step.done) {
    step = generator.next(readRecords(step.value));
  }
  return step.value;
}

/** Whether each of `reads` still has its result. The queries, which scan their entity, are tested last. */
const areReadsCurrent = (records, reads) =>
  reads.every(
    ({ request, result }) =>
      request.query || resolveRead(records, request) === result,
  ) &&
  reads.every(
    ({ request, result, queriedMap }) =>
      !request.query ||
      records[request.entity] === queriedMap ||
      shallow(resolveRead(records, request), result),
  );

/**
 * Runs a queue item's command on `records`, and returns `{ result, changes }` or throws
 * its rejection. It appends what the command reads to `reads`.
 */
export function runLocally(
  records,
  { userId, projectId },
  { op, localId, recordId, payload, occurredAt },
  { execute = executeCommand, reads = [] } = {},
) {
  function readRecords(request) {
    const result = resolveRead(records, request);
    const queriedMap = request.query && records[request.entity];
    reads.push({ request, result, queriedMap });
    return result;
  }
  const project = readRecords({ entity: 'projects', id: projectId });
  const actor = readRecords({ entity: 'members', id: userId });
  if (!project || !actor) {
    throw new DomainError(
      'not_found',
      `project ${projectId} is not in the cache`,
    );
  }
  const command = commands[op];
  const substituteId = command.getSubstituteId?.(recordId, userId);
  const recordMap = records[command.entity];
  const generator = execute(command, {
    project,
    actor,
    operationId: `${userId}:${localId}`,
    recordId:
      recordMap.has(substituteId) && !recordMap.has(recordId)
        ? substituteId
        : recordId,
    payload,
    at: occurredAt,
    receivedAt: null,
    epoch: null,
  });
  return resolveReads(generator, readRecords);
}

/** Returns the result of the domain generator `run(context)` on `records` at the time `at`. It stores nothing. */
export function previewLocally(records, { userId, projectId }, at, run) {
  const input = {
    project: records.projects.get(projectId),
    actor: records.members.get(userId),
    at,
    receivedAt: null,
  };
  return resolveReads(executeOperation(input, run), request =>
    resolveRead(records, request),
  ).result;
}

/** Like `runLocally`, for an item that is about to be queued. Its first replay reuses this run. */
export function runNewItem(records, identity, item) {
  const reads = [];
  const outcome = runLocally(records, identity, item, { reads });
  lastReplays.set(item, { reads, changes: outcome.changes });
  return outcome;
}

/** Returns the changes that `item` makes to `records`, or null if they reject it. */
export function tryLocally(records, identity, item, options) {
  try {
    return runLocally(records, identity, item, options).changes;
  } catch (error) {
    if (isPendingRead(error)) {
      throw error;
    }
    // A defect in one command must not keep the app from starting and sending its queue.
    if (!(error instanceof DomainError)) {
      console.error(`Replay of ${item.op} failed`, error);
    }
    return null;
  }
}

/** Runs a queued command as the server will: if it is rejected, its `rejection` runs instead. */
function* executeQueued(command, input) {
  try {
    return yield* executeCommand(command, input);
  } catch (error) {
    if (!command.rejection) {
      throw error;
    }
    return yield* executeOperation(input, context =>
      command.rejection.run(context, error),
    );
  }
}

/** Lists the `{ entity, record }` that `item` writes. Its command runs again only if what it read has changed. */
function listWrites(records, identity, item, isUnsynced) {
  let replay = lastReplays.get(item);
  if (!replay || !areReadsCurrent(records, replay.reads)) {
    const reads = [];
    const changes =
      tryLocally(records, identity, item, { execute: executeQueued, reads }) ??
      [];
    replay = { reads, changes };
    lastReplays.set(item, replay);
  }
  replay.writes ??= replay.changes.map(({ entity, record, previous }) => {
    const draftNumber = item.created.find(
      ({ id }) => id === record.id,
    )?.draftNumber;
    // The cached version may already count this command, if its response was lost.
    const version =
      item.version && !item.predecessorId && record.id === item.recordId
        ? Math.max(previous.version, item.version + 1)
        : record.version;
    return { entity, record: { draftNumber, ...record, version, isUnsynced } };
  });
  return replay.writes;
}

/**
 * Returns `baseRecords` with the queue's `items` replayed over them. A record that
 * an unsent command changed has `isUnsynced`, and one that it created `draftNumber`.
 */
export function replayItems(baseRecords, identity, items) {
  const records = { ...baseRecords };
  function setRecord(entity, record) {
    records[entity] = records[entity].withRecords([record]);
  }

  const unsentItems = new Set(listUnsentItems(items));
  for (const item of baseRecords.projects.has(identity.projectId)
    ? items
    : []) {
    const isUnsynced = unsentItems.has(item);
    const isEscalated = item.status === 'escalated';
    const command = commands[item.op];
    const { resultEntity } = isEscalated ? command.rejection : command;
    const serverRecord =
      resultEntity && item.result?.changeSeq ? item.result : null;
    // A sync can deliver a command's effect before its response arrives.
    const isDelivered = serverRecord
      ? baseRecords[resultEntity].get(serverRecord.id)?.changeSeq >=
        serverRecord.changeSeq
      : item.created.some(({ entity, id }) => baseRecords[entity].has(id));
    if (isDelivered || item.isDelivered) {
      continue;
    }
    const isSubstituted =
      serverRecord &&
      serverRecord.id ===
        command.getSubstituteId?.(item.recordId, identity.userId);
    if (isUnsynced || (item.status === 'acknowledged' && !isSubstituted)) {
      listWrites(records, identity, item, isUnsynced).forEach(
        ({ entity, record }) => setRecord(entity, record),
      );
    }
    if (serverRecord) {
      setRecord(resultEntity, serverRecord);
    }
  }
  return records;
}
