import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import pino from 'pino';
import { systemClock } from '../../backend/config/clock.js';
import { createPool } from '../../backend/config/database.js';
import { createModels } from '../../backend/models/index.js';
import { createDiskMediaStore } from '../../backend/services/media/diskMediaStore.js';
import { createServices } from '../../backend/services/index.js';
import { createTestClient } from './apiClient.js';
import { startMailbox } from './mailbox.js';
import { createTestDatabase, ensureTemplate } from './database.js';
import { createTestCommunity } from './server.js';

const SERVER_PATH = path.join(import.meta.dirname, '../../backend/server.js');
// As `npm run server` sets it.
const HEAP_OPTION = '--heap-growing-percent=25';
const MAX_LOG_LINE_COUNT = 10_000;

/**
 * Spawns backend/server.js with only the variables in `environment`, through the
 * words of `commandPrefix` if given. Resolves once it listens, and rejects with its
 * standard error if it exits first. `logLines` holds the start of its output.
 */
async function spawnServer(environment, commandPrefix = []) {
  const [command, ...words] = [
    ...commandPrefix,
    process.execPath,
    HEAP_OPTION,
    SERVER_PATH,
  ];
  const child = spawn(command, words, {
    env: { PATH: process.env.PATH, ...environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const killChild = () => child.kill('SIGKILL');
  process.once('exit', killChild);
  const exit = once(child, 'close').then(([exitCode]) => {
    process.off('exit', killChild);
    return exitCode;
  });
  const server = {
    pid: child.pid,
    clock: systemClock,
    logLines: [],
    errorOutput: '',
    /** Sends `signal`, and resolves to the exit code. */
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exit;
    },
  };
  child.stderr.on('data', text => {
    server.errorOutput += text;
  });
  server.url = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      if (server.logLines.length < MAX_LOG_LINE_COUNT) {
        server.logLines.push(line);
      }
      if (line.includes('"msg":"listening"')) {
        resolve(JSON.parse(line).url);
      }
    });
    exit.then(exitCode => {
      const message = `server exited with code ${exitCode}: ${server.errorOutput}`;
      reject(new Error(message));
    }, reject);
  });
  return server;
}

/**
 * Starts the production server on a new database, a media directory and an SMTP
 * `mailbox` of its own. `settings` adds or replaces environment variables. The
 * result has the properties of `spawnServer`'s, and `services` in this process on
 * the same storage, for seeding and inspection. The database starts as a copy of
 * `templateName`, by default a migrated one.
 */
export async function startProductionServer(settings, templateName) {
  const { databaseUrl, drop } = await createTestDatabase(
    templateName ?? (await ensureTemplate()),
  );
  const mediaDirectory = await mkdtemp(
    path.join(tmpdir(), 'estatecrew-media-'),
  );
  const mailbox = await startMailbox();
  const logger = pino({ level: 'error' });
  const pool = createPool(databaseUrl, logger);
  const processes = [];
  const environment = {
    DATABASE_URL: databaseUrl,
    APP_SECRET: randomBytes(32).toString('hex'),
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'EstateCrew <crew@example.com>',
    MEDIA_DIRECTORY: mediaDirectory,
    PORT: '0',
    // As `npm run server` sets it.
    MALLOC_MMAP_THRESHOLD_: '1048576',
    ...settings,
  };
  const server = {
    databaseUrl,
    mediaDirectory,
    mailbox,
    environment,

    /** Starts a further process on the same storage. */
    async addProcess(overrides, commandPrefix) {
      const added = await spawnServer(
        { ...environment, ...overrides },
        commandPrefix,
      );
      processes.push(added);
      return added;
    },

    /** Stops the process unless it has exited, and starts another on its port. */
    async restart(overrides, commandPrefix) {
      await server.stop();
      const PORT = new URL(server.url).port;
      Object.assign(
        server,
        await server.addProcess({ PORT, ...overrides }, commandPrefix),
      );
    },

    /** Signs in with the passcode mailed to `email`, and returns a test client. */
    async signIn(email, projectId) {
      const { url } = server;
      const anonymousClient = createTestClient({ url });
      await anonymousClient.post('/auth/code', { email });
      const code = mailbox.readPasscode(email);
      const session = await anonymousClient.post('/auth/verify', {
        email,
        code,
      });
      return createTestClient({ url, projectId, ...session });
    },

    createCommunity: projectSettings =>
      createTestCommunity(server, projectSettings),

    async close() {
      await Promise.all(processes.map(({ stop }) => stop('SIGKILL')));
      await Promise.all([pool.end(), mailbox.close()]);
      await Promise.all([drop(), rm(mediaDirectory, { recursive: true })]);
    },
  };
  try {
    Object.assign(server, await server.addProcess());
    server.services = createServices({
      logger,
      clock: systemClock,
      config: { appSecret: environment.APP_SECRET },
      models: await createModels(pool),
      mediaStore: createDiskMediaStore(mediaDirectory),
    });
  } catch (error) {
    await server.close();
    throw error;
  }
  return server;
}
