export { refuseRollback as down } from './support/recordTable.js';

export const up = knex =>
  knex.raw(`
    ALTER TABLE orders ADD FOREIGN KEY (project_id, resident_id) REFERENCES residents;
    ALTER TABLE bills ADD order_id uuid, ADD FOREIGN KEY (project_id, order_id) REFERENCES orders;
    CREATE UNIQUE INDEX ON bills (project_id, order_id) WHERE order_id IS NOT NULL;
  `);
