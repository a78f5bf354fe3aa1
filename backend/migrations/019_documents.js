import { createRecordTable } from './support/recordTable.js';

export { refuseRollback as down } from './support/recordTable.js';

export async function up(knex) {
  await createRecordTable(
    knex,
    'contractors',
    `name text NOT NULL,
     trade text,
     phone text,
     email text,
     archived_at timestamptz`,
  );
  await createRecordTable(
    knex,
    'documents',
    `title text NOT NULL,
     file_keys text[] NOT NULL,
     photo_keys text[] NOT NULL,
     device_id uuid,
     contractor_id uuid,
     expires_on date,
     status text NOT NULL CHECK (status IN ('current', 'renewed', 'withdrawn')),
     series_id uuid NOT NULL,
     creator_id uuid NOT NULL,
     reminded_stage integer,
     ended_at timestamptz,
     CHECK ((status = 'current') = (ended_at IS NULL)),
     FOREIGN KEY (project_id, device_id) REFERENCES devices,
     FOREIGN KEY (project_id, contractor_id) REFERENCES contractors,
     FOREIGN KEY (project_id, creator_id) REFERENCES members`,
  );
  await knex.raw(`
    CREATE INDEX ON contractors (project_id, name COLLATE "C", id);
    CREATE INDEX ON documents (project_id, created_at, id);
    CREATE INDEX ON documents (project_id, expires_on, id) WHERE closed_at IS NULL;
    CREATE INDEX ON documents (project_id, device_id) WHERE device_id IS NOT NULL;
    CREATE INDEX ON documents (project_id, series_id);

    ALTER TABLE media ADD is_pdf boolean NOT NULL DEFAULT false;

    ALTER TABLE devices
      ADD contractor_id uuid,
      ADD FOREIGN KEY (project_id, contractor_id) REFERENCES contractors;

    ALTER TABLE orders
      ADD contractor_id uuid,
      ADD contractor_called_at timestamptz,
      ADD contractor_arrived_at timestamptz,
      ADD service_restored_at timestamptz,
      ADD FOREIGN KEY (project_id, contractor_id) REFERENCES contractors;
    CREATE INDEX ON orders (project_id, contractor_called_at) WHERE contractor_called_at IS NOT NULL;
  `);
}
