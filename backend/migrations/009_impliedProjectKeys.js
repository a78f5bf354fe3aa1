export { refuseRollback as down } from './support/recordTable.js';

// Each has a mandatory composite foreign key, which already proves that its project exists.
const TABLES = ['orders', 'reminders', 'check_tasks', 'bills', 'payments'];

export const up = knex =>
  knex.raw(
    TABLES.map(
      table => `ALTER TABLE ${table} DROP CONSTRAINT ${table}_project_id_fkey;`,
    ).join(''),
  );
