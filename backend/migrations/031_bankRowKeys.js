export { refuseRollback as down } from './support/recordTable.js';

export const up = knex =>
  knex.raw(`
    ALTER TABLE bank_lines ADD row_key uuid;
    CREATE INDEX ON bank_lines (project_id, row_key);
  `);
