import { randomUUID } from 'node:crypto';
import { executeOperation } from '@estatecrew/domain/core/execute.js';
import { entities } from '@estatecrew/domain/registry.js';
import { advanceAccess, copyCounters, getChangeSeq } from './latestCommit.js';
import { resolveReads } from '../sync/reads.js';
import { computeGroup } from './writeGroup.js';

const MAX_GROUP_SIZE = 32;

/**
 * Numbers the synced records in `changes`, and returns the argument of `models.commit`.
 * Successive changes to one record become one write.
 */
export function buildChangeSet(projectId, previousSequence, changes) {
  const expectedChangeSeq = previousSequence?.changeSeq ?? 0;
  const sequence = {
    projectId,
    changeSeq: expectedChangeSeq,
    entitySeqs: { ...previousSequence?.entitySeqs },
  };
  const writesByKey = new Map();
  for (const { entity, record, previous } of changes) {
    const { isSynced, getAudience } = entities[entity];
    record.changeSeq = isSynced ? ++sequence.changeSeq : null;
    if (isSynced) {
      sequence.entitySeqs[entity] = record.changeSeq;
    }
    const key = entity + record.id;
    const audience = getAudience(record);
    writesByKey.set(key, {
      table: entity,
      isInsert: writesByKey.get(key)?.isInsert ?? !previous,
      row: { audience, pastAudience: audience, ...record },
    });
  }
  const writes = [...writesByKey.values()];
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
 * Computes `writes`, and commits those without an error in one statement. Returns their
 * `outcomes`, and the `commit` that is the next group's `latestCommit`. Under the lock it reads
 * everything anew. It throws if the statement stores nothing.
 */
async function commitGroup(models, writes, { isLocked, latestCommit }) {
  const { projectId } = writes[0].accessRequest;
  const accesses = await Promise.all(
    writes.map(
      ({ accessRequest, knownAccess }) =>
        (knownAccess &&
          !isLocked &&
          advanceAccess(knownAccess, latestCommit)) ||
        models.readAccess(accessRequest),
    ),
  );
  const access = accesses.reduce((oldest, other) =>
    getChangeSeq(other) < getChangeSeq(oldest) ? other : oldest,
  );
  const counters = copyCounters(access, latestCommit);
  const findRecords = async (entity, query) =>
    entity === 'counters' && counters.has(query.filter.id)
      ? [counters.get(query.filter.id)]
      : models.find(entity, query);
  const outcomes = await computeGroup({ find: findRecords }, writes, accesses);
  const changes = outcomes.flatMap(outcome => outcome.changes ?? []);
  const changeSet = buildChangeSet(projectId, access.sequence, changes);
  changeSet.writes.push(
    ...outcomes.flatMap(({ extraWrites = [] }) => extraWrites),
  );
  const { sequence, expectedChangeSeq } = changeSet;
  if (changeSet.writes.length > 0 && !(await models.commit(changeSet))) {
    throw new Error(
      `Project ${projectId} is past changeSeq ${expectedChangeSeq}`,
    );
  }
  for (const { entity, record } of changes) {
    if (entity === 'counters') {
      counters.set(record.id, record);
    }
  }
  return {
    outcomes,
    commit: {
      epochId: access.epoch.id,
      sequence: sequence ?? access.sequence,
      counters,
    },
  };
}

/**
 * Owns every write to a project's records, and makes them serializable.
 *
 * A process queues each project's writes, and commits those that are waiting as one group.
 * The group reads without locks, and its commit succeeds only if the project's change sequence
 * has not moved since its first read. After a lost race or a rejection, whose reads may have been
 * inconsistent, the failed writes run again under the project's row lock: together, then alone.
 */
export function createTransactionService({ models, clock, changeEvents }) {
  const queues = new Map();

  function getQueue(projectId) {
    if (!queues.has(projectId)) {
      queues.set(projectId, {
        projectId,
        pendingWrites: [],
        isDraining: false,
        latestCommit: null,
      });
    }
    return queues.get(projectId);
  }

  /** Attempts `writes` as one group, settles those whose outcome is final, and returns the others. */
  async function runGroup(queue, writes, { isLocked }) {
    const attempt = isLocked
      ? models.withProjectLock(queue.projectId, lockedModels =>
          commitGroup(lockedModels, writes, { isLocked }),
        )
      : commitGroup(models, writes, { latestCommit: queue.latestCommit });
    const { outcomes, commit: commitChanges } = await attempt.catch(error => ({
      outcomes: writes.map(() => ({ error })),
    }));
    queue.latestCommit = commitChanges ?? queue.latestCommit;
    const isFinal = isLocked && writes.length === 1;
    const failedWrites = [];
    outcomes.forEach((outcome, index) => {
      if (!outcome.error) {
        writes[index].resolve(outcome);
      } else if (isFinal || outcome.error.code === 'unavailable') {
        // After a lost connection the commit may have succeeded, so it is not repeated here.
        writes[index].reject(outcome.error);
      } else {
        failedWrites.push(writes[index]);
      }
    });
    return failedWrites;
  }

  async function drainQueue(queue) {
    while (queue.pendingWrites.length > 0) {
      let writes = queue.pendingWrites.splice(0, MAX_GROUP_SIZE);
      writes = await runGroup(queue, writes, { isLocked: false });
      if (writes.length > 1) {
        writes = await runGroup(queue, writes, { isLocked: true });
      }
      for (const write of writes) {
        await runGroup(queue, [write], { isLocked: true });
      }
    }
    queue.isDraining = false;
    // A request may name a project that does not exist.
    if (!queue.latestCommit?.sequence) {
      queues.delete(queue.projectId);
    }
  }

  /**
   * Commits the `changes` and `extraWrites` that `compute({ models, access, isAlone })` resolves
   * to, and returns its `result`. `compute` may run several times. Unless `isAlone`, it must read
   * every record through that `models.find`. `knownAccess` spares a read of `accessRequest`.
   */
  async function runTransaction(accessRequest, compute, knownAccess) {
    const { projectId } = accessRequest;
    const queue = getQueue(projectId);
    if (!queue.isDraining) {
      queue.isDraining = true;
      // Requests that were authenticated by one statement join one group.
      process.nextTick(drainQueue, queue);
    }
    const { result, changes } = await new Promise((resolve, reject) => {
      queue.pendingWrites.push({
        accessRequest,
        compute,
        knownAccess,
        resolve,
        reject,
      });
    });
    changeEvents.emit('commit', projectId, changes);
    return result;
  }

  /** Runs the domain generator `run(context)`, stores nothing, and returns `{ result, changes }`. */
  async function computeOperation(readModels, projectId, access, run) {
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
    runTransaction({ projectId, userId }, ({ models: readModels, access }) =>
      computeOperation(readModels, projectId, access, run),
    );

  /**
   * For a write too large for one statement. Runs `work({ models, access, runBatch })`
   * in one transaction under the project's row lock, and rolls back if it throws.
   * Each `runBatch(run)` runs a domain generator, which reads the earlier ones' writes.
   */
  async function runBatchedTransaction(accessRequest, work) {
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

  return {
    runTransaction,
    computeOperation,
    runOperation,
    runBatchedTransaction,
  };
}
