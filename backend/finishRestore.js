import { systemClock } from './config/clock.js';
import { createPool, migrateDatabase } from './config/database.js';
import { createLogger } from './config/logger.js';
import { exitWithError, SettingError } from './config/settings.js';
import { startEpoch } from './models/epoch.js';

async function finishRestore() {
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) {
    throw new SettingError('DATABASE_URL must be set to the restored database');
  }
  await migrateDatabase(databaseUrl);
  const pool = createPool(databaseUrl, createLogger());
  const epochId = await startEpoch(pool, systemClock.getNow());
  await pool.end();
  console.log(`Started database epoch ${epochId}. The server can start.`);
}

await finishRestore().catch(exitWithError);
