import { runBulkUpdate } from './support/bulkUpdate.js';
import { createRecordTable } from './support/recordTable.js';

export { refuseRollback as down } from './support/recordTable.js';

const addColumns = knex =>
  knex.raw(`
    ALTER TABLE devices
      ADD area_id uuid,
      ADD make text,
      ADD model text,
      ADD serial_no text,
      ADD warranty_ends_on date,
      ADD failed_maint_task_id uuid,
      ADD FOREIGN KEY (project_id, area_id) REFERENCES areas,
      ADD FOREIGN KEY (project_id, failed_maint_task_id) REFERENCES check_tasks;

    ALTER TABLE check_schedules
      ADD month integer CHECK (month BETWEEN 1 AND 12),
      ADD window_days integer NOT NULL DEFAULT 1 CHECK (window_days > 0),
      DROP CONSTRAINT check_schedules_frequency_check,
      ADD CHECK (frequency IN ('daily', 'weekly', 'monthly', 'quarterly', 'half-yearly', 'yearly'));

    ALTER TABLE check_tasks
      ADD round_id uuid,
      ADD original_task_id uuid,
      ADD former_assignee_ids text[] NOT NULL DEFAULT '{}',
      ADD was_unassigned boolean NOT NULL DEFAULT false,
      ADD device_code text,
      ADD device_name text,
      ADD area_name text,
      ADD location_text text,
      ADD attempts jsonb NOT NULL DEFAULT '[]',
      ADD obstacle text CHECK (obstacle IN ('missing', 'no-access', 'not-applicable')),
      ADD is_label_scanned boolean NOT NULL DEFAULT false,
      ADD missed_at timestamptz,
      DROP CONSTRAINT check_tasks_status_check,
      ADD CHECK (status IN ('open', 'overdue', 'done', 'missed', 'withdrawn')),
      ADD FOREIGN KEY (project_id, original_task_id) REFERENCES check_tasks;
  `);

/**
 * Format 1 withdrew a superseded occurrence in the operation that created a later one. It kept no
 * assignment history beyond `past_audience`, so any revised task may once have been unassigned.
 */
const migrateTasks = knex =>
  runBulkUpdate(
    knex,
    ['check_tasks'],
    `
    UPDATE check_tasks AS tasks SET
      round_id = md5(schedule_id || ':' || due_date)::uuid,
      was_unassigned = version > 1,
      former_assignee_ids = ARRAY(SELECT unnest(past_audience) EXCEPT SELECT unnest(audience)),
      audience = CASE WHEN done_by_id <> assignee_id THEN audience || done_by_id::text ELSE audience END,
      past_audience = CASE WHEN done_by_id::text <> ALL (past_audience)
        THEN past_audience || done_by_id::text ELSE past_audience END,
      area_name = (SELECT name FROM areas WHERE (project_id, id) = (tasks.project_id, tasks.area_id)),
      (device_code, device_name, location_text) = (
        SELECT code, name, location_text FROM devices WHERE (project_id, id) = (tasks.project_id, tasks.device_id));

    UPDATE check_tasks SET status = 'missed', missed_at = withdrawn_at, withdrawn_at = NULL
    WHERE status = 'withdrawn' AND origin = 'schedule' AND (
      (project_id, schedule_id, withdrawn_at) IN (SELECT project_id, schedule_id, created_at FROM check_tasks)
      -- The due date has ended in every time zone.
      OR withdrawn_at >= (due_date + interval '36 hours') AT TIME ZONE 'UTC');
  `,
  );

