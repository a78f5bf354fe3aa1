import { createRecordTable } from './support/recordTable.js';

export { refuseRollback as down } from './support/recordTable.js';

export async function up(knex) {
  await createRecordTable(
    knex,
    'routes',
    `name text NOT NULL,
     checkpoints jsonb NOT NULL CHECK (jsonb_array_length(checkpoints) > 0),
     times text[] NOT NULL,
     guard_ids text[] NOT NULL,
     archived_at timestamptz`,
  );
  await createRecordTable(
    knex,
    'patrol_runs',
    `route_id uuid NOT NULL,
     route_name text NOT NULL,
     route_version integer NOT NULL,
     guard_ids text[] NOT NULL,
     checkpoints jsonb NOT NULL,
     former_checkpoints jsonb NOT NULL,
     scheduled_at timestamptz NOT NULL,
     status text NOT NULL CHECK (status IN ('scheduled', 'active', 'done', 'missed', 'cancelled')),
     is_extra boolean NOT NULL,
     is_reminded boolean NOT NULL,
     original_run_id uuid,
     guard_id uuid,
     started_at timestamptz,
     start_received_at timestamptz,
     finished_at timestamptz CHECK (finished_at >= started_at),
     finish_received_at timestamptz,
     is_closed_by_server boolean NOT NULL,
     check_ins jsonb NOT NULL,
     coverage_pct double precision NOT NULL CHECK (coverage_pct BETWEEN 0 AND 100),
     steps integer CHECK (steps >= 0),
     distance_m double precision NOT NULL CHECK (distance_m >= 0),
     gaps jsonb NOT NULL,
     has_mocked_points boolean NOT NULL,
     is_track_expired boolean NOT NULL,
     flagged boolean NOT NULL CHECK (steps IS NOT NULL OR NOT flagged),
     review jsonb,
     CHECK ((guard_id IS NOT NULL) = (status IN ('active', 'done'))),
     FOREIGN KEY (project_id, route_id) REFERENCES routes,
     FOREIGN KEY (project_id, guard_id) REFERENCES members,
     FOREIGN KEY (project_id, original_run_id) REFERENCES patrol_runs`,
  );
  await createRecordTable(
    knex,
    'track_batches',
    `run_id uuid NOT NULL,
     guard_id uuid NOT NULL,
     points json NOT NULL,
     FOREIGN KEY (project_id, run_id) REFERENCES patrol_runs,
     FOREIGN KEY (project_id, guard_id) REFERENCES members`,
  );
  await createRecordTable(
    knex,
    'site_plans',
    `photo_key uuid NOT NULL,
     aspect_ratio double precision NOT NULL CHECK (aspect_ratio > 0),
     anchors jsonb NOT NULL,
     removed_at timestamptz`,
  );
  await knex.raw(`
    CREATE INDEX ON routes (project_id, name, id);
    CREATE INDEX ON patrol_runs (project_id, scheduled_at, id);
    CREATE INDEX ON patrol_runs (project_id, route_id, scheduled_at, id);
    CREATE INDEX ON patrol_runs (project_id, guard_id, scheduled_at, id);
    CREATE INDEX ON patrol_runs (project_id, status, scheduled_at, id);
    CREATE INDEX ON patrol_runs (project_id, flagged, scheduled_at, id);
    CREATE INDEX ON patrol_runs (project_id, is_track_expired, finished_at);
    CREATE INDEX ON patrol_runs USING gin (audience) WITH (fastupdate = off);
    CREATE UNIQUE INDEX ON patrol_runs (project_id, route_id, scheduled_at) WHERE NOT is_extra;
    CREATE INDEX ON track_batches (project_id, run_id, created_at, id);
    CREATE UNIQUE INDEX ON site_plans (project_id) WHERE removed_at IS NULL;

    ALTER TABLE orders ADD FOREIGN KEY (project_id, source_run_id) REFERENCES patrol_runs;
    CREATE INDEX ON orders (project_id, source_run_id, created_at, id) WHERE source_run_id IS NOT NULL;
  `);
}
