import { createRecordTable } from './support/recordTable.js';

export { refuseRollback as down } from './support/recordTable.js';

export async function up(knex) {
  await createRecordTable(
    knex,
    'log_entries',
    `kind text NOT NULL CHECK (kind IN ('note', 'incident', 'visitor', 'parcel', 'key')),
     status text NOT NULL CHECK (status IN ('open', 'closed')),
     serial integer NOT NULL,
     last_serial integer NOT NULL,
     text text,
     person_name text,
     photo_keys text[] NOT NULL,
     search_text text NOT NULL,
     unit_id uuid,
     unit_label text,
     label_words text,
     addressed_roles text[] NOT NULL,
     author_id uuid NOT NULL,
     author_name text,
     events jsonb NOT NULL,
     reminded_ids text[] NOT NULL,
     received_at timestamptz NOT NULL,
     due_at timestamptz,
     ended_at timestamptz,
     erased_at timestamptz,
     CHECK ((status = 'open') = (closed_at IS NULL)),
     CHECK ((kind = 'key') = (due_at IS NOT NULL)),
     CHECK (kind = 'note' OR addressed_roles = '{}'),
     FOREIGN KEY (project_id, unit_id) REFERENCES units,
     FOREIGN KEY (project_id, author_id) REFERENCES members`,
  );
  await createRecordTable(
    knex,
    'log_acknowledgements',
    `member_id uuid NOT NULL,
     member_name text,
     last_serial integer NOT NULL,
     entry_ids text[] NOT NULL,
     FOREIGN KEY (project_id, member_id) REFERENCES members`,
  );
  await knex.raw(`
    CREATE INDEX ON log_entries (project_id, created_at, id);
    CREATE INDEX ON log_entries (project_id, last_serial);
    CREATE INDEX ON log_entries (project_id, kind, created_at) WHERE erased_at IS NULL;
    CREATE INDEX ON log_entries (project_id, unit_id) WHERE unit_id IS NOT NULL;
    CREATE INDEX ON log_acknowledgements (project_id, created_at, id);
    CREATE INDEX ON log_acknowledgements (project_id, member_id, last_serial);

    ALTER TABLE projects ADD visitor_retention_days integer NOT NULL DEFAULT 90;
    ALTER TABLE media ADD erased_at timestamptz;
    CREATE INDEX ON media (project_id) WHERE erased_at IS NOT NULL;
    ALTER TABLE orders
      ADD source_log_entry_id uuid,
      ADD FOREIGN KEY (project_id, source_log_entry_id) REFERENCES log_entries;
  `);
}