const insertRounds = knex =>
  knex.raw(`
    INSERT INTO check_rounds (
      project_id, id, version, created_at, updated_at, closed_at, change_seq, audience, past_audience,
      schedule_id, kind, name, start_date, due_date, assignee_ids, task_count, done_count, missed_count,
      failed_count, is_overdue, is_superseded, finished_at)
    SELECT project_id, id, 1, created_at, updated_at, finished_at, change_seq, roles || assignee_ids, roles || assignee_ids,
      schedule_id, kind, name, due_date, due_date, assignee_ids, task_count, done_count, missed_count,
      failed_count, is_overdue, false, finished_at
    FROM (
      SELECT project_id, round_id AS id, schedule_id, due_date, min(kind) AS kind, min(name) AS name,
        min(created_at) AS created_at, max(updated_at) AS updated_at, max(change_seq) AS change_seq,
        ARRAY['manager', CASE min(kind) WHEN 'quality' THEN 'quality' ELSE 'repair' END] AS roles,
        array_remove(array_agg(DISTINCT assignee_id::text), NULL) AS assignee_ids,
        count(*) FILTER (WHERE status <> 'withdrawn') AS task_count,
        count(done_at) AS done_count,
        count(missed_at) AS missed_count,
        count(*) FILTER (WHERE fail_count > 0) AS failed_count,
        bool_or(status = 'overdue') AS is_overdue,
        CASE WHEN count(closed_at) = count(*) THEN max(closed_at) END AS finished_at
      FROM check_tasks WHERE round_id IS NOT NULL GROUP BY 1, 2, 3, 4) AS rounds;

    UPDATE project_sequences SET entity_seqs = entity_seqs || jsonb_build_object('checkRounds', change_seq)
    WHERE project_id IN (SELECT project_id FROM check_rounds);
  `);

const migrateDevices = knex =>
  knex.raw(`
    UPDATE devices SET has_maint_task = false FROM check_tasks AS tasks
    WHERE (tasks.project_id, device_id) = (devices.project_id, devices.id)
      AND kind = 'maintenance' AND origin = 'manual' AND tasks.closed_at IS NULL
      AND due_date > greatest(next_maint_date, current_date);

    UPDATE devices SET failed_maint_task_id = tasks.id FROM check_tasks AS tasks
    WHERE (tasks.project_id, device_id) = (devices.project_id, devices.id)
      AND kind = 'maintenance' AND done_at = last_maint_at AND fail_count > 0
      AND NOT (
        SELECT bool_or((answer ->> 'pass')::boolean)
        FROM ROWS FROM (jsonb_array_elements(items), jsonb_array_elements(answers)) AS results (item, answer)
        WHERE item ->> 'answer' = 'passfail');
  `);

export async function up(knex) {
  await createRecordTable(
    knex,
    'check_rounds',
    `schedule_id uuid NOT NULL,
     kind text NOT NULL,
     name text NOT NULL,
     start_date date NOT NULL,
     due_date date NOT NULL,
     assignee_ids text[] NOT NULL,
     task_count integer NOT NULL,
     done_count integer NOT NULL,
     missed_count integer NOT NULL,
     failed_count integer NOT NULL,
     plan jsonb,
     is_overdue boolean NOT NULL,
     is_superseded boolean NOT NULL,
     finished_at timestamptz,
     CHECK (done_count + missed_count <= task_count),
     FOREIGN KEY (project_id, schedule_id) REFERENCES check_schedules`,
  );
  await addColumns(knex);
  await migrateTasks(knex);
  await insertRounds(knex);
  await migrateDevices(knex);
  await knex.raw(`
    CREATE INDEX ON check_rounds (project_id, due_date, id);
    CREATE INDEX ON check_rounds (project_id, schedule_id, due_date, id);

    ALTER TABLE check_tasks ADD FOREIGN KEY (project_id, round_id) REFERENCES check_rounds;
    DROP INDEX check_tasks_one_open_maintenance, check_tasks_one_per_occurrence;
    CREATE UNIQUE INDEX check_tasks_one_open_interval ON check_tasks (project_id, device_id)
      WHERE origin = 'interval' AND closed_at IS NULL;
    CREATE UNIQUE INDEX check_tasks_one_per_round ON check_tasks (project_id, round_id, coalesce(device_id, area_id))
      WHERE round_id IS NOT NULL;
    CREATE INDEX ON check_tasks (project_id, original_task_id) WHERE original_task_id IS NOT NULL;
    CREATE INDEX ON check_tasks (project_id, done_at, id) WHERE done_at IS NOT NULL;
  `);
}
