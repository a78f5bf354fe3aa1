import { startCommit } from './changeSet.js';
import { advanceAccess, copyCounters, getChangeSeq } from './latestCommit.js';
import { computeGroup } from './writeGroup.js';

const MAX_GROUP_SIZE = 32;

/**
 * Computes `writes`, and commits those without an error in one statement. Returns their
 * `outcomes`, and the `commit` that is the next group's `latestCommit`. With `isLocked` it
 * ignores `knownAccess`. It throws if the statement stores nothing.
 */
async function commitGroup(models, writes, { isLocked, latestCommit }) {
  const accesses = await Promise.all(
    writes.map(
      ({ request }) =>
        (request.knownAccess &&
          !isLocked &&
          advanceAccess(request.knownAccess, latestCommit)) ||
        models.readAccess(request),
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
  const successes = outcomes.filter(({ error }) => !error);
  const { sequence, completion } = startCommit(
    models,
    writes[0].request.projectId,
    access.sequence,
    successes,
  );
  await completion;
  for (const { entity, record } of successes.flatMap(
    ({ changes }) => changes,
  )) {
    if (entity === 'counters') {
      counters.set(record.id, record);
    }
  }
  return { outcomes, commit: { epochId: access.epoch.id, sequence, counters } };
}

/**
 * One project's writes in this process. A waiting write holds no connection.
 *
 * A write is `{ request, compute({ models, access }) }`, which shares a commit with adjacent writes
 * and may run several times, or `{ request, runExclusive(models) }`, which runs once under the
 * project's lock. `request.onBlocked()` is called when it waits for an exclusive write, or for
 * another process's lock.
 *
 * A group reads without locks, and its commit succeeds only if the project's change sequence
 * has not moved since its first read. After a lost race or a rejection, whose reads may have been
 * inconsistent, the failed writes run again under the lock: together, then alone.
 */
export function createWriteQueue(models, projectId, onDrain) {
  const pendingWrites = [];
  let latestCommit = null;
  let isDraining = false;
  let isBlocked = false;

  function markBlocked(writes) {
    isBlocked = true;
    [...writes, ...pendingWrites].forEach(({ request }) =>
      request.onBlocked?.(),
    );
  }

  const runLocked = (writes, work) =>
    models
      .withProjectLock(projectId, work, () => markBlocked(writes))
      .finally(() => {
        isBlocked = false;
      });

  /** Attempts `writes` as one group, settles those whose outcome is final, and returns the others. */
  async function runGroup(writes, { isLocked }) {
    const attempt = isLocked
      ? runLocked(writes, locked => commitGroup(locked, writes, { isLocked }))
      : commitGroup(models, writes, { latestCommit });
    const { outcomes, commit } = await attempt.catch(error => ({
      outcomes: writes.map(() => ({ error })),
    }));
    latestCommit = commit ?? latestCommit;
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

  async function runNextGroup() {
    const groupSize = pendingWrites.findIndex(
      ({ runExclusive, request }, index) =>
        runExclusive ||
        index === MAX_GROUP_SIZE ||
        (index > 0 &&
          (request.isUngrouped || pendingWrites[0].request.isUngrouped)),
    );
    let writes = pendingWrites.splice(0, groupSize < 0 ? Infinity : groupSize);
    writes = await runGroup(writes, { isLocked: false });
    if (writes.length > 1) {
      writes = await runGroup(writes, { isLocked: true });
    }
    for (const write of writes) {
      await runGroup([write], { isLocked: true });
    }
  }

  async function drainQueue() {
    while (pendingWrites.length > 0) {
      if (pendingWrites[0].runExclusive) {
        const write = pendingWrites.shift();
        markBlocked([]);
        await runLocked([write], write.runExclusive).then(
          write.resolve,
          write.reject,
        );
      } else {
        await runNextGroup();
      }
    }
    isDraining = false;
    onDrain({ hasProject: Boolean(latestCommit?.sequence) });
  }

  return function enqueueWrite(write) {
    if (isBlocked) {
      write.request.onBlocked?.();
    }
    if (!isDraining) {
      isDraining = true;
      // Requests that one statement authenticated join one group.
      process.nextTick(drainQueue);
    }
    return new Promise((resolve, reject) => {
      pendingWrites.push({ resolve, reject, ...write });
    });
  };
}
