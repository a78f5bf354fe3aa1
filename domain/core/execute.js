import * as registry from '../registry.js';
import { assertCommandRole } from './command.js';
import { canRead } from './entity.js';
import { DomainError } from './errors.js';
import { deriveId } from './ids.js';
import { createTriggerRunner } from './triggers.js';
import { createUnitOfWork } from './unitOfWork.js';

/**
 * Runs the generator `run(context)`, then the triggers of what it changed, and
 * returns `{ result, isCreated, changes, rows }`. The context is `input` with
 * `records` and `createId`:
 *
 * - `project`, `actor` (a member or SYSTEM_ACTOR), `recordId`, `payload`, `target`
 * - `at`: when the user acted; `receivedAt`: the server's time, null in the app
 * - `isQueued`: whether the request named its `occurredAt`, as a queue does; on the server only
 * - `epoch`: the database epoch, null in the app
 * - `createSecret()`: unguessable text, on the server only
 * - `canFlush`: whether the host accepts the `{ changes, rows }` that `records.flush` yields
 * - `records`: the unit of work; `registry`: registry.js, which a module cannot import
 * - `createId()`: ids that follow from `operationId`, so the app and the server
 *   give a command's records the same ones
 */
export function* executeOperation(input, run, resultEntity) {
  const runRegisteredTriggers = createTriggerRunner(registry.triggers);
  const createdIds = new Set();
  function* runTriggers() {
    yield* runRegisteredTriggers(context);
    for (const { entity, record, previous } of records.listChanges()) {
      if (entity === resultEntity && !previous) {
        createdIds.add(record.id);
      }
    }
  }
  const records = createUnitOfWork({
    entities: registry.entities,
    projectId: input.project.id,
    at: input.at,
    runTriggers: input.canFlush && runTriggers,
  });
  let idCount = 0;
  const context = {
    registry,
    records,
    createId: () => deriveId(input.operationId, idCount++),
    ...input,
  };
  const result = yield* run(context);
  yield* runTriggers();
  return {
    result: resultEntity ? yield* records.get(resultEntity, result.id) : result,
    isCreated: createdIds.has(result?.id),
    changes: records.listChanges(),
    rows: records.listRows(),
  };
}

function* loadTarget(command, { records, recordId, actor, payload, version }) {
  const target = yield* records.get(command.entity, recordId);
  if (
    !target ||
    (command.checksVisibility &&
      !canRead(registry.entities[command.entity], target, actor) &&
      !command.acceptsFormerReader?.(target, actor, payload))
  ) {
    throw new DomainError(
      'not_found',
      `${command.entity} has no visible record ${recordId}`,
    );
  }
  if (version !== undefined && version !== target.version) {
    throw new DomainError(
      'version_conflict',
      `version ${version} is stale; the current version is ${target.version}`,
    );
  }
  return target;
}

/** Runs `command` on a parsed payload. `input.version`, if given, must be the target's. */
export const executeCommand = (command, input) =>
  executeOperation(
    input,
    function* runCommand(context) {
      assertCommandRole(command, context.actor);
      const target = command.hasTarget
        ? yield* loadTarget(command, context)
        : null;
      return yield* command.run({ target, ...context });
    },
    command.resultEntity,
  );
