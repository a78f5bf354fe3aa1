/**
 * Gives a restored database a new epoch, and returns its id. It invalidates every
 * sync cursor, and tags the serials that could repeat (domain/core/sequences.js).
 */
export async function startEpoch(pool, restoredAt) {
  const { rows } = await pool.query(
    `INSERT INTO database_epoch (id, restored_at) VALUES (gen_random_uuid(), $1)
     ON CONFLICT (is_current) DO UPDATE SET id = excluded.id, restored_at = excluded.restored_at
     RETURNING id`,
    [restoredAt],
  );
  return rows[0].id;
}
