import { createRecordTable } from './support/recordTable.js';

export { refuseRollback as down } from './support/recordTable.js';

export async function up(knex) {
  // The unit, resident and receipt may be absent from the backup, so they have no foreign keys.
  await createRecordTable(
    knex,
    'recovered_receipts',
    `status text NOT NULL CHECK (status IN ('waiting', 'accepted', 'dismissed')),
     receipt_id uuid NOT NULL,
     is_in_backup boolean NOT NULL,
     receipt_no text,
     temporary_receipt_no text,
     collector_id uuid NOT NULL,
     collector_name text,
     amount_cents bigint NOT NULL CHECK (amount_cents > 0),
     held_cents bigint NOT NULL CHECK (held_cents BETWEEN 0 AND amount_cents),
     held_reason text,
     method text NOT NULL CHECK (method IN ('cash', 'bank-transfer', 'other')),
     reference text,
     paid_on date NOT NULL,
     collected_at timestamptz NOT NULL,
     unit_id uuid,
     resident_id uuid,
     unit_label text,
     payer_name text,
     description text,
     shares jsonb NOT NULL,
     handover jsonb,
     corrections jsonb NOT NULL,
     needs_follow_up boolean NOT NULL,
     dismissal_reason text,
     decided_at timestamptz,
     FOREIGN KEY (project_id, collector_id) REFERENCES members`,
  );
  await knex.raw(`
    CREATE INDEX ON recovered_receipts (project_id, collected_at, id);
    ALTER TABLE projects ADD suspended_at timestamptz, ADD last_restore jsonb;
  `);
}
