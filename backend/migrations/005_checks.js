import { createRecordTable } from './support/recordTable.js';

export { refuseRollback as down } from './support/recordTable.js';

export async function up(knex) {
  await createRecordTable(
    knex,
    'templates',
    `kind text NOT NULL CHECK (kind IN ('equipment-inspection', 'maintenance', 'quality')),
     name text NOT NULL,
     items jsonb NOT NULL,
     archived_at timestamptz`,
  );
  await createRecordTable(
    knex,
    'template_revisions',
    `template_id uuid NOT NULL,
     content jsonb NOT NULL,
     FOREIGN KEY (project_id, template_id) REFERENCES templates`,
  );
  await createRecordTable(
    knex,
    'devices',
    `code text NOT NULL,
     code_key text COLLATE "C" NOT NULL,
     name text NOT NULL,
     category text,
     category_key text COLLATE "C",
     location_text text,
     status text NOT NULL CHECK (status IN ('normal', 'faulty', 'retired')),
     maint_interval_days integer CHECK (maint_interval_days > 0),
     last_maint_at timestamptz,
     next_maint_date date,
     maint_template_id uuid,
     maint_assignee_id uuid,
     has_maint_task boolean NOT NULL,
     last_readings jsonb NOT NULL,
     UNIQUE (project_id, code_key),
     FOREIGN KEY (project_id, maint_template_id) REFERENCES templates,
     FOREIGN KEY (project_id, maint_assignee_id) REFERENCES members`,
  );
  await createRecordTable(
    knex,
    'check_schedules',
    `template_id uuid NOT NULL,
     frequency text NOT NULL CHECK (frequency IN ('daily', 'weekly', 'monthly')),
     weekday integer CHECK (weekday BETWEEN 1 AND 7),
     day_of_month integer CHECK (day_of_month BETWEEN 1 AND 31),
     scope text NOT NULL CHECK (scope IN ('devices', 'category', 'area')),
     device_ids text[] NOT NULL,
     category text,
     area_id uuid,
     assignee_id uuid,
     status text NOT NULL CHECK (status IN ('active', 'paused', 'deleted')),
     last_run_date date,
     next_run_date date,
     FOREIGN KEY (project_id, template_id) REFERENCES templates,
     FOREIGN KEY (project_id, area_id) REFERENCES areas,
     FOREIGN KEY (project_id, assignee_id) REFERENCES members`,
  );
  await createRecordTable(
    knex,
    'check_tasks',
    `template_id uuid NOT NULL,
     kind text NOT NULL,
     name text NOT NULL,
     items jsonb NOT NULL,
     origin text NOT NULL CHECK (origin IN ('interval', 'schedule', 'manual')),
     schedule_id uuid,
     creator_id uuid,
     device_id uuid,
     area_id uuid,
     assignee_id uuid,
     due_date date NOT NULL,
     status text NOT NULL CHECK (status IN ('open', 'overdue', 'done', 'withdrawn')),
     user_changed_at timestamptz,
     answers jsonb NOT NULL,
     note text,
     photo_keys text[] NOT NULL,
     pass_count integer NOT NULL,
     fail_count integer NOT NULL,
     item_orders jsonb NOT NULL,
     done_at timestamptz,
     done_by_id uuid,
     received_at timestamptz,
     withdrawn_at timestamptz,
     CHECK ((status = 'done') = (done_at IS NOT NULL)),
     FOREIGN KEY (project_id, template_id) REFERENCES templates,
     FOREIGN KEY (project_id, schedule_id) REFERENCES check_schedules,
     FOREIGN KEY (project_id, device_id) REFERENCES devices,
     FOREIGN KEY (project_id, area_id) REFERENCES areas,
     FOREIGN KEY (project_id, creator_id) REFERENCES members,
     FOREIGN KEY (project_id, assignee_id) REFERENCES members,
     FOREIGN KEY (project_id, done_by_id) REFERENCES members`,
  );
  await knex.raw(`
    CREATE INDEX ON devices (project_id, has_maint_task, next_maint_date);
    CREATE INDEX ON devices (project_id, category_key, code_key) WHERE category_key IS NOT NULL;
    CREATE INDEX ON check_schedules (project_id, next_run_date);
    CREATE INDEX ON check_schedules (project_id, created_at, id);

    CREATE UNIQUE INDEX check_tasks_one_open_maintenance ON check_tasks (project_id, device_id)
      WHERE kind = 'maintenance' AND closed_at IS NULL;
    CREATE UNIQUE INDEX check_tasks_one_per_occurrence
      ON check_tasks (project_id, schedule_id, due_date, coalesce(device_id, area_id))
      WHERE schedule_id IS NOT NULL;
    CREATE INDEX ON check_tasks (project_id, due_date, id);
    CREATE INDEX ON check_tasks (project_id, due_date, id) WHERE closed_at IS NULL;
    CREATE INDEX ON check_tasks (project_id, kind, due_date, id);
    CREATE INDEX ON check_tasks USING gin (audience) WITH (gin_pending_list_limit = 256);
    CREATE INDEX ON check_tasks (project_id, status, due_date, id);
    CREATE INDEX ON check_tasks (project_id, device_id, due_date, id) WHERE device_id IS NOT NULL;
    CREATE INDEX ON check_tasks (project_id, area_id, due_date, id) WHERE area_id IS NOT NULL;
    CREATE INDEX ON check_tasks (project_id, assignee_id, due_date, id) WHERE assignee_id IS NOT NULL;

    ALTER TABLE orders
      ADD FOREIGN KEY (project_id, device_id) REFERENCES devices,
      ADD FOREIGN KEY (project_id, source_task_id) REFERENCES check_tasks;
    CREATE INDEX ON orders (project_id, device_id, created_at, id) WHERE device_id IS NOT NULL;
    CREATE UNIQUE INDEX orders_one_per_check_item ON orders (project_id, source_task_id, source_item_id)
      WHERE source_task_id IS NOT NULL;
  `);
}
