// The operator's commands: `node backend/operator/run.js <command> [arguments]`.
import { DomainError } from '@estatecrew/domain/core/errors.js';
import { systemClock } from '../config/clock.js';
import { createPool, migrateDatabase } from '../config/database.js';
import { createLogger } from '../config/logger.js';
import { exitWithError, SettingError } from '../config/settings.js';
import { assertEpoch } from '../models/epoch.js';
import { createModels } from '../models/index.js';
import { createServices } from '../services/index.js';
import { addManager, removeManager } from './managers.js';
import { listProjects, resumeProject, suspendProject } from './projects.js';
import { finishRestore } from './restore.js';

// By npm script: `[run(services, ...values), ...parameterNames]`.
const COMMANDS = {
  'projects:list': [listProjects],
  'projects:suspend': [suspendProject, 'PROJECT_ID'],
  'projects:resume': [resumeProject, 'PROJECT_ID'],
  'managers:add': [addManager, 'PROJECT_ID', 'EMAIL'],
  'managers:remove': [removeManager, 'PROJECT_ID', 'EMAIL'],
  'restore:finish': [finishRestore],
};

async function runCommand([name, ...values]) {
  const [run, ...parameterNames] = COMMANDS[name] ?? [];
  if (!run || values.length !== parameterNames.length) {
    throw new SettingError(
      `Usage: npm run ${run ? [name, ...parameterNames].join(' ') : Object.keys(COMMANDS).join('|')}`,
    );
  }
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) {
    throw new SettingError("DATABASE_URL must be set to the server's database");
  }
  await migrateDatabase(databaseUrl);
  const logger = createLogger();
  const pool = createPool(databaseUrl, logger);
  const models = await createModels(pool);
  if (run !== finishRestore) {
    await assertEpoch(models);
  }
  await run(
    createServices({ models, logger, clock: systemClock, config: {} }),
    ...values,
  );
  await pool.end();
}

await runCommand(process.argv.slice(2)).catch(error =>
  exitWithError(
    error instanceof DomainError ? new SettingError(error.message) : error,
  ),
);
