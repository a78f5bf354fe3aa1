export { refuseRollback as down } from './support/recordTable.js';

export const up = knex =>
  knex.raw('ALTER TABLE units ADD archived_at timestamptz');
