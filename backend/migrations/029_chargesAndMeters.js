import { createRecordTable } from './support/recordTable.js';

export { refuseRollback as down } from './support/recordTable.js';

const TABLES = {
  charges: `
    name text NOT NULL,
    former_names text[] NOT NULL,
    basis text NOT NULL CHECK (basis IN ('fixed', 'area', 'meter')),
    rates jsonb NOT NULL,
    measure_unit text,
    due_day integer NOT NULL CHECK (due_day BETWEEN 1 AND 31),
    payer_role text NOT NULL CHECK (payer_role IN ('owner', 'tenant')),
    interval_months integer NOT NULL CHECK (interval_months > 0),
    buildings text[],
    unit_ids uuid[],
    late_fee jsonb,
    reminded_period text,
    archived_at timestamptz`,
  charge_overrides: `
    charge_id uuid NOT NULL,
    unit_id uuid NOT NULL,
    position integer NOT NULL,
    reason text NOT NULL,
    quantity numeric CHECK (quantity >= 0),
    discount_percent numeric CHECK (discount_percent BETWEEN 0 AND 100),
    from_period text,
    to_period text,
    archived_at timestamptz,
    FOREIGN KEY (project_id, charge_id) REFERENCES charges,
    FOREIGN KEY (project_id, unit_id) REFERENCES units`,
  billing_runs: `
    period text NOT NULL,
    created_count integer NOT NULL,
    total_cents bigint NOT NULL,
    charge_ids uuid[] NOT NULL,
    actor_id uuid,
    undone_at timestamptz,
    voided_count integer NOT NULL,
    kept_count integer NOT NULL,
    FOREIGN KEY (project_id, actor_id) REFERENCES members`,
  meters: `
    unit_id uuid NOT NULL,
    charge_id uuid NOT NULL,
    serial_no text NOT NULL,
    initial_value numeric NOT NULL CHECK (initial_value >= 0),
    last_value numeric NOT NULL CHECK (last_value >= 0),
    last_read_at timestamptz,
    reading_count integer NOT NULL,
    recent_uses jsonb NOT NULL,
    archived_at timestamptz,
    name text COLLATE "C" NOT NULL,
    measure_unit text,
    is_charge_archived boolean NOT NULL,
    building text NOT NULL,
    label_words text NOT NULL,
    sort_key text COLLATE "C" NOT NULL,
    is_unit_archived boolean NOT NULL,
    FOREIGN KEY (project_id, charge_id) REFERENCES charges,
    FOREIGN KEY (project_id, unit_id) REFERENCES units`,
  meter_readings: `
    meter_id uuid NOT NULL,
    unit_id uuid NOT NULL,
    charge_id uuid NOT NULL,
    position integer NOT NULL,
    at timestamptz NOT NULL,
    received_at timestamptz NOT NULL,
    reader_id uuid,
    value numeric NOT NULL CHECK (value >= 0),
    serial_no text NOT NULL,
    seen_serial_no text,
    next_serial_no text,
    next_value numeric CHECK ((next_value IS NULL) = (next_serial_no IS NULL)),
    previous_value numeric NOT NULL,
    previous_at timestamptz,
    use numeric NOT NULL CHECK (use >= 0),
    is_jump boolean NOT NULL,
    status text NOT NULL CHECK (status IN ('unbilled', 'billed', 'review', 'covered', 'discarded')),
    fault text,
    photo_key uuid,
    billing_run_id uuid CHECK ((billing_run_id IS NOT NULL) = (status = 'billed')),
    CHECK (status NOT IN ('unbilled', 'billed') OR use = value - previous_value),
    FOREIGN KEY (project_id, meter_id) REFERENCES meters`,
};

export async function up(knex) {
  for (const [table, definitions] of Object.entries(TABLES)) {
    await createRecordTable(knex, table, definitions);
  }
  await knex.raw(`
    -- A run is stored after its batches of bills, which therefore have no foreign key to it.
    ALTER TABLE bills
      ADD charge_id uuid,
      ADD billing_run_id uuid,
      ADD overdue_bill_id uuid,
      ADD calculation jsonb,
      ADD payer_share jsonb,
      ADD is_undone boolean NOT NULL DEFAULT false;
    CREATE INDEX ON bills (project_id, overdue_bill_id) WHERE overdue_bill_id IS NOT NULL;
    CREATE INDEX ON charge_overrides (project_id, unit_id);
    CREATE INDEX ON meters (project_id, unit_id);
    CREATE INDEX ON meters (project_id, sort_key);
    CREATE INDEX ON meter_readings (project_id, meter_id, at);
    CREATE INDEX ON meter_readings (project_id, unit_id, closed_at);
    CREATE INDEX ON meter_readings (project_id, at, position, id);
  `);
}
