import { randomBytes, randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { executeOperation } from '@estatecrew/domain/core/execute.js';
import { SYSTEM_ACTOR } from '@estatecrew/domain/core/roles.js';
import AsyncLock from 'async-lock';
import pLimit from 'p-limit';
import { attachMedia } from '../media/mediaAccess.js';
import { resolveReads } from '../sync/reads.js';
import { createBatchWriter } from './batchWriter.js';
import { createWriteQueue } from './writeQueue.js';

// Each holds a connection for seconds.
const MAX_BATCHED_TRANSACTION_COUNT = 2;
const FLUSH_REQUIRED = { changes: [], listRows: () => [] };

class FlushRequiredError extends Error {}

const createSecret = () => randomBytes(16).toString('base64url');

/** The write pipeline. Every change to a project's records goes through `runWrite`. */
export function createTransactionService({ models, clock, changeEvents }) {
  const queues = new Map();
  const batchedProjects = new AsyncLock({ maxPending: Infinity });
  const limitBatched = pLimit(MAX_BATCHED_TRANSACTION_COUNT);

  function enqueueWrite(write) {
    const { projectId } = write.request;
    if (!queues.has(projectId)) {
      // A request may name a project that does not exist.
      const onDrain = ({ hasProject }) =>
        hasProject || queues.delete(projectId);
      queues.set(projectId, createWriteQueue(models, projectId, onDrain));
    }
    return queues.get(projectId)(write);
  }

  /** Resolves to the outcome of `execute` with its media changes. `onFlush` gets each earlier batch in that form. */
  async function computeOutcome(request, execute, reader, onFlush) {
    const { projectId, userId } = request;
    const { models: readModels, access } = reader;
    const now = clock.getNow();
    const actor = userId ? access.member : { ...SYSTEM_ACTOR, projectId };
    const input = {
      project: access.project ?? { id: projectId },
      actor,
      epoch: access.epoch,
      operationId: randomUUID(),
      at: now,
      receivedAt: now,
      createSecret,
      canFlush: true,
    };
    const completeOutcome = async outcome => ({
      getResult: () => outcome.result,
      listRows: () => outcome.rows ?? [],
      ...outcome,
      changes: outcome.changes.concat(
        await attachMedia(readModels, actor, outcome.changes),
      ),
    });
    return completeOutcome(
      await resolveReads(
        readModels,
        projectId,
        execute(input, access),
        async batch => onFlush(await completeOutcome(batch)),
      ),
    );
  }

  /** As `computeOutcome`, but resolves to FLUSH_REQUIRED at the first flush. */
  const computeFirstBatch = (request, execute, reader) =>
    computeOutcome(request, execute, reader, () => {
      throw new FlushRequiredError();
    }).catch(error =>
      error instanceof FlushRequiredError
        ? FLUSH_REQUIRED
        : Promise.reject(error),
    );

  async function commitBatches(request, execute, locked) {
    const access = await locked.readAccess(request);
    const writer = createBatchWriter({
      models,
      locked,
      projectId: request.projectId,
      sequence: access.sequence,
    });
    try {
      const outcome = await computeOutcome(
        request,
        execute,
        { models: writer, access },
        writer.storeBatch,
      );
      await writer.storeBatch(outcome);
      await request.beforeCommit?.(locked, outcome.getResult());
      return { ...outcome, changes: writer.listSignalledChanges() };
    } finally {
      await writer.waitUntilIdle();
    }
  }

  async function commitWrite(request, execute) {
    const runExclusive = locked => commitBatches(request, execute, locked);
    if (request.beforeCommit) {
      return enqueueWrite({ request, runExclusive });
    }
    const compute = reader => computeFirstBatch(request, execute, reader);
    const outcome = await enqueueWrite({ request, compute });
    if (outcome !== FLUSH_REQUIRED) {
      return outcome;
    }
    request.onBatched?.();
    // The project's other writes continue until this one has a slot.
    return batchedProjects.acquire(request.projectId, () =>
      limitBatched(() => enqueueWrite({ request, runExclusive })),
    );
  }

  /**
   * Commits the outcome of the generator `execute(input, access)` in one transaction, and returns
   * its `result`. `input` and the outcome are those of `executeOperation`; the outcome's
   * `getResult()` and `listRows()` may replace `result` and `rows`. `execute` may run several
   * times. `request` is `{ projectId }` with any of:
   *
   * - `userId`: the acting member. Without it the system acts;
   * - `idempotencyKey`, and `knownAccess`: the result of `readAccess(request)`;
   * - `isUngrouped`: it reads so much that no other write of the project may be computed with it;
   * - `beforeCommit(models, result)`: further statements in the same transaction;
   * - `onBatched()`, `onBlocked()`: called if it needs batches, or waits for a long write.
   */
  async function runWrite(request, execute) {
    const { getResult, changes } = await commitWrite(request, execute);
    changeEvents.emit('commit', request.projectId, changes);
    return getResult();
  }

  const toExecutor = run => input => executeOperation(input, run);

  const createReader = async request => ({
    models,
    access: request.knownAccess ?? (await models.readAccess(request)),
  });

  return {
    runWrite,

    /** As `runWrite`, for the domain generator `run(context)`. It checks no permission. */
    runOperation: (request, run) => runWrite(request, toExecutor(run)),

    /** Resolves to the result of `run`, and stores nothing. Its reads do not see flushed writes. */
    async previewOperation(request, run) {
      const reader = await createReader(request);
      const { result } = await computeOutcome(
        request,
        toExecutor(run),
        reader,
        () => setImmediate(),
      );
      return result;
    },

    /** Resolves to whether `run` would write anything, without entering the project's queue. */
    async hasEffect(request, run) {
      const reader = await createReader(request);
      const outcome = await computeFirstBatch(request, toExecutor(run), reader);
      return (
        outcome === FLUSH_REQUIRED ||
        outcome.changes.length + outcome.rows.length > 0
      );
    },
  };
}
