export { refuseRollback as down } from './support/recordTable.js';

// The index by creation serves a list of one type, and the two by assignee and
// by deadline serve a member's open orders.
export const up = knex =>
  knex.raw(`
    DROP INDEX orders_project_id_type_created_at_id_idx;
    DROP INDEX orders_project_id_assignee_id_due_at_id_idx;
  `);
