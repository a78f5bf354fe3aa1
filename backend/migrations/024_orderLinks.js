export { refuseRollback as down } from './support/recordTable.js';

export const up = knex =>
  knex.raw(`ALTER TABLE orders ADD unlinked jsonb NOT NULL DEFAULT '[]'`);
