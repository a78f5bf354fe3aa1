export { refuseRollback as down } from './support/recordTable.js';

export const up = knex =>
  knex.raw(`
    ALTER TABLE patrol_runs ADD COLUMN rostered_guard_ids text[];
    ALTER TABLE patrol_runs
      ALTER COLUMN rostered_guard_ids TYPE text[] USING guard_ids,
      ALTER COLUMN rostered_guard_ids SET NOT NULL;
  `);
