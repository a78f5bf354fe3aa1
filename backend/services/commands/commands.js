import { randomUUID } from 'node:crypto';
import { assertCommandRole } from '@estatecrew/domain/core/command.js';
import {
  createFieldError,
  DomainError,
} from '@estatecrew/domain/core/errors.js';
import {
  executeCommand,
  executeOperation,
} from '@estatecrew/domain/core/execute.js';
import {
  defineIdField,
  defineInstantField,
  defineIntegerField,
  defineObjectField,
  parseInput,
} from '@estatecrew/domain/core/fields.js';
import { deriveId } from '@estatecrew/domain/core/ids.js';
import { getEarliest, getLatest } from '@estatecrew/domain/core/time.js';
import { assertMembership } from '../projects/membership.js';
import { endsAttempt, getBaseKey } from './attempts.js';
import {
  hashRequest,
  runIdempotentWrite,
  storeRejection,
} from './idempotency.js';

const envelopeSchema = defineObjectField({
  id: defineIdField(),
  version: defineIntegerField(0, 2 ** 31 - 1),
  occurredAt: defineInstantField(),
});

const parseBody = (command, body) => ({
  payload: parseInput(command.schema, body),
  ...parseInput(envelopeSchema, body),
});

/** The hash omits `version` and `occurredAt`, and the defaults that a later release's schema may add. */
const hashCommand = ({ command, recordId, body }, { id, payload }) =>
  hashRequest([
    command.name,
    recordId ?? id,
    Object.fromEntries(
      Object.entries(payload).filter(([field]) => field in body),
    ),
  ]);

function completeInput(
  input,
  { command, recordId, idempotencyKey = randomUUID() },
  { payload, id, version, occurredAt },
) {
  const { actor, receivedAt: now } = input;
  const checksVersion = command.checksVersion(payload);
  if (checksVersion && !Number.isInteger(version)) {
    throw createFieldError(
      'required',
      'version',
      `version is required by ${command.name}`,
    );
  }
  const operationId = `${actor.id}:${getBaseKey(idempotencyKey)}`;
  return Object.assign(input, {
    operationId,
    recordId: recordId ?? id ?? deriveId(operationId),
    payload,
    version: checksVersion ? version : undefined,
    at: getEarliest(now, getLatest(occurredAt ?? now, actor.joinedAt ?? now)),
    isQueued: Boolean(occurredAt),
    // `rejection` commits in place of the command, which must therefore have stored nothing.
    canFlush: !command.rejection,
  });
}

function* executeWithRejection(command, input) {
  try {
    assertMembership(input.actor);
    const outcome = yield* executeCommand(command, input);
    return {
      entity: command.resultEntity,
      status: outcome.isCreated ? 201 : 200,
      ...outcome,
    };
  } catch (error) {
    if (
      !command.rejection ||
      !(error instanceof DomainError) ||
      error.status >= 500
    ) {
      throw error;
    }
    const { run, resultEntity } = command.rejection;
    const outcome = yield* executeOperation(
      input,
      context => run(context, error),
      resultEntity,
    );
    return { entity: resultEntity, status: 202, ...outcome };
  }
}

export function createCommandService({ transactions }) {
  /**
   * Resolves to `{ status, data }`. `request` is `{ command, userId, projectId, body }`,
   * with any of `recordId`, `idempotencyKey`, `knownAccess` and `isAttempt` (see attempts.js).
   */
  function runCommand(request) {
    const { command, body } = request;
    let parsedBody;
    const getParsedBody = () => (parsedBody ??= parseBody(command, body));
    const getHash = () => hashCommand(request, getParsedBody());
    const write = { name: command.name, getHash, ...request };
    let member;
    return runIdempotentWrite(transactions, write, input => {
      member = input.actor;
      if (!command.rejection || !input.actor?.joinedAt) {
        assertMembership(input.actor);
        assertCommandRole(command, input.actor);
      }
      return executeWithRejection(
        command,
        completeInput(input, request, getParsedBody()),
      );
    }).catch(error =>
      request.isAttempt && endsAttempt(error, member)
        ? storeRejection(transactions, write, error)
        : Promise.reject(error),
    );
  }

  return { runCommand };
}
