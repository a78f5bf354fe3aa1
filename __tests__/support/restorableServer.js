import { after, before, beforeEach, mock } from 'node:test';
import { finishRestore } from '../../backend/operator/restore.js';
import { createServices } from '../../backend/services/index.js';
import { startTestServer } from './server.js';

/** Copies every table, and resolves to the function that puts the copies back. It is much faster than pg_restore. */
async function takeSnapshot({ models, services }) {
  const tables = Object.values(models.schema);
  const runStatements = statements =>
    models.execute({
      text: `DO $$ BEGIN ${statements.join(';')}; END $$`,
      name: null,
    });
  await runStatements([
    'DROP SCHEMA IF EXISTS snapshot CASCADE',
    'CREATE SCHEMA snapshot',
    ...tables.map(
      ({ name }) => `CREATE TABLE snapshot.${name} AS TABLE ${name}`,
    ),
  ]);
  // One statement checks its foreign keys at its end.
  const joinSteps = compile =>
    `WITH ${tables.map((table, index) => `step${index} AS (${compile(table)})`)} DELETE FROM tokens WHERE false`;
  return async () => {
    await runStatements([
      joinSteps(({ name }) => `DELETE FROM ${name}`),
      joinSteps(
        ({ name, insertList }) =>
          `INSERT INTO ${name} (${insertList}) OVERRIDING SYSTEM VALUE SELECT ${insertList} FROM snapshot.${name}`,
      ),
    ]);
    // As in a new process.
    Object.assign(services, createServices(services));
  };
}

/**
 * Runs a server with a new community on `suite` for each test. `suite.takeBackup()`
 * resolves to `restore({ isFinished })`, which by default ends with `restore:finish`.
 */
export function setUpRestoreSuite() {
  const suite = {
    async takeBackup() {
      const restoreSnapshot = await takeSnapshot(suite.server);
      return async ({ isFinished = true } = {}) => {
        await restoreSnapshot();
        if (isFinished) {
          const printers = ['log', 'table'].map(name =>
            mock.method(console, name, () => {}),
          );
          await finishRestore(suite.server.services);
          printers.forEach(printer => printer.mock.restore());
        }
      };
    },
  };
  before(async () => {
    suite.server = await startTestServer();
  });
  beforeEach(async () => {
    Object.assign(suite, await suite.server.createCommunity());
  });
  after(() => suite.server.close());
  return suite;
}
