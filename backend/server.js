import { fileURLToPath } from 'node:url';
import { systemClock } from './config/clock.js';
import { createPool, migrateDatabase } from './config/database.js';
import { createLogger } from './config/logger.js';
import { createMailer } from './config/mailer.js';
import { exitWithError, readSettings } from './config/settings.js';
import { createSocketAdapter } from './config/socketAdapter.js';
import { startServer } from './listen.js';
import { assertEpoch } from './models/epoch.js';
import { createModels } from './models/index.js';
import { createWebConsole } from './routes/webConsole.js';
import { createDiskMediaStore } from './services/media/diskMediaStore.js';
import { restrictImageDecoders } from './services/media/images.js';

const BUILD_DIRECTORY = fileURLToPath(new URL('../build/web', import.meta.url));
const SHUTDOWN_TIMEOUT_MS = 25_000;

async function runServer() {
  const config = readSettings(process.env);
  const logger = createLogger(config.logLevel);
  await migrateDatabase(config.databaseUrl);
  const pool = createPool(config.databaseUrl, logger, config.databasePoolSize);
  const models = await createModels(pool);
  await assertEpoch(models);
  restrictImageDecoders();
  const mailer = createMailer(config);
  const server = await startServer({
    config,
    logger,
    models,
    clock: systemClock,
    mailer,
    mediaStore: createDiskMediaStore(config.mediaDirectory),
    socketAdapter: createSocketAdapter(pool, logger),
    webHandler: createWebConsole(BUILD_DIRECTORY),
  });

  // Node's own report would print the error's message, which may quote personal data.
  process.on('uncaughtException', error => {
    logger.fatal({ err: error }, 'crashed');
    process.exit(1);
  });
  const signal = await new Promise(resolve => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
    logger.info({ url: server.url }, 'listening');
  });
  logger.info({ signal }, 'stopping');
  setTimeout(() => {
    logger.error({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, 'shutdown timed out');
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  await server.close();
  mailer.close();
  await pool.end();
}

await runServer().catch(exitWithError);
