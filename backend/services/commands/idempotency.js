import { hash } from 'node:crypto';
import { applyDefaults, canRead } from '@estatecrew/domain/core/entity.js';
import { DomainError } from '@estatecrew/domain/core/errors.js';
import { addMilliseconds, DAY_MS } from '@estatecrew/domain/core/time.js';
import { entities } from '@estatecrew/domain/registry.js';
import stringify from 'safe-stable-stringify';
import { buildRejectionRow, isRejectionRow } from './attempts.js';

export const RESPONSE_RETENTION_MS = 60 * DAY_MS;
const COMPACTION_BATCH_SIZE = 500;

/** Hashes `value` without its null fields and its `at` fields, which the app corrects between attempts. */
export const hashRequest = value =>
  hash(
    'sha256',
    stringify(value, (key, child) =>
      key === 'at' || child === null ? undefined : child,
    ),
    'base64url',
  ).slice(0, 22);

const mapFields = (fields, getValue) =>
  Object.fromEntries(fields.map(field => [field, getValue(field)]));

/** The `processedCommands` row that stores `response`, which is `{ status, entity, data }`. */
export function buildResponseRow(request, response, now) {
  const { status, entity, data } = response;
  const omissions =
    entity && mapFields(entities[entity].growingFields, () => undefined);
  return {
    table: 'processedCommands',
    isInsert: true,
    row: {
      userId: request.userId,
      key: request.idempotencyKey,
      projectId: request.projectId,
      requestHash: request.getHash(),
      status,
      recordId: data?.id,
      recordVersion: data?.version,
      reply: {
        command: request.name,
        status,
        entity,
        data: entity ? { ...data, ...omissions } : data,
      },
      responseExpiresAt: addMilliseconds(now, RESPONSE_RETENTION_MS),
    },
  };
}

/** Applies today's access rules to a response, which may have been stored under earlier ones. */
function redactResponse({ status, entity, data }, member, current) {
  if (!entity) {
    return { status, data };
  }
  const isReadable =
    member.status === 'active' &&
    current &&
    canRead(entities[entity], current, member);
  return {
    status,
    data: isReadable
      ? entities[entity].redact(data, member, current)
      : { id: data.id, version: data.version },
  };
}

function* readStoredResponse(request, { member, processedCommand }) {
  const { projectId, requestHash, reply, status } = processedCommand;
  if (isRejectionRow(processedCommand)) {
    throw new DomainError(
      'attempt_rejected',
      `this Idempotency-Attempt was rejected with status ${status}: send the next one`,
    );
  }
  if (
    projectId !== request.projectId ||
    (reply && reply.command !== request.name) ||
    (requestHash && requestHash !== request.getHash())
  ) {
    throw new DomainError(
      'idempotency_key_reused',
      'Idempotency-Key was used for another project, route or body',
    );
  }
  if (!reply) {
    const { recordId: id, recordVersion: version } = processedCommand;
    return { status, data: id ? { id, version } : {} };
  }
  const entity = entities[reply.entity];
  const current = entity && (yield { entity: entity.name, id: reply.data.id });
  const data = current
    ? applyDefaults(entity, {
        ...reply.data,
        ...mapFields(entity.growingFields, field => current[field]),
      })
    : reply.data;
  return redactResponse({ ...reply, data }, member, current);
}

/**
 * Runs the generator `execute(input)` once for each `idempotencyKey` of a user, and resolves to
 * `{ status, data }`. `execute` returns an outcome with `status`, and with `entity` if its result is
 * a record. `request` is that of `runWrite`, with the route's `name` and `getHash()`.
 */
export const runIdempotentWrite = (transactions, request, execute) =>
  transactions.runWrite(request, function* executeOnce(input, access) {
    if (access.processedCommand) {
      return {
        result: yield* readStoredResponse(request, access),
        changes: [],
      };
    }
    const { status, entity, result, changes, rows } = yield* execute(input);
    const response = { status, entity, data: result };
    return {
      // The commit sets the result's `changeSeq`, so it is copied only afterwards.
      getResult: () => redactResponse(response, input.actor, result),
      changes,
      listRows: () =>
        request.idempotencyKey
          ? [...rows, buildResponseRow(request, response, input.receivedAt)]
          : rows,
    };
  });

/** Stores that `error` rejected the attempt, and throws it. If a copy of the request has succeeded meanwhile, resolves to its response. */
export async function storeRejection(transactions, request, error) {
  const response = await transactions.runWrite(
    { ...request, knownAccess: undefined },
    function* rejectOnce(_input, access) {
      const { processedCommand } = access;
      const hasSucceeded =
        processedCommand && !isRejectionRow(processedCommand);
      return {
        result: hasSucceeded && (yield* readStoredResponse(request, access)),
        changes: [],
        rows: processedCommand ? [] : [buildRejectionRow(request, error)],
      };
    },
  );
  return response || Promise.reject(error);
}

/** Reduces each expired response to its key, request hash, status, id and version. */
export async function compactResponses(models, now, signal) {
  const filter = { responseExpiresAt: { lt: now } };
  let rows;
  do {
    rows = await models.find('processedCommands', {
      filter,
      omittedFields: ['reply'],
      sort: ['responseExpiresAt'],
      limit: COMPACTION_BATCH_SIZE,
    });
    await models.update(
      'processedCommands',
      { or: rows.map(({ userId, key }) => ({ userId, key })) },
      { reply: null, responseExpiresAt: null },
    );
  } while (rows.length === COMPACTION_BATCH_SIZE && !signal?.aborted);
}
