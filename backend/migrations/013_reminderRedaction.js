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
      UPDATE reminders SET
        text = NULL,
        details = '{}',
        kind = CASE reminders.kind WHEN 'reassign' THEN 'reassign' ELSE 'redacted' END,
        actor_id = NULL,
        read_at = coalesce(read_at, reminders.created_at)
      FROM ${table} AS subjects, members
      WHERE entity = '${entity}'
        AND (subjects.project_id, subjects.id) = (reminders.project_id, record_id)
        AND (members.project_id, members.id) = (reminders.project_id, reminders.user_id)
        AND NOT subjects.audience && (
          roles || members.id::text || ARRAY(SELECT role || ':' || members.id FROM unnest(roles) AS role))
    `);
  }
}
