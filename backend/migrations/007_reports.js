export { refuseRollback as down } from './support/recordTable.js';

// An order's row is wide with its events, so reports read this index alone.
// It replaces the order list's index, so that a write updates no additional one.
export const up = knex =>
  knex.raw(`
    CREATE INDEX orders_by_creation ON orders (project_id, created_at, id)
      INCLUDE (area_id, assignee_id, device_id, unit_id, due_at, accepted_at, completed_at, rejection_count, type, status);
    DROP INDEX orders_project_id_created_at_id_idx;
  `);
