export { refuseRollback as down } from './support/recordTable.js';

// The columns that rate-limiter-flexible expects. `expire` is in milliseconds since 1970.
export const up = knex =>
  knex.raw(`
    CREATE TABLE rate_limits (
      key varchar(255) PRIMARY KEY,
      points integer NOT NULL DEFAULT 0,
      expire bigint
    )
  `);
