import { randomUUID } from 'node:crypto';
import { executeOperation } from '@estatecrew/domain/core/execute.js';
import { entities } from '@estatecrew/domain/registry.js';
import AsyncLock from 'async-lock';
import { resolveReads } from './reads.js';

/** Numbers the synced records in `changes`, and returns the argument of `models.commit`. */
export function buildChangeSet(projectId, previousSequence, changes) {
  const expectedChangeSeq = previousSequence?.changeSeq ?? 0;
  const sequence = {
    projectId,
    changeSeq: expectedChangeSeq,
    entitySeqs: { ...previousSequence?.entitySeqs },
  };
  const writes = changes.map(({ entity, record, previous }) => {
    const { isSynced, getAudience } = entities[entity];
    record.changeSeq = isSynced ? ++sequence.changeSeq : null;
    if (isSynced) {
      sequence.entitySeqs[entity] = record.changeSeq;
    }
    const audience = getAudience(record);
    return {
      table: entity,
      isInsert: !previous,
      row: { audience, pastAudience: audience, ...record },
    };
  });
  // An update overwrites what was read, so it is guarded even if its record is not synced.
  if (
    sequence.changeSeq === expectedChangeSeq &&
    writes.some(({ isInsert }) => !isInsert)
  ) {
    sequence.changeSeq++;
  }
  return {
    writes,
    expectedChangeSeq,
    sequence: sequence.changeSeq > expectedChangeSeq ? sequence : null,
  };
}

/**
 * Owns every write to a project's records, and makes them serializable.
 *
 * An attempt reads without locks and commits in one statement, which succeeds only
 * if the project's change sequence has not moved since `access` was read. Writes
 * to one project are serialized inside a process, so that usually holds. After a
 * lost race or a refusal, whose reads may have been inconsistent, the attempt is
 * repeated under the project's row lock.
 */
export function createTransactionService({ models, clock, changeEvents }) {
  const projectQueues = new AsyncLock({ maxPending: Infinity });

  /**
   * Runs `work({ models, access, commit })` and returns its result. `work` may run
   * twice, and calls `commit(changes, extraWrites)` at most once a run.
   * `knownAccess` spares the first read of `accessRequest`.
   */
  function transact(accessRequest, work, knownAccess) {
    const { projectId } = accessRequest;
    const initialAccess = projectQueues.isBusy(projectId) ? null : knownAccess;
    let committedChanges = [];

    async function runAttempt(attemptModels, givenAccess) {
      const access =
        givenAccess ?? (await attemptModels.readAccess(accessRequest));
      async function commit(changes, extraWrites = []) {
        const changeSet = buildChangeSet(projectId, access.sequence, changes);
        changeSet.writes = changeSet.writes.concat(extraWrites);
        if (
          changeSet.writes.length > 0 &&
          !(await attemptModels.commit(changeSet))
        ) {
          throw new Error(
            `Project ${projectId} is past changeSeq ${changeSet.expectedChangeSeq}`,
          );
        }
        committedChanges = changes;
      }
      return work({ models: attemptModels, access, commit });
    }

    return projectQueues.acquire(projectId, async () => {
      const result = await runAttempt(models, initialAccess).catch(error => {
        // After a lost connection the commit may have succeeded, so it is not repeated here.
        if (error.code === 'unavailable') {
          throw error;
        }
        return models.withProjectLock(projectId, lockedModels =>
          runAttempt(lockedModels),
        );
      });
      changeEvents.emit('commit', projectId, committedChanges);
      return result;
    });
  }

  /** Runs the domain generator `run(context)`, stores nothing, and returns `{ result, changes }`. */
  function computeOperation(readModels, projectId, access, run) {
    const now = clock.getNow();
    const input = {
      project: access.project ?? { id: projectId },
      actor: access.member,
      epoch: access.epoch,
      operationId: randomUUID(),
      at: now,
      receivedAt: now,
    };
    return resolveReads(readModels, projectId, executeOperation(input, run));
  }

  /**
   * Runs the domain generator `run(context)` in one transaction, with the member
   * `userId` as its actor if given, and returns its result. It checks no permission.
   */
  const runOperation = ({ projectId, userId }, run) =>
    transact(
      { projectId, userId },
      async ({ models: attemptModels, access, commit }) => {
        const { result, changes } = await computeOperation(
          attemptModels,
          projectId,
          access,
          run,
        );
        await commit(changes);
        return result;
      },
    );

  /**
   * For a write too large for one statement. Runs `work({ models, access, runBatch })`
   * in one transaction under the project's row lock, and rolls back if it throws.
   * Each `runBatch(run)` runs a domain generator, which reads the earlier ones' writes.
   */
  async function transactInBatches(accessRequest, work) {
    const { projectId } = accessRequest;
    const changeLists = [];
    const outcome = await models.withProjectLock(
      projectId,
      async lockedModels => {
        const access = await lockedModels.readAccess(accessRequest);
        let { sequence } = access;
        async function runBatch(run) {
          const { result, changes } = await computeOperation(
            lockedModels,
            projectId,
            access,
            run,
          );
          if (changes.length > 0) {
            const changeSet = buildChangeSet(projectId, sequence, changes);
            await lockedModels.commit(changeSet);
            sequence = changeSet.sequence ?? sequence;
            changeLists.push(changes);
          }
          return result;
        }
        return work({ models: lockedModels, access, runBatch });
      },
    );
    changeLists.forEach(changes =>
      changeEvents.emit('commit', projectId, changes),
    );
    return outcome;
  }

  return { transact, computeOperation, runOperation, transactInBatches };
}
