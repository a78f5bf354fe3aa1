export { refuseRollback as down } from './support/recordTable.js';

// Format 1 closed a missed or incomplete run at once, so it left the working set without a review.
export const up = knex =>
  knex.raw(`
    UPDATE patrol_runs SET closed_at = NULL
    WHERE review IS NULL AND (status = 'missed' OR status = 'done' AND coverage_pct < 100)
  `);
