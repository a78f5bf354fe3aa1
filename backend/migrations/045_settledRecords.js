export { refuseRollback as down } from './support/recordTable.js';

// Only the bills that can still be in a working set need the new `getClosedAt`.
export const up = knex =>
  knex.raw(`
    UPDATE bills SET closed_at = (period || '-19T00:00:00Z')::timestamptz
    WHERE period >= to_char(now() - interval '1 month', 'YYYY-MM')
      AND closed_at < (period || '-19T00:00:00Z')::timestamptz;
  `);
