export { refuseRollback as down } from './support/recordTable.js';

export const up = knex =>
  knex.raw(`
    CREATE INDEX ON media (project_id, file_id);
    UPDATE track_batches SET closed_at = track_batches.updated_at
    FROM patrol_runs AS runs
    WHERE (runs.project_id, runs.id) = (track_batches.project_id, run_id)
      AND CASE WHEN is_track_expired THEN json_array_length(track_batches.points) = 0 END;
  `);
