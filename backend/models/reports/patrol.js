import { defineInstantInterval } from './fragments.js';

const patrols = {
  table: 'patrol_runs',
  scope:
    "scheduled_at >= $startAt AND scheduled_at < $endAt AND status IN ('done', 'missed')",
  sortColumn: 'scheduled_at',
  figures: {
    ended: {},
    done: { condition: "status = 'done'" },
    missed: { condition: "status = 'missed'" },
    // Any review clears `flagged`, which would otherwise empty this figure.
    flagged: { condition: `flagged OR review @> '{"dismissesFlag": true}'` },
    incomplete: { condition: "status = 'done' AND coverage_pct < 100" },
  },
  dimensions: {
    interval: defineInstantInterval('scheduled_at'),
    route: { key: 'route_id' },
    guard: {
      join: `LEFT JOIN unnest(CASE WHEN guard_id IS NULL THEN rostered_guard_ids ELSE ARRAY[guard_id::text] END)
        AS responsible_id ON true`,
      key: 'responsible_id',
    },
    checkpoint: {
      join: `JOIN jsonb_array_elements(checkpoints) AS checkpoint
        ON NOT check_ins @> jsonb_build_array(jsonb_build_object('checkpointId', checkpoint -> 'id'))`,
      key: "route_id || '.' || (checkpoint ->> 'id')",
      labels: "ARRAY[checkpoint ->> 'name', route_name]",
      ranking: { figure: 'incomplete', minimum: 1 },
    },
  },
};

export default { patrols };
