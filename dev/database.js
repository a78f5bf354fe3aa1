import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];

/** The address that `psql` uses by default: the local socket, as the operating system's user. */
function getLocalServerUrl() {
  const socketDirectory = SOCKET_DIRECTORIES.find(directory =>
    existsSync(`${directory}/.s.PGSQL.5432`),
  );
  return `postgres://${encodeURIComponent(userInfo().username)}@${encodeURIComponent(socketDirectory ?? 'localhost')}:5432/postgres`;
}

/** The address of the database `name` on the server of DATABASE_URL, or else the local one. */
function getDatabaseUrl(name) {
  const url = new URL(process.env.DATABASE_URL || getLocalServerUrl());
  url.pathname = name;
  return url.href;
}

export function exitWithDatabaseHint(error) {
  console.error(
    `PostgreSQL is unreachable (${error.message || error.code}): start it, or set DATABASE_URL to postgres://user:password@host:5432/database for a user who may create databases.`,
  );
  process.exit(1);
}

export async function runAdminStatement(text) {
  const client = new pg.Client(process.env.DATABASE_URL || getLocalServerUrl());
  await client.connect().catch(exitWithDatabaseHint);
  return client.query(text).finally(() => client.end());
}

/** Creates the database `name` as a copy of `templateName` unless it exists, and returns its address. */
export async function ensureDatabase(name, templateName = 'template1') {
  await runAdminStatement(
    `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE ${pg.escapeIdentifier(templateName)}`,
  ).catch(error => error.code === '42P04' || exitWithDatabaseHint(error));
  return getDatabaseUrl(name);
}

/** `WITH (FORCE)` fails for a user who is no superuser while autovacuum works in the database. */
export async function dropDatabase(name) {
  await runAdminStatement(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = ${pg.escapeLiteral(name)} AND usename = current_user`,
  );
  await runAdminStatement(
    `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)}`,
  );
}
