import { fileURLToPath } from 'node:url';
import { createAdapter } from '@socket.io/postgres-adapter';
import nodemailer from 'nodemailer';
import { systemClock } from './config/clock.js';
import { createPool, migrateDatabase } from './config/database.js';
import { createLogger } from './config/logger.js';
import { readSettings, SettingError } from './config/settings.js';
import { startServer } from './listen.js';
import { createModels } from './models/index.js';
import { createWebConsole } from './routes/webConsole.js';
import { createDiskMediaStore } from './services/diskMediaStore.js';

async function runServer() {
  const config = readSettings(process.env);
  const logger = createLogger();
  await migrateDatabase(config.databaseUrl).catch(error => {
    throw new SettingError(
      `DATABASE_URL must name a reachable database: ${error.message || error.code}`,
    );
  });
  const pool = createPool(config.databaseUrl, logger);
  const server = await startServer({
    config,
    logger,
    clock: systemClock,
    models: await createModels(pool),
    mailer: nodemailer.createTransport(config.smtpUrl, {
      from: config.mailFrom,
    }),
    mediaStore: createDiskMediaStore(config.mediaDirectory),
    socketAdapter: createAdapter(pool),
    webHandler: createWebConsole(
      fileURLToPath(new URL('../build/web', import.meta.url)),
    ),
  });
  logger.info({ url: server.url }, 'listening');
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, async () => {
      await server.close();
      await pool.end();
    });
  }
}

await runServer().catch(error => {
  console.error(error instanceof SettingError ? error.message : error);
  process.exit(1);
});
