import { setTimeout as sleep } from 'node:timers/promises';
import AsyncLock from 'async-lock';
import pLimit from 'p-limit';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { queryClient, queryPool } from '../config/database.js';
import { createAccessReader } from './access.js';
import { compileCommit } from './commit.js';
import { isLockTimeout, translateDatabaseError } from './databaseErrors.js';
import { createMailQueue } from './mailQueue.js';
import { loadSchema, readDataVersion } from './schema.js';
import { createTableModel } from './tables.js';

// Bounds the memory that prepared statements hold on each connection.
const MAX_PREPARED_STATEMENT_COUNT = 400;
const LOCK_ATTEMPT_TIMEOUT_MS = 50;
const LOCK_RETRY_DELAY_MS = 250;
const LOCK_TIMEOUT_MS = 60_000;

function throwTranslated(error) {
  throw translateDatabaseError(error);
}

async function lockProject({ execute }, projectId, { isRetry }) {
  await execute({
    text: `SET LOCAL lock_timeout = ${LOCK_ATTEMPT_TIMEOUT_MS}`,
  });
  await execute({
    text: `SELECT FROM project_sequences WHERE project_id = $1 FOR UPDATE ${isRetry ? 'NOWAIT' : ''}`,
    values: [projectId],
  });
  await execute({ text: 'SET LOCAL lock_timeout = DEFAULT' });
}

/** The PostgreSQL models. dev/memory/ implements the same interface, except `execute` and `schema`. */
export async function createModels(pool) {
  const schema = await loadSchema(pool);
  const statementNames = new Map();
  const lockQueues = new AsyncLock({ maxPending: Infinity });

  function getStatementName(text) {
    if (
      !statementNames.has(text) &&
      statementNames.size < MAX_PREPARED_STATEMENT_COUNT
    ) {
      statementNames.set(text, `statement${statementNames.size}`);
    }
    return statementNames.get(text);
  }

  function bindModels(runStatement) {
    const executeStatement = ({
      text,
      name = getStatementName(text),
      values,
      rowMode,
    }) =>
      runStatement({ text, name, values, rowMode }).then(
        ({ rows }) => rows,
        throwTranslated,
      );
    return {
      ...createTableModel(executeStatement, schema),
      /** Runs `{ text, values }` and returns its rows. With `name: null` it is not prepared. */
      execute: executeStatement,
      readAccess: createAccessReader(executeStatement, schema),
      /** Resolves to whether `changeSet` was stored: see `compileCommit`. */
      commit: async changeSet =>
        (await executeStatement(compileCommit(schema, changeSet))).length > 0,
    };
  }

  async function runTransaction(work) {
    const client = await pool.connect().catch(throwTranslated);
    // A client takes one statement at a time, and `work` may read concurrently.
    const runSerially = pLimit(1);
    const models = bindModels(statement =>
      runSerially(() => queryClient(client, statement)),
    );
    let connectionError;
    try {
      await models.execute({ text: 'BEGIN' });
      const result = await work(models);
      await models.execute({ text: 'COMMIT' });
      return result;
    } catch (error) {
      connectionError = await queryClient(client, 'ROLLBACK').then(
        () => undefined,
        rollbackError => rollbackError,
      );
      throw error;
    } finally {
      client.release(connectionError);
    }
  }

  /**
   * Runs `work(models)` in a transaction that excludes every other write to the project's synced
   * records. While another process has the lock, this calls `onWait` and polls without a connection.
   */
  async function withProjectLock(projectId, work, onWait) {
    const deadline = performance.now() + LOCK_TIMEOUT_MS;
    for (let isRetry = false; ; isRetry = true) {
      try {
        return await runTransaction(async models => {
          await lockProject(models, projectId, { isRetry });
          return work(models);
        });
      } catch (error) {
        if (!isLockTimeout(error) || performance.now() > deadline) {
          throw error;
        }
      }
      onWait?.();
      await sleep(LOCK_RETRY_DELAY_MS * Math.random());
    }
  }

  return {
    ...bindModels(statement => queryPool(pool, statement)),
    dataVersion: await readDataVersion(pool),
    schema,
    withProjectLock,
    createMailQueue: onError =>
      createMailQueue(statement => queryPool(pool, statement), onError),
    createRateLimiter: options =>
      new RateLimiterPostgres({
        ...options,
        storeClient: {
          query: statement => queryPool(pool, statement).catch(throwTranslated),
        },
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
      }),
    /**
     * A transaction that excludes others with the same `key`, across server processes.
     * Callers wait in this process first, so that one key holds one connection of the pool.
     */
    withLock: (key, work) =>
      lockQueues.acquire(key, () =>
        runTransaction(async models => {
          await models.execute({
            text: 'SELECT pg_advisory_xact_lock(hashtextextended($1, 0))',
            values: [key],
          });
          return work(models);
        }),
      ),
  };
}
