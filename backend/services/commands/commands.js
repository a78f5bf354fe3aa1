import { randomBytes, randomUUID } from 'node:crypto';
import { canRead } from '@estatecrew/domain/core/entity.js';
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
} from '@estatecrew/domain/core/fields.js';
import { deriveId } from '@estatecrew/domain/core/ids.js';
import { getEarliest, getLatest } from '@estatecrew/domain/core/time.js';
import { entities } from '@estatecrew/domain/registry.js';
import { parseRequestInput } from './inputs.js';
import { attachMedia } from '../media/mediaAccess.js';
import { assertMembership } from '../projects/membership.js';
import { getRecord, resolveReads } from '../sync/reads.js';

const envelopeSchema = defineObjectField({
  id: defineIdField(),
  version: defineIntegerField(0, 2 ** 31 - 1),
  occurredAt: defineInstantField(),
});

const createSecret = () => randomBytes(16).toString('base64url');

function parseBody(command, body) {
  const payload = parseRequestInput(command.schema, body);
  const { id, version, occurredAt } = parseRequestInput(envelopeSchema, body);
  const checksVersion = command.checksVersion(payload);
  if (checksVersion && !Number.isInteger(version)) {
    throw createFieldError(
      'required',
      'version',
      `version is required by ${command.name}`,
    );
  }
  return {
    payload,
    id,
    version: checksVersion ? version : undefined,
    occurredAt,
  };
}

function buildInput(
  { recordId, idempotencyKey },
  { payload, id, version, occurredAt },
  { member, project, epoch },
  now,
) {
  const operationId = `${member.id}:${idempotencyKey}`;
  return {
    project,
    epoch,
    actor: member,
    operationId,
    recordId: recordId ?? id ?? deriveId(operationId),
    payload,
    version,
    at: getEarliest(now, getLatest(occurredAt ?? now, member.joinedAt ?? now)),
    receivedAt: now,
    createSecret,
  };
}

/** Applies today's access rules to a response, which may have been stored under earlier ones. */
function presentResponse({ status, entity, data }, member, current) {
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

async function computeOutcome(models, command, input) {
  const resolveGenerator = generator =>
    resolveReads(models, input.project.id, generator);
  try {
    assertMembership(input.actor);
    const outcome = await resolveGenerator(executeCommand(command, input));
    const isCreated = outcome.changes.some(
      ({ record, previous }) => record === outcome.result && !previous,
    );
    return {
      entity: command.resultEntity,
      status: isCreated ? 201 : 200,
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
    const outcome = await resolveGenerator(
      executeOperation(input, context => run(context, error), resultEntity),
    );
    return { entity: resultEntity, status: 202, ...outcome };
  }
}

export function createCommandService({ transactions, clock }) {
  /** Runs `command` once for each `idempotencyKey` of a user, and returns `{ status, data }`. */
  async function runCommand({
    command,
    userId,
    projectId,
    idempotencyKey = randomUUID(),
    recordId,
    body,
    knownAccess,
  }) {
    let parsedBody;

    async function computeCommand({ models, access }) {
      const { member, processedCommand } = access;
      if (processedCommand) {
        const { reply } = processedCommand;
        if (
          processedCommand.projectId !== projectId ||
          reply.command !== command.name
        ) {
          throw new DomainError(
            'idempotency_key_reused',
            'Idempotency-Key was used for another route or project',
          );
        }
        const current =
          reply.entity &&
          (await getRecord(models, projectId, reply.entity, reply.data.id));
        return { result: { reply, member, current }, changes: [] };
      }
      if (!command.rejection || !member?.joinedAt) {
        assertMembership(member, command.roles);
      }
      parsedBody ??= parseBody(command, body);
      const input = buildInput(
        { recordId, idempotencyKey },
        parsedBody,
        access,
        clock.getNow(),
      );
      const { status, entity, result, changes } = await computeOutcome(
        models,
        command,
        input,
      );
      const reply = { command: command.name, status, entity, data: result };
      return {
        result: { reply, member, current: result },
        changes: changes.concat(await attachMedia(models, member, changes)),
        extraWrites: [
          {
            table: 'processedCommands',
            isInsert: true,
            row: { userId, key: idempotencyKey, projectId, reply },
          },
        ],
      };
    }

    const { reply, member, current } = await transactions.runTransaction(
      { userId, projectId, idempotencyKey },
      computeCommand,
      knownAccess,
    );
    return presentResponse(reply, member, current);
  }

  return { runCommand };
}
