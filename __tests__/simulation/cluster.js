import pino from 'pino';
import { startServer } from '../../backend/listen.js';
import { startTestServer } from '../support/server.js';
import { CLOSED_RECORD_LOG_STATEMENTS } from './evidence.js';
import { createPreparingPool } from './preparingPool.js';

// Later edits overwrite an edit, so the checker counts edits in this log.
const REVISION_LOG_STATEMENTS = [
  'CREATE TABLE revisions (project_id uuid, transaction_id xid, before jsonb, after jsonb)',
  `CREATE FUNCTION log_revision() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
     INSERT INTO revisions VALUES (NEW.project_id, pg_current_xact_id()::xid, to_jsonb(OLD), to_jsonb(NEW));
     RETURN NULL;
   END $$`,
  ...[
    'orders',
    'devices',
    'check_tasks',
    'routes',
    'units',
    'residents',
    'bills',
    'projects',
    'areas',
    'shifts',
    'templates',
    'contractors',
    'documents',
    'notices',
    'charge_overrides',
    'meters',
  ].map(
    table => `CREATE TRIGGER log_revision AFTER UPDATE ON ${table} FOR EACH ROW
      WHEN (OLD.version <> NEW.version) EXECUTE FUNCTION log_revision()`,
  ),
];

// One command in five commits slowly, so that other requests see the database in the middle of a write.
const SLOW_COMMIT_STATEMENTS = [
  `CREATE FUNCTION delay_commit() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
     PERFORM pg_sleep(0.04);
     RETURN NULL;
   END $$`,
  `CREATE TRIGGER delay_commit AFTER INSERT ON processed_commands FOR EACH ROW
     WHEN (hashtext(NEW.key) % 5 = 0) EXECUTE FUNCTION delay_commit()`,
];

/** Two servers on one new database. The second can be restarted; `errors` collects what they log. */
export async function startCluster() {
  const errors = [];
  const logger = pino({ level: 'error' }, { write: line => errors.push(line) });
  const server = await startTestServer({
    logger,
    wrapPool: createPreparingPool,
  });
  for (const text of [
    ...REVISION_LOG_STATEMENTS,
    ...CLOSED_RECORD_LOG_STATEMENTS,
    ...SLOW_COMMIT_STATEMENTS,
  ]) {
    await server.models.execute({ text });
  }
  const { services, httpServer, url, close, ...dependencies } = server;
  let secondServer = await startServer(dependencies);

  function stopSecondServer() {
    const closing = secondServer.close();
    secondServer.httpServer.closeAllConnections();
    return closing;
  }

  return {
    server,
    errors,
    listUrls: () => [url, secondServer.url],
    async restartServer() {
      await stopSecondServer();
      secondServer = await startServer(dependencies);
    },
    close: () => stopSecondServer().then(close),
  };
}
