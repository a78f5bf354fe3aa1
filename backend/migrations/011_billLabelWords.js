export { refuseRollback as down } from './support/recordTable.js';

// Bills are searched through their units, so both must have the same words.
export const up = knex =>
  knex.raw(`
    UPDATE bills SET label_words = units.label_words FROM units
    WHERE (units.project_id, units.id) = (bills.project_id, bills.unit_id)
      AND bills.label_words <> units.label_words
  `);
