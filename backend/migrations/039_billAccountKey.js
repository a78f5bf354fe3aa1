export { refuseRollback as down } from './support/recordTable.js';

// One key proves a new bill's unit and resident, and that they belong together.
export const up = knex =>
  knex.raw(`
    CREATE UNIQUE INDEX ON residents (project_id, unit_id, id);
    DROP INDEX residents_project_id_unit_id_idx;
    ALTER TABLE bills
      DROP CONSTRAINT bills_project_id_unit_id_fkey,
      DROP CONSTRAINT bills_project_id_resident_id_fkey,
      ADD FOREIGN KEY (project_id, unit_id, resident_id) REFERENCES residents (project_id, unit_id, id) NOT VALID;
  `);
