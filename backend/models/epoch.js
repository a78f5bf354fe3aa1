import { SettingError } from '../config/settings.js';

/**
 * Gives a restored database a new epoch, and returns its id. It invalidates every
 * sync cursor, and tags the serials that could repeat (domain/core/sequences.js).
 */
export async function startEpoch(models, restoredAt) {
  const [{ id }] = await models.execute({
    text: `INSERT INTO database_epoch (id, restored_at) VALUES (gen_random_uuid(), $1)
     ON CONFLICT (is_current) DO UPDATE SET id = excluded.id, restored_at = excluded.restored_at
     RETURNING id`,
    values: [restoredAt],
  });
  return id;
}

export async function assertEpoch(models) {
  if ((await models.find('databaseEpoch', {})).length === 0) {
    throw new SettingError(
      'DATABASE_URL names a restored database without an epoch: run `npm run restore:finish`',
    );
  }
}
