import AsyncLock from 'async-lock';
import { queryClient, queryPool } from '../config/database.js';
import { createAccessReader } from './access.js';
import { createBatcher, runLookups } from './batches.js';
import { createCommitter } from './commit.js';
import { translateDatabaseError } from './databaseErrors.js';
import { loadSchema } from './schema.js';
import { createTableModel } from './tables.js';

// Bounds the memory that prepared statements hold on each connection.
const MAX_PREPARED_STATEMENT_COUNT = 400;

function throwTranslated(error) {
  throw translateDatabaseError(error);
}

/** The PostgreSQL models. dev/memory/ implements the same interface, except `execute`. */
export async function createModels(pool) {
  const schema = await loadSchema(pool);
  const readAccess = createAccessReader(schema);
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
    const loadRows = createBatcher(lookups =>
      runLookups(executeStatement, lookups),
    );
    const lookUp = lookup => loadRows(lookup.text, lookup);
    return {
      ...createTableModel({ execute: executeStatement, lookUp }, schema),
      /** Runs `{ text, values }` and returns its rows. With `name: null` it is not prepared. */
      execute: executeStatement,
      readAccess: request => readAccess(lookUp, request),
      commit: createCommitter(executeStatement, schema),
    };
  }

  /** Runs `work(models)` in a transaction that starts with `lockStatement`. */
  async function runTransaction(lockStatement, work) {
    const client = await pool.connect().catch(throwTranslated);
    // A client takes one statement at a time, and `work` may read concurrently.
    const statementQueue = new AsyncLock({ maxPending: Infinity });
    const models = bindModels(statement =>
      statementQueue.acquire('client', () => queryClient(client, statement)),
    );
    let connectionError;
    try {
      await models.execute({ text: 'BEGIN' });
      await models.execute(lockStatement);
      const result = await work(models);
      await models.execute({ text: 'COMMIT' });
      return result;
    } catch (error) {
      connectionError = await client.query('ROLLBACK').then(
        () => undefined,
        rollbackError => rollbackError,
      );
      throw error;
    } finally {
      client.release(connectionError);
    }
  }

  return {
    ...bindModels(statement => queryPool(pool, statement)),
    /** A transaction that excludes every other write to the project's synced records. */
    withProjectLock: (projectId, work) =>
      runTransaction(
        {
          text: 'SELECT FROM project_sequences WHERE project_id = $1 FOR UPDATE',
          values: [projectId],
        },
        work,
      ),
    /**
     * A transaction that excludes others with the same `key`, across server processes.
     * Callers wait in this process first, so that one key holds one connection of the pool.
     */
    withLock: (key, work) =>
      lockQueues.acquire(key, () =>
        runTransaction(
          {
            text: 'SELECT pg_advisory_xact_lock(hashtextextended($1, 0))',
            values: [key],
          },
          work,
        ),
      ),
  };
}
