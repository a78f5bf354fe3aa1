import { createRecordTable } from './support/recordTable.js';

export { refuseRollback as down } from './support/recordTable.js';

export async function up(knex) {
  await createRecordTable(
    knex,
    'report_links',
    `token text NOT NULL UNIQUE,
     area_id uuid,
     device_id uuid,
     revoked_at timestamptz,
     FOREIGN KEY (project_id, area_id) REFERENCES areas,
     FOREIGN KEY (project_id, device_id) REFERENCES devices`,
  );
  await createRecordTable(
    knex,
    'resident_reports',
    `report_link_id uuid NOT NULL,
     description text NOT NULL,
     location_text text,
     resident_name text,
     resident_phone text,
     photo_keys text[] NOT NULL,
     area_id uuid,
     device_id uuid,
     status text NOT NULL CHECK (status IN ('new', 'accepted', 'joined', 'declined')),
     order_id uuid,
     decline_reason text,
     handler_id uuid,
     handled_at timestamptz,
     CHECK ((status = 'new') = (handled_at IS NULL)),
     CHECK ((status IN ('accepted', 'joined')) = (order_id IS NOT NULL)),
     CHECK ((status = 'declined') = (decline_reason IS NOT NULL)),
     FOREIGN KEY (project_id, report_link_id) REFERENCES report_links,
     FOREIGN KEY (project_id, order_id) REFERENCES orders,
     FOREIGN KEY (project_id, handler_id) REFERENCES members`,
  );
  await createRecordTable(
    knex,
    'tracking_links',
    `token text NOT NULL UNIQUE,
     report_id uuid,
     order_id uuid,
     CHECK ((report_id IS NULL) <> (order_id IS NULL)),
     FOREIGN KEY (project_id, report_id) REFERENCES resident_reports,
     FOREIGN KEY (project_id, order_id) REFERENCES orders`,
  );
  await createRecordTable(
    knex,
    'notices',
    `title text NOT NULL,
     text text NOT NULL,
     buildings text[] NOT NULL,
     from_date date NOT NULL,
     to_date date CHECK (to_date >= from_date),
     creator_id uuid NOT NULL,
     withdrawn_at timestamptz,
     FOREIGN KEY (project_id, creator_id) REFERENCES members`,
  );
  await knex.raw(`
    CREATE INDEX ON resident_reports (project_id, created_at, id);
    CREATE INDEX ON notices (project_id, created_at, id);

    -- resident_reports.order_id holds the foreign key of this link.
    ALTER TABLE orders ADD source_report_id uuid;
    ALTER TABLE projects ADD office_phone text;
  `);
}
