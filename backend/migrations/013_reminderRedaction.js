export { refuseRollback as down } from './support/recordTable.js';

const TABLES_BY_ENTITY = {
  orders: 'orders',
  patrolRuns: 'patrol_runs',
  checkTasks: 'check_tasks',
  paymentExceptions: 'payment_exceptions',
  units: 'units',
};

// Applies domain/reminders/redaction.js to the readers who lost access in format 1.
export async function up(knex) {
  for (const [entity, table] of Object.entries(TABLES_BY_ENTITY)) {
    await knex.raw(`
      WITH readers AS MATERIALIZED (
        SELECT project_id, id, roles || id::text || ARRAY(SELECT unnest(roles) || ':' || id) AS tags FROM members)
      UPDATE reminders SET
        text = NULL,
        details = '{}',
        kind = CASE reminders.kind WHEN 'reassign' THEN 'reassign' ELSE 'redacted' END,
        actor_id = NULL,
        read_at = coalesce(read_at, reminders.created_at)
      FROM readers
      WHERE entity = '${entity}' AND (readers.project_id, readers.id) = (reminders.project_id, user_id)
        AND NOT (SELECT audience FROM ${table} WHERE (project_id, id) = (reminders.project_id, record_id)) && tags
    `);
  }
}
