import { readdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import createKnex from 'knex';
import pg from 'pg';
import { installMailQueue } from '../models/mailQueue.js';
import { SettingError } from './settings.js';

const { builtins } = pg.types;
const MIGRATION_DIRECTORY = fileURLToPath(
  new URL('../migrations', import.meta.url),
);
const CONNECTION_TIMEOUT_MS = 5000;
const STATEMENT_TIMEOUT_MS = 60_000;
// The default random_page_cost describes a rotating disk, and the default work_mem holds no sums of 20,000 accounts.
const PLANNER_OPTIONS = '-c jit=off -c random_page_cost=1.1 -c work_mem=16MB';

// Sessions run in UTC, so a timestamptz arrives as `2027-01-07 08:30:00.12+00`.
const parseInstant = text =>
  `${text.slice(0, 10)}T${text.slice(11, 19)}.${text.slice(20, -3).padEnd(3, '0').slice(0, 3)}Z`;

export function createPool(databaseUrl, logger, maxConnectionCount) {
  const types = new pg.TypeOverrides();
  types.setTypeParser(builtins.INT8, Number);
  types.setTypeParser(builtins.NUMERIC, Number);
  types.setTypeParser(builtins.DATE, String);
  types.setTypeParser(builtins.TIMESTAMPTZ, parseInstant);
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    max: maxConnectionCount,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    // Releases the locks if this host fails without closing its connections.
    idle_in_transaction_session_timeout: 2 * STATEMENT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: STATEMENT_TIMEOUT_MS,
    options: `-c TimeZone=UTC -c DateStyle=ISO ${PLANNER_OPTIONS}`,
    types,
  });
  const logError = error =>
    logger.warn({ code: error.code }, 'database connection lost');
  pool.on('error', logError);
  pool.on('connect', client => client.on('error', logError));
  return pool;
}

/**
 * Runs `statement` on `client`, which is closed if no response arrives within the timeout.
 * pg's `query_timeout` would keep each statement and its rows until a full garbage collection.
 */
export const queryClient = (client, statement) =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => client.end(),
      STATEMENT_TIMEOUT_MS + CONNECTION_TIMEOUT_MS,
    );
    client.query(statement, (error, result) => {
      clearTimeout(timer);
      return error ? reject(error) : resolve(result);
    });
  });

/** As `pool.query`, with the timeout of `queryClient`. */
export async function queryPool(pool, statement) {
  const client = await pool.connect();
  try {
    const result = await queryClient(client, statement);
    client.release();
    return result;
  } catch (error) {
    client.release(error);
    throw error;
  }
}

async function assertKnownMigrations(knex) {
  const [unknownName] = (await knex.schema.hasTable('knex_migrations'))
    ? await knex('knex_migrations')
        .whereNotIn('name', await readdir(MIGRATION_DIRECTORY))
        .pluck('name')
    : [];
  if (unknownName) {
    throw new SettingError(
      `DATABASE_URL names a database that a newer version of EstateCrew has migrated (${unknownName}): run that version, or restore a backup from before the upgrade`,
    );
  }
}

/** Applies pending migrations. The advisory lock serializes concurrent starts. */
export async function migrateDatabase(databaseUrl) {
  const lockClient = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await lockClient.connect().catch(error => {
    throw new SettingError(
      `DATABASE_URL must name a reachable database: ${error.message || error.code}`,
    );
  });
  const knex = createKnex({
    client: 'pg',
    connection: { connectionString: databaseUrl, options: PLANNER_OPTIONS },
  });
  try {
    await lockClient.query(
      "SELECT pg_advisory_lock(hashtextextended('migrations', 0))",
    );
    await assertKnownMigrations(knex);
    await knex.migrate.latest({ directory: MIGRATION_DIRECTORY });
    await installMailQueue(statement => lockClient.query(statement));
  } finally {
    await Promise.all([knex.destroy(), lockClient.end()]);
  }
}
