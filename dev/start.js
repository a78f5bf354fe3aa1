import path from 'node:path';
import { parseArgs } from 'node:util';
import { Router } from 'express';
import { createServer as createViteServer } from 'vite';
import { systemClock } from '../backend/config/clock.js';
import { createPool, migrateDatabase } from '../backend/config/database.js';
import { createLogger } from '../backend/config/logger.js';
import { startServer } from '../backend/listen.js';
import { createModels } from '../backend/models/index.js';
import { createDiskMediaStore } from '../backend/services/media/diskMediaStore.js';
import { ensureDatabase, exitWithDatabaseHint } from './database.js';
import { createDemoBankFile, seedDemoCommunity } from './demo/index.js';
import { createMemoryMediaStore } from './memory/mediaStore.js';
import { createMemoryModels } from './memory/models.js';
import { createPasscodeConsole } from './passcodeConsole.js';
import { createDevRouter } from './routes.js';

const resolvePath = relativePath =>
  path.join(import.meta.dirname, relativePath);

async function openDatabase(logger) {
  const databaseUrl =
    process.env.DATABASE_URL || (await ensureDatabase('estatecrew_dev'));
  await migrateDatabase(databaseUrl).catch(exitWithDatabaseHint);
  return {
    models: await createModels(createPool(databaseUrl, logger)),
    mediaStore: createDiskMediaStore(resolvePath('../.data/media')),
  };
}

const { values: options } = parseArgs({
  options: { memory: { type: 'boolean' } },
});
const logger = createLogger();
const passcodeConsole = createPasscodeConsole();
const dependencies = {
  ...(options.memory
    ? { models: createMemoryModels(), mediaStore: createMemoryMediaStore() }
    : await openDatabase(logger)),
  logger,
  passcodeConsole,
  mailer: passcodeConsole.mailer,
  clock: systemClock,
  config: {
    host: '127.0.0.1',
    port: Number(process.env.PORT ?? 3000),
    appSecret: 'development',
  },
};
await seedDemoCommunity(dependencies);

const webHandler = Router()
  .use(createDevRouter(passcodeConsole, () => seedDemoCommunity(dependencies)))
  .get('/dev/bank.csv', async (_request, response) =>
    response
      .attachment('bank.csv')
      .send(await createDemoBankFile(dependencies)),
  )
  .get('/', (_request, response) => response.redirect('/app/'));
const server = await startServer({ ...dependencies, webHandler });
const vite = await createViteServer({
  configFile: resolvePath('../vite.config.js'),
  root: resolvePath('web'),
  server: { middlewareMode: true, hmr: { server: server.httpServer } },
});
webHandler
  .all(/^\/app$/, (_request, response) => response.redirect('/app/'))
  .all(/^\/app\//, vite.middlewares);
console.log(`EstateCrew is running at ${server.url}/app/`);
console.log(`A bank file to import is at ${server.url}/dev/bank.csv`);
console.log(`The residents' page of a poster is at ${server.url}/dev/poster`);
