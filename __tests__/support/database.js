import { createHash, randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { migrateDatabase } from '../../backend/config/database.js';
import {
  dropDatabase,
  ensureDatabase,
  runAdminStatement,
} from '../../dev/database.js';

const MIGRATION_DIRECTORY = path.join(
  import.meta.dirname,
  '../../backend/migrations',
);
// SQLSTATEs of a rename that another test process has already made.
const DUPLICATE_NAME_CODES = ['42P04', '23505'];

/** Creates a database, empty or a copy of `templateName`, and returns its `name`, `databaseUrl` and `drop`. */
export async function createTestDatabase(templateName) {
  const name = `estatecrew_test_${randomUUID().slice(0, 8)}`;
  return {
    name,
    databaseUrl: await ensureDatabase(name, templateName),
    drop: () => dropDatabase(name),
  };
}

const hashMigrations = () =>
  readdirSync(MIGRATION_DIRECTORY, { recursive: true })
    .filter(name => name.endsWith('.js'))
    .sort()
    .reduce(
      (hash, name) =>
        hash
          .update(name)
          .update(readFileSync(path.join(MIGRATION_DIRECTORY, name))),
      createHash('sha256'),
    )
    .digest('hex');

/** Returns the name of a database with the current migrations. It gets that name only once it is complete. */
export async function ensureTemplate() {
  const templateName = `estatecrew_template_${hashMigrations().slice(0, 12)}`;
  const { rowCount } = await runAdminStatement(
    `SELECT FROM pg_database WHERE datname = '${templateName}'`,
  );
  if (rowCount === 0) {
    const { name, databaseUrl, drop } = await createTestDatabase();
    try {
      await migrateDatabase(databaseUrl);
      await runAdminStatement(
        `ALTER DATABASE ${name} RENAME TO ${templateName}`,
      ).catch(error => {
        if (!DUPLICATE_NAME_CODES.includes(error.code)) {
          throw error;
        }
      });
    } finally {
      await drop();
    }
  }
  return templateName;
}

/** Its commits do not wait for the disk, which only a crash of PostgreSQL could reveal. */
export async function createMigratedDatabase() {
  const database = await createTestDatabase(await ensureTemplate());
  await runAdminStatement(
    `ALTER DATABASE ${database.name} SET synchronous_commit = off`,
  );
  return database;
}
