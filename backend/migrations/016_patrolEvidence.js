import { createRecordTable } from './support/recordTable.js';

export { refuseRollback as down } from './support/recordTable.js';

/** The ids of the guards whom a row's `past_audience` has ever named. */
const selectPastGuardIds = table =>
  `ARRAY(SELECT substr(tag, 10) FROM unnest(${table}.past_audience) AS tag WHERE tag LIKE 'security:%')`;

export async function up(knex) {
  await createRecordTable(
    knex,
    'route_revisions',
    `route_id uuid NOT NULL,
     route_version integer NOT NULL,
     route_name text NOT NULL,
     guard_ids text[] NOT NULL,
     checkpoints jsonb NOT NULL,
     replaced_at timestamptz NOT NULL,
     UNIQUE (project_id, route_id, route_version),
     FOREIGN KEY (project_id, route_id) REFERENCES routes`,
  );
  await knex.raw(`
    -- Format 1 kept a route's former checkpoints in its runs, and its former guards only as readers.
    INSERT INTO route_revisions (project_id, id, version, created_at, updated_at, audience, past_audience,
      route_id, route_version, route_name, guard_ids, checkpoints, replaced_at)
    SELECT DISTINCT ON (project_id, routes.id, copies.route_version)
      project_id, gen_random_uuid(), 1, updated_at, updated_at, '{}', '{}',
      routes.id, copies.route_version, name, ${selectPastGuardIds('routes')}, copies.checkpoints, updated_at
    FROM routes, LATERAL (
      SELECT (copy ->> 'routeVersion')::integer AS route_version, copy -> 'checkpoints' AS checkpoints, 1 AS rank
      FROM patrol_runs AS runs, jsonb_array_elements(former_checkpoints) AS copy
      WHERE (runs.project_id, runs.route_id) = (routes.project_id, routes.id)
        AND runs.scheduled_at > routes.updated_at - interval '30 days'
      UNION ALL
      SELECT routes.version - 1, jsonb_agg(checkpoint - 'qrToken'), 2
      FROM jsonb_array_elements(routes.checkpoints) AS checkpoint
    ) AS copies
    WHERE copies.route_version BETWEEN 1 AND routes.version - 1
    ORDER BY project_id, routes.id, copies.route_version, rank;

    ALTER TABLE routes
      ADD weekdays integer[] NOT NULL DEFAULT '{1,2,3,4,5,6,7}',
      ADD cover_guard_ids text[] NOT NULL DEFAULT '{}',
      ADD scheduled_through timestamptz;
    UPDATE routes SET scheduled_through = (
      SELECT max(scheduled_at) FROM patrol_runs AS runs
      WHERE (runs.project_id, runs.route_id) = (routes.project_id, routes.id) AND NOT is_extra);

    ALTER TABLE patrol_runs
      DROP former_checkpoints,
      ADD former_guard_ids text[] NOT NULL DEFAULT '{}',
      ADD assigned_guard_id uuid,
      ADD is_voluntary boolean NOT NULL DEFAULT false,
      ADD is_measurement_due boolean NOT NULL DEFAULT false,
      ADD FOREIGN KEY (project_id, assigned_guard_id) REFERENCES members;
    CREATE INDEX ON patrol_runs (project_id) WHERE is_measurement_due;

    -- Format 1 gave a missed run to the route's later guards.
    UPDATE patrol_runs SET
      guard_ids = rostered_guard_ids,
      audience = ARRAY['manager'] || ARRAY(SELECT 'security:' || unnest(rostered_guard_ids))
    WHERE status = 'missed' AND guard_ids <> rostered_guard_ids;
    UPDATE patrol_runs SET former_guard_ids = ARRAY(
      SELECT unnest(${selectPastGuardIds('patrol_runs')}) EXCEPT SELECT unnest(guard_ids))
    WHERE NOT guard_ids @> ${selectPastGuardIds('patrol_runs')};
  `);
}
