export { refuseRollback as down } from './support/recordTable.js';

export const up = knex =>
  knex.raw(
    "ALTER TABLE rota_overrides ADD moved_run_ids text[] NOT NULL DEFAULT '{}'",
  );
