import { createRecordTable } from './support/recordTable.js';

export { refuseRollback as down } from './support/recordTable.js';

export async function up(knex) {
  await createRecordTable(
    knex,
    'bank_statements',
    `file_name text NOT NULL,
     from_date date NOT NULL,
     to_date date NOT NULL,
     line_count integer NOT NULL,
     total_cents bigint NOT NULL,
     layout_id uuid NOT NULL,
     layout_options jsonb NOT NULL`,
  );
  await createRecordTable(knex, 'bank_payers', 'resident_ids uuid[] NOT NULL');
  await createRecordTable(
    knex,
    'bank_lines',
    `date date NOT NULL,
     amount_cents bigint NOT NULL CHECK (amount_cents > 0),
     payer_name text,
     payer_id uuid,
     text text,
     row_number integer NOT NULL,
     statement_ids uuid[] NOT NULL,
     evidence jsonb NOT NULL,
     status text NOT NULL CHECK (status IN ('matched', 'unmatched', 'posted', 'ignored')),
     reason text NOT NULL,
     was_reversed boolean NOT NULL,
     unit_id uuid,
     resident_id uuid,
     parts jsonb NOT NULL,
     receipt_ids uuid[] NOT NULL,
     CHECK (status <> 'matched' OR resident_id IS NOT NULL),
     CHECK (status <> 'posted' OR cardinality(receipt_ids) > 0),
     FOREIGN KEY (project_id, unit_id) REFERENCES units,
     FOREIGN KEY (project_id, resident_id) REFERENCES residents`,
  );
  await knex.raw(`
    CREATE INDEX ON bank_lines (project_id, date, row_number, id);
    CREATE INDEX ON bank_lines USING gin (receipt_ids);
  `);
}
