export { refuseRollback as down } from './support/recordTable.js';

export const up = knex =>
  knex.raw('ALTER TABLE projects ADD commits_lost_at timestamptz');
