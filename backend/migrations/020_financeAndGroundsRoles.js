export { refuseRollback as down } from './support/recordTable.js';

const TABLES_BY_TAGS = {
  '{finance,grounds}': ['projects', 'members', 'areas', 'devices', 'units'],
  '{finance}': ['payment_exceptions', 'visits', 'handovers'],
};

// In these tables, the new roles read exactly the rows that `service` reads.
// Migration 042 adds the tag to bills and payments, so that their rows are rewritten once.
export async function up(knex) {
  for (const [tags, tables] of Object.entries(TABLES_BY_TAGS)) {
    for (const table of tables) {
      await knex.raw(`
        UPDATE ${table}
        SET audience = audience || '${tags}', past_audience = past_audience || '${tags}'
        WHERE 'service' = ANY (audience) AND NOT audience @> '${tags}'
      `);
    }
  }
}
