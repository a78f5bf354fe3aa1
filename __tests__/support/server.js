import { randomInt, randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { addMilliseconds, DAY_MS } from '@estatecrew/domain/core/time.js';
import pino from 'pino';
import { createPool, migrateDatabase } from '../../backend/config/database.js';
import { startServer } from '../../backend/listen.js';
import { createModels } from '../../backend/models/index.js';
import { createDiskMediaStore } from '../../backend/services/media/diskMediaStore.js';
import { createServices } from '../../backend/services/index.js';
import { createAdjustableClock } from '../../dev/adjustableClock.js';
import { insertCommunity } from '../../dev/community.js';
import { DEMO_STAFF } from '../../dev/demo/staff.js';
import { createMemoryMediaStore } from '../../dev/memory/mediaStore.js';
import { createMemoryModels } from '../../dev/memory/models.js';
import { createPasscodeConsole } from '../../dev/passcodeConsole.js';
import { createTestClient } from './apiClient.js';
import { createMigratedDatabase, createTestDatabase } from './database.js';

/** The `backend` values of `startTestServer`. A contract suite runs on both. */
export const BACKENDS = ['postgres', 'memory'];

async function openPostgresStorage(logger, fillDatabase, wrapPool) {
  const { databaseUrl, drop } = await (fillDatabase
    ? createTestDatabase()
    : createMigratedDatabase());
  if (fillDatabase) {
    await fillDatabase(databaseUrl);
    await migrateDatabase(databaseUrl);
  }
  const pool = createPool(databaseUrl, logger);
  const mediaDirectory = await mkdtemp(
    path.join(tmpdir(), 'estatecrew-media-'),
  );
  return {
    databaseUrl,
    mediaDirectory,
    models: await createModels(wrapPool(pool)),
    mediaStore: createDiskMediaStore(mediaDirectory),
    async dispose() {
      await pool.end();
      const dropping = drop();
      await rm(mediaDirectory, { recursive: true });
      // A drop waits for a checkpoint. A worker of runner/ starts its next file meanwhile, and exits after it.
      if (!process.env.TEST_PLAN) {
        await dropping;
      }
    },
  };
}

/**
 * Creates a project, 400 days old, with a new account for each key of DEMO_STAFF.
 * Returns `project` and a signed-in test client under each key.
 */
export async function createTestCommunity({ services, url }, settings) {
  const suffix = randomUUID().slice(0, 8);
  const staff = Object.fromEntries(
    Object.entries(DEMO_STAFF).map(([key, person]) => [
      key,
      {
        ...person,
        email: `${key.toLowerCase()}-${suffix}@example.com`,
        phone: `+86139${randomInt(1e7, 1e8)}`,
      },
    ]),
  );
  const foundedAt = addMilliseconds(services.clock.getNow(), -400 * DAY_MS);
  const pastServices = createServices({
    ...services,
    clock: { getNow: () => foundedAt },
  });
  const { project, users } = await insertCommunity(
    pastServices,
    staff,
    settings,
  );
  const community = { project };
  for (const [key, user] of Object.entries(users)) {
    community[key] = createTestClient({
      url,
      user,
      projectId: project.id,
      accessToken: await services.tokens.issueToken(user.id),
    });
  }
  return community;
}

/**
 * Starts the real server on a database of its own, with an adjustable `clock`.
 * `fillDatabase(databaseUrl)` runs before the migrations.
 */
export async function startTestServer({
  backend = 'postgres',
  config,
  fillDatabase,
  wrapPool = pool => pool,
  ...overrides
} = {}) {
  const logger = pino({ level: 'error' });
  const { dispose, ...storage } =
    backend === 'memory'
      ? { models: createMemoryModels(), mediaStore: createMemoryMediaStore() }
      : await openPostgresStorage(logger, fillDatabase, wrapPool);
  const passcodeConsole = createPasscodeConsole();
  const dependencies = {
    ...storage,
    logger,
    passcodeConsole,
    mailer: passcodeConsole.mailer,
    clock: createAdjustableClock(),
    config: { host: '127.0.0.1', port: 0, appSecret: 'test', ...config },
    ...overrides,
  };
  const server = await startServer(dependencies);
  return {
    ...dependencies,
    ...server,
    createCommunity: settings => createTestCommunity(server, settings),
    async close() {
      const closing = server.close();
      server.httpServer.closeAllConnections();
      await closing;
      await dispose?.();
    },
  };
}
